import { createSelector } from '@reduxjs/toolkit';

import { selectActions } from '../queue/queueSlice';
import {
  conversationAccessLost,
  latestPageReceived,
  newerPageReceived,
  olderPageReceived,
  selectHistory,
} from './messagesSlice';

const fetchPage =
  (conversationId, args, createPageAction) =>
  async (dispatch, _getState, { sessions }) => {
    try {
      const page = await sessions.getRequired().call('listMessages', { conversationId, ...args });
      dispatch(createPageAction({ conversationId, page }));
      return page;
    } catch (error) {
      if (error.status === 404) dispatch(conversationAccessLost(conversationId));
      throw error;
    }
  };

/** Loads the latest page, or every message after the last one that is held without a gap. */
export const fetchNewMessages = (conversationId) => async (dispatch, getState) => {
  let after = selectHistory(getState(), conversationId)?.syncedSequence ?? null;
  if (after === null) {
    await dispatch(fetchPage(conversationId, {}, latestPageReceived));
    return;
  }
  while (after !== null) {
    const page = await dispatch(fetchPage(conversationId, { after }, newerPageReceived));
    after = page.next_cursor ? page.items.at(-1).sequence : null;
  }
};

export const fetchOlderMessages = (conversationId) => async (dispatch, getState) => {
  const cursor = selectHistory(getState(), conversationId)?.olderCursor;
  if (cursor) await dispatch(fetchPage(conversationId, { cursor }, olderPageReceived));
};

function toUnsentMessage({ id, conversationId, author, text, photoUri, at, syncState, error }) {
  return {
    id,
    conversation_id: conversationId,
    author_id: author.id,
    author_name: author.name,
    text: text ?? null,
    photo_url: photoUri ?? null,
    at,
    sync_state: syncState === 'conflict' ? 'failed' : 'pending',
    error,
  };
}

/** Selects a conversation's messages, oldest first, followed by this device's unsent ones. */
export const selectMessages = createSelector(
  [selectHistory, selectActions, (_state, conversationId) => conversationId],
  (history, actions, conversationId) => {
    const messages = history?.messages ?? [];
    const unsentActions = actions.filter(
      (action) =>
        action.conversationId === conversationId &&
        action.syncState !== 'synced' &&
        !messages.some(({ id }) => id === action.id),
    );
    return [...messages, ...unsentActions.map(toUnsentMessage)];
  },
);
