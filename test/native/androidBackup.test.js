const { readApplication, readResource } = require('./support/androidProject');

const ALL_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({
  $: { domain, path: '.' },
}));

test('the application references both rule resources', async () => {
  const application = await readApplication();

  expect(application.$).toMatchObject({
    'android:allowBackup': 'true',
    'android:fullBackupContent': '@xml/backup_rules',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
});

test('Android 8.1 and earlier back up no domain', async () => {
  expect(await readResource('xml/backup_rules')).toEqual({ exclude: ALL_DOMAINS });
});

test('Android 9 to 11 include files only in a device-to-device transfer', async () => {
  const rules = await readResource('xml-v28/backup_rules');

  expect(rules.include).toEqual([
    { $: { domain: 'file', path: '.', requireFlags: 'deviceToDeviceTransfer' } },
  ]);
});

test('Android 12 and later exclude every domain from cloud backup', async () => {
  const rules = await readResource('xml/data_extraction_rules');

  expect(rules['cloud-backup']).toEqual([{ exclude: ALL_DOMAINS }]);
});

test('Android 12 and later transfer all but shared preferences and widget images', async () => {
  const rules = await readResource('xml/data_extraction_rules');

  expect(rules['device-transfer']).toEqual([
    {
      exclude: [
        { $: { domain: 'sharedpref', path: '.' } },
        { $: { domain: 'file', path: 'widget_images' } },
      ],
    },
  ]);
});
