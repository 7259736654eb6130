const { getDefaultConfig } = require('expo/metro-config');

// This configuration bundles releases. Development uses the project in dev/.
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl?.startsWith('https://')) {
  throw new Error(`EXPO_PUBLIC_API_URL must be an https:// address for a release, got ${apiUrl}.`);
}

const config = getDefaultConfig(__dirname);

// The address is compiled into the bundle, so output cached for another one must not be reused.
config.cacheVersion = apiUrl;

module.exports = config;
