import { BOOKING_STATES } from '../../../utils/labels';
import { joinDetails } from '../../../utils/text';
import { formatDateTime } from '../../../utils/time';
import { RecordList } from './RecordList';
import { useCompanyNames } from './useCompanyNames';

function toBookingCard(booking) {
  const state = BOOKING_STATES[booking.state];
  return {
    tile: { text: booking.seat, tone: state.tone },
    label: booking.passenger_name,
    caption: `${booking.trip.route_name}\n${joinDetails(booking.booking_code, formatDateTime(booking.trip.depart_at))}`,
    status: state,
  };
}

export function BookingsTab({ companyId, onCreate }) {
  const companyNames = useCompanyNames(companyId);
  return (
    <RecordList
      endpointName="listBookings"
      args={{ companyId }}
      searchPlaceholder="Name or booking ID"
      emptyState={{
        icon: 'ticket-outline',
        title: 'No bookings yet',
        message: 'Book a seat here, or open a trip to import its passengers from a file.',
        actionLabel: 'Add a booking',
        onAction: () => onCreate('booking'),
      }}
      toCard={(booking) => ({
        ...toBookingCard(booking),
        companyName: companyNames.get(booking.trip.company_id),
      })}
      toDetail={(booking) => ['Ticket', { bookingId: booking.id }]}
      getOpenId={(params) => params.bookingId}
    />
  );
}
