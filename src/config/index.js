/** The server's address. Expo writes the setting into the bundle at build time. */
export const API_URL = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '');

export const REQUEST_TIMEOUT_MS = 15_000;
