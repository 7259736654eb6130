import { createAction, createSlice } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isOffline: false, clockOffset: 0 },
  reducers: {
    connectionLost(state) {
      state.isOffline = true;
    },
    connectionRestored(state) {
      state.isOffline = false;
    },
    clockOffsetMeasured(state, { payload: clockOffset }) {
      state.clockOffset = clockOffset;
    },
  },
  selectors: {
    selectIsOffline: (state) => state.isOffline,
    selectClockOffset: (state) => state.clockOffset,
  },
});

export const { connectionLost, connectionRestored, clockOffsetMeasured } = connectionSlice.actions;
export const { selectIsOffline, selectClockOffset } = connectionSlice.selectors;

/** There is reason to think that the server is back, so waiting work should try it at once. */
export const retryRequested = createAction('connection/retryRequested');

/** Returns the server's current time in milliseconds, by the last measured clock offset. */
export function getServerTime(state) {
  return Date.now() + selectClockOffset(state);
}
