export const API_URL = 'https://api.example.com';

const JSON_HEADERS = { 'Content-Type': 'application/json' };

export const createJsonResponse = (body, status = 200, headers = {}) =>
  new Response(JSON.stringify(body), { status, headers: { ...JSON_HEADERS, ...headers } });

/** `fields` may hold `errors` and `details`. */
export const createErrorResponse = (status, code, fields) =>
  createJsonResponse({ code, message: `Fake ${code} error.`, ...fields }, status);

/** A handler for a request that stays pending until it is aborted. */
export const neverRespond = () => new Promise(() => {});

/** A handler for a request that does not reach the server. */
export const failConnection = () => Promise.reject(new TypeError('Network request failed'));

/** Returns the path parameters if `request` matches a route such as `GET /trips/:tripId`. */
function matchRoute(route, request) {
  const pattern = new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
  const match = pattern.exec(`${request.method} ${request.path}`);
  return match && { ...match.groups };
}

async function readRequest(request) {
  const url = new URL(request.url);
  const isJson = request.headers.get('Content-Type')?.includes('json');
  const readBody = () => (isJson ? request.json() : request.formData());
  return {
    method: request.method,
    path: url.pathname,
    query: Object.fromEntries(url.searchParams),
    headers: Object.fromEntries(request.headers),
    body: request.body ? await readBody() : undefined,
  };
}

async function createResponse(responder, request) {
  const result = typeof responder === 'function' ? await responder(request) : responder;
  if (result instanceof Response) return result.clone();
  return result === undefined ? new Response(null, { status: 204 }) : createJsonResponse(result);
}

function rejectOnAbort(signal) {
  return new Promise((_resolve, reject) => {
    if (signal.aborted) reject(signal.reason);
    signal.addEventListener('abort', () => reject(signal.reason));
  });
}

/**
 * A `fetch` that answers from `routes`: `{ 'GET /trips/:tripId': responder }`. A responder is a
 * JSON body, a Response, or a function of `{params, query, body, headers}` that returns either
 * (or nothing, for 204). The latest matching route wins; without one the answer is 404.
 */
export function createFakeApi(routes = {}) {
  const entries = Object.entries(routes);
  const requests = [];

  async function fetch(input, init) {
    const fetchRequest = new Request(input, init);
    const request = await readRequest(fetchRequest);
    requests.push(request);
    const entry = entries.findLast(([route]) => matchRoute(route, request));
    if (!entry) return createErrorResponse(404, 'not_found');

    const [route, responder] = entry;
    return Promise.race([
      createResponse(responder, { ...request, params: matchRoute(route, request) }),
      rejectOnAbort(init?.signal ?? fetchRequest.signal),
    ]);
  }

  return {
    fetch,
    setRoute: (route, responder) => entries.push([route, responder]),
    getRequests: (route) => requests.filter((request) => matchRoute(route, request)),
  };
}
