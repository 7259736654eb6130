import { use } from 'react';

import { FeedbackContext } from '../utils/uiContexts';

/** Returns `showSnackbar(text)`. */
export function useSnackbar() {
  return use(FeedbackContext).showSnackbar;
}
