import { nativeModules, setPlatform } from './support/nativeModules';

import { createDeviceServices } from '../../src/device/deviceServices';

test.each(['android', 'ios'])(
  'on %s has that platform, its widget host and the version',
  (platform) => {
    setPlatform(platform);

    expect(createDeviceServices()).toMatchObject({
      platform,
      widgetHost: { platform },
      appVersion: '1.2.3',
    });
  },
);

test('does not open the database, so that a failure to open it reaches the error screen', () => {
  createDeviceServices();

  expect(nativeModules.ExpoSQLite.NativeDatabase).not.toHaveBeenCalled();
});

test('logError writes the message and the error to the console', () => {
  const error = new Error('Disk is full');
  console.error.mockImplementation(() => {});

  createDeviceServices().logError('saveDDay failed', error);

  expect(console.error).toHaveBeenCalledWith('saveDDay failed', error);
});
