import { joinList } from '../../../utils/text';

/** What an import does with a row, in the order in which the preview lists them. */
export const BOOKING_ACTIONS = {
  refuse: { label: 'Refused', tone: 'danger' },
  create: { label: 'New', tone: 'success', pastTense: 'added' },
  update: { label: 'Changed', tone: 'info', pastTense: 'changed' },
  cancel: { label: 'Cancelled', tone: 'accent', pastTense: 'cancelled' },
  unchanged: { label: 'No change', tone: 'neutral' },
};

/** Returns [{action, rows}] for each action that `rows` has. */
export function groupRowsByAction(rows) {
  return Object.keys(BOOKING_ACTIONS)
    .map((action) => ({ action, rows: rows.filter((row) => row.action === action) }))
    .filter((group) => group.rows.length > 0);
}

export function isChange(row) {
  return Boolean(BOOKING_ACTIONS[row.action].pastTense);
}

/** Returns "Bookings imported: 3 added and 1 cancelled". */
export function formatImportResult(rows) {
  const counts = groupRowsByAction(rows.filter(isChange)).map(
    (group) => `${group.rows.length} ${BOOKING_ACTIONS[group.action].pastTense}`,
  );
  return counts.length > 0 ? `Bookings imported: ${joinList(counts)}` : 'Bookings are up to date';
}
