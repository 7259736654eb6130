import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useSnackbar } from '../../../hooks/useSnackbar';

/**
 * Submits `form` through `saveValues` and asks before discarding its changes.
 * `close(message, navigate)` leaves without that question; `navigate` defaults to going back.
 * `isSubmitting` stays true from then on, which disables Save while the screen slides away.
 */
export function useEditor(form, saveValues) {
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const allowLeave = useDiscardGuard(form.formState.isDirty);
  const submission = useFormSubmit(form, saveValues);
  const [isClosing, setIsClosing] = useState(false);

  function close(message, navigate = navigation.goBack) {
    setIsClosing(true);
    allowLeave();
    showSnackbar(message);
    navigate();
  }

  return { ...submission, isSubmitting: submission.isSubmitting || isClosing, close };
}
