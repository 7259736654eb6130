/**
 * The app's PushGateway, without a vendor: the server pushes through the socket to every signed-in
 * device of the account, and the socket's handler passes each notification to `deliver`.
 */
export function createPushGateway({ random }) {
  const handlers = new Set();
  let token = null;

  return {
    /** Resolves to this device's token, which the server keeps in `Account.push_token`. */
    async register() {
      token ??= `socket:${random.createUuid()}`;
      return token;
    },

    /** Calls `handler(notification)` for each push. Returns an unsubscriber. */
    onReceive(handler) {
      handlers.add(handler);
      return () => {
        handlers.delete(handler);
      };
    },

    deliver(notification) {
      handlers.forEach((handler) => handler(notification));
    },
  };
}
