import { Notice } from '../../components/Notice';
import { useInbox } from '../../hooks/useInbox';
import { describeNotification } from '../../utils/notificationText';
import { useReadFailureMessage } from './useReadFailureMessage';

/** For the captain: a trip's instructions, and its schedule changes until they are read. */
export function TripInstructions({ tripId }) {
  const { items, markRead } = useInbox();
  const showReadFailure = useReadFailureMessage();

  return items
    .filter(({ trip_id }) => trip_id === tripId)
    .filter(({ kind, read }) => kind === 'instruction' || (kind === 'schedule_change' && !read))
    .map((notification) => {
      const { icon, tone, title, body } = describeNotification(notification);
      return (
        <Notice
          key={notification.id}
          icon={icon}
          tone={tone}
          title={title}
          message={body}
          actionLabel={notification.read ? undefined : 'Got it'}
          onAction={() => markRead([notification.id]).then(showReadFailure)}
        />
      );
    });
}
