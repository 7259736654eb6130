import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useDetailNavigation } from '../../hooks/useDetailNavigation';
import { useInbox } from '../../hooks/useInbox';
import { useNow } from '../../hooks/useNow';
import { useSession } from '../../hooks/useSession';
import { NotificationRow } from './NotificationRow';
import { getNotificationTarget } from './notificationTarget';
import { useReadFailureMessage } from './useReadFailureMessage';

const CAPTAIN_EMPTY_MESSAGE = 'New trips, schedule changes and instructions will appear here.';
const STAFF_EMPTY_MESSAGE = 'Notes and status changes from your captains will appear here.';

export default function InboxScreen() {
  const inbox = useInbox();
  const now = useNow();
  const { isStaff } = useSession();
  const { openDetail } = useDetailNavigation();
  const showReadFailure = useReadFailureMessage();

  function openNotification(notification) {
    if (!notification.read) inbox.markRead([notification.id]);
    const target = getNotificationTarget(notification);
    if (target) openDetail(...target);
  }

  return (
    <Screen
      title="Inbox"
      layout="fixed"
      actions={
        inbox.unreadCount > 0 && (
          <Button
            variant="text"
            label="Mark all read"
            onPress={() => inbox.markAllRead().then(showReadFailure)}
          />
        )
      }
    >
      <PagedList
        isEdgeToEdge
        list={inbox}
        skeletonShape="row"
        renderItem={({ item }) => (
          <NotificationRow notification={item} now={now} onPress={() => openNotification(item)} />
        )}
        empty={
          <EmptyState
            icon="notifications-outline"
            title="No notifications yet"
            message={isStaff ? STAFF_EMPTY_MESSAGE : CAPTAIN_EMPTY_MESSAGE}
          />
        }
      />
    </Screen>
  );
}
