import ChangePasswordScreen from './ChangePasswordScreen';
import DeleteAccountScreen from './DeleteAccountScreen';
import SyncScreen from './SyncScreen';

export { default as ProfileScreen } from './ProfileScreen';

export const profileScreens = {
  ChangePassword: ChangePasswordScreen,
  DeleteAccount: DeleteAccountScreen,
  Sync: SyncScreen,
};
