import AsyncStorage from '@react-native-async-storage/async-storage';
import { enableScreens } from 'react-native-screens';

import { appState } from '../../../src/services/device/appState';
import { locale } from '../../../src/services/device/locale';
import { random } from '../../../src/services/device/random';
import { DateTimePicker } from './DateTimePicker';
import { documents } from './documents';
import { files, photos } from './files';
import { feedback, links, sharing, systemNotifications } from './outputs';
import { installQrDecoder } from './qrDecoder';

const secureStorage = {
  getItem: (key) => AsyncStorage.getItem(`secure:${key}`),
  setItem: (key, value) => AsyncStorage.setItem(`secure:${key}`, value),
  removeItem: (key) => AsyncStorage.removeItem(`secure:${key}`),
};

const network = {
  subscribe(listener) {
    const controller = new AbortController();
    const notifyListener = () => listener(navigator.onLine);
    window.addEventListener('online', notifyListener, { signal: controller.signal });
    window.addEventListener('offline', notifyListener, { signal: controller.signal });
    notifyListener();
    return () => controller.abort();
  },
};

/** The counterpart of `createDeviceServices` for the browser preview. */
export function createBrowserServices(apiUrl) {
  // As on a phone, inactive screens are then hidden.
  enableScreens();
  installQrDecoder();
  return {
    apiUrl,
    fetch: (input, init) => fetch(input, init),
    storage: AsyncStorage,
    secureStorage,
    network,
    appState,
    random,
    locale,
    feedback,
    systemNotifications,
    files,
    photos,
    documents,
    sharing,
    links,
    DateTimePicker,
    splashScreen: { hide() {} },
  };
}
