import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

// Only this exact value grants network access, so a build without the variable is a release.
const isDevelopmentBuild = process.env.APP_VARIANT === 'development';

const applicationId = isDevelopmentBuild ? 'ca.heartwood.app.dev' : 'ca.heartwood.app';
/** Both stores require a higher number for every upload. */
const BUILD_NUMBER = 1;

/** Requested by Expo's template or by a library, and unused by the app. */
const UNUSED_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'DOWNLOAD_WITHOUT_NOTIFICATION',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
  'WAKE_LOCK',
  'WRITE_EXTERNAL_STORAGE',
];
// A development build loads its JavaScript from Metro over the network.
const blockedPermissions = [...UNUSED_PERMISSIONS, ...(isDevelopmentBuild ? [] : ['INTERNET'])];

/** The union of the reasons in the dependencies' PrivacyInfo.xcprivacy files. */
const API_ACCESS_REASONS = {
  NSPrivacyAccessedAPICategoryDiskSpace: ['85F4.1', 'E174.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['0A2A.1', '3B52.1', 'C617.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
};

const config: ExpoConfig = {
  name: isDevelopmentBuild ? 'Heartwood Dev' : 'Heartwood',
  slug: 'heartwood',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: applicationId,
    buildNumber: String(BUILD_NUMBER),
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(API_ACCESS_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: category,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
    infoPlist: {
      // iOS terminates an app without this key when the user picks "Save Image" in the share sheet.
      NSPhotoLibraryAddUsageDescription:
        'Heartwood saves the picture of your plaque wording to your photos when you ask it to.',
    },
  },
  android: {
    package: applicationId,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    blockedPermissions: blockedPermissions.map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-foreground.png',
      backgroundImage: './assets/adaptive-background.png',
      monochromeImage: './assets/adaptive-monochrome.png',
    },
  },
  plugins: [
    './plugins/withDataExtractionRules.js',
    [
      'expo-splash-screen',
      {
        // Android 12 and later clip the image to a circle 192 dp across.
        imageWidth: 184,
        image: './assets/splash-light.png',
        backgroundColor: '#F3F6F7',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#0C1418' },
      },
    ],
  ],
};

export default config;
