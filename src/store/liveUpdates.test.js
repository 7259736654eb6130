import { buildAccount, buildMessage, buildPage } from '../../test/support/jest/records';
import { advanceTime, setUpStoreTests } from '../../test/support/jest/startStore';
import { api } from './api';
import { selectMessages } from './messages/messageHistory';

const { startStore, startStoreWithTrip } = setUpStoreTests();

const MANIFEST_ROUTE = 'GET /trips/:tripId/manifest';

async function openDashboard() {
  const account = buildAccount({ role: 'operator' });
  const app = await startStore({ account, routes: { 'GET /dashboard': {} } });
  app.dispatch(api.endpoints.getDashboard.initiate({}));
  app.dispatch(api.endpoints.listPages.initiate({ endpointName: 'listTrips', args: {} }));
  await advanceTime();
  const countRefetches = () => app.fakeApi.getRequests('GET /(trips|dashboard)').length - 2;
  return { ...app, countRefetches };
}

test('an event refetches the dashboard at once', async () => {
  const { socket, countRefetches } = await openDashboard();
  socket.receive('trip:updated', { trip_id: 'trip' });
  await advanceTime();
  expect(countRefetches()).toBe(2);
});

test('20 events a second cause at most 2 refetches a second, and one after the last', async () => {
  const { socket, countRefetches } = await openDashboard();
  for (let index = 0; index < 400; index += 1) {
    await advanceTime(50);
    socket.receive('trip:updated', { trip_id: `trip-${index % 200}` });
  }
  const countDuringEvents = countRefetches();
  await advanceTime(2_000);

  expect(countDuringEvents).toBeLessThanOrEqual(2 * 20);
  expect(countRefetches()).toBe(countDuringEvents + 2);
});

test("a cached trip's event refetches its manifest, and not the captain's list", async () => {
  const { socket, fakeApi, trip } = await startStoreWithTrip();
  socket.receive('trip:updated', { trip_id: trip.id });
  await advanceTime();
  expect(fakeApi.getRequests(MANIFEST_ROUTE)).toHaveLength(2);
  expect(fakeApi.getRequests('GET /trips')).toHaveLength(1);
});

test.each([
  ['a reconnect', ({ socket }) => socket.receive('connect')],
  ['the end of a gap in events', ({ socket }) => socket.receive('events:resumed')],
  ['a return to the foreground', ({ services }) => services.appState.setActive(true)],
  ['a minute', () => advanceTime(60_000)],
])('%s refetches the cache', async (_name, trigger) => {
  const app = await startStoreWithTrip();
  await trigger(app);
  await advanceTime();
  expect(app.fakeApi.getRequests(MANIFEST_ROUTE)).toHaveLength(2);
});

test('a connect reports the push token and the time zone', async () => {
  const { socket, fakeApi } = await startStore();
  socket.receive('connect');
  await advanceTime();
  expect(fakeApi.getRequests('PATCH /me')).toMatchObject([
    { body: { push_token: expect.any(String), time_zone: 'UTC' } },
  ]);
});

test('a message that arrives after a gap makes the catch-up start before the gap', async () => {
  const [first, second, third] = [1, 2, 3].map((sequence) => buildMessage('trip_1', { sequence }));
  const { dispatch, select, socket } = await startStore({
    routes: {
      'GET /conversations/trip_1/messages': ({ query }) =>
        buildPage(query.after ? [first, second, third].slice(query.after) : [first]),
    },
  });
  await dispatch(api.endpoints.syncMessages.initiate('trip_1'));

  socket.receive('message:new', third);
  await advanceTime();

  expect(select(selectMessages, 'trip_1')).toEqual([first, second, third]);
});
