import { Button } from '../../../components/Button';
import { useSyncStatus } from '../../../hooks/useSyncStatus';

/** A button for a change that only the server can make. Any `disabledReason` disables it. */
export function SaveButton({
  disabledReason,
  offlineReason = 'You are offline. Reconnect to save.',
  ...buttonProps
}) {
  const { isOffline } = useSyncStatus();
  const reason = disabledReason ?? (isOffline ? offlineReason : undefined);
  return <Button {...buttonProps} disabled={Boolean(reason)} disabledReason={reason} />;
}
