import { canUndoBoarding, getNoShowRefusal, UNDO_WINDOW_MINUTES } from '../../../utils/ticketRules';
import { describeScanWindow } from '../scanWindow';

const NO_SHOW_BLOCKERS = {
  trip_not_departed: 'No-shows can be marked after departure',
  booking_not_unchecked: 'Only an unchecked passenger can be a no-show',
};

/** Returns why `booking` cannot be marked a no-show, or null. */
export function getNoShowBlocker(tripStatus, booking) {
  return NO_SHOW_BLOCKERS[getNoShowRefusal({ status: tripStatus }, booking)] ?? null;
}

/**
 * Returns the buttons of the passenger sheet. `name` is a function of usePassengerActions, and
 * `blocker` says why the button is disabled.
 */
export function listPassengerActions({ trip, booking, isStaff, now }) {
  const board = {
    name: 'board',
    label: 'Board',
    icon: 'checkmark-circle-outline',
    variant: 'primary',
    blocker: describeScanWindow(trip, now),
  };
  const noShow = {
    name: 'markNoShow',
    label: 'No-show',
    icon: 'person-remove-outline',
    variant: 'secondary',
    blocker: getNoShowBlocker(trip.status, booking),
  };
  const undo = {
    name: 'undoBoarding',
    label: 'Undo boarding',
    icon: 'arrow-undo-outline',
    variant: 'secondary',
    blocker: canUndoBoarding({ booking, isStaff, now })
      ? null
      : `After ${UNDO_WINDOW_MINUTES} minutes, only operations can undo it`,
  };
  const call = {
    name: 'call',
    label: `Call ${booking.passenger_phone}`,
    icon: 'call-outline',
    variant: 'outline',
  };

  const actionsByState = {
    unchecked: [board, noShow],
    no_show: [board],
    boarded: [undo],
    cancelled: [],
  };
  return [...actionsByState[booking.state], ...(booking.passenger_phone ? [call] : [])];
}
