import { getErrorMessage } from '../utils/errorMessages';
import { EmptyState } from './EmptyState';

const APPEARANCES = {
  network_error: { icon: 'cloud-offline-outline', title: 'No connection' },
  timeout: { icon: 'time-outline', title: 'This is taking too long' },
  not_found: { icon: 'help-circle-outline', title: 'Not available' },
};
const DEFAULT_APPEARANCE = { icon: 'alert-circle-outline', title: 'Could not load this' };

export function ErrorState({ error, onRetry }) {
  return (
    <EmptyState
      {...(APPEARANCES[error?.code] ?? DEFAULT_APPEARANCE)}
      message={getErrorMessage(error)}
      actionLabel={onRetry && 'Retry'}
      onAction={() => onRetry()}
    />
  );
}
