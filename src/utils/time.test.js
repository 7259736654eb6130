import {
  formatCountdown,
  formatDuration,
  formatRelativeDay,
  formatTime,
  formatTimeAgo,
  setClockFormat,
} from './time';

const NOW = new Date(2030, 4, 17, 21, 6).getTime();

afterEach(() => setClockFormat(true));

test.each([
  [true, '21:06'],
  [false, '9:06\u00a0PM'],
])('a time follows the 24-hour setting %s', (uses24HourClock, expected) => {
  setClockFormat(uses24HourClock);
  expect(formatTime(NOW)).toBe(expected);
});

test.each([
  [new Date(2030, 4, 16, 23, 59), 'Yesterday'],
  [new Date(2030, 4, 17, 0, 0), 'Today'],
  [new Date(2030, 4, 18, 0, 1), 'Tomorrow'],
  [new Date(2030, 4, 19, 12, 0), 'Sun 19 May'],
])('%s is named by its local calendar day', (time, expected) => {
  expect(formatRelativeDay(time, NOW)).toBe(expected);
});

test.each([
  [0, '0 min'],
  [45, '45 min'],
  [120, '2 h'],
  [125, '2 h 5 min'],
  [1625, '1 d 3 h'],
])('%i minutes read as %s', (minuteCount, expected) => {
  expect(formatDuration(minuteCount)).toBe(expected);
});

test.each([
  [30_000, 'in 1 min'],
  [0, 'now'],
  [-60_000, 'now'],
])('a countdown of %i ms reads %s', (remainingMs, expected) => {
  expect(formatCountdown(NOW + remainingMs, NOW)).toBe(expected);
});

test.each([
  [-1, 'Just now'],
  [4, '4 min ago'],
  [150, '2 h ago'],
  [1440, 'Yesterday'],
])('%i minutes ago reads %s', (minuteCount, expected) => {
  expect(formatTimeAgo(NOW - minuteCount * 60_000, NOW)).toBe(expected);
});
