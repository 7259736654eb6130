import { act, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse } from '../../../../test/support/jest/fakeApi';
import {
  fillField,
  pickOption,
  renderAsOperator,
  waitForBodies,
} from '../../../../test/support/jest/operationsForms';
import {
  buildBooking,
  buildBus,
  buildManifest,
  buildTrip,
} from '../../../../test/support/jest/records';
import { getButton, pressButton } from '../../../../test/support/jest/steps';
import BookingEditorScreen from './BookingEditorScreen';

const MANIFEST = 'GET /trips/:tripId/manifest';
const CREATE = 'POST /bookings';
const UPDATE = 'PATCH /bookings/:bookingId';
const trip = buildTrip({ bus: buildBus({ seats: 6 }) });
const seatFiveBooking = buildBooking(trip, { seat: 5 });

function renderEditor({ bookings = [seatFiveBooking], params, routes } = {}) {
  return renderAsOperator(BookingEditorScreen, {
    params: { tripId: trip.id, ...params },
    routes: {
      [MANIFEST]: buildManifest(trip, bookings),
      [CREATE]: ({ body }) => buildBooking(trip, body),
      [UPDATE]: seatFiveBooking,
      ...routes,
    },
  });
}

async function fillBooking(seat) {
  await fillField('Passenger name', 'Sofia Álvarez');
  await pressButton(new RegExp(`^Seat ${seat},`));
}

test('books a seat and opens its ticket', async () => {
  const { fakeApi, getCurrentRoute } = await renderEditor();
  await fillBooking(4);
  await pressButton('More tickets');
  await pressButton('Book seat 4');

  const [body] = await waitForBodies(fakeApi, CREATE);
  expect(body).toEqual({
    id: expect.any(String),
    booking_code: expect.stringMatching(/^[A-Z2-9]{8}$/),
    trip_id: trip.id,
    passenger_name: 'Sofia Álvarez',
    passenger_phone: null,
    external_reference: null,
    seat: 4,
    ticket_count: 2,
    board_stop_id: trip.stops[0].id,
    alight_stop_id: trip.stops[2].id,
  });
  await waitFor(() =>
    expect(getCurrentRoute()).toMatchObject({ name: 'Ticket', params: { bookingId: body.id } }),
  );
});

test('blocks a seat that is booked', async () => {
  const { fakeApi } = await renderEditor();
  await fillBooking(5);
  await pressButton('Book seat 5');

  expect(screen.getByText('Seat 5 already booked')).toBeOnTheScreen();
  expect(fakeApi.getRequests(CREATE)).toEqual([]);
});

test('shows the refusal when a colleague took the seat first', async () => {
  const fields = { errors: { seat: ['Taken.'] }, details: { seat: 4 } };
  await renderEditor({
    routes: { [CREATE]: createErrorResponse(422, 'seat_already_booked', fields) },
  });
  await fillBooking(4);
  await pressButton('Book seat 4');

  expect(await screen.findByText('Seat 4 already booked')).toBeOnTheScreen();
});

test('keeps the input when a live update takes the chosen seat', async () => {
  const { fakeApi, socket } = await renderEditor();
  await fillBooking(4);

  fakeApi.setRoute(
    MANIFEST,
    buildManifest({ ...trip, revision: 2 }, [buildBooking(trip, { seat: 4 })]),
  );
  act(() => socket.receive('trip:updated', { trip_id: trip.id, revision: 2 }));

  expect(await screen.findByText('Seat 4 already booked')).toBeOnTheScreen();
  expect(screen.getByLabelText('Passenger name')).toHaveDisplayValue('Sofia Álvarez');
});

test('retries with a new code after a collision', async () => {
  const responder = jest
    .fn(({ body }) => buildBooking(trip, body))
    .mockReturnValueOnce(createErrorResponse(422, 'booking_code_taken'));
  const { fakeApi } = await renderEditor({ routes: { [CREATE]: responder } });
  await fillBooking(4);
  await pressButton('Book seat 4');

  const [first, second] = await waitForBodies(fakeApi, CREATE, 2);
  expect(second.booking_code).not.toBe(first.booking_code);
  expect(second.id).toBe(first.id);
});

test('moves the alighting stop when the boarding stop reaches it', async () => {
  await renderEditor();
  await pickOption('Gets off at', 'Berhampore');
  await pickOption('Boards at', 'Berhampore');

  await pressButton('Gets off at: Siliguri Junction');
  expect(screen.getAllByRole('radio')).toHaveLength(1);
});

test('limits the tickets to the remaining capacity', async () => {
  await renderEditor({ bookings: [{ ...seatFiveBooking, ticket_count: 4 }] });
  await pressButton('More tickets');

  expect(getButton('More tickets')).toBeDisabled();
});

test('takes no booking on a full bus', async () => {
  await renderEditor({ bookings: [{ ...seatFiveBooking, ticket_count: 6 }] });

  expect(await screen.findByText('The bus is full.')).toBeOnTheScreen();
  expect(getButton('Book a seat')).toBeDisabled();
});

test('sends only what changed in an edit', async () => {
  const { fakeApi } = await renderEditor({ params: { bookingId: seatFiveBooking.id } });
  await pressButton(/^Seat 2,/);
  await pressButton('Save booking');

  expect(await waitForBodies(fakeApi, UPDATE)).toEqual([{ seat: 2 }]);
});

test('cancels a booking after confirmation', async () => {
  const { fakeApi } = await renderEditor({ params: { bookingId: seatFiveBooking.id } });
  await pressButton('Cancel booking');
  await screen.findByText(/^Seat 5 becomes free/);
  await pressButton('Cancel booking');

  expect(await waitForBodies(fakeApi, UPDATE)).toEqual([{ state: 'cancelled' }]);
});
