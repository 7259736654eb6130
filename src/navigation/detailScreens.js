import { boardingScreens } from '../screens/boarding';
import { messagesScreens } from '../screens/messages';
import { operationsScreens } from '../screens/operations';
import { apiKeysScreens } from '../screens/operations/api-keys';
import { importsScreens } from '../screens/operations/imports';
import { profileScreens } from '../screens/profile';
import { tripsScreens } from '../screens/trips';

const commonScreens = {
  ...tripsScreens,
  ...boardingScreens,
  ...messagesScreens,
  ...profileScreens,
};
const staffScreens = {
  ...commonScreens,
  ...operationsScreens,
  ...importsScreens,
  ...apiKeysScreens,
};

/** Returns [name, component] for every screen that the role can open from its tabs. */
export function getDetailScreens(isStaff) {
  return Object.entries(isStaff ? staffScreens : commonScreens);
}
