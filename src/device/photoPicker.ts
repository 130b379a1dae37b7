import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  type ImagePickerResult,
} from 'expo-image-picker';

import type { PhotoPicker, PickedPhoto } from '../types/photo';
import { deleteIfPresent } from './directories';

function convertResult({ assets }: ImagePickerResult): PickedPhoto | null {
  const asset = assets?.[0];
  return asset ? { temporaryUri: asset.uri, mimeType: asset.mimeType ?? null } : null;
}

export const photoPicker: PhotoPicker = {
  // At quality 1 the picker copies the file without decoding it.
  pickPhoto: async () =>
    convertResult(await launchImageLibraryAsync({ mediaTypes: 'images', quality: 1 })),

  getPendingPhoto: async () => {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? convertResult(result) : null;
  },

  releasePhoto: async ({ temporaryUri }) => {
    deleteIfPresent(new File(temporaryUri));
    // Image.loadAsync always writes to the disk cache.
    await Image.clearDiskCache();
  },
};
