import { useConfirm } from '../../../hooks/useConfirm';
import { DISCARD_CONFIRMATION } from '../../../hooks/useDiscardGuard';

/** For a form in a sheet: returns a function that asks before `onDismiss` while `isDirty`. */
export function useGuardedDismiss(isDirty, onDismiss) {
  const confirm = useConfirm();
  return async function dismissSheet() {
    if (!isDirty || (await confirm(DISCARD_CONFIRMATION))) onDismiss();
  };
}
