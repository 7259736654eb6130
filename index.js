import { registerRootComponent } from 'expo';

import App from './App';
import { API_URL } from './src/config';
import { createDeviceServices } from './src/services/device';

const services = createDeviceServices(API_URL);

registerRootComponent(() => <App services={services} />);
