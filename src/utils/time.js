import dayjs from 'dayjs';
import localizedFormat from 'dayjs/plugin/localizedFormat';
import updateLocale from 'dayjs/plugin/updateLocale';

dayjs.extend(localizedFormat);
dayjs.extend(updateLocale);

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
const RELATIVE_DAY_NAMES = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** Sets whether every formatter here writes "21:30" or "9:30 PM". */
export function setClockFormat(uses24HourClock) {
  dayjs.updateLocale('en', { formats: { LT: uses24HourClock ? 'HH:mm' : 'h:mm\u00a0A' } });
}

setClockFormat(true);

/** "21:30", in the device's time zone like every formatter here. */
export function formatTime(time) {
  return dayjs(time).format('LT');
}

/** "Sun 10 Jan" */
export function formatDate(time) {
  return dayjs(time).format('ddd D MMM');
}

/** "Sunday 10 January" */
export function formatLongDate(time) {
  return dayjs(time).format('dddd D MMMM');
}

/** "Sun 10 Jan, 21:30" */
export function formatDateTime(time) {
  return `${formatDate(time)}, ${formatTime(time)}`;
}

/** Returns the number of local calendar days from `now` to `time`. */
export function getDayOffset(time, now) {
  return Math.round(dayjs(time).startOf('day').diff(dayjs(now).startOf('day'), 'day', true));
}

/** "Yesterday", "Today", "Tomorrow" or "Sun 10 Jan" */
export function formatRelativeDay(time, now) {
  return RELATIVE_DAY_NAMES[getDayOffset(time, now)] ?? formatDate(time);
}

/** "21:30" on the day of `now`, otherwise "Sun 10 Jan, 21:30" */
export function formatTimeOrDateTime(time, now) {
  return getDayOffset(time, now) === 0 ? formatTime(time) : formatDateTime(time);
}

/** "45 min", "2 h 5 min" or "1 d 3 h" */
export function formatDuration(minuteCount) {
  const days = Math.floor(minuteCount / MINUTES_PER_DAY);
  const hours = Math.floor((minuteCount % MINUTES_PER_DAY) / MINUTES_PER_HOUR);
  const minutes = minuteCount % MINUTES_PER_HOUR;
  const parts = [days && `${days} d`, hours && `${hours} h`, !days && minutes && `${minutes} min`];
  return parts.filter(Boolean).join(' ') || '0 min';
}

/** "in 24 min", or "now" once `time` is reached */
export function formatCountdown(time, now) {
  const minuteCount = Math.ceil(dayjs(time).diff(now, 'minute', true));
  return minuteCount > 0 ? `in ${formatDuration(minuteCount)}` : 'now';
}

/** "Just now", "4 min ago", "2 h ago", "Yesterday" or "Fri 8 Jan" */
export function formatTimeAgo(time, now) {
  const minuteCount = dayjs(now).diff(time, 'minute');
  if (minuteCount < 1) return 'Just now';
  if (minuteCount < MINUTES_PER_HOUR) return `${minuteCount} min ago`;
  if (getDayOffset(time, now) === 0) return `${Math.floor(minuteCount / MINUTES_PER_HOUR)} h ago`;
  return formatRelativeDay(time, now);
}
