import type { ExpoConfig } from 'expo/config';

const BRAND_BLUE = '#1F4F8C';
const ICON = './assets/icon.png';
const APP_ID = process.env.APP_ID ?? 'org.watermarketplace.app';

const config: ExpoConfig = {
  name: 'Water Marketplace',
  slug: 'water-marketplace',
  scheme: 'watermarketplace',
  version: '0.1.0',
  icon: ICON,
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  backgroundColor: '#F9FAFB',
  primaryColor: BRAND_BLUE,
  ios: { bundleIdentifier: APP_ID },
  // Backups would carry a user's cached orders past sign-out and erasure.
  android: {
    // expo-task-manager schedules persisted jobs, which Android refuses without this.
    permissions: ['RECEIVE_BOOT_COMPLETED'],
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: ICON, backgroundColor: BRAND_BLUE },
  },
  web: { bundler: 'metro', output: 'single', favicon: ICON, themeColor: BRAND_BLUE },
  experiments: { baseUrl: '/app' },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-image',
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your location finds suppliers near you. A driver’s is shared during a delivery.',
        // A delivery is started with the app open, so neither system's "always" grant is needed.
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'hi'] }],
    ['expo-splash-screen', { image: ICON, imageWidth: 200, backgroundColor: BRAND_BLUE }],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_KEY,
        iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_KEY,
      },
    ],
    // Android refuses plain HTTP, which a demo server on the local network speaks.
    [
      'expo-build-properties',
      { android: { usesCleartextTraffic: process.env.EXPO_PUBLIC_API_URL?.startsWith('http:') } },
    ],
  ],
};

export default config;
