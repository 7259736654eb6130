import { useForm } from 'react-hook-form';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { getNextFieldProps, NewPasswordField } from '../../components/CredentialFields';
import { FormTextField } from '../../components/FormTextField';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useSession } from '../../hooks/useSession';
import { useSnackbar } from '../../hooks/useSnackbar';
import { api } from '../../store/api';
import { getErrorMessage } from '../../utils/errorMessages';

const CODE_MESSAGE = 'Enter the 6 digits from the email';
const CODE_RULES = {
  required: CODE_MESSAGE,
  pattern: { value: /^\s*\d{6}\s*$/, message: CODE_MESSAGE },
};

export default function ResetPasswordScreen({ navigation, route }) {
  const { email } = route.params;
  const { signIn } = useSession();
  const showSnackbar = useSnackbar();
  const [confirmPasswordReset] = api.useConfirmPasswordResetMutation();
  const [requestPasswordReset, { isLoading: isResending }] = api.useRequestPasswordResetMutation();
  const form = useForm({ defaultValues: { code: '', password: '' } });
  const { submit, isSubmitting, submitError } = useFormSubmit(form, resetPassword);

  async function resetPassword({ code, password }) {
    await confirmPasswordReset({ body: { email, code: code.trim(), password } }).unwrap();
    showSnackbar('Password changed');
    // The code is spent, so a failed sign-in can only be retried from the Sign in screen.
    await signIn({ email, password }).catch(() => navigation.popToTop());
  }

  async function resendCode() {
    const { error } = await requestPasswordReset({ body: { email } });
    showSnackbar(error ? getErrorMessage(error) : 'Check your email for a new code');
  }

  return (
    <Screen
      layout="form"
      title="Reset password"
      footer={<Button label="Set new password" onPress={submit} isLoading={isSubmitting} />}
    >
      <AppText variant="paragraph" color="textSecondary">
        If <AppText>{email}</AppText> has an account, a code is on its way. It works for 15 minutes.
      </AppText>
      <FormTextField
        control={form.control}
        name="code"
        label="Code"
        placeholder="6 digits"
        rules={CODE_RULES}
        inputMode="numeric"
        autoComplete="one-time-code"
        {...getNextFieldProps(form, 'password')}
      />
      <NewPasswordField control={form.control} enterKeyHint="go" onSubmitEditing={submit} />
      {submitError && <Notice tone="danger" message={submitError} />}
      <Button variant="text" label="Send a new code" onPress={resendCode} isLoading={isResending} />
    </Screen>
  );
}
