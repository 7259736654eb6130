import { useState } from 'react';

import { Notice } from '../../../components/Notice';
import { Stack } from '../../../components/Stack';
import { useConfirm } from '../../../hooks/useConfirm';
import { getErrorMessage } from '../../../utils/errorMessages';
import { SaveButton } from './SaveButton';

/** Runs `onConfirm` after the `confirmation` dialog, and shows the reason if it is refused. */
export function ConfirmedAction({ label, confirmation, onConfirm, ...buttonProps }) {
  const confirm = useConfirm();
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState(null);

  async function runAction() {
    if (!(await confirm({ confirmLabel: label, isDestructive: true, ...confirmation }))) return;
    setError(null);
    setIsRunning(true);
    try {
      await onConfirm();
    } catch (actionError) {
      setError(actionError);
    } finally {
      setIsRunning(false);
    }
  }

  return (
    <Stack gap="sm">
      {error && <Notice tone="danger" message={getErrorMessage(error)} />}
      <SaveButton
        label={label}
        variant="dangerText"
        isLoading={isRunning}
        offlineReason="Not available offline"
        onPress={runAction}
        {...buttonProps}
      />
    </Stack>
  );
}
