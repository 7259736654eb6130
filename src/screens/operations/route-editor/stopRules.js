import { joinList } from '../../../utils/text';
import { formatDuration } from '../../../utils/time';
import { MAX_NAME_LENGTH } from '../editors/formValues';

const MIN_STOP_COUNT = 2;
export const MAX_STOP_COUNT = 200;
export const MAX_OFFSET_MINUTES = 7 * 24 * 60;

/** "At departure", "After 2 h 5 min", or null for a missing or negative offset. */
export function describeOffset(offsetMinutes) {
  if (offsetMinutes === null || offsetMinutes < 0) return null;
  return offsetMinutes === 0 ? 'At departure' : `After ${formatDuration(offsetMinutes)}`;
}

/** Returns null for empty text and NaN for text that is no number. A decimal comma is accepted. */
export function parseCoordinate(text) {
  const number = text.trim().replace(',', '.').replace('−', '-');
  if (!number) return null;
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(number) ? Number(number) : NaN;
}

function getStopError(stop, index, previousStop) {
  if (!stop.name) return 'Add a name';
  if (stop.name.length > MAX_NAME_LENGTH)
    return `Shorten the name to ${MAX_NAME_LENGTH} characters`;
  if (stop.offset_min === null) return 'Add the minutes from departure';
  if (stop.offset_min > MAX_OFFSET_MINUTES) return 'More than 7 days after departure';
  if (index === 0 && stop.offset_min !== 0) return 'The first stop must be at 0 minutes';
  if (previousStop && stop.offset_min < previousStop.offset_min) {
    return `Earlier than ${previousStop.name || 'the stop before it'}`;
  }
  return null;
}

/** Returns one message or null for each stop. A stop without an offset is skipped in comparisons. */
export function getStopErrors(stops) {
  let previousStop = null;
  return stops.map((stop, index) => {
    const error = getStopError(stop, index, previousStop);
    if (stop.offset_min !== null) previousStop = stop;
    return error;
  });
}

/**
 * Gives each imported stop the id of the first unclaimed current stop with the same name, so that
 * bookings at stops that remain on the route stay valid.
 */
export function matchImportedStops(importedStops, currentStops) {
  const unclaimedStops = currentStops.filter((stop) => stop.id);
  return importedStops.map((importedStop) => {
    const index = unclaimedStops.findIndex((stop) => stop.name === importedStop.name);
    const [match] = index < 0 ? [] : unclaimedStops.splice(index, 1);
    return toStopValues({ ...importedStop, id: match?.id });
  });
}

/** Returns true, or the message that blocks saving `stops`. */
export function validateStops(stops) {
  if (stops.length < MIN_STOP_COUNT) return `Add at least ${MIN_STOP_COUNT} stops`;
  const invalidNumbers = getStopErrors(stops).flatMap((error, index) => (error ? index + 1 : []));
  if (invalidNumbers.length === 0) return true;
  return `Correct ${invalidNumbers.length === 1 ? 'stop' : 'stops'} ${joinList(invalidNumbers)}`;
}

export function toStopValues({ id, name, lat, lon, offset_min }) {
  return { id, name, lat, lon, offset_min };
}
