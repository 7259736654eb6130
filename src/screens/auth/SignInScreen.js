import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import {
  CurrentPasswordField,
  EmailField,
  getNextFieldProps,
} from '../../components/CredentialFields';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { spacing } from '../../styles/tokens';
import { AuthHero, heroContentStyle } from './AuthHero';

function describeSessionEnd(endReason) {
  return endReason === 'account_suspended'
    ? 'Your account was suspended. Contact your company to get access again.'
    : 'Your session has ended. Sign in again; anything not yet uploaded is kept.';
}

export default function SignInScreen({ navigation }) {
  const { signIn, endReason } = useSession();
  const { SignInAccessory } = useServices();
  const form = useForm({ defaultValues: { email: '', password: '' } });
  const { submit, isSubmitting, submitError } = useFormSubmit(form, ({ email, password }) =>
    signIn({ email: email.trim(), password }),
  );

  function signInWith({ email, password }) {
    form.setValue('email', email);
    form.setValue('password', password);
    submit();
  }

  return (
    <Screen layout="form" contentStyle={heroContentStyle}>
      <AuthHero icon="bus" title="Waybill" message="Your trips, passengers and tickets." />
      {endReason && !submitError && <Notice message={describeSessionEnd(endReason)} />}
      <EmailField control={form.control} {...getNextFieldProps(form, 'password')} />
      <CurrentPasswordField control={form.control} enterKeyHint="go" onSubmitEditing={submit} />
      <Button
        variant="text"
        label="Forgot password?"
        onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
        style={styles.forgotPassword}
      />
      {submitError && <Notice tone="danger" message={submitError} />}
      <Button label="Sign in" onPress={submit} isLoading={isSubmitting} />
      <Button
        variant="outline"
        label="Create account"
        onPress={() => navigation.navigate('Register')}
      />
      {SignInAccessory && <SignInAccessory onSelect={signInWith} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  forgotPassword: { alignSelf: 'flex-end', marginVertical: -spacing.md },
});
