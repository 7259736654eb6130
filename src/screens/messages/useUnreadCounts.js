import { useInbox } from '../../hooks/useInbox';
import { usePagedList } from '../../hooks/usePagedList';

/** Returns the unread count of each tab that has one, by tab name. */
export function useUnreadCounts() {
  const { unreadCount } = useInbox();
  const { firstPage } = usePagedList('listConversations', {});
  return { Inbox: unreadCount, Conversations: firstPage?.unread_count };
}
