// Steps through the operations screens, shared by their end-to-end tests and screenshots.
import dayjs from 'dayjs';

import { UTC_OFFSET_HOURS } from '../timeZone';
import { fillField, pickOption, pressButton } from './steps';

export async function openCreateMenuItem(device, title) {
  await pressButton(device, 'Create');
  await device.page.getByRole('dialog').getByRole('button', { name: title }).click();
}

/** Returns a time as the date picker's text, in the time zone of the test browser. */
export function toPickerText(time) {
  return dayjs(time).add(UTC_OFFSET_HOURS, 'hour').toISOString().slice(0, 16);
}

export async function fillBus(device, plate, seatCount) {
  await fillField(device, 'Plate', plate);
  await fillField(device, 'Model', 'Volvo 9600');
  await fillField(device, 'Seats', String(seatCount));
}

export async function fillRoute(device, name, stops) {
  await fillField(device, 'Route name', name);
  for (const stop of stops) {
    await pressButton(device, 'Add stop');
    await fillField(device, 'Stop name', stop.name);
    await fillField(device, 'Minutes from departure', String(stop.offset_min));
    await pressButton(device, 'Add to route');
  }
}

export async function fillTrip(device, { routeName, plate, captainName, departAt }) {
  await pickOption(device, 'Route', routeName);
  await pickOption(device, 'Bus', plate);
  await pickOption(device, 'Captain', captainName);
  await pressButton(device, /^Departure:/);
  await device.pickDateTime(toPickerText(departAt));
}

export async function fillBooking(device, passengerName, seat) {
  await fillField(device, 'Passenger name', passengerName);
  await pressButton(device, new RegExp(`^Seat ${seat},`));
}
