import { getNextStatus, getStatusChangeRefusal } from '../src/utils/statusRules';
import {
  canUndoBoarding,
  getNoShowRefusal,
  getValidationResult,
  getValidationWindow,
  parseTicket,
} from '../src/utils/ticketRules';
import ruleCases from './rule-cases.json';

// The server's tests run the same cases against its own rules.

test.each(ruleCases.ticket_parsing)('parsing $name', ({ scanned_value, expected }) => {
  expect(parseTicket(scanned_value)).toEqual(
    expected && { bookingCode: expected.booking_code, tripId: expected.trip_id },
  );
});

test.each(ruleCases.validation_results)('scanning $name', (ruleCase) => {
  const { trip_id: tripId, scanned_value, booking, expected, expected_offline } = ruleCase;
  const result = getValidationResult({ tripId, ticket: parseTicket(scanned_value), booking });
  expect(result).toBe(expected_offline ?? expected);
});

test.each(ruleCases.validation_windows)('the window for $name', ({ trip, at, expected }) => {
  // The app judges a scan as it happens, when a later status change does not exist yet.
  const status = at < trip.status_changed_at ? 'scheduled' : trip.status;
  const window = getValidationWindow({ ...trip, status }, Date.parse(at));
  expect(window === 'open' ? null : `validation_window_${window}`).toBe(expected);
});

test.each(ruleCases.next_statuses)('the status after $status', ({ status, expected }) => {
  expect(getNextStatus(status)).toBe(expected);
});

test.each(ruleCases.status_changes)('status change: $name', (ruleCase) => {
  const { trip, status, role, at, expected } = ruleCase;
  const change = { trip, status, isStaff: role !== 'captain', now: Date.parse(at) };
  expect(getStatusChangeRefusal(change)).toBe(expected);
});

test.each(ruleCases.undo_windows)('undo by $name', ({ role, validated_at, at, expected }) => {
  const booking = { state: 'boarded', validated_at };
  const canUndo = canUndoBoarding({ booking, isStaff: role !== 'captain', now: Date.parse(at) });
  expect(canUndo).toBe(expected === null);
});

test.each(ruleCases.no_shows)('no-show: $name', ({ trip_status, booking_state, expected }) => {
  expect(getNoShowRefusal({ status: trip_status }, { state: booking_state })).toBe(expected);
});
