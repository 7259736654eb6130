import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createErrorResponse } from '../../../../test/support/jest/fakeApi';
import {
  buildImportLayout,
  chooseFile,
  getLastForm,
} from '../../../../test/support/jest/importPreviews';
import { buildAccount, buildTrip } from '../../../../test/support/jest/records';
import { renderScreen } from '../../../../test/support/jest/render';
import { findButton, pressButton } from '../../../../test/support/jest/steps';
import BookingImportScreen from './BookingImportScreen';

const PREVIEW_ROUTE = 'POST /trips/:tripId/bookings/import-preview';
const IMPORT_ROUTE = 'POST /trips/:tripId/bookings/import';

function buildRow(row, action, fields) {
  return {
    row,
    action,
    external_reference: `MK-${row}`,
    passenger_name: `Passenger ${row}`,
    seat: row,
    ticket_count: 1,
    board_stop: 'Esplanade',
    alight_stop: 'Digha',
    changes: [],
    error: null,
    ...fields,
  };
}

async function renderPreview(rows) {
  const trip = buildTrip();
  const view = await renderScreen(BookingImportScreen, {
    params: { tripId: trip.id },
    account: buildAccount({ role: 'operator' }),
    routes: {
      'GET /trips/:tripId': trip,
      [PREVIEW_ROUTE]: buildImportLayout({ rows, digest: 'first' }),
      [IMPORT_ROUTE]: { rows },
    },
  });
  await chooseFile(view);
  return view;
}

test('imports the previewed plan, reports the counts and goes back', async () => {
  const view = await renderPreview([
    buildRow(2, 'create'),
    buildRow(3, 'update'),
    buildRow(4, 'unchanged'),
  ]);

  await pressButton('Import 2 bookings');

  expect(await screen.findByText('Bookings imported: 1 added and 1 changed')).toBeOnTheScreen();
  expect(getLastForm(view, IMPORT_ROUTE)).toEqual({ digest: 'first' });
  expect(view.getCurrentRoute().name).toBe('Previous');
});

test('shows what an update changes', async () => {
  const changes = [{ field: 'seat', previous_value: '9', value: '3' }];
  await renderPreview([buildRow(3, 'update', { changes })]);

  expect(await screen.findByText('Seat: 9 → 3')).toBeOnTheScreen();
});

test('filters the rows by action', async () => {
  await renderPreview([buildRow(2, 'create'), buildRow(3, 'cancel')]);

  await userEvent.press(await screen.findByRole('radio', { name: 'Cancelled 1' }));

  expect(screen.getByText('Passenger 3')).toBeOnTheScreen();
  expect(screen.queryByText('Passenger 2')).toBeNull();
});

test('offers no import while a row is refused, and says why', async () => {
  const error = { code: 'seat_already_booked', details: { seat: 3 } };
  await renderPreview([buildRow(2, 'create'), buildRow(3, 'refuse', { error })]);

  expect(await screen.findByText('Seat 3 already booked')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Import/ })).toBeNull();
});

test('says when the trip already matches the file', async () => {
  await renderPreview([buildRow(2, 'unchanged')]);

  expect(await screen.findByText('The trip already matches this file.')).toBeOnTheScreen();
});

test('imports nothing when the cancellations are not confirmed', async () => {
  const view = await renderPreview([buildRow(2, 'cancel')]);

  await pressButton('Import 1 booking');
  await pressButton('Go back');

  expect(view.fakeApi.getRequests(IMPORT_ROUTE)).toEqual([]);
});

test('previews again when the bookings changed after the preview', async () => {
  const view = await renderPreview([buildRow(2, 'create')]);
  await findButton('Import 1 booking');
  view.fakeApi.setRoute(IMPORT_ROUTE, createErrorResponse(422, 'import_preview_outdated'));

  await pressButton('Import 1 booking');

  expect(await screen.findByText(/bookings changed in the meantime/)).toBeOnTheScreen();
  await waitFor(() => expect(view.fakeApi.getRequests(PREVIEW_ROUTE)).toHaveLength(2));
  expect(await findButton('Import 1 booking')).toBeEnabled();
});
