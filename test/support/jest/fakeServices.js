import { randomBytes, randomUUID } from 'node:crypto';

import { API_URL, createFakeApi } from './fakeApi';

/** The AsyncStorage API over a Map, which is exposed as `values`. */
export function createMemoryStorage(values = new Map()) {
  const getValue = (key) => values.get(key) ?? null;
  return {
    values,
    getItem: jest.fn(async (key) => getValue(key)),
    setItem: jest.fn(async (key, value) => void values.set(key, value)),
    removeItem: jest.fn(async (key) => void values.delete(key)),
    getAllKeys: jest.fn(async () => [...values.keys()]),
    multiGet: jest.fn(async (keys) => keys.map((key) => [key, getValue(key)])),
    multiSet: jest.fn(async (pairs) => pairs.forEach(([key, value]) => values.set(key, value))),
    multiRemove: jest.fn(async (keys) => keys.forEach((key) => values.delete(key))),
  };
}

function createEmitter() {
  const listeners = new Set();
  return {
    emit: (value) => listeners.forEach((listener) => listener(value)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

function createFakeNetwork() {
  const emitter = createEmitter();
  let isConnected = true;
  return {
    subscribe(listener) {
      listener(isConnected);
      return emitter.subscribe(listener);
    },
    setConnected: (value) => emitter.emit((isConnected = value)),
  };
}

function createFakeAppState() {
  const emitter = createEmitter();
  let isActive = true;
  return {
    isActive: () => isActive,
    subscribe: emitter.subscribe,
    setActive: (value) => emitter.emit((isActive = value)),
  };
}

function createFakeSystemNotifications() {
  const emitter = createEmitter();
  return {
    requestPermission: jest.fn(async () => true),
    show: jest.fn(async () => {}),
    dismissAll: jest.fn(async () => {}),
    onOpen: emitter.subscribe,
    open: emitter.emit,
  };
}

/**
 * The shape of `createDeviceServices()`, made of Jest mocks. Tests act as the system through
 * `network.setConnected`, `appState.setActive` and `systemNotifications.open`. The picker is
 * driven with `fireEvent(screen.getByTestId('date-time-picker'), 'confirm', date)`.
 */
export function createFakeServices(overrides) {
  const createAsyncMock = (result) => jest.fn(async () => result);
  return {
    apiUrl: API_URL,
    fetch: createFakeApi().fetch,
    storage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    network: createFakeNetwork(),
    appState: createFakeAppState(),
    random: { createUuid: () => randomUUID(), getBytes: (count) => randomBytes(count) },
    locale: { uses24HourClock: () => true, getTimeZone: () => 'UTC' },
    feedback: { playValid: createAsyncMock(), playRejected: createAsyncMock() },
    systemNotifications: createFakeSystemNotifications(),
    files: {
      pickDocument: createAsyncMock(null),
      toFormPart: jest.fn(async (uri) => new Blob([uri])),
      deleteFile: createAsyncMock(),
    },
    photos: { pick: createAsyncMock(null) },
    documents: { print: createAsyncMock(), sharePdf: createAsyncMock() },
    sharing: { shareText: createAsyncMock(), copyText: createAsyncMock() },
    links: { openSettings: createAsyncMock(), call: createAsyncMock() },
    DateTimePicker: (props) => <date-time-picker testID="date-time-picker" {...props} />,
    splashScreen: { hide: jest.fn() },
    ...overrides,
  };
}
