import { createApiError } from '../../services/apiError';

// Each function resolves to a receipt: the trip's `revision` and the records as the server now has
// them. Every request carries the action's id, so the server applies a repeated one only once.

function toScanBody({ id, scannedValue, at, deviceAt }) {
  return { id, scanned_value: scannedValue, at, device_at: deviceAt };
}

function toScanReceipt(outcome) {
  return { revision: outcome.trip_revision, booking: outcome.booking, outcome };
}

function toBookingReceipt({ booking, trip_revision }) {
  return { revision: trip_revision, booking };
}

async function uploadPhoto(session, { id, conversationId, photoUri }, files) {
  const body = new FormData();
  body.append('id', id);
  body.append('conversation_id', conversationId);
  body.append('file', await files.toFormPart(photoUri));
  return (await session.call('createUpload', { body })).url;
}

const SENDERS = {
  async scan(session, action) {
    const args = { tripId: action.tripId, body: toScanBody(action) };
    return toScanReceipt(await session.call('createValidation', args));
  },

  async undo(session, { id, at, validationId }) {
    const args = { validationId, body: { id, at } };
    return toBookingReceipt(await session.call('undoValidation', args));
  },

  async no_show(session, { id, at, bookingId }) {
    return toBookingReceipt(await session.call('markNoShow', { bookingId, body: { id, at } }));
  },

  async status(session, { id, at, tripId, status, version }) {
    const body = { version, status, action_id: id, at };
    const trip = await session.call('updateTrip', { tripId, body });
    return { revision: trip.revision, trip };
  },

  async note(session, { id, at, tripId, category, text }) {
    const body = { id, category, text, at };
    const { trip_revision, ...note } = await session.call('createNote', { tripId, body });
    return { revision: trip_revision, note };
  },

  async message(session, action, files) {
    const { id, at, conversationId, text, photoUri } = action;
    const content = photoUri ? { photo_url: await uploadPhoto(session, action, files) } : { text };
    const body = { id, at, ...content };
    return { message: await session.call('createMessage', { conversationId, body }) };
  },
};

export function sendAction(session, action, files) {
  return SENDERS[action.type](session, action, files);
}

/** Uploads scans that the device decided. Resolves to `{action, receipt}` or `{action, error}` each. */
export async function sendOfflineScans(session, actions) {
  const items = actions.map((action) => ({
    ...toScanBody(action),
    is_offline: true,
    device_result: action.deviceResult,
  }));
  const args = { tripId: actions[0].tripId, body: { items } };
  const response = await session.call('createValidationBatch', args);
  return response.items.map(({ outcome, error }, index) =>
    error
      ? { action: actions[index], error: createApiError({ ...error, status: 422 }) }
      : { action: actions[index], receipt: toScanReceipt(outcome) },
  );
}
