import { WIDGET_IMAGE_DIRECTORY } from '../../src/constants/widget';
import type { WidgetImageStorage } from '../../src/types/widgetHost';
import type { FileStore } from './fileStore';

/** Stores a copy of the photo instead of a cropped JPEG. */
export function createFakeWidgetImageStorage(fileStore: FileStore): WidgetImageStorage {
  const prefix = `${WIDGET_IMAGE_DIRECTORY}/`;
  return {
    writeImage: async ({ fileName, photoUri }) =>
      fileStore.writeFile(prefix + fileName, fileStore.readFile(photoUri)),
    resolveUri: (fileName) => fileStore.resolveUri(prefix + fileName),
    listFileNames: () =>
      fileStore.listPaths(WIDGET_IMAGE_DIRECTORY).map((path) => path.slice(prefix.length)),
    deleteImage: (fileName) => fileStore.deleteFile(prefix + fileName),
  };
}
