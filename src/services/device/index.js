import AsyncStorage from '@react-native-async-storage/async-storage';

import { appState } from './appState';
import { DateTimePicker } from './DateTimePicker';
import { documents } from './documents';
import { createFeedback } from './feedback';
import { files } from './files';
import { links } from './links';
import { locale } from './locale';
import { createNetwork } from './network';
import { photos } from './photos';
import { random } from './random';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';
import { createSplashScreen } from './splashScreen';
import { createSystemNotifications } from './systemNotifications';

/** Builds everything that the app takes from the phone. Call it once, before the first render. */
export function createDeviceServices(apiUrl) {
  return {
    apiUrl,
    fetch: (input, init) => fetch(input, init),
    storage: AsyncStorage,
    secureStorage,
    network: createNetwork(apiUrl),
    appState,
    random,
    locale,
    feedback: createFeedback(),
    systemNotifications: createSystemNotifications(),
    files,
    photos,
    documents,
    sharing,
    links,
    DateTimePicker,
    splashScreen: createSplashScreen(),
  };
}
