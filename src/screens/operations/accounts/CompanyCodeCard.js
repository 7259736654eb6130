import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { useServices } from '../../../hooks/useServices';
import { useSnackbar } from '../../../hooks/useSnackbar';

export function CompanyCodeCard({ company }) {
  const { sharing } = useServices();
  const showSnackbar = useSnackbar();
  const invitation = `Join ${company.name} on Waybill: open the app, tap Create account and enter the company code ${company.code}.`;

  function copyCode() {
    sharing.copyText(company.code).then(
      () => showSnackbar('Company code copied'),
      () => showSnackbar('The code could not be copied'),
    );
  }

  function shareCode() {
    sharing.shareText(invitation).catch(() => showSnackbar('The code could not be shared'));
  }

  return (
    <Card>
      <Row wrap gap="sm" justify="space-between">
        <Stack gap={2} style={styles.codeArea}>
          <AppText variant="label">Company code</AppText>
          <AppText selectable variant="heading" color="accent" style={styles.code}>
            {company.code}
          </AppText>
        </Stack>
        <Row gap="sm">
          <IconButton
            variant="tile"
            icon="copy-outline"
            label="Copy company code"
            onPress={copyCode}
          />
          <IconButton
            variant="tile"
            icon="share-social-outline"
            label="Share company code"
            onPress={shareCode}
          />
        </Row>
      </Row>
      <AppText variant="caption">
        Captains and operators register with this code. Waybill support then approves them.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  codeArea: { maxWidth: '100%' },
  code: { letterSpacing: 1.6 },
});
