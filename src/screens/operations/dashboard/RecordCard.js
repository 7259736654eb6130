import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { spacing } from '../../../styles/tokens';
import { joinSpokenParts } from '../../../utils/text';
import { RecordSummary } from '../RecordSummary';

/** One record of a dashboard list. `tile` holds IconTile's props and `status` those of Pill. */
export function RecordCard({ tile, label, caption, companyName, status, isHighlighted, onPress }) {
  return (
    <Card
      aria-label={joinSpokenParts(label, caption, companyName, status?.label)}
      isHighlighted={isHighlighted}
      onPress={onPress}
      style={styles.card}
    >
      <RecordSummary
        tile={tile}
        label={label}
        caption={companyName ? `${caption}\n${companyName}` : caption}
        status={status}
        trailing={!status && <Icon name="chevron-forward" size={18} color="textMuted" />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
});
