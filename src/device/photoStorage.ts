import { Directory, File, Paths } from 'expo-file-system';
import { Image, type ImageRef } from 'expo-image';
import { ImageManipulator, type ImageManipulatorContext } from 'expo-image-manipulator';

import { PHOTO_DIRECTORY } from '../constants/photo';
import type { PhotoStorage } from '../types/photo';
import { limitSize } from '../utils/cropRect';
import { deleteIfPresent, listFileNames } from './directories';
import { encodeImage } from './imageEncoding';

function createContext(image: ImageRef, sourceUri: string): ImageManipulatorContext {
  try {
    return ImageManipulator.manipulate(image);
  } catch {
    // Android rejects a loaded image that is not a bitmap, such as an animation.
    return ImageManipulator.manipulate(sourceUri);
  }
}

/** An image that was loaded from its URI has not been scaled down yet. */
async function limitDimensions(
  context: ImageManipulatorContext,
  maxDimension: number,
): Promise<void> {
  const image = await context.renderAsync();
  const size = { width: image.width, height: image.height };
  image.release();
  if (Math.max(size.width, size.height) > maxDimension)
    context.resize(limitSize(size, maxDimension));
}

export const photoStorage: PhotoStorage = {
  writePhoto: async (sourceUri, photoUri, maxDimension) => {
    // With these bounds, a 100-megapixel photo is not decoded at its full size.
    const image = await Image.loadAsync(sourceUri, {
      maxWidth: maxDimension,
      maxHeight: maxDimension,
    });
    try {
      const context = createContext(image, sourceUri);
      await limitDimensions(context, maxDimension);
      const { width, height } = await encodeImage(context, new File(Paths.document, photoUri));
      return { photoUri, photoWidth: width, photoHeight: height };
    } finally {
      image.release();
    }
  },
  resolveUri: (photoUri) => new File(Paths.document, photoUri).uri,
  hasPhoto: (photoUri) => new File(Paths.document, photoUri).exists,
  listPhotoUris: () =>
    listFileNames(new Directory(Paths.document, PHOTO_DIRECTORY)).map(
      (fileName) => `${PHOTO_DIRECTORY}/${fileName}`,
    ),
  deletePhoto: (photoUri) => deleteIfPresent(new File(Paths.document, photoUri)),
};
