import { colors } from '../../../styles/tokens';
import { BOOKING_STATES } from '../../../utils/labels';
import { findStop } from '../../../utils/stops';
import { escapeHtml, joinDetails } from '../../../utils/text';
import { countTickets } from '../../../utils/ticketCounts';
import { formatDateTime, formatTime } from '../../../utils/time';
import { formatTripSchedule } from '../../../utils/tripText';
import { ALL_STATES, groupByBoardingStop, hasState } from './passengerGroups';

const COLUMN_TITLES = ['Seat', 'Passenger', 'Booking ID', 'Tickets', 'Gets off at', 'State'];
const EMPTY_CHECKBOX = '☐';

const STYLE = `
  @page { margin: 13mm; }
  body { font: 11pt -apple-system, Roboto, sans-serif; color: ${colors.ink}; margin: 0; }
  h1 { font-size: 18pt; margin: 0 0 4pt; }
  p { margin: 2pt 0; }
  table { width: 100%; margin-top: 12pt; border-collapse: collapse; }
  tr { break-inside: avoid; }
  th, td { padding: 4pt 6pt 4pt 0; text-align: left; border-bottom: 0.5pt solid ${colors.outline}; }
  thead th { font-size: 9pt; text-transform: uppercase; border-bottom: 1.5pt solid ${colors.ink}; }
  tbody th { padding-top: 12pt; break-after: avoid; }
  td:first-child { font-weight: bold; }
  td:nth-child(2) { width: 34%; overflow-wrap: anywhere; }
  td:nth-child(5) { width: 24%; overflow-wrap: anywhere; }
  td:nth-child(3), td:last-child { white-space: nowrap; }
`;

function renderElement(tag, text, attributes = '') {
  return `<${tag}${attributes}>${escapeHtml(text)}</${tag}>`;
}

function renderBookingRow(trip, booking) {
  const cells = [
    booking.seat,
    booking.passenger_name,
    booking.booking_code,
    booking.ticket_count,
    findStop(trip, booking.alight_stop_id).name,
    booking.state === 'unchecked' ? EMPTY_CHECKBOX : BOOKING_STATES[booking.state].label,
  ];
  return `<tr>${cells.map((cell) => renderElement('td', cell)).join('')}</tr>`;
}

function renderStopGroup(trip, { stop, time, bookings }) {
  const title = joinDetails(stop.name, formatTime(time));
  const header = renderElement('th', title, ` colspan="${COLUMN_TITLES.length}"`);
  const rows = bookings.map((booking) => renderBookingRow(trip, booking));
  return `<tbody><tr>${header}</tr>${rows.join('')}</tbody>`;
}

/** Returns a self-contained page of every booking that is not cancelled, as known at `listTime`. */
export function renderPassengerListHtml({ trip, bookings, listTime }) {
  const { boarded, booked } = countTickets(bookings);
  const bookingsBySeat = bookings
    .filter((booking) => hasState(booking, ALL_STATES))
    .sort((a, b) => a.seat - b.seat);
  const groups = groupByBoardingStop(trip, bookingsBySeat);

  return `<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <title>Passenger list</title>
    <style>${STYLE}</style>
  </head>
  <body>
    ${renderElement('h1', trip.route_name)}
    ${renderElement('p', joinDetails(formatTripSchedule(trip), trip.bus.plate, trip.captain_name))}
    ${renderElement('p', `${boarded} of ${booked} boarded · list as of ${formatDateTime(listTime)}`)}
    <table>
      <thead><tr>${COLUMN_TITLES.map((title) => renderElement('th', title)).join('')}</tr></thead>
      ${groups.map((group) => renderStopGroup(trip, group)).join('')}
    </table>
  </body>
</html>`;
}
