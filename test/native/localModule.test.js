const { getAndroidName, readXml } = require('./support/androidProject');
const { readText, runAutolinking } = require('./support/projectCopy');

const PACKAGE_NAME = 'tillsince-system';
const MODULE_DIRECTORY = `modules/${PACKAGE_NAME}`;

function findModule(expoModules, packageName) {
  return expoModules.find((expoModule) => expoModule.packageName === packageName);
}

function findCaptures(source, pattern) {
  return [...source.matchAll(pattern)].map((match) => match[1]);
}

const androidModules = runAutolinking('resolve', 'android').modules;
const appleModules = runAutolinking('resolve', 'apple').modules;
const typeScriptSource = readText(`${MODULE_DIRECTORY}/index.ts`);

function readLinkedKotlinClass() {
  const [project] = findModule(androidModules, PACKAGE_NAME).projects;
  const classPath = project.modules[0].classifier.replaceAll('.', '/');
  return readText(`${project.sourceDir}/src/main/java/${classPath}.kt`);
}

function readLinkedSwiftClass() {
  const { pods, modules } = findModule(appleModules, PACKAGE_NAME);
  return readText(`${pods[0].podspecDir}/${modules[0].class}.swift`);
}

test.each([
  ['Android', readLinkedKotlinClass],
  ['iOS', readLinkedSwiftClass],
])('%s autolinks a module with the name that index.ts requires', (_platform, readLinkedClass) => {
  const [, requiredName] = typeScriptSource.match(/requireNativeModule<\w+>\('(\w+)'\)/);

  expect(readLinkedClass()).toContain(`Name("${requiredName}")`);
});

test('index.ts declares exactly the functions that Kotlin and Swift define', () => {
  const nativeSource = readLinkedKotlinClass() + readLinkedSwiftClass();
  const nativeFunctionNames = findCaptures(nativeSource, /\bFunction\("(\w+)"\)/g);

  expect(nativeFunctionNames).not.toHaveLength(0);
  expect(findCaptures(typeScriptSource, /^ {2}(\w+)\(/gm)).toEqual(nativeFunctionNames);
});

test('the Gradle project that the module depends on is autolinked', () => {
  const buildGradle = readText(`${MODULE_DIRECTORY}/android/build.gradle`);
  const [, projectName] = buildGradle.match(/project\(':(.+)'\)/);

  expect(runAutolinking('react-native-config', 'android').dependencies).toHaveProperty(projectName);
});

// ExtensionStorage.reloadWidget does nothing, without an error, when its native module is absent.
test('iOS autolinks ExtensionStorage', () => {
  expect(findModule(appleModules, '@bacons/apple-targets').swiftModuleNames).toEqual([
    'ExtensionStorage',
  ]);
});

test('the receiver handles restart, app update, and clock, time zone and locale changes', async () => {
  const manifest = await readXml(`${MODULE_DIRECTORY}/android/src/main/AndroidManifest.xml`);
  const [receiver] = manifest.application[0].receiver;

  expect(receiver['intent-filter'][0].action.map(getAndroidName)).toEqual([
    'android.intent.action.BOOT_COMPLETED',
    'android.intent.action.LOCALE_CHANGED',
    'android.intent.action.MY_PACKAGE_REPLACED',
    'android.intent.action.TIME_SET',
    'android.intent.action.TIMEZONE_CHANGED',
  ]);
});
