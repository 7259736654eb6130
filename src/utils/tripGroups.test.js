import dayjs from 'dayjs';

import { groupTrips, isLate } from './tripGroups';

const NOON = dayjs('2030-05-17T12:00');
const NOW = NOON.valueOf();

/** A trip that departs `hours` after noon, in the device's time zone. */
function createTrip(hours, status = 'scheduled', durationHours = 4) {
  const departure = NOON.add(hours, 'hour');
  return {
    status,
    depart_at: departure.toISOString(),
    arrive_at: departure.add(durationHours, 'hour').toISOString(),
  };
}

test.each([
  ['departs later today', createTrip(11), 'today'],
  ['arrived this morning after leaving yesterday', createTrip(-14, 'arrived'), 'today'],
  ['is still running after three days', createTrip(-72, 'in_progress'), 'today'],
  ['departed a day early', createTrip(30, 'departed'), 'today'],
  ['should have departed three days ago', createTrip(-72), 'today'],
  ['departs at midnight', createTrip(12), 'upcoming'],
  ['was cancelled for tomorrow', createTrip(24, 'cancelled'), 'upcoming'],
  ['arrived yesterday', createTrip(-24, 'arrived'), 'past'],
  ['arrived 14 days ago', createTrip(-14 * 24, 'arrived'), 'past'],
])('a trip that %s is in one group', (_description, trip, expectedGroup) => {
  expect(groupTrips([trip], NOW)).toMatchObject({
    today: [],
    upcoming: [],
    past: [],
    [expectedGroup]: [trip],
  });
});

test('leaves out a trip that arrived 15 days ago', () => {
  expect(groupTrips([createTrip(-15 * 24, 'arrived')], NOW).past).toEqual([]);
});

test('lists the next trip first and finished trips last', () => {
  const [finished, next, later] = [createTrip(-6, 'arrived'), createTrip(1), createTrip(8)];

  expect(groupTrips([later, finished, next], NOW).today).toEqual([next, later, finished]);
});

test('prefers a running trip as the next one', () => {
  const running = createTrip(-1, 'departed');

  expect(groupTrips([createTrip(-2), running, createTrip(1)], NOW).nextTrip).toBe(running);
});

test('passes over a trip whose time slot has ended without a departure', () => {
  const next = createTrip(1);

  expect(groupTrips([createTrip(-48), next], NOW).nextTrip).toBe(next);
});

test('lists past trips newest first', () => {
  const [older, newer] = [createTrip(-72, 'arrived'), createTrip(-48, 'arrived')];

  expect(groupTrips([older, newer], NOW).past).toEqual([newer, older]);
});

test('a trip is late from one minute after its departure time', () => {
  const trip = createTrip(0);

  expect([59_000, 60_000].map((delay) => isLate(trip, NOW + delay))).toEqual([false, true]);
});
