import { nativeModules } from './support/nativeModules';

import { photoStorage } from '../../src/device/photoStorage';
import { listPaths, writeFile } from './support/nativeFileSystem';
import { readImage, retainedObjects, writeImage } from './support/nativeImages';

const PHOTO_URI = 'photos/a.jpg';

describe('writePhoto', () => {
  function writePhoto(sourceImage) {
    return photoStorage.writePhoto(writeImage('cache/source', sourceImage), PHOTO_URI, 2048);
  }

  test.each([
    [{ width: 4096, height: 3072 }, 2048, 1536],
    [{ width: 3072, height: 4096 }, 1536, 2048],
    [{ width: 640, height: 480, gpsLatitude: 37.5 }, 640, 480],
    [{ width: 4096, height: 1024, isAnimated: true }, 2048, 512],
    [{ width: 320, height: 240, isAnimated: true }, 320, 240],
  ])('re-encodes %j at %i by %i and releases every image', async (sourceImage, width, height) => {
    expect(await writePhoto(sourceImage)).toEqual({
      photoUri: PHOTO_URI,
      photoWidth: width,
      photoHeight: height,
    });
    expect(readImage('documents/photos/a.jpg')).toEqual({ width, height, format: 'jpeg' });
    expect(retainedObjects.size).toBe(0);
  });

  test('limits the size at which the source is decoded', async () => {
    await writePhoto({ width: 16_384, height: 8192 });

    expect(nativeModules.ExpoImage.loadAsync).toHaveBeenCalledWith(expect.anything(), {
      maxWidth: 2048,
      maxHeight: 2048,
    });
  });

  test('rejects an unreadable source and writes nothing', async () => {
    const sourceUri = writeFile('cache/source');

    await expect(photoStorage.writePhoto(sourceUri, PHOTO_URI, 2048)).rejects.toThrow('JSON');
    expect(listPaths('documents')).toEqual([]);
  });
});

test('resolveUri follows the document directory when it moves', () => {
  nativeModules.FileSystem.documentDirectory = 'file:///moved/Documents/';

  expect(photoStorage.resolveUri(PHOTO_URI)).toBe('file:///moved/Documents/photos/a.jpg');
});

test('hasPhoto and listPhotoUris report a stored photo', () => {
  writeFile('documents/photos/a.jpg');

  expect(photoStorage.hasPhoto(PHOTO_URI)).toBe(true);
  expect(photoStorage.listPhotoUris()).toEqual([PHOTO_URI]);
});

test('hasPhoto and listPhotoUris report nothing when the directory is missing', () => {
  expect(photoStorage.hasPhoto(PHOTO_URI)).toBe(false);
  expect(photoStorage.listPhotoUris()).toEqual([]);
});

test('deletePhoto deletes only that file, and ignores a missing one', () => {
  writeFile('documents/photos/a.jpg');
  writeFile('documents/photos/b.jpg');

  photoStorage.deletePhoto(PHOTO_URI);
  photoStorage.deletePhoto(PHOTO_URI);

  expect(listPaths('documents')).toEqual(['documents/photos/b.jpg']);
});
