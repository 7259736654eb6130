const { expo: releaseConfig } = require('../app.json');

// This project serves JavaScript only. Native builds come from the configuration at the root.
module.exports = {
  name: releaseConfig.name,
  slug: releaseConfig.slug,
  version: releaseConfig.version,
  scheme: releaseConfig.scheme,
  userInterfaceStyle: releaseConfig.userInterfaceStyle,
  backgroundColor: releaseConfig.backgroundColor,
  platforms: ['android', 'ios', 'web'],
  web: { bundler: 'metro', output: 'single', lang: 'en', favicon: '../assets/icon.png' },
};
