const { join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withWebChunks } = require('./metro/web-serializer');

const config = getDefaultConfig(__dirname);
// Postcode areas are bundled into phone builds, and the QR decoder into the web's.
config.resolver.assetExts.push('bin', 'wasm');

config.serializer.customSerializer = withWebChunks(
  config.serializer.customSerializer,
  join(__dirname, 'src/app'),
);

const WEB_STAND_INS = new Map([
  // Expo Router draws nothing while a route's code arrives, and has no setting for that.
  ['./views/SuspenseFallback', 'src/features/shell/arriving-screen.tsx'],
  ['react-native-svg', 'src/platform/svg.web.ts'],
]);
config.resolver.resolveRequest = (context, name, platform) =>
  platform === 'web' && WEB_STAND_INS.has(name)
    ? { type: 'sourceFile', filePath: join(__dirname, WEB_STAND_INS.get(name)) }
    : context.resolveRequest(context, name, platform);

module.exports = config;
