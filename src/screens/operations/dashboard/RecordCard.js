import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { spacing } from '../../../styles/tokens';

const CARD_STYLE = { paddingHorizontal: spacing.md, paddingVertical: spacing.xs };

/** One record of a dashboard list. `tile` holds IconTile's props and `status` those of Pill. */
export function RecordCard({ tile, label, caption, status, isHighlighted, onPress }) {
  return (
    <Card
      aria-label={[label, caption, status?.label].filter(Boolean).join(', ')}
      isHighlighted={isHighlighted}
      onPress={onPress}
      style={CARD_STYLE}
    >
      <ListRow
        leading={<IconTile {...tile} />}
        title={label}
        caption={caption}
        trailing={
          status ? (
            <Pill {...status} />
          ) : (
            <Icon name="chevron-forward" size={18} color="textMuted" />
          )
        }
      />
    </Card>
  );
}
