import { createApiError } from '../../services/apiError';
import { getEarliestDepartureTime, getStatusChangeRefusal } from '../../utils/statusRules';
import { canUndoBoarding, getNoShowRefusal } from '../../utils/ticketRules';
import { getServerTime } from '../connection/connectionSlice';
import { submitAction } from '../queue/submitAction';
import { selectIsStaff } from '../session/sessionSlice';
import { getLatestManifest } from './tripSelectors';

const SERVER_WAIT_MS = 3_000;

function checkRefusal(code, details) {
  if (code) throw createApiError({ code, details, message: `The device refused with ${code}.` });
}

export function getRequiredManifest(state, tripId) {
  const manifest = getLatestManifest(state, tripId);
  checkRefusal(!manifest && 'manifest_not_loaded');
  return manifest;
}

const submitTripAction = (fields) => submitAction(fields, SERVER_WAIT_MS);

export const undoBoarding = (tripId, booking) => async (dispatch, getState) => {
  const state = getState();
  const canUndo = canUndoBoarding({
    booking,
    isStaff: selectIsStaff(state),
    now: getServerTime(state),
  });
  checkRefusal(booking.state !== 'boarded' && 'validation_not_undoable');
  checkRefusal(!canUndo && 'undo_window_closed');
  const { id: bookingId, seat, validation_id: validationId } = booking;
  return dispatch(submitTripAction({ type: 'undo', tripId, bookingId, seat, validationId }));
};

export const markNoShow = (tripId, booking) => async (dispatch, getState) => {
  const { trip } = getRequiredManifest(getState(), tripId);
  checkRefusal(getNoShowRefusal(trip, booking), { state: booking.state });
  const { id: bookingId, seat } = booking;
  return dispatch(submitTripAction({ type: 'no_show', tripId, bookingId, seat }));
};

/** The overlaid `version` is the one that the server answers to the previous queued change. */
export const changeStatus = (tripId, status) => async (dispatch, getState) => {
  const state = getState();
  const { trip } = getRequiredManifest(state, tripId);
  const isStaff = selectIsStaff(state);
  checkRefusal(getStatusChangeRefusal({ trip, status, isStaff, now: getServerTime(state) }), {
    status: trip.status,
    requested_status: status,
    allowed_from: new Date(getEarliestDepartureTime(trip)).toISOString(),
  });
  return dispatch(submitTripAction({ type: 'status', tripId, status, version: trip.version }));
};

export const addNote = (tripId, { category, text }) =>
  submitTripAction({ type: 'note', tripId, category, text });
