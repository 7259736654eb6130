import { StyleSheet, View } from 'react-native';

import { spacing } from '../styles/tokens';
import { getRemainingCapacity, indexBookingsBySeat } from '../utils/seats';
import { pluralize } from '../utils/text';
import { AppText } from './AppText';
import { Card } from './Card';
import { Seat, SEAT_SIZE, SeatLegendItem } from './Seat';

const SEATS_PER_ROW = 4;
const SEATS_PER_SIDE = 2;

const MODES = {
  booking: {
    getLegend: () => ['available', 'selected', 'booked'],
    getVariant: (booking, isFull) => {
      if (booking) return 'booked';
      return isFull ? 'empty' : 'available';
    },
  },
  boarding: {
    getLegend: (bookings) =>
      bookings.some((booking) => booking.state === 'no_show')
        ? ['boarded', 'unchecked', 'no_show', 'empty']
        : ['boarded', 'unchecked', 'empty'],
    getVariant: (booking) => booking?.state ?? 'empty',
  },
};

function createRange(start, length) {
  return Array.from({ length }, (_, index) => start + index);
}

/**
 * The seats of a 2+2 bus. `mode` "booking" shows which seats can be sold and "boarding" shows who
 * is on board. `onSeatPress(seat, booking)` receives no booking for a free seat.
 */
export function SeatMap({ mode, seatCount, bookings, selectedSeat, onSeatPress }) {
  const { getLegend, getVariant } = MODES[mode];
  const bookingsBySeat = indexBookingsBySeat(bookings);
  const remainingCapacity = getRemainingCapacity(seatCount, bookings);
  const isFull = remainingCapacity <= 0;

  function renderSeat(seat) {
    if (seat > seatCount) return <View key={seat} style={styles.spacer} />;
    const booking = bookingsBySeat.get(seat);
    const selectedVariant = booking ? 'conflict' : 'selected';
    return (
      <Seat
        key={seat}
        number={seat}
        variant={seat === selectedSeat ? selectedVariant : getVariant(booking, isFull)}
        passengerName={booking?.passenger_name}
        disabled={isFull && !booking}
        onPress={onSeatPress && (() => onSeatPress(seat, booking))}
      />
    );
  }

  function renderSide(firstSeat) {
    return (
      <View style={styles.side}>{createRange(firstSeat, SEATS_PER_SIDE).map(renderSeat)}</View>
    );
  }

  return (
    <Card>
      <View style={styles.content}>
        <AppText variant="bodySmall" align="center" color={isFull ? 'danger' : 'textPrimary'}>
          {isFull
            ? 'The bus is full'
            : `Room for ${pluralize(remainingCapacity, 'more passenger')}`}
        </AppText>
        <View style={styles.legend}>
          {getLegend(bookings).map((variant) => (
            <SeatLegendItem key={variant} variant={variant} />
          ))}
        </View>
        {createRange(0, Math.ceil(seatCount / SEATS_PER_ROW)).map((rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {renderSide(rowIndex * SEATS_PER_ROW + 1)}
            {renderSide(rowIndex * SEATS_PER_ROW + 1 + SEATS_PER_SIDE)}
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: spacing.sm },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.md,
    marginBottom: spacing.xs,
  },
  row: { flexDirection: 'row', gap: spacing.xl },
  side: { flexDirection: 'row', gap: spacing.sm },
  spacer: { width: SEAT_SIZE },
});
