import { nativeModules, setPlatform } from './support/nativeModules';

import { Directory, Paths } from 'expo-file-system';

import { createPrivateDirectory, getWidgetContainer } from '../../src/device/directories';
import { getFileUri, listPaths, writeFile } from './support/nativeFileSystem';

describe('createPrivateDirectory', () => {
  test.each([
    ['ios', ['documents/a/b']],
    ['android', []],
  ])('on %s creates the directory and excludes %j from backup', (platform, expectedPaths) => {
    setPlatform(platform);
    const directory = new Directory(Paths.document, 'a/b');

    createPrivateDirectory(directory);

    expect(directory.exists).toBe(true);
    expect(nativeModules.TillsinceSystem.excludeFromBackup.mock.calls.flat()).toEqual(
      expectedPaths.map(getFileUri),
    );
  });

  test('keeps the files of an existing directory', () => {
    writeFile('documents/photos/a.jpg');

    createPrivateDirectory(new Directory(Paths.document, 'photos'));

    expect(listPaths('documents')).toEqual(['documents/photos/a.jpg']);
  });
});

describe('getWidgetContainer', () => {
  test.each([
    ['ios', 'appGroup'],
    ['android', 'documents/'],
  ])('on %s returns %s', (platform, expectedPath) => {
    setPlatform(platform);

    expect(getWidgetContainer().uri).toBe(getFileUri(expectedPath));
  });

  test('throws on iOS when the App Group entitlement is missing', () => {
    nativeModules.FileSystem.appleSharedContainers = {};

    expect(getWidgetContainer).toThrow('App Group group.app.tillsince is missing');
  });
});
