import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useLeaveScreen } from '../../hooks/useLeaveScreen';
import { useSnackbar } from '../../hooks/useSnackbar';
import { requireText } from '../../utils/formRules';

const MAX_TEXT_LENGTH = 500;

/**
 * The screen of a note or an instruction: `children`, the form's `text` field and one button.
 * `onSubmit(values)` resolves to the confirmation that is shown after the screen closes.
 */
export function TextEntryForm({ title, caption, form, field, button, onSubmit, children }) {
  const leaveScreen = useLeaveScreen();
  const showSnackbar = useSnackbar();
  const allowLeave = useDiscardGuard(Boolean(form.formState.dirtyFields.text));
  const { submit, isSubmitting, submitError } = useFormSubmit(form, async (values) => {
    showSnackbar(await onSubmit({ ...values, text: values.text.trim() }));
    allowLeave();
    leaveScreen();
  });

  return (
    <Screen
      title={title}
      caption={caption}
      layout="form"
      footer={
        <>
          {submitError && <Notice tone="danger" message={submitError} />}
          <Button {...button} isLoading={isSubmitting} onPress={submit} />
        </>
      }
    >
      {children}
      <FormTextField
        multiline
        showsCount
        control={form.control}
        name="text"
        label={field.label}
        placeholder={field.placeholder}
        rules={requireText(field.requiredMessage, MAX_TEXT_LENGTH)}
      />
    </Screen>
  );
}
