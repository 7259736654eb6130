function createSection(label, trips) {
  if (trips.length === 0) return [];
  return [
    { type: 'label', id: `label:${label}`, label },
    ...trips.map((trip) => ({ type: 'trip', id: trip.id, trip })),
  ];
}

/** Returns the rows of the trip list: `attentionTrips` first, then the other `trips` under `label`. */
export function buildTripRows({ attentionTrips, trips, label }) {
  const attentionIds = new Set(attentionTrips.map((trip) => trip.id));
  return [
    ...createSection('Needs action', attentionTrips),
    ...createSection(
      label,
      trips.filter((trip) => !attentionIds.has(trip.id)),
    ),
  ];
}
