import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { markAllRead, markRead, markTripRead } from '../store/messages/inboxActions';
import { selectConflictNotifications } from '../store/messages/inboxSelectors';
import { INBOX_QUERY, selectCachedInbox } from '../store/messages/inboxSlice';
import { useBoundActions } from './useBoundActions';
import { usePagedList } from './usePagedList';

const ACTIONS = { markRead, markAllRead, markTripRead };

const compareNewestFirst = (first, second) => Date.parse(second.at) - Date.parse(first.at);

/** The server's notifications, from the cache until they load, and the device's own conflicts. */
export function useInbox() {
  const list = usePagedList(INBOX_QUERY.endpointName, INBOX_QUERY.args);
  const cachedPage = useSelector(selectCachedInbox);
  const conflicts = useSelector(selectConflictNotifications);
  const notifications = list.firstPage ? list.items : cachedPage?.items;
  const items = useMemo(
    () => [...conflicts, ...(notifications ?? [])].sort(compareNewestFirst),
    [conflicts, notifications],
  );
  const hasData = Boolean(notifications) || conflicts.length > 0;

  return {
    ...list,
    ...(hasData && { isLoading: false, error: undefined }),
    items,
    unreadCount: (cachedPage?.unread_count ?? 0) + conflicts.filter(({ read }) => !read).length,
    ...useBoundActions(ACTIONS),
  };
}
