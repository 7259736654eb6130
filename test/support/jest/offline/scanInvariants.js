import { fetchManifest } from '../../../../src/store/trips/tripFetching';
import { readConflictReasons, readValidations } from './suite';

const getSortedIds = (records) => records.map(({ id }) => id).sort();
const countEqual = (values, expected) => values.filter((value) => value === expected).length;

/** Each scan has one row, which holds what the device showed and whether it was undone. */
function checkRows({ shownOutcomes, undoneScanIds }, rows) {
  expect(getSortedIds(rows)).toEqual(getSortedIds(shownOutcomes));
  for (const shown of shownOutcomes) {
    const row = rows.find(({ id }) => id === shown.id);
    expect(row.is_offline).toBe(shown.is_offline);
    expect(shown.is_offline ? row.device_result : row.result).toBe(shown.result);
    if (row.result !== 'valid') continue;
    expect(row.undone_at !== null).toBe(shown.result !== 'valid' || undoneScanIds.has(row.id));
  }
}

/** A booking is boarded exactly when one scan that showed green still stands. */
function checkBookings(bookings, rows) {
  for (const booking of bookings.filter(({ state }) => state !== 'cancelled')) {
    const standingRows = rows.filter(
      (row) => row.booking?.id === booking.id && row.result === 'valid' && !row.undone_at,
    );
    const expectedIds = booking.state === 'boarded' ? [booking.validation_id] : [];
    expect(getSortedIds(standingRows)).toEqual(expectedIds);
  }
}

/** Each disagreement between a device and the server raises one conflict. */
async function checkConflicts({ company, trip, isTripCancelled }, rows) {
  const captainReasons = await readConflictReasons(company.captain, trip);
  const operatorReasons = await readConflictReasons(company.operator, trip);
  const offlineRows = rows.filter((row) => row.is_offline);
  const falseGreens = offlineRows.filter(
    (r) => r.device_result === 'valid' && r.result !== 'valid',
  );
  const falseReds = offlineRows.filter((r) => r.device_result !== 'valid' && r.result === 'valid');

  expect(countEqual(captainReasons, 'boarded_but_rejected')).toBe(falseGreens.length);
  expect(countEqual(operatorReasons, 'boarded_but_rejected')).toBe(falseGreens.length);
  expect(countEqual(captainReasons, 'scanned_after_cancellation')).toBeLessThanOrEqual(1);
  if (isTripCancelled) return;
  expect(countEqual(captainReasons, 'rejected_but_valid')).toBe(falseReds.length);
  expect(captainReasons).toHaveLength(falseGreens.length + falseReds.length);
}

async function checkDevices({ devices, trip }, bookings) {
  for (const device of devices) {
    const actions = device.getConflicts().flatMap((conflict) => conflict.actions);
    expect(actions.filter(({ error }) => error)).toEqual([]);
    await device.dispatch(fetchManifest(trip.id));
    expect(device.getManifest(trip).bookings).toMatchObject(bookings);
  }
}

/** Compares the server with what the users of `run` did and saw, once both devices have synced. */
export async function checkInvariants(run) {
  const { operator } = run.company;
  const rows = await readValidations(operator, run.trip);
  const { trip, bookings } = await operator.request('GET', `/trips/${run.trip.id}/manifest`);

  checkRows(run, rows);
  checkBookings(bookings, rows);
  expect(trip.notes.map(({ text }) => text).sort()).toEqual([...run.noteTexts].sort());
  await checkConflicts(run, rows);
  await checkDevices(run, bookings);
}
