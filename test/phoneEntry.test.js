import { nativeModules, setPlatform } from './device/support/nativeModules';

import { render, screen } from '@testing-library/react-native';
import { AppRegistry, Linking } from 'react-native';

import { MAINTENANCE_DELAY_MS } from '../src/hooks/useMaintenance';
import { listPaths, writeFile } from './device/support/nativeFileSystem';
import { advanceTimers } from './support/renderApp';
import { enterText, getRowTitles, pressButton } from './support/userActions';

const { AndroidWidget, ExpoSplashScreen } = nativeModules;
const WIDGET_INFO = { widgetName: 'DDayWidget', widgetId: 7, width: 150, height: 150 };

// These keep their instances when startProcess evaluates index.ts again, so there is one React.
for (const moduleName of [
  'expo',
  'expo-splash-screen',
  'react',
  'react-native-android-widget',
  'react-native/Libraries/ReactNative/AppRegistry',
  'react-native/Libraries/Utilities/Platform',
  '../App',
  '../src/device/deviceServices',
  '../src/device/libraryCaches',
  '../src/device/notificationScheduler',
  '../src/widgets/widgetTaskHandler',
]) {
  const actualModule = jest.requireActual(moduleName);
  jest.doMock(moduleName, () => actualModule);
  jest.requireMock(moduleName);
}

/** Evaluates index.ts, and returns the providers that it registered, keyed as native code asks for them. */
function startProcess(platform) {
  const providers = {};
  for (const methodName of ['registerComponent', 'registerHeadlessTask']) {
    jest.spyOn(AppRegistry, methodName).mockImplementation((key, provider) => {
      providers[key] = provider;
    });
  }
  setPlatform(platform);
  Linking.getInitialURL.mockResolvedValue(null);
  jest.isolateModules(() => require('../index'));
  return providers;
}

async function mountRoot(provider, initialProps) {
  const Root = provider();
  render(<Root {...initialProps} />);
  await advanceTimers();
  await advanceTimers(MAINTENANCE_DELAY_MS);
}

test.each([
  ['android', ['main', 'RNWidgetBackgroundTask', 'RNWidgetConfigurationScreen']],
  ['ios', ['main']],
])('on %s registers %j', (platform, expectedKeys) => {
  expect(Object.keys(startProcess(platform))).toEqual(expectedKeys);
});

describe.each(['android', 'ios'])('on %s', (platform) => {
  test('keeps the splash screen until it reaches the List', async () => {
    const { main } = startProcess(platform);
    expect(ExpoSplashScreen.preventAutoHideAsync).toHaveBeenCalledTimes(1);
    expect(ExpoSplashScreen.hide).not.toHaveBeenCalled();

    await mountRoot(main);

    expect(screen.getByText('No D-days yet')).toBeVisible();
    expect(ExpoSplashScreen.hide).toHaveBeenCalledTimes(1);
  });

  test('saves a D-day through expo-sqlite and lists it', async () => {
    await mountRoot(startProcess(platform).main);

    await pressButton('Add');
    enterText('Name', 'Exam');
    await pressButton('Save');

    expect(getRowTitles()).toEqual(['Exam']);
  });
});

test('deletes the picked photo that a killed process left in the cache', () => {
  writeFile('cache/ImagePicker/stale.jpg');

  startProcess('ios');

  expect(listPaths('cache')).toEqual([]);
});

describe("Android's widget entry points", () => {
  function runWidgetTask({ RNWidgetBackgroundTask }) {
    AndroidWidget.getWidgetInfo.mockResolvedValue([WIDGET_INFO]);
    return RNWidgetBackgroundTask()({ ...WIDGET_INFO, widgetAction: 'WIDGET_ADDED' });
  }

  test('the task draws the widget and schedules midnight with no root mounted', async () => {
    jest.setSystemTime(Date.parse('2027-01-07T12:00:00Z'));

    await runWidgetTask(startProcess('android'));

    expect(AndroidWidget.drawWidgetById.mock.calls).toMatchObject([
      [{ light: { props: { accessibilityLabel: 'Tap to choose a D-day' } } }, 'DDayWidget', 7],
    ]);
    expect(nativeModules.TillsinceSystem.scheduleWidgetRefresh).toHaveBeenCalledWith(
      Date.parse('2027-01-08T00:00:00Z'),
    );
  });

  test('the app reaches the List on the same connection after the task started the process', async () => {
    const providers = startProcess('android');
    await runWidgetTask(providers);

    await mountRoot(providers.main);

    expect(screen.getByText('No D-days yet')).toBeVisible();
    expect(nativeModules.ExpoSQLite.NativeDatabase).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['Done', 'ok'],
    ['Cancel', 'cancel'],
  ])('%s on the configuration screen finishes it with %s', async (label, expectedResult) => {
    await mountRoot(startProcess('android').RNWidgetConfigurationScreen, {
      widgetInfo: WIDGET_INFO,
    });

    await pressButton(label);

    expect(AndroidWidget.finishWidgetConfiguration).toHaveBeenCalledWith(7, expectedResult);
  });
});
