import { useForm } from 'react-hook-form';

import {
  CurrentPasswordField,
  getNextFieldProps,
  NewPasswordField,
} from '../../components/CredentialFields';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useLeaveScreen } from '../../hooks/useLeaveScreen';
import { useSession } from '../../hooks/useSession';
import { useSnackbar } from '../../hooks/useSnackbar';
import { SaveButton } from '../operations/editors/SaveButton';

export default function ChangePasswordScreen() {
  const leaveScreen = useLeaveScreen();
  const { changePassword } = useSession();
  const showSnackbar = useSnackbar();
  const form = useForm({ defaultValues: { current_password: '', new_password: '' } });
  const allowLeave = useDiscardGuard(form.formState.isDirty);
  const { submit, isSubmitting, submitError } = useFormSubmit(form, async (values) => {
    await changePassword(values);
    showSnackbar('Password changed');
    allowLeave();
    leaveScreen();
  });

  return (
    <Screen
      layout="form"
      title="Change password"
      caption="Your other devices will be signed out"
      footer={<SaveButton label="Save password" onPress={submit} isLoading={isSubmitting} />}
    >
      <CurrentPasswordField
        control={form.control}
        name="current_password"
        label="Current password"
        {...getNextFieldProps(form, 'new_password')}
      />
      <NewPasswordField
        control={form.control}
        name="new_password"
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      {submitError && <Notice tone="danger" message={submitError} />}
    </Screen>
  );
}
