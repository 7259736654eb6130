import { FilterChips } from '../../../components/FilterChips';
import { Notice } from '../../../components/Notice';
import { useHasLargeText } from '../../../components/useHasLargeText';
import { pluralize } from '../../../utils/text';
import { BOOKING_ACTIONS } from './bookingActions';

export const ALL_ACTIONS = 'all';

/** The count of each action in `groups`, as chips that filter the list. */
export function BookingImportSummary({ groups, filter, onFilterChange }) {
  const hasLargeText = useHasLargeText();
  const refusedCount = groups.find((group) => group.action === 'refuse')?.rows.length;
  const isUpToDate = groups.every((group) => group.action === 'unchanged');
  const rowCount = groups.reduce((sum, group) => sum + group.rows.length, 0);
  const options = [
    { value: ALL_ACTIONS, label: `All ${rowCount}` },
    ...groups.map(({ action, rows }) => ({
      value: action,
      label: `${BOOKING_ACTIONS[action].label} ${rows.length}`,
    })),
  ];

  return (
    <>
      {refusedCount && (
        <Notice
          tone="danger"
          title={`${pluralize(refusedCount, 'row')} refused`}
          message="A file is imported whole or not at all. Correct it, then choose it again."
        />
      )}
      {isUpToDate && (
        <Notice tone="success" title="Up to date" message="The trip already matches this file." />
      )}
      <FilterChips
        wrap={!hasLargeText}
        label="Show rows"
        options={options}
        value={filter}
        onChange={onFilterChange}
      />
    </>
  );
}
