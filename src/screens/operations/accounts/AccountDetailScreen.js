import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Pill } from '../../../components/Pill';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { Stack } from '../../../components/Stack';
import { useSession } from '../../../hooks/useSession';
import { useSnackbar } from '../../../hooks/useSnackbar';
import { api } from '../../../store/api';
import { ACCOUNT_STATUSES, ROLES } from '../../../utils/labels';
import { formatDateTime } from '../../../utils/time';
import { NoticeList } from '../../messages/NoticeList';
import { ConfirmedAction } from '../editors/ConfirmedAction';
import { ACCOUNT_ACTIONS } from './accountActions';
import { getInitials } from './getInitials';

export default function AccountDetailScreen({ navigation, route }) {
  const showSnackbar = useSnackbar();
  const isAgent = useSession().account.role === 'agent';
  const query = api.useGetAccountQuery({ accountId: route.params.account.id });
  const account = query.currentData ?? route.params.account;
  const [updateAccount] = api.useUpdateAccountMutation();
  const role = ROLES[account.role];
  const isCaptain = account.role === 'captain';

  async function applyAction({ status, result }) {
    await updateAccount({ accountId: account.id, body: { status } }).unwrap();
    showSnackbar(result);
  }

  const actionButtons = ACCOUNT_ACTIONS[account.status].map((action) => (
    <ConfirmedAction
      key={action.label}
      label={action.label}
      variant={action.variant}
      confirmation={{
        title: `${action.label} ${account.name}?`,
        message: action.consequence,
        isDestructive: action.status !== 'approved',
      }}
      onConfirm={() => applyAction(action)}
    />
  ));

  return (
    <Screen title={role.label} layout="form" footer={isAgent && actionButtons}>
      <Card>
        <Row wrap gap="lg">
          <IconTile text={getInitials(account.name)} tone={role.tone} size={64} />
          <Stack gap="xs" style={styles.identity}>
            <AppText variant="heading">{account.name}</AppText>
            <Row>
              <Pill {...ACCOUNT_STATUSES[account.status]} />
            </Row>
          </Stack>
        </Row>
        <Stack gap={0}>
          <ListRow icon="mail-outline" tone="neutral" title={account.email} caption="Email" />
          {account.company && (
            <ListRow
              icon="business-outline"
              tone="neutral"
              title={account.company.name}
              caption="Company"
            />
          )}
          <ListRow
            icon="calendar-outline"
            tone="neutral"
            title={formatDateTime(account.created_at)}
            caption="Registered"
          />
        </Stack>
      </Card>
      {!isAgent && account.status === 'pending' && (
        <Notice message="Waybill support approves new accounts. You can ask them under Chat." />
      )}
      {isCaptain && account.status === 'approved' && (
        <Button
          label="Send instruction"
          icon="megaphone-outline"
          variant="outline"
          onPress={() =>
            navigation.navigate('SendInstruction', {
              captainId: account.id,
              captainName: account.name,
            })
          }
        />
      )}
      {isCaptain && <NoticeList captainId={account.id} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { maxWidth: '100%' },
});
