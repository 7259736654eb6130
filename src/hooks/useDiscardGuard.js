import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useConfirm } from './useConfirm';

export const DISCARD_CONFIRMATION = {
  title: 'Discard changes?',
  message: 'What you entered has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/**
 * Asks before the screen is left while `isDirty`. Returns `allowLeave()`, to call after a
 * successful save and before navigating away.
 */
export function useDiscardGuard(isDirty) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLeaveAllowed = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const shouldLeave = isLeaveAllowed.current || (await confirm(DISCARD_CONFIRMATION));
    if (shouldLeave) navigation.dispatch(data.action);
  });

  return useCallback(() => {
    isLeaveAllowed.current = true;
  }, []);
}
