// Steps through the operations screens, shared by their end-to-end tests and screenshots.
import dayjs from 'dayjs';

const INDIA_OFFSET_MS = 330 * 60_000;

/** A name that is a string must match exactly. */
export const getByRole = ({ page }, role, name) => page.getByRole(role, { name, exact: true });

export const press = (device, name, role = 'button') => getByRole(device, role, name).click();

export const fillField = (device, label, text) => getByRole(device, 'textbox', label).fill(text);

export const getText = ({ page }, text) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

export function confirm({ page }, name) {
  return page.getByRole('alertdialog').getByRole('button', { name, exact: true }).click();
}

/** Leaves a screen. On a tablet the list is still beside it, so there is nothing to leave. */
export async function returnToList(device) {
  if (!device.isTablet) await press(device, 'Back');
}

export async function openCreateMenuItem(device, title) {
  await press(device, 'Create');
  await device.page.getByRole('dialog').getByRole('button', { name: title }).click();
}

export async function pickOption(device, label, optionName) {
  await press(device, new RegExp(`^${label}:`));
  await press(device, new RegExp(`^${optionName}`), 'radio');
}

/** Returns a time as the date picker's text, in the time zone of the test browser. */
export function toPickerText(time) {
  return new Date(dayjs(time).valueOf() + INDIA_OFFSET_MS).toISOString().slice(0, 16);
}

export async function fillBus(device, plate, seatCount) {
  await fillField(device, 'Plate', plate);
  await fillField(device, 'Model', 'Volvo 9600');
  await fillField(device, 'Seats', String(seatCount));
}

export async function fillRoute(device, name, stops) {
  await fillField(device, 'Route name', name);
  for (const stop of stops) {
    await press(device, 'Add stop');
    await fillField(device, 'Stop name', stop.name);
    await fillField(device, 'Minutes from departure', String(stop.offset_min));
    await press(device, 'Add to route');
  }
}

export async function fillTrip(device, { routeName, plate, captainName, departAt }) {
  await pickOption(device, 'Route', routeName);
  await pickOption(device, 'Bus', plate);
  await pickOption(device, 'Captain', captainName);
  await press(device, /^Departure:/);
  await device.pickDateTime(toPickerText(departAt));
}

export async function fillBooking(device, passengerName, seat) {
  await fillField(device, 'Passenger name', passengerName);
  await press(device, new RegExp(`^Seat ${seat},`));
}
