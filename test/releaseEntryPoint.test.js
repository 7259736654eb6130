import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import * as SplashScreen from 'expo-splash-screen';
import { AppRegistry } from 'react-native';

import { API_URL, createFakeApi } from './support/jest/fakeApi';
import { buildDefaultRoutes } from './support/jest/fakeBackend';
import { buildAccount, buildManifest, buildPage, buildTrip } from './support/jest/records';

// Only what is native code on a phone is replaced: these modules, `fetch` and the WebSocket.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-audio', () => require('./support/jest/nativeModules').createAudioMock());
jest.mock('expo-notifications', () =>
  require('./support/jest/nativeModules').createNotificationsMock(),
);
jest.mock('expo-secure-store', () =>
  require('./support/jest/nativeModules').createSecureStoreMock(),
);
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('ws', () => ({ WebSocket: jest.fn(() => ({ close: jest.fn() })) }));

function loadRootComponent() {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent').mockImplementation();
  process.env.EXPO_PUBLIC_API_URL = API_URL;
  require('../index');
  const [, getComponent] = registerComponent.mock.lastCall;
  return getComponent();
}

test('the release entry point signs a captain in and keeps the tokens secure', async () => {
  const trip = buildTrip();
  const fakeApi = createFakeApi({
    ...buildDefaultRoutes(buildAccount()),
    'GET /trips': buildPage([trip]),
    'GET /trips/:tripId/manifest': buildManifest(trip),
  });
  global.fetch = fakeApi.fetch;
  const Root = loadRootComponent();
  render(<Root />);

  fireEvent.changeText(await screen.findByLabelText('Email'), 'arjun@example.com');
  expect(SplashScreen.hide).toHaveBeenCalled();
  expect(screen.queryByText(/demo/i)).toBeNull();
  fireEvent.changeText(screen.getByLabelText('Password'), 'correct horse battery');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));

  expect(await screen.findByText(trip.route_name)).toBeOnTheScreen();
  expect(SecureStore.setItemAsync.mock.lastCall[1]).toContain('refresh_token');
  await waitFor(() => expect(screen.getByText(/Ready offline/)).toBeOnTheScreen());
});
