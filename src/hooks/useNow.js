import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { selectClockOffset } from '../store/connection/connectionSlice';
import { useServices } from './useServices';

const TICK_INTERVAL_MS = 10_000;

/** Returns the server's time in milliseconds, and renders again as it passes. */
export function useNow() {
  const { appState } = useServices();
  const [deviceTime, setDeviceTime] = useState(Date.now);

  useEffect(() => {
    const updateTime = () => setDeviceTime(Date.now());
    const timer = setInterval(updateTime, TICK_INTERVAL_MS);
    // Timers are suspended in the background.
    const unsubscribe = appState.subscribe(updateTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [appState]);

  return deviceTime + useSelector(selectClockOffset);
}
