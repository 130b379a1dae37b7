const fs = require('node:fs');

const appIdentity = require('../../src/constants/appIdentity.json');
const nativeStrings = require('../../src/i18n/native.json');
const { readResource } = require('./support/androidProject');
const { LANGUAGES } = require('./support/expectedValues');
const { getProjectPath, readText } = require('./support/projectCopy');

const IOS_STRINGS_DIRECTORY = `ios/${appIdentity.name}/Supporting`;
const ANDROID_QUALIFIERS = { 'zh-Hans': 'zh+Hans', 'zh-Hant': 'zh+Hant', id: 'in' };

async function readAndroidStrings(directory) {
  const resources = await readResource(`${directory}/strings`);
  return Object.fromEntries(
    resources.string.map((element) => [element.$.name, element._.replace(/^"|"$/g, '')]),
  );
}

test('native.json has the nine languages', () => {
  expect(Object.keys(nativeStrings)).toEqual(LANGUAGES);
});

test('the default Android strings include every translated key, in English', async () => {
  expect(await readAndroidStrings('values')).toMatchObject(await readAndroidStrings('values-b+en'));
});

test('the iOS app has one .lproj directory per language', () => {
  const directoryNames = fs
    .readdirSync(getProjectPath(IOS_STRINGS_DIRECTORY))
    .filter((name) => name.endsWith('.lproj'));

  expect(directoryNames.sort()).toEqual(LANGUAGES.map((language) => `${language}.lproj`).sort());
});

describe.each(LANGUAGES)('%s', (language) => {
  const strings = nativeStrings[language];

  test('has every key', () => {
    expect(Object.keys(strings)).toEqual([
      'calendar_permission',
      'photo_library_permission',
      'widget_name',
      'widget_description',
      'widget_parameter',
      'widget_choose_dday',
    ]);
  });

  // Expo writes config.locales values between double quotes without escaping them.
  test('has no value that is empty or needs escaping', () => {
    expect(Object.values(strings).filter((value) => !/^[^"\\\n]+$/.test(value))).toEqual([]);
  });

  test('has only the widget picker text in its Android resources', async () => {
    const directory = `values-b+${ANDROID_QUALIFIERS[language] ?? language}`;

    expect(await readAndroidStrings(directory)).toEqual({
      widget_name: strings.widget_name,
      widget_description: strings.widget_description,
    });
  });

  test('has the usage descriptions in InfoPlist.strings', () => {
    const contents = readText(`${IOS_STRINGS_DIRECTORY}/${language}.lproj/InfoPlist.strings`);

    expect(contents.split('\n')).toEqual([
      `NSCalendarsUsageDescription = "${strings.calendar_permission}";`,
      `NSCalendarsFullAccessUsageDescription = "${strings.calendar_permission}";`,
      `NSPhotoLibraryUsageDescription = "${strings.photo_library_permission}";`,
    ]);
  });

  test("has the widget text in the extension's string catalog", () => {
    const catalog = JSON.parse(readText('targets/widget/Localizable.xcstrings'));
    const entries = Object.entries(catalog.strings).map(([key, { localizations }]) => [
      key,
      localizations[language].stringUnit.value,
    ]);

    expect(Object.fromEntries(entries)).toEqual({
      widget_name: strings.widget_name,
      widget_description: strings.widget_description,
      widget_parameter: strings.widget_parameter,
      widget_choose_dday: strings.widget_choose_dday,
    });
  });
});
