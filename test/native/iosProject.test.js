const plist = require('@expo/plist').default;
const { IOSConfig } = require('expo/config-plugins');

const { version } = require('../../package.json');
const appIdentity = require('../../src/constants/appIdentity.json');
const { APPLE_TEAM_ID, LANGUAGES } = require('./support/expectedValues');
const { getProjectPath, readText } = require('./support/projectCopy');

const { getBuildConfigurationForListIdAndName, getPbxproj, unquote } = IOSConfig.XcodeUtils;

const xcodeProject = getPbxproj(getProjectPath('.'));
const xcodeObjects = xcodeProject.hash.project.objects;

function getTarget(targetName) {
  const [, target] = IOSConfig.Target.findNativeTargetByName(xcodeProject, targetName);
  return target;
}

function getReleaseSetting(targetName, settingName) {
  const [, { buildSettings }] = getBuildConfigurationForListIdAndName(xcodeProject, {
    configurationListId: getTarget(targetName).buildConfigurationList,
    buildConfiguration: 'Release',
  });
  return unquote(String(buildSettings[settingName]));
}

function readTargetPlist(targetName, settingName) {
  return plist.parse(readText(`ios/${getReleaseSetting(targetName, settingName)}`));
}

const infoPlist = readTargetPlist(appIdentity.name, 'INFOPLIST_FILE');

describe.each([appIdentity.name, appIdentity.widgetName])('the %s target', (targetName) => {
  test('has the App Group as its only entitlement', () => {
    expect(readTargetPlist(targetName, 'CODE_SIGN_ENTITLEMENTS')).toEqual({
      'com.apple.security.application-groups': [appIdentity.iosAppGroup],
    });
  });

  test('takes its development team from APPLE_TEAM_ID', () => {
    expect(getReleaseSetting(targetName, 'DEVELOPMENT_TEAM')).toBe(APPLE_TEAM_ID);
  });
});

describe("the app's Info.plist", () => {
  test('has no camera, microphone or reminders usage description', () => {
    const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(usageKeys.sort()).toEqual([
      'NSCalendarsFullAccessUsageDescription',
      'NSCalendarsUsageDescription',
      // A build phase of expo-dev-launcher removes this one from a release.
      'NSLocalNetworkUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('has no background mode', () => {
    expect(infoPlist.UIBackgroundModes).toBeUndefined();
  });

  test('declares the nine localizations', () => {
    expect(infoPlist.CFBundleLocalizations).toEqual(LANGUAGES);
  });

  test('registers urlScheme', () => {
    expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain(appIdentity.urlScheme);
  });

  test('follows the system appearance', () => {
    expect(infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });
});

describe('the widget extension', () => {
  const { widgetName } = appIdentity;

  test('uses the WidgetKit extension point', () => {
    expect(readTargetPlist(widgetName, 'INFOPLIST_FILE').NSExtension).toEqual({
      NSExtensionPointIdentifier: 'com.apple.widgetkit-extension',
    });
  });

  test('deploys to iOS 17.0', () => {
    expect(getReleaseSetting(widgetName, 'IPHONEOS_DEPLOYMENT_TARGET')).toBe('17.0');
  });

  test('has a bundle identifier prefixed with applicationId', () => {
    expect(getReleaseSetting(widgetName, 'PRODUCT_BUNDLE_IDENTIFIER')).toBe(
      `${appIdentity.applicationId}.widget`,
    );
  });

  test("has the app's version and build number", () => {
    expect(infoPlist.CFBundleShortVersionString).toBe(version);
    expect(getReleaseSetting(widgetName, 'MARKETING_VERSION')).toBe(version);
    expect(getReleaseSetting(widgetName, 'CURRENT_PROJECT_VERSION')).toBe(
      infoPlist.CFBundleVersion,
    );
  });

  test('builds the files in targets/widget', () => {
    const groupPaths = getTarget(widgetName).fileSystemSynchronizedGroups.map(
      ({ value }) => xcodeObjects.PBXFileSystemSynchronizedRootGroup[value].path,
    );

    expect(groupPaths).toEqual(['widget']);
  });

  test('is embedded in the app', () => {
    const embeddedFiles = getTarget(appIdentity.name).buildPhases.flatMap(
      ({ value }) => xcodeObjects.PBXCopyFilesBuildPhase[value]?.files ?? [],
    );

    expect(embeddedFiles.map((file) => file.comment)).toEqual([
      `${widgetName}.appex in Embed Foundation Extensions`,
    ]);
  });
});
