import { createSlice } from '@reduxjs/toolkit';

import { actionsAnswered } from '../queue/queueSlice';

const createHistory = () => ({ messages: [], olderCursor: null, syncedSequence: null });

/** Sequences have no gaps, so `syncedSequence` advances only over messages that are all held. */
function addMessages(history, messages) {
  const heldIds = new Set(history.messages.map(({ id }) => id));
  history.messages.push(...messages.filter(({ id }) => !heldIds.has(id)));
  history.messages.sort((first, second) => first.sequence - second.sequence);
  if (history.syncedSequence === null) return;
  for (const { sequence } of history.messages) {
    if (sequence === history.syncedSequence + 1) history.syncedSequence = sequence;
  }
}

/** The loaded messages of each conversation, oldest first. */
export const messagesSlice = createSlice({
  name: 'messages',
  initialState: {},
  reducers: {
    latestPageReceived(state, { payload: { conversationId, page } }) {
      const syncedSequence = page.items[0]?.sequence ?? 0;
      const laterMessages = (state[conversationId]?.messages ?? []).filter(
        ({ sequence }) => sequence > syncedSequence,
      );
      state[conversationId] = { messages: [], olderCursor: page.next_cursor, syncedSequence };
      addMessages(state[conversationId], [...page.items, ...laterMessages]);
    },
    olderPageReceived(state, { payload: { conversationId, page } }) {
      state[conversationId].olderCursor = page.next_cursor;
      addMessages(state[conversationId], page.items);
    },
    newerPageReceived(state, { payload: { conversationId, page } }) {
      addMessages(state[conversationId], page.items);
    },
    messageAnnounced(state, { payload: message }) {
      const history = state[message.conversation_id];
      if (history) addMessages(history, [message]);
    },
    conversationAccessLost(state, { payload: conversationId }) {
      delete state[conversationId];
    },
  },
  extraReducers: (builder) =>
    builder.addCase(actionsAnswered, (state, { payload: answers }) => {
      for (const { action, receipt } of answers) {
        if (!receipt?.message) continue;
        state[action.conversationId] ??= createHistory();
        addMessages(state[action.conversationId], [receipt.message]);
      }
    }),
  selectors: { selectHistory: (state, conversationId) => state[conversationId] },
});

export const {
  latestPageReceived,
  olderPageReceived,
  newerPageReceived,
  messageAnnounced,
  conversationAccessLost,
} = messagesSlice.actions;
export const { selectHistory } = messagesSlice.selectors;
