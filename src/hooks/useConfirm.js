import { use, useCallback, useEffect, useId } from 'react';

import { FeedbackContext } from '../utils/uiContexts';

/**
 * Returns `confirm({title, message, confirmLabel, cancelLabel, isDestructive})`, which resolves
 * to true when the user confirms. The dialog is cancelled if the calling component unmounts.
 */
export function useConfirm() {
  const { openDialog, cancelDialog } = use(FeedbackContext);
  const ownerId = useId();

  useEffect(() => () => cancelDialog(ownerId), [cancelDialog, ownerId]);

  return useCallback((dialogProps) => openDialog(ownerId, dialogProps), [openDialog, ownerId]);
}
