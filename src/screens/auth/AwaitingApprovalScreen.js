import { useState } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { useSession } from '../../hooks/useSession';
import { getErrorMessage } from '../../utils/errorMessages';
import { ACCOUNT_STATUSES, ROLES } from '../../utils/labels';
import { joinDetails } from '../../utils/text';
import { formatTime } from '../../utils/time';
import { AuthHero, heroContentStyle } from './AuthHero';

const HEROES = {
  pending: {
    icon: 'hourglass',
    title: 'Awaiting approval',
    message: 'Waybill support is reviewing your account. You will get an email with the result.',
  },
  rejected: {
    icon: 'close-circle',
    title: 'Not approved',
    message: 'If you think this is a mistake, ask your company to contact Waybill support.',
  },
};

export default function AwaitingApprovalScreen() {
  const { account, checkApproval, signOut } = useSession();
  const [isChecking, setIsChecking] = useState(false);
  const [notice, setNotice] = useState(null);
  const status = ACCOUNT_STATUSES[account.status];

  async function refreshStatus() {
    setIsChecking(true);
    try {
      await checkApproval();
      setNotice({
        tone: 'info',
        message: `Status checked at ${formatTime(Date.now())}`,
      });
    } catch (error) {
      setNotice({ tone: 'danger', message: getErrorMessage(error) });
    } finally {
      setIsChecking(false);
    }
  }

  return (
    <Screen contentStyle={heroContentStyle}>
      <AuthHero {...HEROES[account.status]} />
      <Card>
        <Row wrap justify="space-between">
          <AppText variant="label">Account status</AppText>
          <Pill label={status.label} tone={status.tone} />
        </Row>
        <Stack gap={2}>
          <AppText>{account.name}</AppText>
          <AppText variant="caption">
            {joinDetails(ROLES[account.role].label, account.company?.name)}
          </AppText>
          <AppText variant="caption">{account.email}</AppText>
        </Stack>
      </Card>
      {notice && <Notice {...notice} />}
      <Button icon="refresh" label="Refresh" onPress={refreshStatus} isLoading={isChecking} />
      <Button variant="text" label="Use another account" onPress={() => signOut()} />
    </Screen>
  );
}
