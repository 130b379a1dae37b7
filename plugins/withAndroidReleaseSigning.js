const { withAppBuildGradle } = require('expo/config-plugins');

const SIGNING_CONFIGS_START = 'signingConfigs {';
const RELEASE_SIGNING_CONFIG = `
        def getSigningValue = { key -> project.findProperty(key) ?: System.getenv(key) }
        if (getSigningValue('TILLSINCE_KEYSTORE_PATH')) {
            release {
                storeFile file(getSigningValue('TILLSINCE_KEYSTORE_PATH'))
                storePassword getSigningValue('TILLSINCE_KEYSTORE_PASSWORD')
                keyAlias getSigningValue('TILLSINCE_KEY_ALIAS')
                keyPassword getSigningValue('TILLSINCE_KEY_PASSWORD')
            }
        }`;

const DEBUG_KEY_IN_RELEASE = /(release \{[^}]*signingConfig)[ =]+signingConfigs\.debug/;
const RELEASE_KEY_OR_NULL = "signingConfigs.findByName('release')";

/**
 * Signs a release with the keystore named by Gradle properties or environment variables, and leaves
 * it unsigned without them. Expo's template signs it with the publicly known debug key.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withAndroidReleaseSigning = (config) =>
  withAppBuildGradle(config, (modConfig) => {
    const { contents } = modConfig.modResults;
    if (contents.includes(RELEASE_KEY_OR_NULL)) {
      return modConfig;
    }
    if (!contents.includes(SIGNING_CONFIGS_START) || !DEBUG_KEY_IN_RELEASE.test(contents)) {
      throw new Error('android/app/build.gradle lacks the signingConfigs of the Expo template.');
    }
    modConfig.modResults.contents = contents
      .replace(DEBUG_KEY_IN_RELEASE, `$1 = ${RELEASE_KEY_OR_NULL}`)
      .replace(SIGNING_CONFIGS_START, SIGNING_CONFIGS_START + RELEASE_SIGNING_CONFIG);
    return modConfig;
  });

module.exports = withAndroidReleaseSigning;
