import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';

import { AppProviders } from './src/navigation/AppProviders';
import { RootNavigator } from './src/navigation/RootNavigator';
import { createAppStore, startApp } from './src/store';
import { setClockFormat } from './src/utils/time';

/** Follows the device's 12- or 24-hour setting, which can change while the app is away. */
function watchClockFormat({ locale, appState }) {
  const applyClockFormat = () => setClockFormat(locale.uses24HourClock());
  applyClockFormat();
  return appState.subscribe(applyClockFormat);
}

export default function App({ services }) {
  const [store] = useState(() => createAppStore(services));

  useEffect(() => watchClockFormat(services), [services]);
  useEffect(() => store.dispatch(startApp()), [store]);

  return (
    <AppProviders services={services} store={store}>
      <StatusBar style="light" />
      <RootNavigator />
    </AppProviders>
  );
}
