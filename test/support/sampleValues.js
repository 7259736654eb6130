export const ROUTE_NAME = 'Kolkata – Siliguri';

export const ROUTE_STOPS = [
  { name: 'Esplanade', offset_min: 0 },
  { name: 'Berhampore', offset_min: 250 },
  { name: 'Siliguri Junction', offset_min: 645 },
];

const GIVEN_NAMES = 'Meera Rahul Tenzin Sofia Farhan Grace Ishaan Lakshmi Daniel Ayesha'.split(' ');
const FAMILY_NAMES = 'Nair Sen Bhutia Álvarez Ali Lepcha Ghosh Iyer Murmu'.split(' ');

/** A different name for each seat from 1 (Meera Nair) to 90. */
export function getPassengerName(seat) {
  const index = seat - 1;
  return `${GIVEN_NAMES[index % GIVEN_NAMES.length]} ${FAMILY_NAMES[index % FAMILY_NAMES.length]}`;
}

/** Returns the ISO time `minutes` after `time` (milliseconds or an ISO time). */
export const addMinutes = (time, minutes) =>
  new Date(new Date(time).getTime() + minutes * 60_000).toISOString();
