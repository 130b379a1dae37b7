const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  withPlugins,
} = require('expo/config-plugins');

const FIREBASE_FLAGS = [
  'firebase_analytics_collection_enabled',
  'firebase_data_collection_default_enabled',
  'firebase_messaging_auto_init_enabled',
];

/** @type {import('expo/config-plugins').ConfigPlugin} */
const withoutPushEntitlement = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

/** @type {import('expo/config-plugins').ConfigPlugin} */
const withoutFirebaseAutoInit = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    for (const flag of FIREBASE_FLAGS) {
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, flag, 'false');
    }
    return modConfig;
  });

/**
 * Reverts the push set-up of expo-notifications, since reminders are local. It must be listed
 * before that plugin.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withoutPushNotifications = (config) =>
  withPlugins(config, [withoutPushEntitlement, withoutFirebaseAutoInit]);

module.exports = withoutPushNotifications;
