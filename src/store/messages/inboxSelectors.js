import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { describeRefusal } from '../../utils/syncText';
import { selectActions } from '../queue/queueSlice';
import { groupConflicts } from '../queue/queueSelectors';

// The server notifies about the conflicts that it finds in scans; the rest are the device's own.
const selectRefusedActions = createSelector(
  [selectActions],
  (actions) => actions.filter(({ error }) => error),
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

function toNotification({ id, actions }) {
  const { type, tripId, tripSummary, error, answeredAt } = actions[0];
  return {
    id,
    kind: 'conflict',
    trip_id: tripId ?? null,
    trip: tripSummary ?? null,
    ...describeRefusal(actions),
    data: { reason: 'action_rejected', action: type, count: actions.length, error },
    read: actions.every(({ isRead }) => isRead),
    at: answeredAt,
  };
}

/** Selects the device's own conflicts in the shape of notifications. */
export const selectConflictNotifications = createSelector([selectRefusedActions], (actions) =>
  groupConflicts(actions).map(toNotification),
);
