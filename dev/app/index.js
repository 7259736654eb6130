import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import App from '../../App';
import { getApiUrl, isDemoServer } from './apiUrl';
import { DemoAccounts } from './DemoAccounts';

// Each side imports packages that fail or warn on the other, so only one is loaded.
const createServices =
  Platform.OS === 'web'
    ? require('./browser').createBrowserServices
    : require('../../src/services/device').createDeviceServices;

const services = {
  ...createServices(getApiUrl()),
  SignInAccessory: isDemoServer() ? DemoAccounts : undefined,
};

registerRootComponent(() => <App services={services} />);
