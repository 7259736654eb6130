import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';

import { CAMERA_PERMISSIONS, cameraSystem } from '../../../../test/support/jest/fakeCamera';
import { fillFields, pressButton } from '../../../../test/support/jest/steps';
import { renderTripScreen } from '../../../../test/support/jest/tripScreens';
import ScanTicketsScreen from '../ScanTicketsScreen';

jest.mock('expo-camera', () => require('../../../../test/support/jest/fakeCamera'));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

function renderScanner(permissionState) {
  cameraSystem.getPermission.mockResolvedValue(CAMERA_PERMISSIONS[permissionState]);
  return renderTripScreen(ScanTicketsScreen);
}

const queryCamera = () => screen.queryByTestId('camera', { includeHiddenElements: true });

test.each([
  ['undecided', ['Allow camera']],
  ['denied', ['Allow camera', 'Settings']],
  ['blocked', ['Settings']],
])('with the permission %s it offers %j, and a typed ID validates', async (state, buttons) => {
  await renderScanner(state);
  await screen.findByText(/to read QR codes/);

  fillFields({ 'Enter booking ID': 'TKTAAA01' });
  await pressButton('Check');

  expect(await screen.findByText('Valid')).toBeOnTheScreen();
  expect(['Allow camera', 'Settings'].filter((name) => screen.queryByText(name))).toEqual(buttons);
  expect(queryCamera()).toBeNull();
});

test('starts the camera once the user allows it', async () => {
  cameraSystem.requestPermission.mockResolvedValue(CAMERA_PERMISSIONS.granted);
  await renderScanner('undecided');

  await pressButton('Allow camera');

  expect(await screen.findByTestId('camera')).toBeOnTheScreen();
});

test('starts the camera on the return from Settings', async () => {
  const { services } = await renderScanner('blocked');
  await pressButton('Settings');
  expect(services.links.openSettings).toHaveBeenCalled();

  act(() => services.appState.setActive(false));
  cameraSystem.getPermission.mockResolvedValue(CAMERA_PERMISSIONS.granted);
  act(() => services.appState.setActive(true));

  expect(await screen.findByTestId('camera')).toBeOnTheScreen();
});

test('releases the camera in the background', async () => {
  const { services } = await renderScanner('granted');
  await screen.findByTestId('camera');

  act(() => services.appState.setActive(false));

  expect(queryCamera()).toBeNull();
});

test('releases the camera while the passenger list covers it', async () => {
  await renderScanner('granted');
  await screen.findByTestId('camera');

  await pressButton(/^Passenger list/);

  await waitFor(() => expect(queryCamera()).toBeNull());
});

test('keeps the screen awake', async () => {
  useKeepAwake.mockClear();
  await renderScanner('granted');
  await screen.findByTestId('camera');

  expect(useKeepAwake).toHaveBeenCalled();
});

test('switches the torch on', async () => {
  await renderScanner('granted');

  await userEvent.press(await screen.findByRole('switch', { name: 'Torch', checked: false }));

  expect(screen.getByTestId('camera')).toHaveProp('enableTorch', true);
});

test('restarts a camera that failed to start', async () => {
  await renderScanner('granted');
  fireEvent(await screen.findByTestId('camera'), 'mountError', { message: 'Camera in use.' });
  expect(screen.getByText('The camera did not start')).toBeOnTheScreen();

  await pressButton('Retry');

  expect(screen.getByTestId('camera')).toBeOnTheScreen();
});
