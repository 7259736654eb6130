import { REQUEST_TIMEOUT_MS } from '../config';
import { createApiError } from './apiError';

const UPLOAD_TIMEOUT_MS = 120_000;
const MAX_ETAG_COUNT = 20;

function formatQuery(params = {}) {
  const pairs = Object.entries(params)
    .filter(([, value]) => value !== undefined && value !== null && value !== '')
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`);
  return pairs.length > 0 ? `?${pairs.join('&')}` : '';
}

function buildRequestInit({ method = 'GET', body, accessToken }, etag) {
  const isJson = body !== undefined && !(body instanceof FormData);
  return {
    method,
    body: isJson ? JSON.stringify(body) : body,
    headers: {
      ...(isJson && { 'Content-Type': 'application/json' }),
      ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
      ...(etag && { 'If-None-Match': etag }),
    },
  };
}

/** Throws for a body that is not JSON: a proxy or a captive portal answered, not the server. */
async function readBody(response) {
  if (response.status === 204 || response.status === 304) return null;
  // A reverse proxy may refuse a large upload itself, in HTML.
  const text = await response.text();
  if (response.status === 413 && !text.startsWith('{')) return { code: 'payload_too_large' };
  return JSON.parse(text);
}

/**
 * Sends JSON and multipart requests. It calls `onResponse({serverTime, sentAt, receivedAt})` for
 * each answer of the server, and `onUnreachable()` when a request gets none.
 */
export function createHttpClient({ apiUrl, fetch, onResponse, onUnreachable }) {
  const responsesByUrl = new Map();
  let responseCount = 0;

  async function fetchWithTimeout(url, init) {
    const isUpload = init.body instanceof FormData;
    const timeoutMs = isUpload ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS;
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    const responseCountAtStart = responseCount;
    try {
      const response = await fetch(url, { ...init, signal: controller.signal });
      return { response, body: await readBody(response) };
    } catch (cause) {
      const isTimeout = controller.signal.aborted;
      // A slow upload, or a failure that a later answer overtook, says nothing about the connection.
      if (responseCount === responseCountAtStart && !(isUpload && isTimeout)) onUnreachable();
      throw isTimeout
        ? createApiError({ code: 'timeout', message: `No response within ${timeoutMs} ms.` })
        : createApiError({ code: 'network_error', message: cause.message });
    } finally {
      clearTimeout(timer);
    }
  }

  function rememberResponse(url, etag, body) {
    responsesByUrl.delete(url);
    responsesByUrl.set(url, { etag, body });
    const [oldestUrl] = responsesByUrl.keys();
    if (responsesByUrl.size > MAX_ETAG_COUNT) responsesByUrl.delete(oldestUrl);
  }

  /** Resolves to the body of the response to `{url, method, params, body, accessToken}`. */
  async function send(request) {
    const url = `${apiUrl}${request.url}${formatQuery(request.params)}`;
    const previous = responsesByUrl.get(url);
    const sentAt = Date.now();
    const { response, body } = await fetchWithTimeout(
      url,
      buildRequestInit(request, previous?.etag),
    );
    responseCount += 1;
    const serverTime = Date.parse(response.headers.get('X-Server-Time'));
    onResponse({ serverTime, sentAt, receivedAt: Date.now() });

    if (response.status === 304) return previous.body;
    if (!response.ok) throw createApiError({ ...body, status: response.status });
    const etag = response.headers.get('ETag');
    if (etag) rememberResponse(url, etag, body);
    return body;
  }

  return { send, forgetResponses: () => responsesByUrl.clear() };
}
