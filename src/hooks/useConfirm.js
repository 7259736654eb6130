import { use } from 'react';

import { FeedbackContext } from '../utils/uiContexts';

/**
 * Returns `confirm({title, message, confirmLabel, cancelLabel, isDestructive})`, which resolves
 * to true when the user confirms.
 */
export function useConfirm() {
  return use(FeedbackContext).confirm;
}
