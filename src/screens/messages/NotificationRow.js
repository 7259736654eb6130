import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { colors } from '../../styles/tokens';
import { describeNotification } from '../../utils/notificationText';
import { joinDetails, joinSpokenParts } from '../../utils/text';
import { formatTimeAgo } from '../../utils/time';
import { InboxRow } from './InboxRow';

export function NotificationRow({ notification, now, onPress }) {
  const { icon, tone, title, body } = describeNotification(notification);
  const origin = joinDetails(formatTimeAgo(notification.at, now), notification.trip?.route_name);
  const isUnread = !notification.read;

  return (
    <InboxRow
      label={joinSpokenParts(title, body, origin, isUnread && 'Unread')}
      leading={<IconTile icon={icon} tone={tone} size={40} />}
      trailing={<View style={[styles.dot, isUnread && styles.unreadDot]} />}
      isRaised={isUnread}
      onPress={onPress}
    >
      <AppText>{title}</AppText>
      <AppText variant="bodySmall" color="textSecondary">
        {body}
      </AppText>
      <AppText variant="caption" color="textMuted" style={styles.origin}>
        {origin}
      </AppText>
    </InboxRow>
  );
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, marginTop: 7, borderRadius: 4 },
  unreadDot: { backgroundColor: colors.accent },
  origin: { marginTop: 2 },
});
