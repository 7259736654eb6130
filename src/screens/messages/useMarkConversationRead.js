import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';

import { useServices } from '../../hooks/useServices';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { api } from '../../store/api';

/** Reports the newest of `messages` as read while the user can see the conversation. */
export function useMarkConversationRead(conversationId, messages) {
  const { appState } = useServices();
  const isAppActive = useSyncExternalStore(appState.subscribe, appState.isActive);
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
