import { nativeModules } from './support/nativeModules';

import { photoPicker } from '../../src/device/photoPicker';
import { getFileUri, listPaths, writeFile } from './support/nativeFileSystem';

const { ExponentImagePicker, ExpoImage } = nativeModules;
const URI = 'file:///cache/ImagePicker/a';

describe.each([
  ['pickPhoto', 'launchImageLibraryAsync'],
  ['getPendingPhoto', 'getPendingResultAsync'],
])('%s', (methodName, nativeName) => {
  test.each([
    [[{ uri: URI, mimeType: 'image/png' }], { temporaryUri: URI, mimeType: 'image/png' }],
    [[{ uri: URI }], { temporaryUri: URI, mimeType: null }],
    [null, null],
  ])('converts assets %j to %j', async (assets, expectedPhoto) => {
    ExponentImagePicker[nativeName].mockResolvedValue({ canceled: assets === null, assets });

    expect(await photoPicker[methodName]()).toEqual(expectedPhoto);
  });

  test('rejects when the picker cannot read the image', async () => {
    ExponentImagePicker[nativeName].mockRejectedValue(new Error('Failed to read the image'));

    await expect(photoPicker[methodName]()).rejects.toThrow('Failed to read');
  });
});

test('pickPhoto asks for one image at quality 1', async () => {
  ExponentImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  await photoPicker.pickPhoto();

  expect(ExponentImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith({
    mediaTypes: ['images'],
    quality: 1,
  });
});

test.each([null, { code: 'ERR_FAILED', message: 'Failed' }])(
  'getPendingPhoto converts the result %j to null',
  async (result) => {
    ExponentImagePicker.getPendingResultAsync.mockResolvedValue(result);

    expect(await photoPicker.getPendingPhoto()).toBeNull();
  },
);

test.each([
  ['exists', writeFile],
  ['is missing', getFileUri],
])('releasePhoto leaves no cached copy when the file %s', async (_description, createUri) => {
  await photoPicker.releasePhoto({ temporaryUri: createUri('cache/ImagePicker/a') });

  expect(listPaths('cache')).toEqual([]);
  expect(ExpoImage.clearDiskCache).toHaveBeenCalledTimes(1);
});
