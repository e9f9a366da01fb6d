import { existsSync } from 'node:fs';
import type { ExpoConfig } from 'expo/config';

if (
  process.env.EAS_BUILD_PROFILE === 'production' &&
  !existsSync(`${__dirname}/generated/postcodes/OFFICIAL`)
) {
  throw new Error('A store build needs official postcode data. See docs/postcodes.md.');
}

const mapsKeys = { ios: process.env.GOOGLE_MAPS_IOS_KEY, android: process.env.GOOGLE_MAPS_ANDROID_KEY };

const config: ExpoConfig = {
  name: 'Tree Jobs',
  slug: 'treejobs',
  scheme: 'treejobs',
  version: '0.1.0',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'uk.treejobs.app', supportsTablet: true },
  android: { package: 'uk.treejobs.app' },
  web: { output: 'single' },
  extra: { hasGoogleMapsKey: { ios: Boolean(mapsKeys.ios), android: Boolean(mapsKeys.android) } },
  plugins: [
    ['expo-router', { asyncRoutes: { web: true }, sitemap: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose a profile photo or a picture of a certificate.',
        cameraPermission: 'Take a profile photo or a picture of a certificate.',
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
    '@react-native-community/datetimepicker',
  ],
};

export default config;
