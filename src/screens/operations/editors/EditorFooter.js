import { FooterNotice } from './FooterNotice';
import { SaveButton } from './SaveButton';

/**
 * The pinned end of a form. `submission` is the result of useEditor or useFormSubmit. One message
 * is shown: the failure of the last save, else `error`, else `warning`.
 */
export function EditorFooter({ submission, error, warning, ...buttonProps }) {
  const { submit, isSubmitting, submitError } = submission;
  const errorMessage = submitError ?? error;
  const message = errorMessage ?? warning;
  return (
    <>
      {message ? (
        <FooterNotice tone={errorMessage ? 'danger' : 'accent'} message={message} />
      ) : null}
      <SaveButton onPress={submit} isLoading={isSubmitting} {...buttonProps} />
    </>
  );
}
