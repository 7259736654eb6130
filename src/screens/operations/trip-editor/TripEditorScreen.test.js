import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse } from '../../../../test/support/jest/fakeApi';
import {
  fillField,
  pickDate,
  pickOption,
  renderAsOperator,
  waitForBodies,
} from '../../../../test/support/jest/operationsForms';
import {
  buildAccount,
  buildBus,
  buildPage,
  buildRoute,
  buildTrip,
} from '../../../../test/support/jest/records';
import { getButton, pressButton } from '../../../../test/support/jest/steps';
import TripEditorScreen from './TripEditorScreen';

const UPDATE = 'PATCH /trips/:tripId';
const route = buildRoute();
const bus = buildBus();
const spareBus = buildBus({ plate: 'WB 19 K 5110' });
const captain = buildAccount();
const departure = new Date(2030, 4, 17, 21, 30);
const savedTrip = buildTrip({ route, bus, depart_at: departure.toISOString() });

function renderEditor(trip, routes) {
  return renderAsOperator(TripEditorScreen, {
    params: { tripId: trip?.id },
    routes: {
      'GET /routes': buildPage([route]),
      'GET /buses': buildPage([bus, spareBus]),
      'GET /accounts': buildPage([captain]),
      'GET /trips/:tripId': trip,
      'POST /trips': ({ body }) => buildTrip(body),
      [UPDATE]: trip,
      ...routes,
    },
  });
}

async function fillTrip() {
  await pickOption('Route', route.name);
  await pickOption('Bus', bus.plate);
  await pickDate('Departure', departure);
}

describe('a new trip', () => {
  test('takes its arrival from the last stop and opens once created', async () => {
    const { fakeApi, getCurrentRoute } = await renderEditor();
    await fillTrip();
    await pickOption('Captain', captain.name);
    await pressButton('Create trip');

    const [body] = await waitForBodies(fakeApi, 'POST /trips');
    expect(body).toMatchObject({
      route_id: route.id,
      bus_id: bus.id,
      captain_id: captain.id,
      depart_at: departure.toISOString(),
      arrive_at: new Date(2030, 4, 18, 8, 15).toISOString(),
    });
    await waitFor(() =>
      expect(getCurrentRoute()).toMatchObject({ name: 'TripDetail', params: { tripId: body.id } }),
    );
  });

  test('refuses an arrival that is not after the departure', async () => {
    const { fakeApi } = await renderEditor();
    await fillTrip();
    await pickDate('Arrival', departure);
    await pressButton('Create trip');

    expect(await screen.findByText('Arrival must be after departure')).toBeOnTheScreen();
    expect(fakeApi.getRequests('POST /trips')).toEqual([]);
  });

  test('is sent again under the same id when an overlap is accepted', async () => {
    const overlaps = [{ resource: 'bus', route_name: 'Kolkata – Puri', depart_at: departure }];
    const { fakeApi } = await renderEditor(undefined, {
      'POST /trips': ({ body }) =>
        body.accept_overlap
          ? buildTrip(body)
          : createErrorResponse(422, 'trip_overlap', { details: { overlaps } }),
    });
    await fillTrip();
    await pressButton('Create trip');

    await screen.findByText('The bus is on Kolkata – Puri, Fri 17 May, 21:30.');
    await pressButton('Save anyway');

    const [first, second] = await waitForBodies(fakeApi, 'POST /trips', 2);
    expect(second).toEqual({ ...first, accept_overlap: true });
  });

  test('leads to the bus editor when the company has no bus', async () => {
    const { getCurrentRoute } = await renderEditor(undefined, { 'GET /buses': buildPage() });
    await pressButton(/^Bus:/);
    await pressButton('Add a bus');

    expect(getCurrentRoute().name).toBe('BusEditor');
  });
});

describe('a saved trip', () => {
  test('keeps its duration when the departure moves', async () => {
    await renderEditor(savedTrip);
    await pickDate('Departure', new Date(2030, 4, 17, 22, 0));

    expect(getButton('Arrival: Sat 18 May, 08:45')).toBeOnTheScreen();
  });

  test('keeps its departure when the picker is cancelled', async () => {
    await renderEditor(savedTrip);
    await pressButton(/^Departure:/);
    fireEvent(screen.getByTestId('date-time-picker'), 'cancel');

    expect(screen.queryByTestId('date-time-picker')).toBeNull();
    expect(getButton('Departure: Fri 17 May, 21:30')).toBeOnTheScreen();
  });

  test('keeps the input and the open picker through a live update', async () => {
    const { fakeApi, socket } = await renderEditor(savedTrip);
    await pickOption('Bus', spareBus.plate);
    await pressButton(/^Departure:/);

    const changes = { captain_id: 'relief', captain_name: 'Imran Sheikh', version: 2, revision: 2 };
    fakeApi.setRoute('GET /trips/:tripId', { ...savedTrip, ...changes });
    act(() => socket.receive('trip:updated', { trip_id: savedTrip.id, revision: 2 }));

    expect(await screen.findByLabelText('Captain: Imran Sheikh')).toBeOnTheScreen();
    expect(getButton(`Bus: ${spareBus.plate}`)).toBeOnTheScreen();
    expect(screen.getByTestId('date-time-picker')).toBeOnTheScreen();
    expect(screen.getByText('Trip was changed by operations')).toBeOnTheScreen();
  });

  test('reloads on a stale version, then sends only the edit', async () => {
    const { fakeApi } = await renderEditor(savedTrip, {
      [UPDATE]: ({ body }) =>
        body.version === 2 ? savedTrip : createErrorResponse(409, 'version_conflict'),
    });
    await pickOption('Bus', spareBus.plate);
    fakeApi.setRoute('GET /trips/:tripId', {
      ...savedTrip,
      captain_id: null,
      version: 2,
      revision: 2,
    });

    await pressButton('Save trip');
    await screen.findByText('Trip was changed by operations');
    await pressButton('Save trip');

    const [, retry] = await waitForBodies(fakeApi, UPDATE, 2);
    expect(retry).toEqual({ version: 2, bus_id: spareBus.id, accept_overlap: false });
  });

  test('is cancelled only with a reason', async () => {
    const { fakeApi } = await renderEditor(savedTrip);
    await pressButton('Cancel trip');
    await pressButton('Cancel trip');
    await screen.findByText('Enter the reason');

    await fillField('Reason', 'Road closed');
    await pressButton('Cancel trip');

    expect(await waitForBodies(fakeApi, UPDATE)).toEqual([
      { version: 1, status: 'cancelled', cancel_reason: 'Road closed' },
    ]);
  });

  test('is deleted after confirmation', async () => {
    const { fakeApi, getCurrentRoute } = await renderEditor(savedTrip, {
      'DELETE /trips/:tripId': undefined,
    });
    await pressButton('Delete trip');
    expect(fakeApi.getRequests('DELETE /trips/:tripId')).toEqual([]);
    await pressButton('Delete trip');

    await waitFor(() => expect(getCurrentRoute().name).toBe('Previous'));
    expect(fakeApi.getRequests('DELETE /trips/:tripId')).toHaveLength(1);
  });

  test('keeps its route and cannot be deleted once it has bookings', async () => {
    await renderEditor({ ...savedTrip, booked_count: 1 });

    expect(await screen.findByLabelText(/^Route:/)).toBeDisabled();
    expect(getButton('Delete trip')).toBeDisabled();
  });

  test('allows only bus, captain and arrival after departure', async () => {
    await renderEditor({ ...savedTrip, status: 'in_progress' });

    expect(await screen.findByLabelText(/^Route:/)).toBeDisabled();
    expect(getButton(/^Departure:/)).toBeDisabled();
    for (const name of [/^Bus:/, /^Captain:/, /^Arrival:/]) expect(getButton(name)).toBeEnabled();
    expect(screen.queryByRole('button', { name: 'Cancel trip' })).toBeNull();
  });

  test('is read-only once it has arrived', async () => {
    await renderEditor({ ...savedTrip, status: 'arrived' });

    expect(await screen.findByText(/has arrived/)).toBeOnTheScreen();
    expect(getButton('Save trip')).toBeDisabled();
  });
});
