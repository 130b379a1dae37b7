import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { deleteIfPresent } from './directories';

/** The output directories of Expo's modules, under the cache directory on both platforms. */
const CACHE_DIRECTORY_NAMES = ['DocumentPicker', 'ImageManipulator', 'ImagePicker'];

/**
 * Deletes the copies of photos and backups that a killed process left behind. It must run at the
 * start of the process, while no pick or encoding is in progress.
 */
export async function clearLibraryCaches(): Promise<void> {
  for (const directoryName of CACHE_DIRECTORY_NAMES) {
    deleteIfPresent(new Directory(Paths.cache, directoryName));
  }
  await Image.clearDiskCache();
}
