import * as Crypto from 'expo-crypto';

export const random = {
  createUuid: () => Crypto.randomUUID(),
  getBytes: (byteCount) => Crypto.getRandomValues(new Uint8Array(byteCount)),
};
