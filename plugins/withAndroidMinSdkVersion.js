const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// Below Android 8, the widget library cannot shrink text to fit, so a long count would be clipped.
const MIN_SDK_VERSION = '26';

/** @type {import('expo/config-plugins').ConfigPlugin} */
const withAndroidMinSdkVersion = (config) =>
  withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'android.minSdkVersion',
      MIN_SDK_VERSION,
    );
    return modConfig;
  });

module.exports = withAndroidMinSdkVersion;
