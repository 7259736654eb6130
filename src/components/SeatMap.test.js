import { render, screen, userEvent } from '@testing-library/react-native';

import { buildBooking, buildTrip } from '../../test/support/jest/records';
import { SeatMap } from './SeatMap';

const trip = buildTrip();

test('names the state and the passenger of each seat', () => {
  const bookings = [
    buildBooking(trip, { seat: 1, state: 'boarded' }),
    buildBooking(trip, { seat: 2, state: 'no_show' }),
  ];
  render(<SeatMap mode="boarding" seatCount={3} bookings={bookings} />);

  expect(screen.getAllByRole('img').map((seat) => seat.props['aria-label'])).toEqual([
    'Seat 1, boarded, Meera Nair',
    'Seat 2, no-show, Rahul Sen',
    'Seat 3, free',
  ]);
});

test('frees the seat and the capacity of a cancelled booking', () => {
  const bookings = [buildBooking(trip, { seat: 1, state: 'cancelled' })];
  render(<SeatMap mode="booking" seatCount={2} bookings={bookings} />);

  expect(screen.getByLabelText('Seat 1, free')).toBeOnTheScreen();
  expect(screen.getByText('Room for 2 more passengers')).toBeOnTheScreen();
});

test('disables unassigned seats once the tickets fill the bus', () => {
  const bookings = [buildBooking(trip, { seat: 1, ticket_count: 4 })];
  render(<SeatMap mode="booking" seatCount={4} bookings={bookings} onSeatPress={jest.fn()} />);

  expect(screen.getByText('The bus is full')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Seat 2, free' })).toBeDisabled();
});

test('reports the pressed seat with its booking', async () => {
  const booking = buildBooking(trip, { seat: 90 });
  const onSeatPress = jest.fn();
  render(<SeatMap mode="boarding" seatCount={90} bookings={[booking]} onSeatPress={onSeatPress} />);

  await userEvent.press(screen.getByLabelText(/^Seat 90,/));

  expect(onSeatPress).toHaveBeenCalledWith(90, booking);
});
