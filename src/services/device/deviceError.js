/** An error whose stable `code` a screen can put into the user's words. */
export class DeviceError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'DeviceError';
    this.code = code;
  }
}
