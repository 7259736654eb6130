import { useSyncExternalStore } from 'react';

import { useServices } from './useServices';

/** Returns whether the app is in the foreground, and renders again when that changes. */
export function useIsAppActive() {
  const { appState } = useServices();
  return useSyncExternalStore(appState.subscribe, appState.isActive);
}
