import { act, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse } from '../../../test/support/jest/fakeApi';
import {
  buildAccount,
  buildManifest,
  buildNote,
  buildRoute,
  buildStops,
  buildTrip,
} from '../../../test/support/jest/records';
import { findButton, getButton, pressButton } from '../../../test/support/jest/steps';
import { MANIFEST_ROUTE, renderTripScreen } from '../../../test/support/jest/tripScreens';
import TripDetailScreen from './TripDetailScreen';

const UPDATE_ROUTE = 'PATCH /trips/:tripId';
const OPERATOR = buildAccount({ role: 'operator' });

function renderDetail(tripFields, { routes, ...options } = {}) {
  const trip = buildTrip(tripFields);
  const applyStatus = ({ body }) => ({ ...trip, status: body.status, version: 2, revision: 2 });
  return renderTripScreen(TripDetailScreen, {
    trip,
    routes: { [UPDATE_ROUTE]: applyStatus, ...routes },
    ...options,
  });
}

describe('content', () => {
  test('shows the stops, the bus, the status and the notes', async () => {
    await renderDetail({ notes: [buildNote(buildTrip())] });

    await screen.findByText('Esplanade');
    const texts = ['WB 19 K 4821', 'Volvo 9600 · 40 seats', 'Scheduled', /toll plaza/];
    for (const text of texts) expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('expands a long route on request', async () => {
    const stops = Array.from({ length: 40 }, (_, i) => ({ name: `Stop ${i + 1}`, offset_min: i }));
    await renderDetail({ route: buildRoute({ stops: buildStops(stops) }) });
    await screen.findByText('Stop 1');
    expect(screen.queryByText('Stop 40')).toBeNull();

    await pressButton('Show all 40 stops');

    expect(screen.getByText('Stop 40')).toBeOnTheScreen();
  });

  test('says when the trip is no longer available', async () => {
    await renderDetail({}, { routes: { [MANIFEST_ROUTE]: createErrorResponse(404, 'not_found') } });

    expect(await screen.findByText('Not available')).toBeOnTheScreen();
  });

  test('a live cancellation shows its reason and disables every action', async () => {
    const { fakeApi, socket, trip } = await renderDetail();
    await findButton('Departed');
    const changes = { status: 'cancelled', cancel_reason: 'Road closed', revision: 2 };
    fakeApi.setRoute(MANIFEST_ROUTE, buildManifest({ ...trip, ...changes }));

    act(() => socket.receive('trip:updated', { trip_id: trip.id, revision: 2 }));

    expect(await screen.findByText('Road closed')).toBeOnTheScreen();
    for (const name of ['Passengers', 'Scan tickets', 'Add note', 'Chat', 'Departed']) {
      expect(getButton(name)).toBeDisabled();
    }
  });
});

describe('links', () => {
  test.each([
    ['Passengers', 'PassengerList'],
    ['Scan tickets', 'ScanTickets'],
    ['Add note', 'AddNote'],
    ['Chat', 'Chat'],
    ['Send instruction', 'SendInstruction'],
    ['Edit trip', 'TripEditor'],
    ['New booking', 'BookingEditor'],
    ['Import bookings', 'BookingImport'],
    [/Repeat trip/, 'RepeatTrip'],
    [/Scan history/, 'ScanHistory'],
    [/^Seat 1, /, 'Ticket'],
    ['Seat 5, free', 'BookingEditor'],
  ])('%s takes an operator to %s', async (buttonName, expectedRouteName) => {
    const { getCurrentRoute } = await renderDetail({}, { account: OPERATOR });

    await pressButton(buttonName);

    expect(getCurrentRoute().name).toBe(expectedRouteName);
  });

  test('a captain gets no editing tools', async () => {
    await renderDetail();

    await findButton('Passengers');
    expect(screen.queryByText(/Edit trip|New booking|Scan history/)).toBeNull();
  });
});

describe('status button', () => {
  test('is disabled, with the reason, until 60 minutes before departure', async () => {
    await renderDetail({ departsInMinutes: 62 });

    expect(await findButton('Departed')).toBeDisabled();
    expect(screen.getByText(/60 minutes before departure/)).toBeOnTheScreen();
  });

  test('sends the version and then offers the next status', async () => {
    const { fakeApi } = await renderDetail({ departsInMinutes: 59 });

    await pressButton('Departed');

    await waitFor(() => expect(getButton('In progress')).toBeEnabled());
    expect(fakeApi.getRequests(UPDATE_ROUTE)).toMatchObject([
      { body: { status: 'departed', version: 1 } },
    ]);
  });

  test('asks an operator before an early departure', async () => {
    const { fakeApi } = await renderDetail({ departsInMinutes: 600 }, { account: OPERATOR });

    await pressButton('Departed');

    expect(await screen.findByText('Depart early?')).toBeOnTheScreen();
    expect(fakeApi.getRequests(UPDATE_ROUTE)).toEqual([]);
  });

  test('shows the unchecked tickets before arrival and disappears after it', async () => {
    const bookingFields = [{ ticket_count: 3 }, { state: 'no_show' }];
    await renderDetail({ status: 'in_progress' }, { bookingFields });

    await pressButton('Arrived');
    expect(await screen.findByText(/^3 passengers are still unchecked/)).toBeOnTheScreen();
    await pressButton('Mark as arrived');

    await waitFor(() => expect(screen.queryByRole('button', { name: 'Arrived' })).toBeNull());
  });

  test('reloads the trip after a 409', async () => {
    const routes = { [UPDATE_ROUTE]: createErrorResponse(409, 'version_conflict') };
    const { fakeApi, trip } = await renderDetail({}, { routes });
    await findButton('Departed');
    const changes = { bus: { ...trip.bus, plate: 'WB 19 K 3307' }, version: 2, revision: 2 };
    fakeApi.setRoute(MANIFEST_ROUTE, buildManifest({ ...trip, ...changes }));

    await pressButton('Departed');

    expect(await screen.findByText('Trip was changed by operations')).toBeOnTheScreen();
    expect(await screen.findByText('WB 19 K 3307')).toBeOnTheScreen();
  });
});
