const { MAIN_MANIFEST_PATH, getAndroidName, readXml } = require('./support/androidProject');
const { listFiles, runAutolinking } = require('./support/projectCopy');

const RELEASE_MANIFEST_PATH = 'android/app/src/release/AndroidManifest.xml';
const INTERNET = 'android.permission.INTERNET';
const ALLOWED_PERMISSIONS = [
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.READ_CALENDAR',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.VIBRATE',
  'android.permission.WAKE_LOCK',
];

async function readPermissions(manifestPaths) {
  const manifests = await Promise.all(manifestPaths.map(readXml));
  const elements = manifests.flatMap((manifest) => [
    ...(manifest['uses-permission'] ?? []),
    ...(manifest['uses-permission-sdk-23'] ?? []),
  ]);
  const removed = elements
    .filter((element) => element.$['tools:node'] === 'remove')
    .map(getAndroidName);
  const requested = elements.map(getAndroidName).filter((name) => !removed.includes(name));
  return { removed, requested: [...new Set(requested)].sort() };
}

function listLibraryManifests() {
  const { modules } = runAutolinking('resolve', 'android');
  const { dependencies } = runAutolinking('react-native-config', 'android');
  return [
    ...modules.flatMap((expoModule) => expoModule.projects),
    ...Object.values(dependencies).map((dependency) => dependency.platforms.android),
  ]
    .flatMap((project) => listFiles(project.sourceDir))
    .filter((filePath) => /src.(main|release).AndroidManifest\w*\.xml$/.test(filePath));
}

test('the release manifests request exactly the allowed permissions', async () => {
  const { requested } = await readPermissions([MAIN_MANIFEST_PATH, RELEASE_MANIFEST_PATH]);

  expect(requested).toEqual(ALLOWED_PERMISSIONS);
});

test('the main manifest keeps INTERNET for debug builds', async () => {
  const { requested } = await readPermissions([MAIN_MANIFEST_PATH]);

  expect(requested).toContain(INTERNET);
});

test('every permission of an autolinked library is allowed or removed from the release', async () => {
  const { removed } = await readPermissions([MAIN_MANIFEST_PATH, RELEASE_MANIFEST_PATH]);
  const { requested } = await readPermissions(listLibraryManifests());
  const reviewedPermissions = [...ALLOWED_PERMISSIONS, ...removed];

  expect(requested).toContain(INTERNET);
  expect(requested.filter((name) => !reviewedPermissions.includes(name))).toEqual([]);
});

// Gradle downloads these libraries, so their manifests are not in node_modules.
test.each([
  ['Firebase Cloud Messaging', 'com.google.android.c2dm.permission.RECEIVE'],
  ['Install Referrer', 'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE'],
  ['ShortcutBadger', 'com.sec.android.provider.badge.permission.WRITE'],
  ['WorkManager', 'android.permission.FOREGROUND_SERVICE'],
])('the main manifest removes the %s permission %s', async (_library, permission) => {
  const { removed } = await readPermissions([MAIN_MANIFEST_PATH]);

  expect(removed).toContain(permission);
});
