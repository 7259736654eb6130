/** Returns the [screen name, params] that a notification opens, or null if it has no screen. */
export function getNotificationTarget({ trip_id, data }) {
  if (data.reason === 'action_rejected') return ['Sync'];
  const hasLostTrip = data.change === 'unassigned';
  return trip_id && !hasLostTrip ? ['TripDetail', { tripId: trip_id }] : null;
}
