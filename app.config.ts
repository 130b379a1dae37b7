import type { ExpoConfig } from 'expo/config';

import packageJson from './package.json';
import appIdentity from './src/constants/appIdentity.json';
import nativeStrings from './src/i18n/native.json';

// Both stores reject an upload unless this is higher than in the previous one.
const BUILD_NUMBER = 1;

const ACCENT_COLOR = '#5A6B52';

const config: ExpoConfig = {
  name: appIdentity.name,
  slug: packageJson.name,
  version: packageJson.version,
  scheme: appIdentity.urlScheme,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: ACCENT_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: appIdentity.applicationId,
    buildNumber: String(BUILD_NUMBER),
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: false,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.security.application-groups': [appIdentity.iosAppGroup] },
  },
  android: {
    package: appIdentity.applicationId,
    versionCode: BUILD_NUMBER,
    predictiveBackGestureEnabled: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: ACCENT_COLOR,
    },
  },
  plugins: [
    // Mods run in reverse order of this list, so the local plugins see the libraries' changes.
    './plugins/withAndroidBackupRules',
    './plugins/withAndroidLaunchIntent',
    './plugins/withAndroidMinSdkVersion',
    './plugins/withAndroidPermissions',
    './plugins/withAndroidReleaseSigning',
    './plugins/withAndroidWidget',
    './plugins/withNativeStrings',
    './plugins/withoutPushNotifications',
    [
      'expo-calendar',
      { calendarPermission: nativeStrings.en.calendar_permission, remindersPermission: false },
    ],
    ['expo-dev-client', { addGeneratedScheme: false }],
    [
      'expo-image-picker',
      {
        // The system picker never shows this text. App Store validation requires it, because the
        // library links the photo library's authorization API.
        photosPermission: nativeStrings.en.photo_library_permission,
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: { ios: Object.keys(nativeStrings) } }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT_COLOR }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 128,
        backgroundColor: '#F5F5F5',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#121212' },
      },
    ],
    '@bacons/apple-targets',
  ],
};

export default config;
