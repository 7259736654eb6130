import { useForm } from 'react-hook-form';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmailField } from '../../components/CredentialFields';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { api } from '../../store/api';

export default function ForgotPasswordScreen({ navigation, route }) {
  const [requestPasswordReset] = api.useRequestPasswordResetMutation();
  const form = useForm({ defaultValues: { email: route.params?.email ?? '' } });
  const { submit, isSubmitting, submitError } = useFormSubmit(form, async (values) => {
    const email = values.email.trim();
    await requestPasswordReset({ body: { email } }).unwrap();
    navigation.navigate('ResetPassword', { email });
  });

  return (
    <Screen
      layout="form"
      title="Forgot password"
      footer={<Button label="Send code" onPress={submit} isLoading={isSubmitting} />}
    >
      <AppText variant="paragraph" color="textSecondary">
        Enter the email you sign in with. We will send you a code to set a new password.
      </AppText>
      <EmailField control={form.control} enterKeyHint="send" onSubmitEditing={submit} />
      {submitError && <Notice tone="danger" message={submitError} />}
    </Screen>
  );
}
