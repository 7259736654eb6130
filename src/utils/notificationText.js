import { NOTE_CATEGORIES, TRIP_STATUSES } from './labels';
import { describeConflict } from './conflictText';
import { joinDetails, pluralize } from './text';
import { formatDateTime, formatTime, getDayOffset } from './time';

/** Returns both times of a change, with their dates when the day changed too. */
function formatTimeChange({ from, to }) {
  const format = getDayOffset(to, from) === 0 ? formatTime : formatDateTime;
  return { from: format(from), to: format(to) };
}

const CHANGE_SUBJECTS = {
  depart_at: 'Departure',
  arrive_at: 'Arrival',
  bus: 'Bus',
  route: 'Route',
};

const STOPS_CHANGE = {
  headline: 'Stops changed',
  detail: 'Check the new stops and times.',
  sentence: 'The stops changed too.',
};

function describeChange(change) {
  const subject = CHANGE_SUBJECTS[change.field];
  if (!subject) return STOPS_CHANGE;

  const isTime = change.field.endsWith('_at');
  const { from, to } = isTime ? formatTimeChange(change) : change;
  const action = `${subject} ${isTime ? 'moved' : 'changed'}`;
  return {
    headline: `${action} to ${to}`,
    detail: `It was ${from}.`,
    sentence: `${action} from ${from} to ${to}.`,
  };
}

function describeScheduleChange({ changes }) {
  const [first, ...others] = changes.map(describeChange);
  const sentences = [first.detail, ...others.map(({ sentence }) => sentence)];
  return { title: first.headline, body: sentences.join(' ') };
}

function describeAssignment({ change, depart_at, bus_plate, trip_count }) {
  const departure = formatDateTime(depart_at);
  if (change === 'unassigned') {
    return {
      title: 'Trip no longer yours',
      body: `You are no longer its captain on ${departure}.`,
    };
  }
  if (trip_count > 1) {
    return {
      title: `${pluralize(trip_count, 'new trip')} assigned`,
      body: joinDetails(`The first is on ${departure}`, bus_plate),
    };
  }
  return { title: 'New trip assigned', body: joinDetails(departure, bus_plate) };
}

const KINDS = {
  assignment: { icon: 'bus', tone: 'success', describe: describeAssignment },
  schedule_change: { icon: 'time', tone: 'info', describe: describeScheduleChange },
  conflict: { icon: 'git-compare', tone: 'danger', describe: describeConflict },
  cancellation: {
    icon: 'close-circle',
    tone: 'danger',
    describe: ({ depart_at, reason }) => ({
      title: 'Trip cancelled',
      body: `${formatDateTime(depart_at)}. Reason: ${reason}`,
    }),
  },
  instruction: {
    icon: 'megaphone',
    tone: 'accent',
    describe: ({ text }) => ({ title: 'Instruction from operations', body: text }),
  },
  note: {
    icon: 'create',
    tone: 'accent',
    describe: ({ category, text, author_name }) => ({
      title: `${NOTE_CATEGORIES[category].label} note from ${author_name}`,
      body: text,
    }),
  },
  status_change: {
    icon: 'navigate',
    tone: 'info',
    describe: ({ status, at, actor_name }) => ({
      title: `Trip ${TRIP_STATUSES[status].label.toLowerCase()}`,
      body: `Marked by ${actor_name} at ${formatTime(at)}.`,
    }),
  },
};

/**
 * Returns {icon, tone, title, body} with times in the device's time zone. A kind or a
 * conflict that has no wording here keeps the notification's own `title` and `body`.
 */
export function describeNotification({ kind, data, title, body }) {
  if (!KINDS[kind]) return { icon: 'notifications', tone: 'neutral', title, body };
  const { icon, tone, describe } = KINDS[kind];
  return { icon, tone, title, body, ...describe(data) };
}
