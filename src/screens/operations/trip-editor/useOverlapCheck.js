import { useConfirm } from '../../../hooks/useConfirm';
import { formatDateTime } from '../../../utils/time';

const MAX_LISTED_TRIPS = 3;

/** Returns a sentence for each other trip: "The bus is on Kolkata – Puri, Sun 10 Jan, 22:45." */
export function describeOverlaps(overlaps) {
  const resourcesByTrip = new Map();
  for (const { resource, route_name, depart_at } of overlaps) {
    const trip = `${route_name}, ${formatDateTime(depart_at)}`;
    resourcesByTrip.set(trip, (resourcesByTrip.get(trip) ?? new Set()).add(resource));
  }
  return [...resourcesByTrip].map(([trip, resources]) => {
    const subject = resources.size > 1 ? 'bus and the captain are' : `${[...resources][0]} is`;
    return `The ${subject} on ${trip}.`;
  });
}

function formatWarning(overlaps) {
  const sentences = describeOverlaps(overlaps);
  const hiddenCount = sentences.length - MAX_LISTED_TRIPS;
  const remainder = hiddenCount > 0 ? [`And ${hiddenCount} more.`] : [];
  return [...sentences.slice(0, MAX_LISTED_TRIPS), ...remainder].join('\n\n');
}

/**
 * Returns `sendWithOverlapCheck(sendRequest)`. It calls `sendRequest({accept_overlap})` again
 * when the user accepts an overlap that the server reports, and resolves to null otherwise.
 */
export function useOverlapCheck() {
  const confirm = useConfirm();

  return async function sendWithOverlapCheck(sendRequest) {
    try {
      return await sendRequest({ accept_overlap: false });
    } catch (error) {
      if (error.code !== 'trip_overlap') throw error;
      const isAccepted = await confirm({
        title: 'Overlaps another trip',
        message: formatWarning(error.details.overlaps),
        confirmLabel: 'Save anyway',
        cancelLabel: 'Keep editing',
      });
      return isAccepted ? sendRequest({ accept_overlap: true }) : null;
    }
  };
}
