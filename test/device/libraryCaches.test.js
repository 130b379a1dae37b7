import { nativeModules } from './support/nativeModules';

import { clearLibraryCaches } from '../../src/device/libraryCaches';
import { listPaths, writeFile } from './support/nativeFileSystem';

test.each(['DocumentPicker', 'ImageManipulator', 'ImagePicker'])(
  'deletes a file in %s and keeps the rest of the cache',
  async (directoryName) => {
    writeFile(`cache/${directoryName}/stale`);
    writeFile('cache/font.ttf');

    await clearLibraryCaches();

    expect(listPaths('cache')).toEqual(['cache/font.ttf']);
  },
);

test("clears expo-image's disk cache", async () => {
  await clearLibraryCaches();

  expect(nativeModules.ExpoImage.clearDiskCache).toHaveBeenCalledTimes(1);
});
