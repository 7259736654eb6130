import { boardBooking, scanTicket } from '../store/trips/scanning';
import { addNote, changeStatus, markNoShow, undoBoarding } from '../store/trips/tripActions';
import { useBoundActions } from './useBoundActions';

const ACTIONS = { scanTicket, boardBooking, undoBoarding, markNoShow, changeStatus, addNote };

/** The actions on a trip that go through the queue, and so also work offline. */
export function useTripActions(tripId) {
  return useBoundActions(ACTIONS, tripId);
}
