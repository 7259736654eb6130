import { createSelector } from '@reduxjs/toolkit';

import { selectActions } from './queueSlice';

const MAX_BATCH_SIZE = 500;
const TRIP_CONFLICT_REASONS = ['scanned_after_reassignment', 'scanned_after_cancellation'];

/** Actions upload in order within a stream (one trip or one conversation), and streams in parallel. */
export function getStreamKey({ tripId, conversationId }) {
  return tripId ? `trip:${tripId}` : `conversation:${conversationId}`;
}

export const selectPendingActions = createSelector([selectActions], (actions) =>
  actions.filter(({ syncState }) => syncState === 'pending'),
);

/** The pending actions without those that the user is still waiting for. */
export const selectWaitingActions = createSelector([selectPendingActions], (actions) =>
  actions.filter(({ isHeld }) => !isHeld),
);

export const selectSyncedActions = createSelector([selectActions], (actions) =>
  actions.filter(({ syncState }) => syncState === 'synced'),
);

export function selectPendingStream(state, streamKey) {
  return selectPendingActions(state).filter((action) => getStreamKey(action) === streamKey);
}

/** Selects what one request uploads next: consecutive scans, one other action, or nothing. */
export function selectNextBatch(state, streamKey) {
  const actions = selectPendingStream(state, streamKey).slice(0, MAX_BATCH_SIZE);
  if (actions.length === 0 || actions[0].isHeld) return [];
  if (actions[0].type !== 'scan') return [actions[0]];
  const endIndex = actions.findIndex(({ type, isHeld }) => type !== 'scan' || isHeld);
  return endIndex === -1 ? actions : actions.slice(0, endIndex);
}

/** Actions that failed for one cause form one conflict. */
function getConflictKey(action) {
  const { id, type, error, conflict } = action;
  const streamKey = getStreamKey(action);
  if (conflict) {
    return TRIP_CONFLICT_REASONS.includes(conflict.reason) ? `${streamKey}:${conflict.reason}` : id;
  }
  // Such a no-show depends on a departure that was refused before it.
  if (type === 'status' || error.code === 'trip_not_departed') return `${streamKey}:status`;
  return `${streamKey}:${type}:${error.code}`;
}

/** Returns `{id, actions}` for each conflict, oldest first. `id` is that of its first action. */
export function groupConflicts(actions) {
  const conflictsByKey = new Map();
  for (const action of actions.filter(({ syncState }) => syncState === 'conflict')) {
    const key = getConflictKey(action);
    if (!conflictsByKey.has(key)) conflictsByKey.set(key, { id: action.id, actions: [] });
    conflictsByKey.get(key).actions.push(action);
  }
  return [...conflictsByKey.values()];
}

export const selectConflicts = createSelector([selectActions], groupConflicts);
