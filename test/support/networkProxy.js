import { once } from 'node:events';
import net from 'node:net';

import { LOOPBACK_HOST } from './processes';

/** Lets only CORS preflights through, without which a browser would not send the request. */
function discardResponses(client, upstream) {
  let isPreflight = false;
  client.on('data', (data) => (isPreflight = data.toString().startsWith('OPTIONS ')));
  upstream.on('data', (data) => (isPreflight ? client.write(data) : client.resetAndDestroy()));
}

/**
 * A TCP proxy between one device and the server, which affects HTTP and sockets alike. Modes:
 * - `online`: forwards both ways, each after half of the round-trip time.
 * - `offline`: resets every connection.
 * - `hanging`: accepts connections and forwards nothing.
 * - `losing_responses`: the server receives each request and its response is discarded.
 * A change of mode closes the open connections, as a change of network does.
 */
export async function startNetworkProxy(serverUrl) {
  const sockets = new Set();
  let mode = 'online';
  let roundTripMs = 0;

  function trackSocket(socket) {
    sockets.add(socket);
    socket.setNoDelay(true);
    socket.on('close', () => sockets.delete(socket)).on('error', () => socket.destroy());
    return socket;
  }

  const runAfterLatency = (action) =>
    roundTripMs ? setTimeout(action, roundTripMs / 2) : action();

  function forward(source, destination) {
    source.on('data', (data) => runAfterLatency(() => destination.write(data)));
    source.on('close', () => runAfterLatency(() => destination.end()));
  }

  const proxy = net.createServer((client) => {
    trackSocket(client);
    if (mode === 'offline') return client.resetAndDestroy();
    if (mode === 'hanging') return client.resume();

    const upstream = trackSocket(net.connect(new URL(serverUrl).port, LOOPBACK_HOST));
    forward(client, upstream);
    if (mode === 'online') return forward(upstream, client);
    return discardResponses(client, upstream);
  });
  await once(proxy.listen(0, LOOPBACK_HOST), 'listening');

  const closeSockets = () => sockets.forEach((socket) => socket.destroy());

  return {
    url: `http://${LOOPBACK_HOST}:${proxy.address().port}`,
    setMode(nextMode) {
      mode = nextMode;
      closeSockets();
    },
    setRoundTripMs(milliseconds) {
      roundTripMs = milliseconds;
    },
    async stop() {
      proxy.close();
      closeSockets();
      await once(proxy, 'close');
    },
  };
}
