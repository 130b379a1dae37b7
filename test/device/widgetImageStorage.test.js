import { setPlatform } from './support/nativeModules';

import { widgetImageStorage } from '../../src/device/widgetImageStorage';
import { getFileUri, writeFile } from './support/nativeFileSystem';
import { readImage, writeImage } from './support/nativeImages';

const IMAGE = {
  fileName: 'crop.jpg',
  photoUri: 'photos/a.png',
  cropRect: { x: 10, y: 20, width: 800, height: 400 },
  outputSize: { width: 400, height: 200 },
};

describe.each([
  ['android', 'documents/widgets/images'],
  ['ios', 'appGroup/widgets/images'],
])('on %s, in %s', (platform, directoryPath) => {
  beforeEach(() => setPlatform(platform));

  test('writeImage crops, then resizes, to a JPEG at resolveUri', async () => {
    writeImage('documents/photos/a.png', { width: 1600, height: 1200 });

    await widgetImageStorage.writeImage(IMAGE);

    expect(readImage(`${directoryPath}/crop.jpg`)).toEqual({
      cropRect: { originX: 10, originY: 20, width: 800, height: 400 },
      width: 400,
      height: 200,
      format: 'jpeg',
    });
    expect(widgetImageStorage.resolveUri('crop.jpg')).toBe(getFileUri(`${directoryPath}/crop.jpg`));
  });

  test('writeImage rejects and writes nothing when the photo is missing', async () => {
    await expect(widgetImageStorage.writeImage(IMAGE)).rejects.toThrow('ENOENT');
    expect(widgetImageStorage.listFileNames()).toEqual([]);
  });

  test('deleteImage deletes only that file, and ignores a missing one', () => {
    writeFile(`${directoryPath}/a.jpg`);
    writeFile(`${directoryPath}/b.jpg`);

    widgetImageStorage.deleteImage('a.jpg');
    widgetImageStorage.deleteImage('a.jpg');

    expect(widgetImageStorage.listFileNames()).toEqual(['b.jpg']);
  });
});
