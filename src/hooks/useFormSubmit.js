import { useRef, useState } from 'react';

import { getErrorMessage, getFieldErrors } from '../utils/errorMessages';

/**
 * Submits a react-hook-form `form` once at a time. When `onSubmit(values)` rejects, each error
 * that names a field of the form is set on that field, and any other is worded in `submitError`.
 */
export function useFormSubmit(form, onSubmit) {
  const [submitError, setSubmitError] = useState(null);
  const [isSubmitting, setIsSubmitting] = useState(false);
  // A second tap can arrive before the render that disables the button.
  const isInFlight = useRef(false);

  function showError(error) {
    const fieldErrors = Object.entries(getFieldErrors(error)).filter(
      ([name]) => form.getValues(name) !== undefined,
    );
    fieldErrors.forEach(([name, message], index) =>
      form.setError(name, { type: 'server', message }, { shouldFocus: index === 0 }),
    );
    if (fieldErrors.length === 0) setSubmitError(getErrorMessage(error));
  }

  async function submit() {
    if (isInFlight.current) return;
    isInFlight.current = true;
    setIsSubmitting(true);
    setSubmitError(null);
    try {
      await form.handleSubmit(onSubmit)();
    } catch (error) {
      showError(error);
    } finally {
      isInFlight.current = false;
      setIsSubmitting(false);
    }
  }

  return { submit, isSubmitting, submitError };
}
