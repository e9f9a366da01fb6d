const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Postcode areas are bundled into phone builds.
config.resolver.assetExts.push('bin');

module.exports = config;
