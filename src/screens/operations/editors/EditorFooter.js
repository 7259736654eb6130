import { ScrollView, StyleSheet } from 'react-native';

import { Notice } from '../../../components/Notice';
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
        <ScrollView tabIndex={0} style={styles.message}>
          <Notice tone={errorMessage ? 'danger' : 'accent'} message={message} />
        </ScrollView>
      ) : null}
      <SaveButton onPress={submit} isLoading={isSubmitting} {...buttonProps} />
    </>
  );
}

const styles = StyleSheet.create({
  // A refusal can name many bookings, and must not push the form off the screen.
  message: { maxHeight: 136 },
});
