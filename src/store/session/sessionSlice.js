import { createSlice } from '@reduxjs/toolkit';

const initialState = { status: 'restoring', account: null, accessToken: null, endReason: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    /** The payload also carries the account's stored `actions` and `cache`, for other slices. */
    signedIn: (_state, { payload: { account, accessToken } }) => ({
      ...initialState,
      status: 'signed_in',
      account,
      accessToken,
    }),
    approvalAwaited: (_state, { payload: { account, approvalToken } }) => ({
      ...initialState,
      status: 'awaiting_approval',
      account,
      approvalToken,
    }),
    signedOut: (_state, { payload: endReason = null }) => ({
      ...initialState,
      status: 'signed_out',
      endReason,
    }),
    credentialsChanged(state, { payload: { account, accessToken } }) {
      Object.assign(state, { account, accessToken });
    },
  },
  selectors: {
    selectSessionStatus: (state) => state.status,
    selectAccount: (state) => state.account,
    selectAccessToken: (state) => state.accessToken,
    selectApprovalToken: (state) => state.approvalToken,
    selectEndReason: (state) => state.endReason,
    selectIsStaff: (state) => state.account !== null && state.account.role !== 'captain',
  },
});

export const { signedIn, approvalAwaited, signedOut, credentialsChanged } = sessionSlice.actions;
export const {
  selectSessionStatus,
  selectAccount,
  selectAccessToken,
  selectApprovalToken,
  selectEndReason,
  selectIsStaff,
} = sessionSlice.selectors;
