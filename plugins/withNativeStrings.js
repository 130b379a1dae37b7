const {
  AndroidConfig,
  withPlugins,
  withStringsXml,
  withXcodeProject,
} = require('expo/config-plugins');

const nativeStrings = require('../src/i18n/native.json');
const withGeneratedFile = require('./withGeneratedFile');

const DEFAULT_LANGUAGE = 'en';
const LANGUAGES = Object.keys(nativeStrings);
const WIDGET_KEYS = Object.keys(nativeStrings[DEFAULT_LANGUAGE]).filter((key) =>
  key.startsWith('widget_'),
);

/**
 * @param {string} language
 * @returns {Record<string, string>}
 */
function getAndroidStrings(language) {
  const { widget_name, widget_description } = nativeStrings[language];
  return { widget_name, widget_description };
}

/**
 * @param {string} language
 * @returns {Record<string, string>}
 */
function getInfoPlistStrings(language) {
  const strings = nativeStrings[language];
  return {
    NSCalendarsUsageDescription: strings.calendar_permission,
    NSCalendarsFullAccessUsageDescription: strings.calendar_permission,
    NSPhotoLibraryUsageDescription: strings.photo_library_permission,
  };
}

/** @returns {string} The contents of an Xcode string catalog. */
function buildWidgetStringCatalog() {
  const strings = {};
  for (const key of WIDGET_KEYS) {
    const localizations = LANGUAGES.map((language) => [
      language,
      { stringUnit: { state: 'translated', value: nativeStrings[language][key] } },
    ]);
    strings[key] = { extractionState: 'manual', localizations: Object.fromEntries(localizations) };
  }
  return JSON.stringify({ sourceLanguage: DEFAULT_LANGUAGE, strings, version: '1.0' }, null, 2);
}

/**
 * Expo writes `config.locales` to one strings.xml and one InfoPlist.strings per language.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withLocales = (config) => {
  config.locales = {};
  for (const language of LANGUAGES) {
    config.locales[language] = {
      android: getAndroidStrings(language),
      ios: getInfoPlistStrings(language),
    };
  }
  // Android resolves Indonesian resources by the legacy code "in". This entry must be the last,
  // because Expo stops writing iOS files at the first locale that has no iOS strings.
  config.locales.in = { android: getAndroidStrings('id') };
  return config;
};

/**
 * A translated key with no default value fails the release build's ExtraTranslation lint check.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withDefaultAndroidStrings = (config) =>
  withStringsXml(config, (modConfig) => {
    const items = Object.entries(getAndroidStrings(DEFAULT_LANGUAGE)).map(([name, value]) =>
      AndroidConfig.Resources.buildResourceItem({ name, value }),
    );
    modConfig.modResults = AndroidConfig.Strings.setStringItem(items, modConfig.modResults);
    return modConfig;
  });

/** @type {import('expo/config-plugins').ConfigPlugin} */
const withKnownRegions = (config) =>
  withXcodeProject(config, (modConfig) => {
    for (const language of LANGUAGES) {
      // project.pbxproj quotes a value that has a hyphen.
      modConfig.modResults.addKnownRegion(language.includes('-') ? `"${language}"` : language);
    }
    return modConfig;
  });

/**
 * Localizes the text that the operating system shows.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withNativeStrings = (config) =>
  withPlugins(config, [
    withLocales,
    withDefaultAndroidStrings,
    withKnownRegions,
    [
      withGeneratedFile,
      {
        platform: 'ios',
        filePath: 'targets/widget/Localizable.xcstrings',
        contents: buildWidgetStringCatalog(),
      },
    ],
  ]);

module.exports = withNativeStrings;
