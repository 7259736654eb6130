import { Linking } from 'react-native';

export const links = {
  openSettings: () => Linking.openSettings(),

  /** Opens the dialler. Rejects on a device that has none, such as most tablets. */
  call: (phone) => Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`),
};
