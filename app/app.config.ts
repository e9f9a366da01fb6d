import { existsSync } from 'node:fs';
import type { ExpoConfig } from 'expo/config';

if (
  process.env.EAS_BUILD_PROFILE === 'production' &&
  !existsSync(`${__dirname}/generated/postcodes/OFFICIAL`)
) {
  throw new Error('A store build needs official postcode data. See docs/postcodes.md.');
}

const mapsKeys = { ios: process.env.GOOGLE_MAPS_IOS_KEY, android: process.env.GOOGLE_MAPS_ANDROID_KEY };

const CAMERA_USE = "Scan a contact's QR code, and photograph certificates, kit and work.";

const config: ExpoConfig = {
  name: 'Tree Jobs',
  slug: 'treejobs',
  scheme: 'treejobs',
  version: '0.1.0',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'uk.treejobs.app', supportsTablet: true },
  android: { package: 'uk.treejobs.app' },
  web: { output: 'single' },
  extra: {
    eas: { projectId: process.env.EAS_PROJECT_ID },
    hasGoogleMapsKey: { ios: Boolean(mapsKeys.ios), android: Boolean(mapsKeys.android) },
  },
  plugins: [
    ['expo-router', { asyncRoutes: { web: true }, sitemap: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose photos of your certificates, your kit and your work.',
        cameraPermission: CAMERA_USE,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Show the jobs nearest to where you are.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    ['react-native-maps', { iosGoogleMapsApiKey: mapsKeys.ios, androidGoogleMapsApiKey: mapsKeys.android }],
    ['expo-camera', { cameraPermission: CAMERA_USE, microphonePermission: false, recordAudioAndroid: false }],
    'expo-notifications',
    '@react-native-community/datetimepicker',
  ],
};

export default config;
