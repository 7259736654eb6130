import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { useAnnouncement } from '../../components/useAnnouncement';
import { colors, spacing } from '../../styles/tokens';

export function CancelledBanner({ reason }) {
  useAnnouncement(`Trip cancelled. ${reason}`);

  return (
    <Row role="alert" style={styles.banner}>
      <Icon name="alert-circle" size={30} color="onDangerFill" />
      <Stack fill gap={0}>
        <AppText variant="heading" color="onDangerFill">
          Trip cancelled
        </AppText>
        <AppText variant="bodySmall" color="onDangerFill">
          {reason}
        </AppText>
      </Stack>
    </Row>
  );
}

// The banner scrolls with the content, so that a long reason can be read, and spans its gutters.
const styles = StyleSheet.create({
  banner: {
    margin: -spacing.lg,
    marginBottom: spacing.xs,
    padding: spacing.lg,
    backgroundColor: colors.dangerFill,
  },
});
