import { useForm } from 'react-hook-form';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CurrentPasswordField } from '../../components/CredentialFields';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { useConfirm } from '../../hooks/useConfirm';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useSession } from '../../hooks/useSession';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { pluralize } from '../../utils/text';

export default function DeleteAccountScreen() {
  const { deleteAccount } = useSession();
  const { pendingCount, isOffline } = useSyncStatus();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const form = useForm({ defaultValues: { password: '' } });
  const { submit, isSubmitting, submitError } = useFormSubmit(form, confirmDeletion);

  async function confirmDeletion({ password }) {
    const isConfirmed = await confirm({
      title: 'Delete your account?',
      message: 'This cannot be undone.',
      confirmLabel: 'Delete for good',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteAccount({ password });
    showSnackbar('Your account was deleted');
  }

  return (
    <Screen
      layout="form"
      title="Delete account"
      footer={
        <Button
          variant="danger"
          label="Delete my account"
          onPress={submit}
          isLoading={isSubmitting}
          disabled={isOffline}
          disabledReason="You are offline. Reconnect to delete the account."
        />
      }
    >
      {pendingCount > 0 && (
        <Notice
          tone="accent"
          title={`${pluralize(pendingCount, 'item')} not uploaded yet`}
          message="Anything still waiting is lost when the account is deleted."
        />
      )}
      <Card>
        <Stack gap={0}>
          <ListRow
            icon="trash-outline"
            tone="danger"
            title="Removed"
            caption="Your name, email, password and notifications."
          />
          <ListRow
            icon="archive-outline"
            tone="neutral"
            title="Kept for your company"
            caption="Past trips, scans and notes, without your name."
          />
        </Stack>
      </Card>
      <CurrentPasswordField control={form.control} hint="Enter it to confirm that this is you" />
      {submitError && <Notice tone="danger" message={submitError} />}
    </Screen>
  );
}
