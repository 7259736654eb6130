import { addListener } from '@reduxjs/toolkit';

/** Runs `effect` after each action that passes `predicate(action, state, previousState)`. */
export function startListener(dispatch, predicate, effect) {
  const unsubscribe = dispatch(addListener({ predicate, effect }));
  return () => unsubscribe({ cancelActive: true });
}

/** Runs `effect` now, and again whenever one of `selectors` returns a new value. */
export function watchState(dispatch, selectors, effect) {
  const hasChanged = (_action, state, previousState) =>
    selectors.some((selectValue) => selectValue(state) !== selectValue(previousState));
  const stopListener = startListener(dispatch, hasChanged, () => effect());
  effect();
  return stopListener;
}

export function startInterval(callback, intervalMs) {
  const timer = setInterval(callback, intervalMs);
  return () => clearInterval(timer);
}

/** Combines the clean-up functions of several background tasks into one. */
export function combineCleanups(...cleanups) {
  return () => cleanups.forEach((cleanup) => cleanup());
}
