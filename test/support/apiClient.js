/**
 * Sends one JSON request and resolves to the response's body. A status of 400 or above rejects
 * with an error that has `status` and `body`.
 */
export async function requestJson(serverUrl, method, path, { body, token } = {}) {
  const response = await fetch(serverUrl + path, {
    method,
    headers: {
      ...(body && { 'Content-Type': 'application/json' }),
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  const responseBody = text ? JSON.parse(text) : null;
  if (response.ok) return responseBody;

  const error = new Error(`${method} ${path} gave ${response.status}: ${text}`);
  throw Object.assign(error, { status: response.status, body: responseBody });
}

/** Returns `request(method, path, body)` for an account. It signs in at its first call. */
export function createAccountClient(serverUrl, { email, password }) {
  let session;
  const signIn = () => requestJson(serverUrl, 'POST', '/auth/login', { body: { email, password } });

  return async function request(method, path, body) {
    session ??= await signIn();
    try {
      return await requestJson(serverUrl, method, path, { body, token: session.access_token });
    } catch (error) {
      if (error.body?.code !== 'token_expired') throw error;
      session = undefined;
      return request(method, path, body);
    }
  };
}
