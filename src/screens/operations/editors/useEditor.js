import { useState } from 'react';

import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useLeaveScreen } from '../../../hooks/useLeaveScreen';
import { useSnackbar } from '../../../hooks/useSnackbar';

/**
 * Submits `form` and asks before discarding its changes. `close({message, stackAction})` leaves
 * without that question, by default going back, and keeps `isSubmitting` true while the screen
 * slides away. `saveValues(values)` resolves to the argument of `close`, or to null to stay.
 */
export function useEditor(form, saveValues) {
  const leaveScreen = useLeaveScreen();
  const showSnackbar = useSnackbar();
  const allowLeave = useDiscardGuard(form.formState.isDirty);

  const [isClosing, setIsClosing] = useState(false);

  function close({ message, stackAction }) {
    setIsClosing(true);
    allowLeave();
    showSnackbar(message);
    leaveScreen(stackAction);
  }

  const submission = useFormSubmit(form, async (values) => {
    const outcome = await saveValues(values);
    if (outcome) close(outcome);
  });

  return { ...submission, isSubmitting: submission.isSubmitting || isClosing, close };
}
