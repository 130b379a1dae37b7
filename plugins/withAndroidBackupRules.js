const { AndroidConfig, withAndroidManifest, withPlugins } = require('expo/config-plugins');

const withGeneratedFile = require('./withGeneratedFile');

// Android traverses each domain separately, so excluding "root" does not cover the others.
const EXCLUDE_ALL_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `<exclude domain="${domain}" path="." />`)
  .join('');

// The "file" domain holds the database and the photos. The widget library keys its images and its
// shared preferences by widget id, and ids do not survive a transfer.
const EXCLUDE_WIDGET_IMAGES = '<exclude domain="file" path="widget_images" />';

const RULES_BY_RESOURCE_PATH = {
  // Android 8.1 and earlier cannot distinguish a device transfer from a cloud backup.
  'xml/backup_rules.xml': `<full-backup-content>${EXCLUDE_ALL_DOMAINS}</full-backup-content>`,

  // Android 9 to 11
  'xml-v28/backup_rules.xml': `<full-backup-content>
  <include domain="file" path="." requireFlags="deviceToDeviceTransfer" />
  ${EXCLUDE_WIDGET_IMAGES}
</full-backup-content>`,

  // Android 12 and later
  'xml/data_extraction_rules.xml': `<data-extraction-rules>
  <cloud-backup>${EXCLUDE_ALL_DOMAINS}</cloud-backup>
  <device-transfer>
    <exclude domain="sharedpref" path="." />
    ${EXCLUDE_WIDGET_IMAGES}
  </device-transfer>
</data-extraction-rules>`,
};

/** @type {import('expo/config-plugins').ConfigPlugin} */
const withBackupAttributes = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });

/**
 * Excludes all data from cloud backup, and keeps device-to-device transfer.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withAndroidBackupRules = (config) =>
  withPlugins(config, [
    withBackupAttributes,
    ...Object.entries(RULES_BY_RESOURCE_PATH).map(([resourcePath, contents]) => [
      withGeneratedFile,
      { platform: 'android', filePath: `android/app/src/main/res/${resourcePath}`, contents },
    ]),
  ]);

module.exports = withAndroidBackupRules;
