/** Builds the plain object that every failure becomes. Only a response gives it a `status`. */
export function createApiError({ status = null, code, message, errors = null, details = null }) {
  return { status, code, message, errors, details };
}

/** Whether the server refused the request for good, so that sending it again cannot succeed. */
export function isRefusal({ status }) {
  return status >= 400 && status < 500 && ![401, 408, 429].includes(status);
}
