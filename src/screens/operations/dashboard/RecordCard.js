import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { Pill } from '../../../components/Pill';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { spacing } from '../../../styles/tokens';

/** One record of a dashboard list. `tile` holds IconTile's props and `status` those of Pill. */
export function RecordCard({ tile, label, caption, status, isHighlighted, onPress }) {
  return (
    <Card
      aria-label={[label, caption, status?.label].filter(Boolean).join(', ')}
      isHighlighted={isHighlighted}
      onPress={onPress}
      style={styles.card}
    >
      <Row>
        <IconTile {...tile} />
        <Stack fill gap={2}>
          <Row wrap gap="xs" justify="space-between">
            <AppText numberOfLines={3} style={styles.label}>
              {label}
            </AppText>
            {status && <Pill {...status} />}
          </Row>
          <AppText variant="caption">{caption}</AppText>
        </Stack>
        {!status && <Icon name="chevron-forward" size={18} color="textMuted" />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  label: { maxWidth: '100%' },
});
