import { screen, waitFor } from '@testing-library/react-native';

import { renderAsOperator } from '../../../../test/support/jest/operationsForms';
import { buildBooking, buildTrip } from '../../../../test/support/jest/records';
import { getButton, pressButton } from '../../../../test/support/jest/steps';
import TicketScreen from './TicketScreen';

const trip = buildTrip();

function renderTicket(fields) {
  const booking = buildBooking(trip, { seat: 14, board_stop_id: trip.stops[1].id, ...fields });
  return renderAsOperator(TicketScreen, {
    params: { bookingId: booking.id },
    routes: { 'GET /bookings/:bookingId': booking, 'GET /trips/:tripId': trip },
  });
}

test('shows the code, the seat and only the stops of the booking', async () => {
  await renderTicket();

  expect(await screen.findByLabelText('Ticket QR code')).toBeOnTheScreen();
  expect(screen.getByText('TKTAAA14')).toBeOnTheScreen();
  expect(screen.getByText('Seat 14')).toBeOnTheScreen();
  expect(screen.getByText('Berhampore')).toBeOnTheScreen();
  expect(screen.queryByText('Esplanade')).toBeNull();
});

test('shares a PDF in which the passenger name is text', async () => {
  const { services } = await renderTicket({ passenger_name: '<b>Tom & Jerry</b>' });
  await pressButton('Share ticket');

  await waitFor(() => expect(services.documents.sharePdf).toHaveBeenCalled());
  const [{ html, fileName }] = services.documents.sharePdf.mock.calls[0];
  expect(fileName).toBe('Ticket TKTAAA14');
  expect(html).toContain('&lt;b&gt;Tom &amp; Jerry&lt;/b&gt;');
});

test('says when sharing fails', async () => {
  const { services } = await renderTicket();
  services.documents.sharePdf.mockRejectedValue(new Error('No share sheet.'));
  await pressButton('Share ticket');

  expect(await screen.findByText(/could not be shared/)).toBeOnTheScreen();
});

test('withholds the QR code of a cancelled booking', async () => {
  await renderTicket({ state: 'cancelled' });

  expect(await screen.findByText('Booking cancelled')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Ticket QR code')).toBeNull();
  expect(getButton('Share ticket')).toBeDisabled();
});
