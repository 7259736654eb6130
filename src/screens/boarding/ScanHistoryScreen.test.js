import { screen, waitFor } from '@testing-library/react-native';

import {
  buildAccount,
  buildPage,
  buildTrip,
  getTimeFromNow,
} from '../../../test/support/jest/records';
import { renderTripScreen } from '../../../test/support/jest/tripScreens';
import ScanHistoryScreen from './ScanHistoryScreen';

const VALIDATION = {
  id: 'b0000000-0000-4000-8000-000000000001',
  scanned_value: 'TKTAAA01',
  result: 'valid',
  device_result: null,
  is_offline: false,
  at: getTimeFromNow(),
  by_name: 'Arjun Das',
  undone_at: null,
  undone_by_name: null,
  conflict_reason: null,
  booking: { passenger_name: 'Meera Nair', seat: 1, booking_code: 'TKTAAA01' },
};

function renderHistory(validations, trip) {
  return renderTripScreen(ScanHistoryScreen, {
    trip,
    account: buildAccount({ role: 'operator' }),
    routes: { 'GET /trips/:tripId/validations': buildPage(validations) },
  });
}

test.each([
  ['who scanned and when', {}, /\d\d:\d\d · Arjun Das/],
  ['the result', { result: 'already_used' }, 'Already used'],
  ['an offline scan', { is_offline: true }, 'Offline'],
  ['who undid it', { undone_at: getTimeFromNow(), undone_by_name: 'Priya' }, /^Undone .* Priya$/],
  ['a conflict', { conflict_reason: 'boarded_but_rejected' }, /may be on the bus/],
  ['the code of an unknown ticket', { booking: null, scanned_value: 'zzzz-zz22' }, 'ZZZZZZ22'],
  ['other text as not a ticket', { booking: null, scanned_value: 'hello' }, 'Not a ticket'],
])('shows %s', async (_description, fields, expectedText) => {
  await renderHistory([{ ...VALIDATION, ...fields }]);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('says that there are no scans', async () => {
  await renderHistory([]);

  expect(await screen.findByText('No scans yet')).toBeOnTheScreen();
});

test('marks the notifications of a trip with a conflict as read', async () => {
  const trip = buildTrip({ attention: ['scan_conflict'] });
  const { fakeApi } = await renderHistory([VALIDATION], trip);

  await waitFor(() =>
    expect(fakeApi.getRequests('POST /notifications/read')).toMatchObject([
      { body: { trip_id: trip.id } },
    ]),
  );
});
