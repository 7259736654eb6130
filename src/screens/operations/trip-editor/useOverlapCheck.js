import { useConfirm } from '../../../hooks/useConfirm';
import { formatDateTime } from '../../../utils/time';

const MAX_LISTED_OVERLAPS = 4;

/** "The bus is on Kolkata – Puri, Sun 10 Jan, 22:45." */
export function describeOverlap({ resource, route_name, depart_at }) {
  return `The ${resource} is on ${route_name}, ${formatDateTime(depart_at)}.`;
}

function describeOverlaps(overlaps) {
  const lines = overlaps.slice(0, MAX_LISTED_OVERLAPS).map(describeOverlap);
  const hiddenCount = overlaps.length - lines.length;
  return [...lines, ...(hiddenCount > 0 ? [`And ${hiddenCount} more.`] : [])].join('\n');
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
        message: describeOverlaps(error.details.overlaps),
        confirmLabel: 'Save anyway',
        cancelLabel: 'Keep editing',
      });
      return isAccepted ? sendRequest({ accept_overlap: true }) : null;
    }
  };
}
