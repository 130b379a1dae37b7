const { version } = require('../../package.json');
const { applicationId, urlScheme } = require('../../src/constants/appIdentity.json');
const { findByAndroidName, readApplication, readResource } = require('./support/androidProject');
const { readText } = require('./support/projectCopy');

const buildGradle = readText('android/app/build.gradle');

async function readMetaData(name) {
  const application = await readApplication();
  return findByAndroidName(application['meta-data'], name).$;
}

test('applicationId comes from appIdentity.json', () => {
  expect(buildGradle).toContain(`applicationId '${applicationId}'`);
});

test('versionName comes from package.json', () => {
  expect(buildGradle).toContain(`versionName "${version}"`);
});

test('the release build type never uses the debug key', () => {
  const [, releaseBlock] = buildGradle.match(/buildTypes \{.*?release \{(.*?)\}/s);

  expect(releaseBlock.match(/signingConfig\b.*/g)).toEqual([
    "signingConfig = signingConfigs.findByName('release')",
  ]);
});

test('the release signing config reads its keystore from TILLSINCE_KEYSTORE_PATH', () => {
  expect(buildGradle).toMatch(/release \{\s+storeFile .*'TILLSINCE_KEYSTORE_PATH'/);
});

test('MainActivity handles urlScheme and no other scheme', async () => {
  const mainActivity = findByAndroidName((await readApplication()).activity, '.MainActivity');
  const dataElements = mainActivity['intent-filter'].flatMap((filter) => filter.data ?? []);

  expect(dataElements).toEqual([{ $: { 'android:scheme': urlScheme } }]);
});

test('minSdkVersion is 26', () => {
  expect(readText('android/gradle.properties').match(/^android\.minSdkVersion=.*/gm)).toEqual([
    'android.minSdkVersion=26',
  ]);
});

describe('MainActivity.kt', () => {
  const source = readText(
    `android/app/src/main/java/${applicationId.replaceAll('.', '/')}/MainActivity.kt`,
  );

  test('clears the link of a restored or recents launch before React Native starts', () => {
    expect(source).toMatch(
      /LAUNCHED_FROM_HISTORY.*savedInstanceState != null.*intent\.data = null.*super\.onCreate\(null\)/s,
    );
  });

  test('replaces its intent in onNewIntent', () => {
    expect(source).toMatch(/fun onNewIntent\(intent: Intent\) \{\s+setIntent\(intent\)/);
    expect(source).toContain('import android.content.Intent\n');
  });
});

test('Firebase messaging auto-init is disabled', async () => {
  expect(await readMetaData('firebase_messaging_auto_init_enabled')).toMatchObject({
    'android:value': 'false',
  });
});

test('notifications use their own icon', async () => {
  expect(await readMetaData('expo.modules.notifications.default_notification_icon')).toMatchObject({
    'android:resource': '@drawable/notification_icon',
  });
});

test('the adaptive icon has a monochrome layer', async () => {
  expect(await readResource('mipmap-anydpi-v26/ic_launcher')).toHaveProperty('monochrome');
});

test.each([
  ['values', '#F5F5F5'],
  ['values-night', '#121212'],
])('the splash background in %s is %s', async (directory, expectedColor) => {
  const resources = await readResource(`${directory}/colors`);

  expect(resources.color).toContainEqual({
    $: { name: 'splashscreen_background' },
    _: expectedColor,
  });
});
