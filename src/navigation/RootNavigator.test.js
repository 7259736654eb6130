import { act, screen, userEvent } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import {
  buildAccount,
  buildManifest,
  buildNote,
  buildNotification,
  buildPage,
  buildTrip,
} from '../../test/support/jest/records';
import { renderApp } from '../../test/support/jest/render';
import { pressButton } from '../../test/support/jest/steps';

const PHONE = { width: 390, height: 844 };
const TABLET = { width: 1180, height: 820 };

const trip = buildTrip({ depart_at: new Date(2099, 4, 17, 21, 30).toISOString() });
const routes = {
  'GET /trips': buildPage([trip]),
  'GET /trips/:tripId/manifest': buildManifest(trip),
};

function setWindowSize(size) {
  act(() => Dimensions.set({ window: { ...Dimensions.get('window'), ...size } }));
}

async function openTrip() {
  await userEvent.press(
    await screen.findByRole('button', { name: new RegExp(`^${trip.route_name}`) }),
  );
  await screen.findByText('Stops');
}

beforeEach(() => setWindowSize(PHONE));

test.each([
  ['captain', 'My trips'],
  ['operator', 'Operations'],
  ['agent', 'Operations'],
])('the home of the %s role is %s', async (role, expectedTab) => {
  await renderApp({ account: buildAccount({ role }) });
  expect(await screen.findByRole('tab', { name: expectedTab, selected: true })).toBeOnTheScreen();
});

test('the splash screen hides once the session is restored', async () => {
  const { services } = await renderApp({ account: null });
  expect(services.splashScreen.hide).toHaveBeenCalled();
});

test("times follow the device's 12-hour setting", async () => {
  const locale = { uses24HourClock: () => false, getTimeZone: () => 'UTC' };
  await renderApp({ routes, services: { locale } });
  expect(await screen.findByText(/^9:30\sPM$/)).toBeOnTheScreen();
});

test('a phone opens a trip over its list', async () => {
  await renderApp({ routes });
  await openTrip();
  expect(screen.queryByRole('heading', { name: 'My trips' })).toBeNull();
});

test('a tablet shows a trip beside its list', async () => {
  setWindowSize(TABLET);
  await renderApp({ routes });
  await openTrip();
  expect(screen.getByRole('heading', { name: 'My trips' })).toBeOnTheScreen();
});

test('a form in the detail pane keeps its input when the window narrows', async () => {
  setWindowSize(TABLET);
  await renderApp({ routes });
  await openTrip();
  await pressButton('Add note');
  await userEvent.type(await screen.findByLabelText('Note'), 'Flat');

  setWindowSize(PHONE);

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Flat');
});

test('a phone opens the trip of a push over the tabs', async () => {
  const { socket } = await renderApp({
    routes: { ...routes, 'POST /notifications/read': { unread_count: 0 } },
  });
  await act(async () => socket.receive('notification:new', buildNotification(trip)));

  await userEvent.press(screen.getByText('Use bay 4 tonight.'));
  await screen.findByText('Stops');

  expect(screen.queryByRole('tab', { name: 'My trips' })).toBeNull();
});

test('a note that is saved after its screen was left closes no other screen', async () => {
  let respond;
  const response = new Promise((resolve) => (respond = resolve));
  await renderApp({ routes: { ...routes, 'POST /trips/:tripId/notes': () => response } });
  await openTrip();
  await pressButton('Add note');
  await userEvent.type(await screen.findByLabelText('Note'), 'Flat');
  await pressButton('Post note');
  await pressButton('Back');
  await pressButton('Discard');

  await act(async () => respond(buildNote(trip, { trip_revision: 2 })));
  await screen.findByText('Note added');

  expect(screen.queryByRole('heading', { name: 'My trips' })).toBeNull();
});
