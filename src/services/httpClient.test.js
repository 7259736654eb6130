import {
  API_URL,
  createErrorResponse,
  createFakeApi,
  createJsonResponse,
  failConnection,
  neverRespond,
} from '../../test/support/jest/fakeApi';
import { createHttpClient } from './httpClient';

function createClient(routes) {
  const fakeApi = createFakeApi(routes);
  const callbacks = { onResponse: jest.fn(), onUnreachable: jest.fn() };
  const http = createHttpClient({ apiUrl: API_URL, fetch: fakeApi.fetch, ...callbacks });
  return { http, fakeApi, ...callbacks };
}

async function getErrorAfter(request, milliseconds) {
  const error = request.catch((reason) => reason);
  await jest.advanceTimersByTimeAsync(milliseconds);
  return error;
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

test('encodes parameters and leaves out the empty ones', async () => {
  const { http, fakeApi } = createClient({ 'GET /buses': {} });
  await http.send({ url: '/buses', params: { search: 'a&b=+c', cursor: '', after: 0, to: null } });
  expect(fakeApi.getRequests('GET /buses')[0].query).toEqual({ search: 'a&b=+c', after: '0' });
});

test("rejects with the server's error, which does not mean offline", async () => {
  const response = createErrorResponse(422, 'seat_already_booked', { details: { seat: 5 } });
  const { http, onUnreachable } = createClient({ 'GET /buses': response });
  await expect(http.send({ url: '/buses' })).rejects.toMatchObject({
    status: 422,
    code: 'seat_already_booked',
    details: { seat: 5 },
  });
  expect(onUnreachable).not.toHaveBeenCalled();
});

test('times out after 15 seconds', async () => {
  const { http, onUnreachable } = createClient({ 'GET /buses': neverRespond });
  expect(await getErrorAfter(http.send({ url: '/buses' }), 15_000)).toMatchObject({
    code: 'timeout',
  });
  expect(onUnreachable).toHaveBeenCalledTimes(1);
});

test('a timeout that a later answer overtook does not mean offline', async () => {
  const { http, onUnreachable } = createClient({ 'GET /buses': neverRespond, 'GET /me': {} });
  const slowRequest = http.send({ url: '/buses' });
  await http.send({ url: '/me' });
  expect(await getErrorAfter(slowRequest, 15_000)).toMatchObject({ code: 'timeout' });
  expect(onUnreachable).not.toHaveBeenCalled();
});

test.each([
  ['a lost connection', failConnection],
  ['a captive portal', new Response('<html>Sign in to the Wi-Fi</html>')],
  ["a proxy's 403 page", new Response('<html>Blocked</html>', { status: 403 })],
  ["a proxy's 502 page", new Response('<html>Bad gateway</html>', { status: 502 })],
])('%s is a network error without a status', async (_name, responder) => {
  const { http, onUnreachable } = createClient({ 'GET /buses': responder });
  await expect(http.send({ url: '/buses' })).rejects.toMatchObject({
    code: 'network_error',
    status: null,
  });
  expect(onUnreachable).toHaveBeenCalledTimes(1);
});

test("a proxy's 413 page is a refusal", async () => {
  const { http } = createClient({ 'POST /uploads': new Response('<html/>', { status: 413 }) });
  await expect(http.send({ url: '/uploads', method: 'POST' })).rejects.toMatchObject({
    code: 'payload_too_large',
  });
});

test('answers a 304 with the body that its ETag belongs to', async () => {
  const { http } = createClient({
    'GET /manifest': ({ headers }) =>
      headers['if-none-match'] === '"1"'
        ? new Response(null, { status: 304 })
        : createJsonResponse({ bookings: [] }, 200, { ETag: '"1"' }),
  });
  const firstBody = await http.send({ url: '/manifest' });
  expect(await http.send({ url: '/manifest' })).toBe(firstBody);
});
