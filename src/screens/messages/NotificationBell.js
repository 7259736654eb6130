import { useNavigation } from '@react-navigation/native';

import { IconButton } from '../../components/IconButton';
import { useInbox } from '../../hooks/useInbox';

export function NotificationBell() {
  const navigation = useNavigation();
  const { unreadCount } = useInbox();
  return (
    <IconButton
      variant="tile"
      icon="notifications-outline"
      label={unreadCount ? `Notifications, ${unreadCount} unread` : 'Notifications'}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
