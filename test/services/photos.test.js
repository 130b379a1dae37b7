import { findAvailablePhoto, importPhoto } from '../../src/services/photos';
import { createProcess } from '../support/appProcess';
import { buildDDay, buildPhoto } from '../support/builders';
import { allowLoggedErrors, createPickedPhoto, PICKED_PHOTO_PATH } from '../support/testDevice';

describe('importPhoto', () => {
  test.each([
    ['image/jpeg', 'jpg'],
    ['image/heic', 'jpg'],
    [null, 'jpg'],
    ['image/png', 'png'],
  ])(
    'stores mimeType %s as a %s of at most 2048 px, and deletes the picked file',
    async (mimeType, extension) => {
      const { device, services } = await createProcess();

      const photo = await importPhoto(services, createPickedPhoto(device, { mimeType }));

      const [photoUri] = device.photoStorage.listPhotoUris();
      expect(photoUri).toMatch(new RegExp(`^photos/[\\w-]{21}\\.${extension}$`));
      expect(photo).toEqual(buildPhoto({ photoUri, photoWidth: 2048, photoHeight: 1536 }));
      expect(device.fileStore.hasFile(PICKED_PHOTO_PATH)).toBe(false);
    },
  );

  test('rejects an unreadable image, and deletes the picked file', async () => {
    const { device, services } = await createProcess();
    jest.spyOn(device.photoStorage, 'writePhoto').mockRejectedValue(new Error('Decoding failed'));

    await expect(importPhoto(services, createPickedPhoto(device))).rejects.toThrow(
      'Decoding failed',
    );

    expect(device.fileStore.hasFile(PICKED_PHOTO_PATH)).toBe(false);
  });

  test('returns the photo when releasePhoto rejects', async () => {
    const { device, services } = await createProcess();
    allowLoggedErrors(device);
    jest.spyOn(device.photoPicker, 'releasePhoto').mockRejectedValue(new Error('EIO'));

    const { photoUri } = await importPhoto(services, createPickedPhoto(device));

    expect(device.photoStorage.listPhotoUris()).toEqual([photoUri]);
  });
});

test.each([
  ['the photo when its file exists', buildPhoto(), buildPhoto()],
  ['null when the file is missing', buildPhoto({ photoUri: 'photos/missing.jpg' }), null],
  ['null when photoUri is null', {}, null],
])('findAvailablePhoto returns %s', async (_description, fields, expectedPhoto) => {
  const { device } = await createProcess({ ddays: [buildDDay(buildPhoto())] });

  expect(findAvailablePhoto(device.photoStorage, buildDDay(fields))).toEqual(expectedPhoto);
});
