import { use } from 'react';

import { FeedbackContext } from '../components/FeedbackProvider';

/**
 * Returns `confirm({title, message, confirmLabel, cancelLabel, isDestructive})`, which resolves
 * to true when the user confirms.
 */
export function useConfirm() {
  return use(FeedbackContext).confirm;
}
