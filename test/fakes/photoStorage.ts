import { PHOTO_DIRECTORY } from '../../src/constants/photo';
import type { Size } from '../../src/types/geometry';
import type { PhotoStorage } from '../../src/types/photo';
import type { FileStore } from './fileStore';

export type PhotoEncoder = (
  sourceUri: string,
  photoUri: string,
  maxDimension: number,
) => Promise<Size & { bytes: Uint8Array }>;

export function createFakePhotoStorage(
  fileStore: FileStore,
  encodePhoto: PhotoEncoder,
): PhotoStorage {
  return {
    writePhoto: async (sourceUri, photoUri, maxDimension) => {
      const { bytes, width, height } = await encodePhoto(sourceUri, photoUri, maxDimension);
      fileStore.writeFile(photoUri, bytes);
      return { photoUri, photoWidth: width, photoHeight: height };
    },
    resolveUri: (photoUri) => fileStore.resolveUri(photoUri),
    hasPhoto: (photoUri) => fileStore.hasFile(photoUri),
    listPhotoUris: () => fileStore.listPaths(PHOTO_DIRECTORY),
    deletePhoto: (photoUri) => fileStore.deleteFile(photoUri),
  };
}
