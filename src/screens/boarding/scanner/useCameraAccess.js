import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';

import { useIsAppActive } from '../../../hooks/useIsAppActive';

function getAccessState(permission) {
  if (!permission) return 'loading';
  if (permission.granted) return 'granted';
  if (permission.status === 'undetermined') return 'undecided';
  return permission.canAskAgain ? 'denied' : 'blocked';
}

/** `state` is loading, granted, undecided, denied (the system will ask again) or blocked. */
export function useCameraAccess() {
  const isAppActive = useIsAppActive();
  const [permission, requestPermission, refreshPermission] = useCameraPermissions({ get: false });

  // expo-camera does not notice a permission that was changed in Settings.
  useEffect(() => {
    if (isAppActive) refreshPermission();
  }, [isAppActive, refreshPermission]);

  return { state: getAccessState(permission), isAppActive, requestPermission };
}
