import dayjs from 'dayjs';

import { NOTE_CATEGORIES } from './labels';
import { formatCountdown, formatDate, formatRelativeDay, formatTime } from './time';
import { isLate } from './tripGroups';

const COUNTDOWN_MINUTES = 180;

// The other attention reasons have their own place on a card: the captain's line and the note.
const ATTENTION_WARNINGS = {
  captain_suspended: 'Captain suspended',
  unseen_notice: 'Unseen by captain',
  scan_conflict: 'Scan conflict',
};

/** Returns short labels for what is wrong with `trip`, such as "Late". */
export function getTripWarnings(trip, now) {
  const attentionWarnings = trip.attention.map((reason) => ATTENTION_WARNINGS[reason]);
  return [isLate(trip, now) && 'Late', ...attentionWarnings].filter(Boolean);
}

/** "in 24 min" shortly before departure, otherwise the day of departure */
export function formatDepartureHint(trip, now) {
  const isImminent =
    trip.status === 'scheduled' &&
    !isLate(trip, now) &&
    dayjs(trip.depart_at).diff(now, 'minute') < COUNTDOWN_MINUTES;
  return isImminent ? formatCountdown(trip.depart_at, now) : formatRelativeDay(trip.depart_at, now);
}

/** "Sun 10 Jan · 21:30 – 08:15" */
export function formatTripSchedule({ depart_at: departAt, arrive_at: arriveAt }) {
  return `${formatDate(departAt)} · ${formatTime(departAt)} – ${formatTime(arriveAt)}`;
}

/** "Delay: 25 min at the toll plaza" */
export function formatNote(note) {
  return `${NOTE_CATEGORIES[note.category].label}: ${note.text}`;
}
