import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions } from 'react-native';

import { neverRespond } from '../../../test/support/jest/fakeApi';
import { CAMERA_PERMISSIONS, cameraSystem } from '../../../test/support/jest/fakeCamera';
import { buildBus, buildTrip, getTimeFromNow } from '../../../test/support/jest/records';
import { fillFields, findButton, goOffline, pressButton } from '../../../test/support/jest/steps';
import {
  buildOutcome,
  renderTripScreen,
  VALIDATION_ROUTE,
} from '../../../test/support/jest/tripScreens';
import { formatDateTime } from '../../utils/time';
import { FRAME_EXIT_GAP_MS } from './scanner/repeatFilter';
import ScanTicketsScreen from './ScanTicketsScreen';

jest.mock('expo-camera', () => require('../../../test/support/jest/fakeCamera'));

const PHONE_WINDOW = { width: 390, height: 844, scale: 2, fontScale: 1 };
const OTHER_TRIP_PAYLOAD = 'BK:ZZZZZZ22:d0000000-0000-4000-8000-000000000001';

async function renderScanner(options) {
  const rendered = await renderTripScreen(ScanTicketsScreen, options);
  await screen.findByTestId('camera');
  return rendered;
}

const reportFrame = (data) => fireEvent(screen.getByTestId('camera'), 'barcodeScanned', { data });
const expectCard = (pattern) =>
  waitFor(() => expect(screen.getByTestId('scan-result')).toHaveTextContent(pattern));

beforeEach(() => {
  cameraSystem.getPermission.mockResolvedValue(CAMERA_PERMISSIONS.granted);
  Dimensions.set({ window: PHONE_WINDOW });
});

afterEach(() => jest.useRealTimers());

describe('continuous scanning', () => {
  test('shows, signals, announces and counts a valid ticket', async () => {
    const { bookings, services } = await renderScanner();

    reportFrame(bookings[1].qr_payload);

    await expectCard(/Valid.*Rahul Sen.*Seat2/);
    expect(services.feedback.playValid).toHaveBeenCalledTimes(1);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Valid. Rahul Sen. Seat 2. 1 ticket · to Siliguri Junction',
    );
    expect(await findButton('Passenger list, 1 of 2 boarded')).toBeOnTheScreen();
  });

  test('30 frames of one code in a second are one scan, and a later frame is a second', async () => {
    const { bookings, fakeApi, services } = await renderScanner();
    jest.useFakeTimers();

    for (let frameIndex = 0; frameIndex < 30; frameIndex += 1) {
      reportFrame(bookings[0].qr_payload);
      await act(() => jest.advanceTimersByTimeAsync(33));
    }

    await expectCard(/Valid/);
    expect(fakeApi.getRequests(VALIDATION_ROUTE)).toHaveLength(1);
    expect(services.feedback.playValid).toHaveBeenCalledTimes(1);
    expect(services.feedback.playRejected).not.toHaveBeenCalled();

    await act(() => jest.advanceTimersByTimeAsync(FRAME_EXIT_GAP_MS));
    reportFrame(bookings[0].qr_payload);
    await expectCard(/Already used.*First scanned at \d\d:\d\d/);
  });

  test.each([
    ['a word', 'hello'],
    ['an empty string', ''],
    ['a URL', 'https://example.com/ticket?id=1'],
    ['3 KB of text', 'x'.repeat(3072)],
    ['a NUL byte', '\0'],
  ])('%s is red, and the next ticket is green', async (_description, value) => {
    const { bookings, services } = await renderScanner();

    reportFrame(value);
    await expectCard(/Unknown ticket/);
    expect(services.feedback.playRejected).toHaveBeenCalledTimes(1);

    reportFrame(bookings[0].qr_payload);
    await expectCard(/Valid/);
  });

  test('takes the previous green card down while the next ticket is checked', async () => {
    const { bookings, fakeApi } = await renderScanner();
    reportFrame(bookings[0].qr_payload);
    await expectCard(/Valid/);
    fakeApi.setRoute('.*', neverRespond);

    await act(async () => reportFrame(bookings[1].qr_payload));

    expect(screen.queryByText('Meera Nair')).toBeNull();
    await expectCard(/Rahul Sen.*Offline-validated/);
  });

  test('on a tablet, seat 90 is valid while the list beside the camera is filtered', async () => {
    Dimensions.set({ window: { ...PHONE_WINDOW, width: 1180 } });
    const trip = buildTrip({ bus: buildBus({ seats: 90 }) });
    const rendered = await renderScanner({ trip, bookingFields: Array(90).fill({}) });
    await userEvent.press(screen.getByRole('radio', { name: 'Boarded 0' }));
    goOffline(rendered);

    reportFrame(rendered.bookings[89].qr_payload);

    await expectCard(/Valid.*Seat90/);
    expect(await findButton(/^Seat 90, .*Boarded/)).toBeOnTheScreen();
  });
});

describe('rejections', () => {
  test('a ticket of another trip shows the date of that trip', async () => {
    const departAt = getTimeFromNow(3000);
    const outcome = buildOutcome({ result: 'wrong_trip', booking_trip_depart_at: departAt });
    await renderScanner({
      routes: { [VALIDATION_ROUTE]: ({ body }) => ({ ...outcome, id: body.id }) },
    });

    reportFrame(OTHER_TRIP_PAYLOAD);

    await expectCard(new RegExp(`Wrong trip.*${formatDateTime(departAt)}`));
  });

  test.each([
    ['TKTAAA01', /Booking cancelled.*Meera Nair/],
    [OTHER_TRIP_PAYLOAD, /Wrong trip.*another trip/],
    ['ZZZZZZ22', /Unknown ticket.*Saved \d\d:\d\d/],
  ])('offline, %s shows %s', async (value, expectedCard) => {
    goOffline(await renderScanner({ bookingFields: [{ state: 'cancelled' }] }));

    reportFrame(value);

    await expectCard(expectedCard);
  });

  test('a scan before the window says when it opens and sends nothing', async () => {
    const trip = buildTrip({ departsInMinutes: 125 });
    const { bookings, fakeApi } = await renderScanner({ trip });

    reportFrame(bookings[0].qr_payload);

    await expectCard(/Not checked.*Scanning opens at/);
    expect(fakeApi.getRequests(VALIDATION_ROUTE)).toEqual([]);
  });

  test('a scan that cannot be stored is not green', async () => {
    const { bookings, services } = await renderScanner();
    services.storage.setItem.mockRejectedValue(new Error('Disk full.'));
    services.storage.multiSet.mockRejectedValue(new Error('Disk full.'));

    reportFrame(bookings[0].qr_payload);

    await expectCard(/Not checked.*storage/);
    expect(services.feedback.playValid).not.toHaveBeenCalled();
  });
});

describe('manual entry', () => {
  test('checks a ticket once when Check is tapped twice', async () => {
    const { fakeApi } = await renderScanner();
    fillFields({ 'Enter booking ID': 'tktaaa01' });

    fireEvent.press(screen.getByText('Check'));
    fireEvent.press(screen.getByText('Check'));

    await expectCard(/Valid/);
    expect(fakeApi.getRequests(VALIDATION_ROUTE)).toHaveLength(1);
  });

  test('keeps an unknown ID in the field for correction', async () => {
    await renderScanner();
    fillFields({ 'Enter booking ID': 'TKTAAB01' });

    await pressButton('Check');

    await expectCard(/Unknown ticket/);
    expect(await screen.findByDisplayValue('TKTAAB01')).toBeOnTheScreen();
  });
});
