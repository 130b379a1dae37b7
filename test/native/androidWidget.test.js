const fs = require('node:fs');

const { applicationId, widgetName } = require('../../src/constants/appIdentity.json');
const {
  RESOURCE_DIRECTORY,
  findByAndroidName,
  readApplication,
  readResource,
} = require('./support/androidProject');
const { getProjectPath } = require('./support/projectCopy');

let application;
let receiver;
let providerAttributes;
let configurationActivity;

beforeAll(async () => {
  application = await readApplication();
  receiver = findByAndroidName(application.receiver, `.widget.${widgetName}`);
  const providerReference = receiver['meta-data'][0].$['android:resource'];
  providerAttributes = (await readResource(providerReference.replace('@', ''))).$;
  configurationActivity = findByAndroidName(application.activity, '.WidgetConfigurationActivity');
});

describe('the widget provider', () => {
  test('is not exported', () => {
    expect(receiver.$['android:exported']).toBe('false');
  });

  test('defaults to 2x2 cells', () => {
    expect(providerAttributes).toMatchObject({
      'android:targetCellWidth': '2',
      'android:targetCellHeight': '2',
      'android:minWidth': '110dp',
      'android:minHeight': '110dp',
    });
  });

  test('resizes on both axes, down to 2x1 cells', () => {
    expect(providerAttributes).toMatchObject({
      'android:resizeMode': 'horizontal|vertical',
      'android:minResizeWidth': '110dp',
      'android:minResizeHeight': '40dp',
    });
  });

  test('is reconfigurable through the configuration activity', () => {
    expect(providerAttributes).toMatchObject({
      'android:widgetFeatures': 'reconfigurable',
      'android:configure': `${applicationId}.WidgetConfigurationActivity`,
    });
  });

  test('has a 30-minute update period', () => {
    expect(providerAttributes['android:updatePeriodMillis']).toBe('1800000');
  });

  test('takes its label and description from string resources', () => {
    expect(receiver.$['android:label']).toBe('@string/widget_name');
    expect(providerAttributes['android:description']).toBe('@string/widget_description');
  });

  test('references a preview image that exists', () => {
    const resourcePath = providerAttributes['android:previewImage'].replace('@', '');

    expect(fs.existsSync(getProjectPath(`${RESOURCE_DIRECTORY}/${resourcePath}.png`))).toBe(true);
  });
});

describe('the configuration activity', () => {
  test.each([
    ['android:configChanges', 'locale'],
    ['android:screenOrientation', 'portrait'],
    ['android:windowSoftInputMode', 'adjustResize'],
  ])("has MainActivity's %s, which includes %s", (attribute, expectedValue) => {
    const mainActivity = findByAndroidName(application.activity, '.MainActivity');

    expect(configurationActivity.$[attribute]).toBe(mainActivity.$[attribute]);
    expect(configurationActivity.$[attribute]).toContain(expectedValue);
  });

  test('finishes when the user leaves it', () => {
    expect(configurationActivity.$['android:noHistory']).toBe('true');
  });

  test('has an AppCompat theme with no splash resource', async () => {
    const styles = (await readResource('values/styles')).style;
    const theme = styles.find(
      (style) => `@style/${style.$.name}` === configurationActivity.$['android:theme'],
    );

    expect(theme.$.parent).toMatch(/^Theme\.AppCompat\.DayNight/);
    expect(JSON.stringify(theme.item)).not.toMatch(/splash/i);
  });
});
