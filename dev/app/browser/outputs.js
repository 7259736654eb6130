import { Asset } from 'expo-asset';

import rejectedSound from '../../../assets/sounds/scan-rejected.wav';
import validSound from '../../../assets/sounds/scan-valid.wav';
import { sharing as deviceSharing } from '../../../src/services/device/sharing';
import { recordCall } from './recordCall';

function playSound(name, sound) {
  recordCall(name);
  // A browser refuses to play before the first click on the page.
  return Promise.allSettled([new Audio(Asset.fromModule(sound).uri).play()]);
}

export const feedback = {
  playValid: () => playSound('playValid', validSound),
  playRejected: () => playSound('playRejected', rejectedSound),
};

/** Desktop browsers have no share sheet, so shared text goes to the clipboard. */
export const sharing = {
  async shareText(text) {
    recordCall('shareText', text);
    await deviceSharing.copyText(text);
  },
  async copyText(text) {
    recordCall('copyText', text);
    await deviceSharing.copyText(text);
  },
};

export const links = {
  openSettings: async () => recordCall('openSettings'),
  call: async (phone) => recordCall('call', phone),
};

export const systemNotifications = {
  requestPermission: async () => true,
  show: async (notification) => recordCall('showNotification', notification),
  dismissAll: async () => recordCall('dismissNotifications'),
  onOpen: () => () => {},
};
