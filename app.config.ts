import type { ExpoConfig } from 'expo/config';

import englishStrings from './locales/native/en.json';
import { version } from './package.json';

const APP_ID = 'app.senbon';
const INDIGO = '#3E4260';
const DARK_INDIGO = '#2E3250';
const DARK_BACKGROUND = '#0A0A0A';

/** The reasons that Apple requires for the system APIs that the app and its libraries call. */
const ACCESSED_API_REASONS = {
  DiskSpace: ['E174.1'], // Free space is checked before a clip is recorded.
  FileTimestamp: ['C617.1', '3B52.1'], // The app's own files, and a picked backup.
  SystemBootTime: ['35F9.1'], // The monotonic clock.
  UserDefaults: ['CA92.1'],
};

const config: ExpoConfig = {
  name: 'Senbon',
  slug: 'senbon',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  locales: { en: './locales/native/en.json', ja: './locales/native/ja.json' },
  ios: {
    bundleIdentifier: APP_ID,
    // Signs the watch target.
    appleTeamId: process.env.APPLE_TEAM_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: englishStrings.ios,
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([name, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${name}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon-foreground.png',
      monochromeImage: './assets/images/adaptive-icon-monochrome.png',
      backgroundColor: DARK_INDIGO,
    },
    permissions: ['android.permission.CAMERA'],
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    // VisionCamera reads frames through HardwareBuffer, which needs API 26.
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['expo-localization', { supportedLocales: ['en', 'ja'] }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 160,
        backgroundColor: INDIGO,
        dark: { image: './assets/images/splash.png', backgroundColor: DARK_BACKGROUND },
      },
    ],
    '@bacons/apple-targets',
    './scripts/native/withAndroidDataSettings',
    './scripts/native/withAndroidPortraitLock',
  ],
};

export default config;
