/** expo-notifications with its permission granted and no notification tapped. */
export function createNotificationsMock() {
  return {
    AndroidImportance: { HIGH: 6 },
    addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
    clearLastNotificationResponse: jest.fn(),
    dismissAllNotificationsAsync: jest.fn(async () => {}),
    getLastNotificationResponse: jest.fn(() => null),
    getPermissionsAsync: jest.fn(async () => ({ granted: true, canAskAgain: true })),
    requestPermissionsAsync: jest.fn(async () => ({ granted: true, canAskAgain: true })),
    scheduleNotificationAsync: jest.fn(async () => 'notification-id'),
    setNotificationChannelAsync: jest.fn(async () => null),
    setNotificationHandler: jest.fn(),
  };
}

export function createAudioMock() {
  return {
    createAudioPlayer: jest.fn(() => ({ seekTo: jest.fn(), play: jest.fn() })),
    setAudioModeAsync: jest.fn(async () => {}),
  };
}

/** expo-secure-store over a Map. It refuses the keys that the real module refuses. */
export function createSecureStoreMock() {
  const values = new Map();
  const createOperation = (operate) =>
    jest.fn(async (key, value) => {
      if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid SecureStore key: ${key}`);
      return operate(key, value);
    });
  return {
    getItemAsync: createOperation((key) => values.get(key) ?? null),
    setItemAsync: createOperation((key, value) => void values.set(key, value)),
    deleteItemAsync: createOperation((key) => void values.delete(key)),
  };
}
