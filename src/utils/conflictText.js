import { formatTime } from './time';

const OTHER_REJECTIONS = {
  cancelled: 'the booking had been cancelled. The seat may be sold again',
  wrong_trip: 'the ticket is for another trip',
  unknown: 'the booking no longer exists',
};

function describeRejection({ server_result, first_scanned_at }) {
  if (server_result !== 'already_used') return OTHER_REJECTIONS[server_result];
  const time = first_scanned_at ? ` at ${formatTime(first_scanned_at)}` : '';
  return `the ticket was also scanned${time} on another device`;
}

const REASONS = {
  boarded_but_rejected: (data) => ({
    title: data.seat ? `Check seat ${data.seat}` : 'Check a ticket',
    body:
      `${data.passenger_name ?? 'A passenger'} boarded offline at ${formatTime(data.at)}, but ` +
      `${describeRejection(data)}. Ask to see the ticket.`,
  }),
  rejected_but_valid: ({ passenger_name, seat, at }) => ({
    title: seat ? `Scan seat ${seat} again` : 'Scan a ticket again',
    body:
      `The ticket of ${passenger_name ?? 'a passenger'} was refused offline at ${formatTime(at)}, ` +
      'but it is valid. Scan it again to board them.',
  }),
  scanned_after_reassignment: ({ actor_name, at }) => ({
    title: 'Tickets scanned after a captain change',
    body:
      `${actor_name} scanned tickets offline from ${formatTime(at)}, after the trip was ` +
      'reassigned. The scans are saved. Confirm who is driving.',
  }),
  scanned_after_cancellation: ({ actor_name, at }) => ({
    title: 'Tickets scanned on a cancelled trip',
    body:
      `${actor_name} scanned tickets offline from ${formatTime(at)}, after the trip was ` +
      'cancelled. Passengers may be on board: tell them.',
  }),
  moved_after_cancellation: ({ actor_name, at }) => ({
    title: 'A cancelled trip may be on the road',
    body:
      `${actor_name} updated its status offline at ${formatTime(at)} without seeing the ` +
      'cancellation. Call the captain.',
  }),
};

/** Returns {title, body} for a conflict that the server reported, and undefined for any other. */
export function describeConflict(data) {
  return REASONS[data.reason]?.(data);
}
