// Photo files change in this order: write the new file, commit the row, delete the old file.
import { nanoid } from 'nanoid/non-secure';

import { DEFAULT_FRAMING, MAX_PHOTO_DIMENSION, PHOTO_DIRECTORY } from '../constants/photo';
import type {
  FramedPhoto,
  PhotoExtension,
  PhotoFields,
  PhotoStorage,
  PickedPhoto,
} from '../types/photo';
import { getFramedPhoto } from '../utils/ddayDraft';
import type { AppServices } from './appServices';
import { runOptionalTask } from './optionalTask';

/** Returns an unused `photoUri`, which `deleteOrphanedPhotos` skips until the next start. */
export function allocatePhotoUri(services: AppServices, extension: PhotoExtension): string {
  const photoUri = `${PHOTO_DIRECTORY}/${nanoid()}.${extension}`;
  services.createdPhotoUris.add(photoUri);
  return photoUri;
}

/** Makes the private copy of a picked photo, and deletes the picker's copy. */
export async function importPhoto(
  services: AppServices,
  pickedPhoto: PickedPhoto,
): Promise<FramedPhoto> {
  // JPEG would turn the transparent pixels of a PNG black.
  const photoUri = allocatePhotoUri(services, pickedPhoto.mimeType === 'image/png' ? 'png' : 'jpg');
  try {
    const photo = await services.photoStorage.writePhoto(
      pickedPhoto.temporaryUri,
      photoUri,
      MAX_PHOTO_DIMENSION,
    );
    return { ...photo, ...DEFAULT_FRAMING };
  } finally {
    await runOptionalTask(services, 'releasePhoto', () =>
      services.photoPicker.releasePhoto(pickedPhoto),
    );
  }
}

/** Returns the photo in `fields`, or null when there is none or its file is missing. */
export function findAvailablePhoto(
  photoStorage: PhotoStorage,
  fields: PhotoFields,
): FramedPhoto | null {
  const photo = getFramedPhoto(fields);
  return photo && photoStorage.hasPhoto(photo.photoUri) ? photo : null;
}

/** Never throws: `deleteOrphanedPhotos` deletes the file at a later start if this call fails. */
export function discardPhoto(services: AppServices, photoUri: string | null): void {
  if (photoUri === null) return;
  void runOptionalTask(services, 'deletePhoto', () => services.photoStorage.deletePhoto(photoUri));
}

/** Deletes the files from earlier processes that none of `ddays`, the whole table, names. */
export function deleteOrphanedPhotos(services: AppServices, ddays: readonly PhotoFields[]): void {
  const referencedUris = new Set(ddays.map((dday) => dday.photoUri));
  for (const photoUri of services.photoStorage.listPhotoUris()) {
    if (!referencedUris.has(photoUri) && !services.createdPhotoUris.has(photoUri)) {
      discardPhoto(services, photoUri);
    }
  }
}
