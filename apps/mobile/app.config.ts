// Lets Expo load the TypeScript plugins on Node 20.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';

const BRAND_BLUE = '#1F4F8C';
const ICON = './assets/icon.png';
const APP_ID = process.env.APP_ID || 'org.watermarketplace.app';
const BUILD_NUMBER = process.env.BUILD_NUMBER || '1';
/** With no key Google's map crashes the app; with a wrong one it is only blank. */
const NO_MAPS_KEY = 'not-set';

/** Why the app asks, as iOS shows it. Android words its own questions. */
const reasons = {
  en: {
    NSLocationWhenInUseUsageDescription:
      'Your location finds suppliers near you. A driver’s is shared during a delivery.',
    NSCameraUsageDescription: 'Suppliers photograph their licence and lab report for approval.',
    NSPhotoLibraryUsageDescription:
      'Suppliers choose photos of their licence and lab report for approval.',
    NSPhotoLibraryAddUsageDescription: 'A saved QR code lets you pay from your UPI app.',
    NSMicrophoneUsageDescription: 'The microphone hears your voice search, for up to 8 seconds.',
    NSSpeechRecognitionUsageDescription: 'What you say is turned into text to search for water.',
  },
  hi: {
    NSLocationWhenInUseUsageDescription:
      'आपकी लोकेशन से पास के सप्लायर मिलते हैं। डिलीवरी के दौरान ड्राइवर की लोकेशन साझा होती है।',
    NSCameraUsageDescription: 'सप्लायर मंज़ूरी के लिए अपने लाइसेंस और लैब रिपोर्ट की फ़ोटो लेते हैं।',
    NSPhotoLibraryUsageDescription: 'सप्लायर मंज़ूरी के लिए अपने लाइसेंस और लैब रिपोर्ट की फ़ोटो चुनते हैं।',
    NSPhotoLibraryAddUsageDescription: 'सेव किए QR कोड से आप अपने UPI ऐप में भुगतान कर सकते हैं।',
    NSMicrophoneUsageDescription: 'बोलकर खोजने के लिए माइक 8 सेकंड तक आपकी आवाज़ सुनता है।',
    NSSpeechRecognitionUsageDescription: 'पानी खोजने के लिए आपकी बात को टेक्स्ट में बदला जाता है।',
  },
};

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
  updates: { enabled: false },
  locales: { en: { ios: reasons.en }, hi: { ios: reasons.hi } },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: BUILD_NUMBER,
    config: { usesNonExemptEncryption: false },
    infoPlist: reasons.en,
  },
  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
    allowBackup: false,
    // expo-task-manager schedules persisted jobs, which Android refuses without this.
    permissions: ['RECEIVE_BOOT_COMPLETED', 'POST_NOTIFICATIONS'],
    // The system's photo picker needs no access to storage, and no notification comes from Google.
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
    adaptiveIcon: { foregroundImage: ICON, backgroundColor: BRAND_BLUE },
  },
  web: { bundler: 'metro', output: 'single', favicon: ICON, themeColor: BRAND_BLUE },
  experiments: { baseUrl: '/app' },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-font',
    'expo-image',
    'expo-image-picker',
    'expo-speech-recognition',
    ['expo-audio', { enableBackgroundPlayback: false }],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: BRAND_BLUE, sounds: ['./assets/chime.wav'] },
    ],
    [
      'expo-location',
      {
        // A delivery is started with the app open, so neither system's "always" grant is needed.
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-localization', { supportedLocales: Object.keys(reasons) }],
    ['expo-splash-screen', { image: ICON, imageWidth: 200, backgroundColor: BRAND_BLUE }],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_KEY || NO_MAPS_KEY,
        iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_KEY || NO_MAPS_KEY,
      },
    ],
    './plugins/https-only.ts',
    './plugins/no-backups.ts',
    './plugins/no-background-fetch.ts',
    './plugins/upi-apps.ts',
  ],
};

export default config;
