import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { useHasLargeText } from '../../components/useHasLargeText';
import { useConfirm } from '../../hooks/useConfirm';
import { useDetailNavigation } from '../../hooks/useDetailNavigation';
import { useSession } from '../../hooks/useSession';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { ROLES } from '../../utils/labels';
import { pluralize } from '../../utils/text';

function describeSyncStatus({ pendingCount, conflictCount }) {
  if (pendingCount > 0) return `${pluralize(pendingCount, 'item')} waiting to upload`;
  if (conflictCount > 0) return `${pluralize(conflictCount, 'conflict')} to check`;
  return 'Everything is uploaded';
}

function getSignOutWarning({ pendingCount, isOffline }) {
  if (pendingCount > 0) {
    return {
      title: `${pluralize(pendingCount, 'item')} not uploaded yet`,
      message: 'Your work stays on this device, but it uploads only when you sign in here again.',
    };
  }
  if (isOffline) {
    return {
      title: 'Sign out while offline?',
      message: 'Saved passenger lists are removed, and you need a connection to sign in again.',
    };
  }
  return null;
}

export default function ProfileScreen() {
  const { account, signOut } = useSession();
  const syncStatus = useSyncStatus();
  const { openDetail } = useDetailNavigation();
  const confirm = useConfirm();

  async function confirmSignOut() {
    const warning = getSignOutWarning(syncStatus);
    const isConfirmed =
      !warning ||
      (await confirm({
        ...warning,
        confirmLabel: 'Sign out anyway',
        cancelLabel: 'Stay signed in',
        isDestructive: true,
      }));
    if (isConfirmed) await signOut();
  }

  return (
    <Screen title="Profile">
      <AccountCard account={account} />
      <Card>
        <Stack gap={0}>
          <ListRow
            icon="sync-outline"
            title="Sync"
            caption={describeSyncStatus(syncStatus)}
            onPress={() => openDetail('Sync')}
          />
          {account.role !== 'agent' && (
            <ListRow
              icon="headset-outline"
              title="Contact support"
              caption="Chat with the Waybill team"
              onPress={() => openDetail('Chat', { conversationId: `support_${account.id}` })}
            />
          )}
          {account.role === 'operator' && (
            <ListRow
              icon="key-outline"
              title="API keys"
              caption="Let a marketplace sell your seats"
              onPress={() => openDetail('ApiKeys')}
            />
          )}
          <ListRow
            icon="lock-closed-outline"
            title="Change password"
            onPress={() => openDetail('ChangePassword')}
          />
        </Stack>
      </Card>
      <Button
        variant="secondary"
        icon="log-out-outline"
        label="Sign out"
        onPress={confirmSignOut}
      />
      <Button
        variant="dangerText"
        label="Delete account"
        onPress={() => openDetail('DeleteAccount')}
      />
    </Screen>
  );
}

function AccountCard({ account }) {
  const hasLargeText = useHasLargeText();
  const role = ROLES[account.role];
  return (
    <Card>
      <Row gap="lg" align="flex-start">
        {!hasLargeText && <IconTile icon="person" size={48} />}
        <Stack fill gap={2}>
          <AppText variant="heading">{account.name}</AppText>
          <AppText variant="caption">{account.email}</AppText>
        </Stack>
      </Row>
      <Row wrap gap="sm">
        <Pill label={role.label} tone={role.tone} />
        <Stack fill>
          <AppText variant="bodySmall" color="textSecondary">
            {account.company?.name ?? 'All companies'}
          </AppText>
        </Stack>
      </Row>
    </Card>
  );
}
