import { nativeModules } from './support/nativeModules';

import { writeAsStringAsync } from 'expo-file-system/legacy';

import { iosWidgetHost } from '../../src/device/iosWidgetHost';
import { getFileUri } from './support/nativeFileSystem';

const { ExtensionStorage, TillsinceSystem } = nativeModules;

test('writeSnapshot writes JSON atomically into the App Group and reloads the widgets', async () => {
  await iosWidgetHost.writeSnapshot({ widgets: [] });

  expect(writeAsStringAsync).toHaveBeenLastCalledWith(
    getFileUri('appGroup/widgets/snapshot.json'),
    '{"widgets":[]}',
  );
  expect(ExtensionStorage.reloadWidget).toHaveBeenCalledTimes(1);
});

test("writeSnapshot excludes the snapshot's directory from backup", async () => {
  await iosWidgetHost.writeSnapshot({ widgets: [] });

  expect(TillsinceSystem.excludeFromBackup).toHaveBeenCalledWith(getFileUri('appGroup/widgets'));
});

test('writeSnapshot rejects and does not reload when the write fails', async () => {
  writeAsStringAsync.mockRejectedValueOnce(new Error('File is not writable'));

  await expect(iosWidgetHost.writeSnapshot({ widgets: [] })).rejects.toThrow('not writable');
  expect(ExtensionStorage.reloadWidget).not.toHaveBeenCalled();
});
