import { isOver } from '../../utils/statusRules';

const PASSENGERS = { icon: 'people-outline', label: 'Passengers', screen: 'PassengerList' };
const SCAN_TICKETS = { icon: 'qr-code-outline', label: 'Scan tickets', screen: 'ScanTickets' };
const ADD_NOTE = { icon: 'create-outline', label: 'Add note', screen: 'AddNote' };
const CHAT = { icon: 'chatbubbles-outline', label: 'Chat', screen: 'Chat' };
const INSTRUCT = {
  icon: 'megaphone-outline',
  label: 'Send instruction',
  screen: 'SendInstruction',
};
const EDIT_TRIP = { icon: 'pencil-outline', label: 'Edit trip', screen: 'TripEditor' };
const NEW_BOOKING = { icon: 'ticket-outline', label: 'New booking', screen: 'BookingEditor' };
const IMPORT = { icon: 'download-outline', label: 'Import bookings', screen: 'BookingImport' };

const CAPTAIN_SHORTCUTS = [PASSENGERS, SCAN_TICKETS, ADD_NOTE, CHAT];
const STAFF_SHORTCUTS = [...CAPTAIN_SHORTCUTS, INSTRUCT, EDIT_TRIP, NEW_BOOKING, IMPORT];
const OPEN_TRIP_SHORTCUTS = [SCAN_TICKETS, EDIT_TRIP, NEW_BOOKING, IMPORT];

function isAvailable(shortcut, trip) {
  if (trip.status === 'cancelled') return false;
  if (shortcut === INSTRUCT) return Boolean(trip.captain_id);
  return !isOver(trip.status) || !OPEN_TRIP_SHORTCUTS.includes(shortcut);
}

/** Returns the tiles of Trip detail: {icon, label, screen, params, disabled}. */
export function getTripShortcuts(trip, isStaff) {
  return (isStaff ? STAFF_SHORTCUTS : CAPTAIN_SHORTCUTS).map((shortcut) => ({
    ...shortcut,
    params: shortcut === CHAT ? { conversationId: `trip_${trip.id}` } : { tripId: trip.id },
    disabled: !isAvailable(shortcut, trip),
  }));
}
