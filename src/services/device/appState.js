import { AppState } from 'react-native';

// iOS reports `inactive` under a permission dialog or the control centre, with the app in view.
const isForeground = (state) => state !== 'background';

export const appState = {
  isActive: () => isForeground(AppState.currentState),

  /** Calls `listener(isActive)` on each move to or from the background. Returns an unsubscriber. */
  subscribe(listener) {
    let wasActive = isForeground(AppState.currentState);
    const subscription = AppState.addEventListener('change', (state) => {
      const isActive = isForeground(state);
      if (isActive === wasActive) return;
      wasActive = isActive;
      listener(isActive);
    });
    return () => subscription.remove();
  },
};
