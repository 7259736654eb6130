/** A Socket.IO client that stays connected to nothing. `receive` plays an event from the server. */
export function createFakeSocket() {
  const handlersByEvent = new Map();
  return {
    connected: false,
    active: true,
    on: (event, handler) => void handlersByEvent.set(event, handler),
    connect: jest.fn(),
    disconnect: jest.fn(),
    receive: (event, payload) => void handlersByEvent.get(event)?.(payload),
  };
}
