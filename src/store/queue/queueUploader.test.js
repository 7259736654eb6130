import {
  createErrorResponse,
  failConnection,
  neverRespond,
} from '../../../test/support/jest/fakeApi';
import { buildMessage, buildNote } from '../../../test/support/jest/records';
import { advanceTime, setUpStoreTests } from '../../../test/support/jest/startStore';
import { retryNow } from '../connection/connectionMonitor';
import { subscribeToPush } from '../liveUpdates';
import { sendPhoto, sendText } from '../messages/messageActions';
import { selectMessages } from '../messages/messageHistory';
import { scanTicket } from '../trips/scanning';
import { addNote } from '../trips/tripActions';
import { retryAction } from './conflictActions';
import { selectActions } from './queueSlice';

const { startStoreWithTrip } = setUpStoreTests();

const BATCH_ROUTE = 'POST /trips/:tripId/validations/batch';
const NOTE_ROUTE = 'POST /trips/:tripId/notes';
const MESSAGE_ROUTE = 'POST /conversations/:conversationId/messages';
const CONVERSATION_ID = 'support_1';

const SUCCESS_ROUTES = {
  [BATCH_ROUTE]: ({ body }) => ({
    items: body.items.map(({ id }) => ({ id, outcome: { id, result: 'valid', trip_revision: 9 } })),
  }),
  [NOTE_ROUTE]: ({ params, body }) =>
    buildNote({ id: params.tripId }, { ...body, trip_revision: 9 }),
  [MESSAGE_ROUTE]: ({ body }) => buildMessage(CONVERSATION_ID, body),
  'POST /uploads': { url: '/uploads/1' },
};

const getSyncStates = (app) => app.select(selectActions).map(({ syncState }) => syncState);
const createScan = ({ trip, bookings }, seat) => scanTicket(trip.id, bookings[seat - 1].qr_payload);
const createNote = ({ trip }) => addNote(trip.id, { category: 'delay', text: 'Fog' });

/** Queues the thunks of `createActions(app)` offline, then reconnects to `routes`. */
async function queueAndReconnect(createActions, routes) {
  const app = await startStoreWithTrip();
  const handlePush = jest.fn();
  app.dispatch(subscribeToPush(handlePush));
  app.fakeApi.setRoute('POST .*', failConnection);
  app.services.network.setConnected(false);
  for (const action of createActions(app)) await app.dispatch(action);
  await advanceTime();

  const offlineRequestCount = app.fakeApi.getRequests('POST .*').length;
  for (const [route, responder] of Object.entries({ ...SUCCESS_ROUTES, ...routes })) {
    app.fakeApi.setRoute(route, responder);
  }
  app.dispatch(retryNow());
  await advanceTime();
  const getUploads = () => app.fakeApi.getRequests('POST .*').slice(offlineRequestCount);
  return { ...app, handlePush, getUploads };
}

test('consecutive scans share a request, and the order holds around other actions', async () => {
  const app = await queueAndReconnect((queued) => [
    createScan(queued, 1),
    createScan(queued, 2),
    createNote(queued),
    createScan(queued, 3),
  ]);

  expect(app.getUploads().map(({ body }) => body.items?.length ?? body.text)).toEqual([
    2,
    'Fog',
    1,
  ]);
  expect(getSyncStates(app)).toEqual(Array(4).fill('synced'));
});

test.each([429, 500, 503])('a %i is retried with backoff and never dropped', async (status) => {
  const app = await queueAndReconnect((queued) => [createScan(queued, 1)], {
    [BATCH_ROUTE]: createErrorResponse(status, 'temporary'),
  });

  await advanceTime(120_000);
  expect(app.getUploads().length).toBeLessThan(16);
  expect(getSyncStates(app)).toEqual(['pending']);

  app.fakeApi.setRoute(BATCH_ROUTE, SUCCESS_ROUTES[BATCH_ROUTE]);
  await advanceTime(30_000);
  expect(getSyncStates(app)).toEqual(['synced']);
});

test('one route that always fails while others answer causes no request loop', async () => {
  const app = await queueAndReconnect((queued) => [createScan(queued, 1)], {
    [BATCH_ROUTE]: failConnection,
  });

  await advanceTime(10_000);

  expect(app.getUploads().length).toBeLessThan(20);
});

test('a refusal becomes one conflict notification and does not block later actions', async () => {
  const app = await queueAndReconnect((queued) => [createNote(queued), createScan(queued, 1)], {
    [NOTE_ROUTE]: createErrorResponse(422, 'trip_cancelled'),
  });

  expect(getSyncStates(app)).toEqual(['conflict', 'synced']);
  expect(app.handlePush.mock.calls).toMatchObject([
    [{ kind: 'conflict', title: '1 note not saved' }],
  ]);
});

test('a slow photo delays its own conversation, but no scan', async () => {
  const app = await queueAndReconnect(
    (queued) => [
      sendPhoto(CONVERSATION_ID, { uri: 'file:///photo.jpg' }),
      sendText(CONVERSATION_ID, 'Flat tyre'),
      createScan(queued, 1),
    ],
    { 'POST /uploads': neverRespond },
  );

  expect(getSyncStates(app)).toEqual(['pending', 'pending', 'synced']);
});

test("a photo's file is deleted once its message is sent", async () => {
  const app = await queueAndReconnect(() => [sendPhoto(CONVERSATION_ID, { uri: 'file:///a.jpg' })]);

  expect(app.select(selectMessages, CONVERSATION_ID)).toMatchObject([{ photo_url: '/uploads/1' }]);
  expect(app.services.files.deleteFile).toHaveBeenCalledWith('file:///a.jpg');
});

test('a refused message shows as failed, and can be sent again', async () => {
  const app = await queueAndReconnect(() => [sendText(CONVERSATION_ID, 'Flat tyre')], {
    [MESSAGE_ROUTE]: createErrorResponse(403, 'forbidden'),
  });
  const [message] = app.select(selectMessages, CONVERSATION_ID);
  expect(message.sync_state).toBe('failed');

  app.fakeApi.setRoute(MESSAGE_ROUTE, SUCCESS_ROUTES[MESSAGE_ROUTE]);
  await app.dispatch(retryAction(message.id));
  await advanceTime();

  expect(app.select(selectMessages, CONVERSATION_ID)).toMatchObject([
    { id: message.id, sequence: 1 },
  ]);
});

test('a synced action is forgotten after a day', async () => {
  const app = await queueAndReconnect((queued) => [createScan(queued, 1)]);
  jest.setSystemTime(Date.now() + 24 * 60 * 60_000);
  app.services.appState.setActive(false);

  await advanceTime(60 * 60_000);

  expect(app.select(selectActions)).toEqual([]);
});
