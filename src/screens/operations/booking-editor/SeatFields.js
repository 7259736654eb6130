import { useController } from 'react-hook-form';

import { FieldError } from '../../../components/FieldError';
import { SeatMap } from '../../../components/SeatMap';
import { Stack } from '../../../components/Stack';
import { Stepper } from '../../../components/Stepper';
import { getErrorMessage } from '../../../utils/errorMessages';
import { getRemainingCapacity, indexBookingsBySeat } from '../../../utils/seats';

/** Returns why `seat` cannot be booked, or undefined. */
export function getSeatConflict(seat, otherBookings) {
  if (!indexBookingsBySeat(otherBookings).has(seat)) return undefined;
  return getErrorMessage({ code: 'seat_already_booked', details: { seat } });
}

/** The ticket count and the seat map. `otherBookings` leaves out the booking being edited. */
export function SeatFields({ control, seatCount, otherBookings }) {
  const tickets = useController({ control, name: 'ticket_count' });
  const seat = useController({
    control,
    name: 'seat',
    rules: {
      required: 'Choose a seat',
      validate: (number) => getSeatConflict(number, otherBookings),
    },
  });

  return (
    <>
      <Stack gap="sm">
        <Stepper
          label="Tickets"
          value={tickets.field.value}
          max={getRemainingCapacity(seatCount, otherBookings)}
          onChange={tickets.field.onChange}
        />
        <FieldError message={tickets.fieldState.error?.message} />
      </Stack>
      <SeatMap
        mode="booking"
        seatCount={seatCount}
        bookings={otherBookings}
        selectedSeat={seat.field.value}
        onSeatPress={(number) => seat.field.onChange(number)}
      />
    </>
  );
}
