import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { act, render } from '@testing-library/react-native';
import { useEffect } from 'react';

import { useSession } from '../../../src/hooks/useSession';
import { AppProviders } from '../../../src/navigation/AppProviders';
import { getStackIndex, ScreenFrame } from '../../../src/navigation/ScreenFrame';
import { createAppStore, startApp } from '../../../src/store';
import { setClockFormat } from '../../../src/utils/time';
import { createFakeBackend } from './fakeBackend';

const Stack = createStackNavigator();

/** Every route of the app. Those that are not under test render nothing. */
const ROUTE_NAMES = `
  SignIn Register ForgotPassword ResetPassword Home TripDetail PassengerList ScanTickets ScanHistory
  AddNote SendInstruction Chat Sync ChangePassword DeleteAccount TripEditor RepeatTrip BusEditor
  RouteEditor BookingEditor Ticket AccountDetail CompanyEditor BookingImport ApiKeys Inbox Previous
`
  .trim()
  .split(/\s+/);

const EmptyScreen = () => null;

const renderFrame = ({ navigation, route, children }) => (
  <ScreenFrame onBack={getStackIndex(navigation, route) > 0 ? navigation.goBack : undefined}>
    {children}
  </ScreenFrame>
);

function TestNavigator({ store, navigationRef, Screen, params }) {
  const { status } = useSession();
  useEffect(() => store.dispatch(startApp()), [store]);
  if (status === 'restoring') return null;

  const routes = [{ name: 'Previous' }, { name: 'UnderTest', params }];
  return (
    <NavigationContainer ref={navigationRef} initialState={{ routes }}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: 'none' }}
        screenLayout={renderFrame}
      >
        <Stack.Screen name="UnderTest" component={Screen} />
        {ROUTE_NAMES.map((name) => (
          <Stack.Screen key={name} name={name} component={EmptyScreen} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

/** Renders `element` and lets the stored session and the first responses arrive. */
async function renderAndSettle(element) {
  render(element);
  await act(async () => {
    for (let turn = 0; turn < 200; turn += 1) await Promise.resolve();
  });
}

/**
 * Renders one screen on the real store and providers, above a route named `Previous`.
 * `options` are those of `createFakeBackend`, and the route's `params`.
 */
export async function renderScreen(Screen, { params, ...options } = {}) {
  const backend = await createFakeBackend(options);
  const store = createAppStore(backend.services);
  const navigationRef = createNavigationContainerRef();
  setClockFormat(backend.services.locale.uses24HourClock());

  await renderAndSettle(
    <AppProviders services={backend.services} store={store}>
      <TestNavigator store={store} navigationRef={navigationRef} Screen={Screen} params={params} />
    </AppProviders>,
  );
  return { ...backend, store, getCurrentRoute: () => navigationRef.getCurrentRoute() };
}

export const renderComponent = (element, options) => renderScreen(() => element, options);

/** Renders the whole app. `options` are those of `createFakeBackend`. */
export async function renderApp(options) {
  // Loaded on demand, because it imports every screen.
  const App = require('../../../App').default;
  const backend = await createFakeBackend(options);
  await renderAndSettle(<App services={backend.services} />);
  return backend;
}
