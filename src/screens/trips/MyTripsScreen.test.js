import { act, screen } from '@testing-library/react-native';

import { createErrorResponse, neverRespond } from '../../../test/support/jest/fakeApi';
import { buildManifest, buildPage, buildTrip } from '../../../test/support/jest/records';
import { renderScreen } from '../../../test/support/jest/render';
import { pressButton } from '../../../test/support/jest/steps';
import { MANIFEST_ROUTE } from '../../../test/support/jest/tripScreens';
import MyTripsScreen from './MyTripsScreen';

const MINUTES_PER_DAY = 24 * 60;
const REQUEST_TIMEOUT_MS = 15_000;

function renderTrips(trips, routes) {
  const findManifest = ({ params }) => buildManifest(trips.find(({ id }) => id === params.tripId));
  return renderScreen(MyTripsScreen, {
    routes: { 'GET /trips': buildPage(trips), [MANIFEST_ROUTE]: findManifest, ...routes },
  });
}

afterEach(() => jest.useRealTimers());

test('groups trips into Today, Upcoming and Past', async () => {
  await renderTrips([
    buildTrip({ departsInMinutes: -3 * MINUTES_PER_DAY, status: 'arrived' }),
    buildTrip({ departsInMinutes: -10, status: 'departed' }),
    buildTrip({ departsInMinutes: 3 * MINUTES_PER_DAY }),
  ]);

  await screen.findByText('Upcoming');
  const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);
  expect(headings).toEqual(['My trips', 'Today', 'Upcoming', 'Past']);
});

test.each([
  [/^Kolkata – Siliguri/, 'TripDetail'],
  ['Scan tickets', 'ScanTickets'],
])('the button %s opens %s', async (buttonName, name) => {
  const trip = buildTrip();
  const { getCurrentRoute } = await renderTrips([trip]);

  await pressButton(buttonName);

  expect(getCurrentRoute()).toMatchObject({ name, params: { tripId: trip.id } });
});

test('says that the next trip is ready offline without it being opened', async () => {
  await renderTrips([buildTrip()]);

  expect(await screen.findByText(/^Ready offline · saved/)).toBeOnTheScreen();
});

test('loads the list again on Retry', async () => {
  const { fakeApi } = await renderTrips([], {
    'GET /trips': createErrorResponse(500, 'internal_error'),
  });
  await screen.findByText('Could not load this');
  fakeApi.setRoute('GET /trips', buildPage());

  await pressButton('Retry');

  expect(await screen.findByText('No trips assigned yet')).toBeOnTheScreen();
});

test('replaces the skeleton with a timeout after 15 seconds', async () => {
  jest.useFakeTimers({ advanceTimers: true });
  await renderTrips([], { 'GET /trips': neverRespond });
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();

  await act(() => jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS));

  expect(await screen.findByText('This is taking too long')).toBeOnTheScreen();
});
