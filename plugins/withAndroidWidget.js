const path = require('node:path');

const {
  AndroidConfig,
  XML,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
} = require('expo/config-plugins');

const { widgetName } = require('../src/constants/appIdentity.json');

// Before Android 12, a launcher gives n cells to a size of 70n - 30 dp.
const ONE_CELL = '40dp';
const TWO_CELLS = '110dp';

/** @type {import('react-native-android-widget').WithAndroidWidgetsParams} */
const LIBRARY_OPTIONS = {
  widgets: [
    {
      name: widgetName,
      label: '@string/widget_name',
      previewImage: './assets/widget-preview.png',
      minWidth: TWO_CELLS,
      minHeight: TWO_CELLS,
      targetCellWidth: 2,
      targetCellHeight: 2,
      resizeMode: 'horizontal|vertical',
      widgetFeatures: 'reconfigurable',
      updatePeriodMillis: 30 * 60 * 1000,
    },
  ],
};

// The library has no option for the minimum resize size, and its `description` option cannot be a
// resource reference, because Expo escapes the "@".
const EXTRA_PROVIDER_ATTRIBUTES = {
  'android:description': '@string/widget_description',
  'android:minResizeWidth': TWO_CELLS,
  'android:minResizeHeight': ONE_CELL,
};

// Not android:theme: MainActivity's is the splash theme, which is not an AppCompat theme.
const SHARED_ACTIVITY_ATTRIBUTES = [
  'android:configChanges',
  'android:screenOrientation',
  'android:windowSoftInputMode',
];

/** @type {import('expo/config-plugins').ConfigPlugin} */
const withExtraProviderAttributes = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const providerPath = path.join(
        modConfig.modRequest.platformProjectRoot,
        `app/src/main/res/xml/widgetprovider_${widgetName.toLowerCase()}.xml`,
      );
      const xml = await XML.readXMLAsync({ path: providerPath });
      Object.assign(xml['appwidget-provider'].$, EXTRA_PROVIDER_ATTRIBUTES);
      await XML.writeXMLAsync({ path: providerPath, xml });
      return modConfig;
    },
  ]);

/** @type {import('expo/config-plugins').ConfigPlugin} */
const withConfigurationActivityAttributes = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    const mainActivity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    const configurationActivity = application.activity.find(
      (activity) => activity.$['android:name'] === '.WidgetConfigurationActivity',
    );
    for (const attribute of SHARED_ACTIVITY_ATTRIBUTES) {
      configurationActivity.$[attribute] = mainActivity.$[attribute];
    }
    configurationActivity.$['android:theme'] = '@style/AppTheme';
    // Both React roots share BackHandler, so this one must not stay mounted behind the app.
    configurationActivity.$['android:noHistory'] = 'true';
    return modConfig;
  });

/**
 * Registers the home-screen widget. Mods run in reverse order, so the library's run first.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withAndroidWidget = (config) =>
  withPlugins(config, [
    withExtraProviderAttributes,
    withConfigurationActivityAttributes,
    ['react-native-android-widget', LIBRARY_OPTIONS],
  ]);

module.exports = withAndroidWidget;
