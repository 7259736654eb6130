import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';

/** How a boarding that the device decided without the server is marked, by its sync state. */
export const SYNC_LABELS = {
  pending: { label: 'Offline-validated', icon: 'cloud-offline-outline' },
  synced: { label: 'Synced', icon: 'cloud-done-outline' },
  conflict: { label: 'Conflict, see Inbox', icon: 'git-compare-outline' },
};

export function SyncLabel({ syncState, color = 'textSecondary' }) {
  const appearance = SYNC_LABELS[syncState];
  if (!appearance) return null;
  return (
    <Row gap="xs">
      <Icon name={appearance.icon} size={15} color={color} />
      <AppText variant="caption" color={color} maxFontSizeMultiplier={1.5}>
        {appearance.label}
      </AppText>
    </Row>
  );
}
