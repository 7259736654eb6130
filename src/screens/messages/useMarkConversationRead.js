import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useIsAppActive } from '../../hooks/useIsAppActive';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { api } from '../../store/api';

/** Reports the newest of `messages` as read while the user can see the conversation. */
export function useMarkConversationRead(conversationId, messages) {
  const isAppActive = useIsAppActive();
  const isVisible = useIsFocused() && isAppActive;
  const { isOffline } = useSyncStatus();
  const [markConversationRead] = api.useMarkConversationReadMutation();
  const sequence = messages.reduce(
    (highest, message) => Math.max(highest, message.sequence ?? 0),
    0,
  );

  useEffect(() => {
    if (isVisible && !isOffline && sequence > 0) {
      markConversationRead({ conversationId, body: { sequence } });
    }
  }, [isVisible, isOffline, sequence, conversationId, markConversationRead]);
}
