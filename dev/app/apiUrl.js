import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { API_URL } from '../../src/config';

const isBrowser = Platform.OS === 'web';

/** The preview takes `?api_url=`, which lets one build serve any number of test servers. */
function getExplicitApiUrl() {
  return (isBrowser && new URLSearchParams(window.location.search).get('api_url')) || API_URL;
}

/** The demo server runs on the computer that served this bundle. */
function getDemoApiUrl() {
  const bundlerHost = isBrowser ? window.location.host : Constants.expoConfig.hostUri;
  const { hostname } = new URL(`http://${bundlerHost}`);
  return `http://${hostname}:${process.env.EXPO_PUBLIC_DEMO_API_PORT}`;
}

export const getApiUrl = () => getExplicitApiUrl() || getDemoApiUrl();

export const isDemoServer = () => !getExplicitApiUrl();
