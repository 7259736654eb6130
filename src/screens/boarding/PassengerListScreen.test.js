import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { buildAccount, buildTrip, getTimeFromNow } from '../../../test/support/jest/records';
import { findButton, getButton, goOffline, pressButton } from '../../../test/support/jest/steps';
import { renderTripScreen } from '../../../test/support/jest/tripScreens';
import { IconTile } from '../../components/IconTile';
import PassengerListScreen from './PassengerListScreen';

// Each row renders one IconTile, which makes its calls a count of row renders.
jest.mock('../../components/IconTile', () => ({
  IconTile: jest.fn(jest.requireActual('../../components/IconTile').IconTile),
}));

const MEERA = /^Seat 1, Meera Nair/;

const renderList = (options) => renderTripScreen(PassengerListScreen, options);
const createBoarded = (minutesAgo) => ({
  state: 'boarded',
  validated_at: getTimeFromNow(-minutesAgo),
  validation_id: 'b0000000-0000-4000-8000-000000000001',
});
const getListedSeats = () =>
  screen
    .queryAllByRole('button', { name: /^Seat \d+/ })
    .map((row) => Number(row.props.accessibilityLabel.match(/\d+/)[0]));

describe('list', () => {
  test('groups by boarding stop and counts the tickets still to board', async () => {
    const trip = buildTrip();
    const bookingFields = [{ board_stop_id: trip.stops[1].id, ticket_count: 3 }, createBoarded(1)];
    await renderList({ trip, bookingFields });

    await findButton(MEERA);
    for (const text of [/^Esplanade/, 'Nobody to board', /^Berhampore/, '3 to board']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
    expect(getListedSeats()).toEqual([2, 1]);
  });

  test.each([
    ['ALVAREZ', [4]],
    ['tktaaa-02', [2]],
    ['nobody', []],
  ])('searching for "%s" lists the seats %j', async (query, expectedSeats) => {
    await renderList({ bookingFields: [{}, {}, {}, {}] });

    fireEvent.changeText(await screen.findByLabelText('Name or booking ID'), query);

    expect(getListedSeats()).toEqual(expectedSeats);
  });

  test.each([
    ['All 4', [2, 1, 3]],
    ['Unchecked 2', [2]],
    ['Boarded 1', [1]],
    ['No-show 1', [3]],
    ['Cancelled 1', [4]],
  ])('the filter "%s" lists the seats %j', async (name, expectedSeats) => {
    const states = [{ state: 'no_show' }, { state: 'cancelled' }];
    await renderList({ bookingFields: [createBoarded(1), { ticket_count: 2 }, ...states] });

    await userEvent.press(await screen.findByRole('radio', { name }));

    expect(getListedSeats().sort()).toEqual(expectedSeats.sort());
  });

  test('says that there are no bookings', async () => {
    await renderList({ bookingFields: [] });

    expect(await screen.findByText('No bookings yet')).toBeOnTheScreen();
  });

  test('a boarding renders its own row again and no other', async () => {
    await renderList({ bookingFields: Array(8).fill({}) });
    await pressButton(/^Seat 3, /);
    IconTile.mockClear();

    await pressButton('Board');

    await screen.findByText('1 of 8 boarded');
    expect(new Set(IconTile.mock.calls.map(([props]) => props.text))).toEqual(new Set([3]));
  });
});

describe('passenger actions', () => {
  test('marks an offline boarding as offline-validated', async () => {
    const rendered = await renderList();
    await pressButton(MEERA);
    goOffline(rendered);

    await pressButton('Board');

    expect(await findButton(/Meera Nair, Boarded, Offline-validated/)).toBeOnTheScreen();
  });

  test('undoes a recent boarding', async () => {
    const rendered = await renderList({ bookingFields: [createBoarded(14)] });
    await pressButton(MEERA);
    goOffline(rendered);

    await pressButton('Undo boarding');

    expect(await findButton(/Meera Nair, Unchecked/)).toBeOnTheScreen();
  });

  test.each([
    ['captain', true],
    ['operator', false],
  ])('for a %s, Undo is disabled after 15 minutes: %s', async (role, disabled) => {
    await renderList({ bookingFields: [createBoarded(16)], account: buildAccount({ role }) });

    await pressButton(MEERA);

    expect(screen.getByRole('button', { name: 'Undo boarding', disabled })).toBeOnTheScreen();
  });

  test('says why Board and No-show are disabled long before departure', async () => {
    await renderList({ trip: buildTrip({ departsInMinutes: 180 }) });

    await pressButton(MEERA);

    expect(getButton('Board')).toBeDisabled();
    expect(getButton('No-show')).toBeDisabled();
    expect(screen.getByText(/^Scanning opens at/)).toBeOnTheScreen();
    expect(screen.getByText('No-shows can be marked after departure')).toBeOnTheScreen();
  });

  test('a long press marks a no-show after departure', async () => {
    const rendered = await renderList({ trip: buildTrip({ status: 'departed' }) });
    await userEvent.longPress(await findButton(MEERA));
    goOffline(rendered);

    await pressButton('Mark as no-show');

    expect(await findButton(/Meera Nair, No-show/)).toBeOnTheScreen();
  });

  test('a long press before departure says why it does nothing', async () => {
    await renderList();

    await userEvent.longPress(await findButton(MEERA));

    expect(screen.getByText('No-shows can be marked after departure')).toBeOnTheScreen();
  });

  test('shows the number when the device cannot call it', async () => {
    const { services } = await renderList({ bookingFields: [{ passenger_phone: '98300 12345' }] });
    services.links.call.mockRejectedValue(new Error('No dialler.'));
    await pressButton(MEERA);

    await pressButton(/^Call/);

    expect(await screen.findByText(/Dial 98300 12345/)).toBeOnTheScreen();
  });
});

describe('export', () => {
  test('prints the whole list offline while a search is active', async () => {
    const rendered = await renderList();
    fireEvent.changeText(await screen.findByLabelText('Name or booking ID'), 'meera');
    goOffline(rendered);

    await pressButton('Print or share');
    await pressButton('Print');

    expect(rendered.services.documents.print).toHaveBeenCalledWith(
      expect.stringMatching(/Meera Nair.*Rahul Sen/),
    );
  });

  test('reports a PDF that could not be shared', async () => {
    const { services } = await renderList();
    services.documents.sharePdf.mockRejectedValue(new Error('Disk full.'));

    await pressButton('Print or share');
    await pressButton('Share as PDF');

    expect(await screen.findByText(/could not be exported/)).toBeOnTheScreen();
  });
});
