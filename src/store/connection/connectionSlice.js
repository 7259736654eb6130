import { createAction, createSlice, isAnyOf } from '@reduxjs/toolkit';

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

/** The app returned to the foreground, the device found a network, or the user asked to retry. */
export const retryRequested = createAction('connection/retryRequested');

/** Matches the actions after which waiting work should try the server at once. */
export const isRetrySignal = isAnyOf(connectionRestored, retryRequested);

/** Returns the server's current time in milliseconds, by the last measured clock offset. */
export function getServerTime(state) {
  return Date.now() + selectClockOffset(state);
}
