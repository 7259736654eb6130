import { createSlice, original } from '@reduxjs/toolkit';

import { signedIn } from '../session/sessionSlice';

// The reducers copy the plain array: a draft would create a proxy for every action that it visits.
function replaceActions(actions, newActions) {
  const newActionsById = new Map(newActions.map((action) => [action.id, action]));
  return actions.map((action) => newActionsById.get(action.id) ?? action);
}

function removeActions(actions, ids) {
  const removedIds = new Set(ids);
  return actions.filter(({ id }) => !removedIds.has(id));
}

/**
 * The account's actions, oldest first; docs/offline.md lists their fields. An action `isHeld`, in
 * memory only, while `submitAction` stores it and waits for the server: the uploader leaves it.
 */
export const queueSlice = createSlice({
  name: 'queue',
  initialState: [],
  reducers: {
    actionAdded: (state, { payload: action }) => [...original(state), action],
    actionsChanged: (state, { payload: actions }) => replaceActions(original(state), actions),
    actionsRemoved: (state, { payload: ids }) => removeActions(original(state), ids),

    /**
     * The payload lists `{action, receipt, isRemoved}`. Other slices take in each `receipt` at the
     * moment that the action stops overlaying them, so no screen shows the state before both.
     */
    actionsAnswered(state, { payload: answers }) {
      const removedIds = answers
        .filter(({ isRemoved }) => isRemoved)
        .map(({ action }) => action.id);
      const actions = answers.map(({ action }) => action);
      return removeActions(replaceActions(original(state), actions), removedIds);
    },
  },
  extraReducers: (builder) => builder.addCase(signedIn, (_state, { payload }) => payload.actions),
  selectors: {
    selectActions: (actions) => actions,
    selectAction: (actions, id) => actions.find((action) => action.id === id),
  },
});

export const { actionAdded, actionsChanged, actionsRemoved, actionsAnswered } = queueSlice.actions;
export const { selectActions, selectAction } = queueSlice.selectors;
