import { getStatusChangeRefusal } from '../../utils/statusRules';
import { selectIsStaff } from '../session/sessionSlice';
import { fetchManifest } from '../trips/tripFetching';
import { selectManifest } from '../trips/tripSelectors';
import { forgetActions, updateActions } from './queueChanges';
import { selectConflicts } from './queueSelectors';
import { selectAction } from './queueSlice';

const findConflict = (state, id) => selectConflicts(state).find((conflict) => conflict.id === id);

function toPendingAction({ error, isRead, answeredAt, ...action }) {
  return { ...action, syncState: 'pending' };
}

/**
 * Returns the actions of a status conflict that the trip's current state still allows, pending
 * again, with their original times and with versions that continue from the current one.
 */
export function getReapplicableActions(state, { actions }) {
  let trip = selectManifest(state, actions[0].tripId)?.trip;
  if (!trip || actions[0].type !== 'status') return [];

  const isStaff = selectIsStaff(state);
  const allowedActions = [];
  for (const action of actions.map(toPendingAction)) {
    const { type, status, at } = action;
    if (type === 'no_show') {
      if (!['scheduled', 'cancelled'].includes(trip.status)) allowedActions.push(action);
    } else if (!getStatusChangeRefusal({ trip, status, isStaff, now: Date.parse(at) })) {
      allowedActions.push({ ...action, version: trip.version });
      trip = { ...trip, status, version: trip.version + 1 };
    }
  }
  return allowedActions;
}

/** Queues again what the reloaded trip allows, and drops the rest. Resolves to the queued count. */
export const reapplyConflict =
  (conflictId) =>
  async (dispatch, getState, { sessions }) => {
    const session = sessions.getRequired();
    await dispatch(fetchManifest(selectAction(getState(), conflictId).tripId));
    const conflict = findConflict(getState(), conflictId);
    const allowedActions = conflict ? getReapplicableActions(getState(), conflict) : [];
    if (allowedActions.length === 0) return 0;

    const allowedIds = allowedActions.map(({ id }) => id);
    const droppedActions = conflict.actions.filter(({ id }) => !allowedIds.includes(id));
    await Promise.all([
      dispatch(forgetActions(session, droppedActions)),
      dispatch(updateActions(session, allowedActions)),
    ]);
    return allowedActions.length;
  };

/** Runs `createThunk(session, actions)` on the conflicting actions that `selectTargets` finds. */
const changeConflictingActions =
  (selectTargets, createThunk) =>
  async (dispatch, getState, { sessions }) => {
    const actions = selectTargets(getState()).filter((action) => action?.syncState === 'conflict');
    if (actions.length > 0) await dispatch(createThunk(sessions.getRequired(), actions));
  };

const selectActionsOfConflicts = (conflictIds) => (state) =>
  conflictIds.flatMap((id) => findConflict(state, id)?.actions ?? []);

export const dismissConflict = (conflictId) =>
  changeConflictingActions(selectActionsOfConflicts([conflictId]), forgetActions);

export const markConflictsRead = (conflictIds) =>
  changeConflictingActions(selectActionsOfConflicts(conflictIds), (session, actions) =>
    updateActions(
      session,
      actions.map((action) => ({ ...action, isRead: true })),
    ),
  );

export const retryAction = (id) =>
  changeConflictingActions(
    (state) => [selectAction(state, id)],
    (session, actions) => updateActions(session, actions.map(toPendingAction)),
  );

export const discardAction = (id) =>
  changeConflictingActions((state) => [selectAction(state, id)], forgetActions);
