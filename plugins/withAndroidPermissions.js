const { AndroidConfig, withPlugins } = require('expo/config-plugins');

const withGeneratedFile = require('./withGeneratedFile');

const REQUIRED_PERMISSIONS = [
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.READ_CALENDAR',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.VIBRATE',
  // WorkManager, which runs the widget task, acquires wake locks without checking for this.
  'android.permission.WAKE_LOCK',
];

const BLOCKED_PERMISSIONS = [
  // Expo's template and modules
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.CAMERA',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_CALENDAR',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // WorkManager. The widget task is expedited only on Android 12 and later, which use no service.
  'android.permission.FOREGROUND_SERVICE',
  // Play Install Referrer, a dependency of expo-application
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // Firebase Cloud Messaging, a dependency of expo-notifications
  'com.google.android.c2dm.permission.RECEIVE',
  // ShortcutBadger, a dependency of expo-notifications
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'com.vivo.notification.permission.BADGE_ICON',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

// A debug build keeps INTERNET to reach Metro.
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`;

/** @type {import('expo/config-plugins').ConfigPlugin} */
const withAndroidPermissions = (config) =>
  withPlugins(config, [
    [AndroidConfig.Permissions.withPermissions, REQUIRED_PERMISSIONS],
    [AndroidConfig.Permissions.withBlockedPermissions, BLOCKED_PERMISSIONS],
    [
      withGeneratedFile,
      {
        platform: 'android',
        filePath: 'android/app/src/release/AndroidManifest.xml',
        contents: RELEASE_MANIFEST,
      },
    ],
  ]);

module.exports = withAndroidPermissions;
