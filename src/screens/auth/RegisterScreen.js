import { useForm } from 'react-hook-form';

import { Button } from '../../components/Button';
import { EmailField, getNextFieldProps, NewPasswordField } from '../../components/CredentialFields';
import { FormTextField } from '../../components/FormTextField';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useSession } from '../../hooks/useSession';
import { requireText } from '../../utils/formRules';
import { RoleField } from './RoleField';

const MAX_NAME_LENGTH = 100;
const DEFAULT_VALUES = { name: '', email: '', password: '', role: 'captain', company_code: '' };

export default function RegisterScreen() {
  const { register } = useSession();
  const form = useForm({ defaultValues: DEFAULT_VALUES });
  const { submit, isSubmitting, submitError } = useFormSubmit(form, (values) =>
    register({ ...values, email: values.email.trim() }),
  );
  useDiscardGuard(form.formState.isDirty);

  return (
    <Screen
      layout="form"
      title="Register"
      caption="New accounts are approved before use"
      footer={
        <>
          {submitError && <Notice tone="danger" message={submitError} />}
          <Button label="Create account" onPress={submit} isLoading={isSubmitting} />
        </>
      }
    >
      <RoleField control={form.control} />
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        rules={requireText('Enter your name', MAX_NAME_LENGTH)}
        autoComplete="name"
        autoCapitalize="words"
        {...getNextFieldProps(form, 'email')}
      />
      <EmailField control={form.control} {...getNextFieldProps(form, 'password')} />
      <NewPasswordField
        control={form.control}
        label="Password"
        {...getNextFieldProps(form, 'company_code')}
      />
      <FormTextField
        control={form.control}
        name="company_code"
        label="Company code"
        hint="Ask your company’s operations team for it"
        rules={requireText('Enter your company code')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
    </Screen>
  );
}
