import { useEffect, useEffectEvent } from 'react';
import { useDispatch } from 'react-redux';

import { subscribeToPush } from '../store/liveUpdates';

/** Calls `handler(notification)` for each push, and for each new conflict of this device. */
export function usePushNotifications(handler) {
  const dispatch = useDispatch();
  const handleNotification = useEffectEvent(handler);
  useEffect(
    () => dispatch(subscribeToPush((notification) => handleNotification(notification))),
    [dispatch],
  );
}
