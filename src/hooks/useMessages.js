import { useState } from 'react';
import { useSelector } from 'react-redux';

import { api } from '../store/api';
import { sendPhoto, sendText } from '../store/messages/messageActions';
import { fetchOlderMessages, selectMessages } from '../store/messages/messageHistory';
import { selectHistory } from '../store/messages/messagesSlice';
import { discardAction, retryAction } from '../store/queue/conflictActions';
import { useBoundActions } from './useBoundActions';
import { selectQueryError, useLoadState } from './useLoadState';

const CONVERSATION_ACTIONS = { sendText, sendPhoto, fetchOlderMessages };
const MESSAGE_ACTIONS = { retryMessage: retryAction, discardMessage: discardAction };

/** A conversation's messages, oldest first. Unsent ones come last and have a `sync_state`. */
export function useMessages(conversationId) {
  const query = api.useSyncMessagesQuery(conversationId, { selectFromResult: selectQueryError });
  const history = useSelector((state) => selectHistory(state, conversationId));
  const messages = useSelector((state) => selectMessages(state, conversationId));
  const actions = useBoundActions(CONVERSATION_ACTIONS, conversationId);
  const [isLoadingOlder, setIsLoadingOlder] = useState(false);
  const hasOlder = Boolean(history?.olderCursor);

  async function loadOlder() {
    if (!hasOlder || isLoadingOlder) return;
    setIsLoadingOlder(true);
    // After a failure `hasOlder` stays true, and the next scroll to the top tries again.
    await actions.fetchOlderMessages().catch(() => {});
    setIsLoadingOlder(false);
  }

  return {
    messages,
    hasOlder,
    loadOlder,
    sendText: actions.sendText,
    sendPhoto: actions.sendPhoto,
    ...useBoundActions(MESSAGE_ACTIONS),
    ...useLoadState({ ...query, hasData: Boolean(history) || messages.length > 0 }),
  };
}
