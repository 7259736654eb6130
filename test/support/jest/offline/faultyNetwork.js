import { failConnection } from '../fakeApi';

function rejectOnAbort(signal) {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(signal.reason));
  });
}

/**
 * A `fetch` to the real server whose faults a test chooses request by request. Modes:
 * - `online`
 * - `offline`: the request is lost.
 * - `losing_responses`: the server handles the request and the response is lost.
 * - `delaying`: the request fails now and reaches the server at `deliverDelayedRequests`.
 * - `hanging`: nothing happens until the mode changes, and then the request fails.
 */
export function createFaultyNetwork() {
  const runningRequests = new Set();
  const delayedRequests = [];
  const hangingRequests = [];
  const requests = [];
  let getMode = () => 'online';

  async function forward(url, { signal, ...init }) {
    const response = await fetch(url, init);
    return new Response((await response.text()) || null, response);
  }

  const SENDERS = {
    online: forward,
    offline: failConnection,
    losing_responses: (url, init) => forward(url, init).then(failConnection),
    delaying(url, init) {
      delayedRequests.push(() => forward(url, init));
      return failConnection();
    },
    hanging: (_url, { signal }) =>
      Promise.race([
        new Promise((resolve) => hangingRequests.push(resolve)).then(failConnection),
        rejectOnAbort(signal),
      ]),
  };

  return {
    /** Each request so far, as `POST /trips/<id>/validations`. */
    requests,

    fetch(url, init) {
      const request = `${init.method} ${new URL(url).pathname}`;
      requests.push(request);
      const mode = getMode(request);
      const response = SENDERS[mode](url, init);
      if (mode === 'hanging') return response;
      runningRequests.add(response);
      return response.finally(() => runningRequests.delete(response));
    },

    /** `mode` is a name, or a function from a request to a name. */
    setMode(mode) {
      getMode = typeof mode === 'function' ? mode : () => mode;
      hangingRequests.splice(0).forEach((release) => release());
    },

    async deliverDelayedRequests() {
      for (const deliver of delayedRequests.splice(0)) await deliver();
    },

    /** Resolves once no request runs and the last response has started no other. */
    async waitUntilIdle() {
      do {
        await Promise.allSettled(runningRequests);
        await new Promise((resolve) => setTimeout(resolve, 1));
      } while (runningRequests.size > 0);
    },
  };
}
