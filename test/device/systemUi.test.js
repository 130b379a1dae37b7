import { nativeModules } from './support/nativeModules';

import { Appearance, Linking } from 'react-native';

import { systemUi } from '../../src/device/systemUi';

test.each([
  ['system', 'unspecified'],
  ['light', 'light'],
  ['dark', 'dark'],
])('applyTheme converts %s to the color scheme %s', (theme, expectedScheme) => {
  const colorSchemeSpy = jest.spyOn(Appearance, 'setColorScheme');

  systemUi.applyTheme(theme);

  expect(colorSchemeSpy).toHaveBeenLastCalledWith(expectedScheme);
});

test('hideSplashScreen hides the native splash screen', () => {
  systemUi.hideSplashScreen();

  expect(nativeModules.ExpoSplashScreen.hide).toHaveBeenCalledTimes(1);
});

test("openAppSettings opens the app's page in the system settings", () => {
  systemUi.openAppSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
