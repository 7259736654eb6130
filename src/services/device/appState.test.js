import { AppState } from 'react-native';

import { appState } from './appState';

function collectChanges(states) {
  const listener = jest.fn();
  appState.subscribe(listener);
  const [, handleChange] = AppState.addEventListener.mock.lastCall;
  states.forEach(handleChange);
  return listener.mock.calls.flat();
}

test('reports each move to and from the background once', () => {
  expect(collectChanges(['inactive', 'background', 'inactive', 'active'])).toEqual([false, true]);
});

test('a system dialog over the app is no move to the background', () => {
  expect(collectChanges(['inactive', 'active'])).toEqual([]);
});
