import { use } from 'react';

import { FeedbackContext } from '../components/FeedbackProvider';

/** Returns `showSnackbar(text)`. */
export function useSnackbar() {
  return use(FeedbackContext).showSnackbar;
}
