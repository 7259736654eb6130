import { createSlice } from '@reduxjs/toolkit';

import { api } from '../api';
import { signedIn } from '../session/sessionSlice';

export const INBOX_QUERY = { endpointName: 'listNotifications', args: {} };

function isInboxResponse(action) {
  return (
    api.endpoints.listPages.matchFulfilled(action) &&
    action.meta.arg.originalArgs.endpointName === INBOX_QUERY.endpointName
  );
}

/** The first page of notifications, which the offline cache stores. */
export const inboxSlice = createSlice({
  name: 'inbox',
  initialState: { firstPage: null },
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(signedIn, (_state, { payload: { cache } }) => ({ firstPage: cache.inbox }))
      .addMatcher(isInboxResponse, (_state, { payload }) => ({ firstPage: payload.pages[0] })),
  selectors: { selectCachedInbox: (state) => state.firstPage },
});

export const { selectCachedInbox } = inboxSlice.selectors;
