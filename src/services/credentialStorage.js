const KEY = 'waybill.session';

/**
 * Keeps `{access_token, refresh_token, account}` or `{approval_token, account}` in the keychain. No
 * function rejects: without a working keychain a session lasts until the app closes.
 */
export function createCredentialStorage(secureStorage) {
  // The keychain does not order concurrent calls, and a late write must not follow a sign-out.
  let lastWrite = Promise.resolve();

  function write(operation) {
    lastWrite = lastWrite.then(operation).catch(() => {});
    return lastWrite;
  }

  async function load() {
    try {
      const credentials = JSON.parse(await secureStorage.getItem(KEY));
      return credentials?.account ? credentials : null;
    } catch {
      return null;
    }
  }

  return {
    load,
    save: (credentials) => write(() => secureStorage.setItem(KEY, JSON.stringify(credentials))),
    clear: () => write(() => secureStorage.removeItem(KEY)),
  };
}
