import { useSnackbar } from '../../hooks/useSnackbar';
import { getErrorMessage } from '../../utils/errorMessages';

/** Returns `showReadFailure(error)`, for what useInbox's `markRead` and `markAllRead` resolve to. */
export function useReadFailureMessage() {
  const showSnackbar = useSnackbar();

  return function showReadFailure(error) {
    if (error) showSnackbar(`Not marked as read. ${getErrorMessage(error)}`);
  };
}
