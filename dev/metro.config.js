const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const repositoryRoot = path.dirname(__dirname);
const config = getDefaultConfig(__dirname);

config.watchFolders = [repositoryRoot];
// The browser preview serves its QR decoder itself.
config.resolver.assetExts.push('wasm');

module.exports = config;
