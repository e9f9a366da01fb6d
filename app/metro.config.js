const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Postcode areas are bundled into phone builds, and the QR decoder into the web's.
config.resolver.assetExts.push('bin', 'wasm');

module.exports = config;
