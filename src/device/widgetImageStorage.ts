import { Directory, File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';

import { WIDGET_IMAGE_DIRECTORY } from '../constants/widget';
import type { WidgetImageStorage } from '../types/widgetHost';
import { deleteIfPresent, getWidgetContainer, listFileNames } from './directories';
import { encodeImage } from './imageEncoding';
import { photoStorage } from './photoStorage';

function getImageFile(fileName: string): File {
  return new File(getWidgetContainer(), WIDGET_IMAGE_DIRECTORY, fileName);
}

export const widgetImageStorage: WidgetImageStorage = {
  writeImage: async ({ fileName, photoUri, cropRect: { x, y, width, height }, outputSize }) => {
    const context = ImageManipulator.manipulate(photoStorage.resolveUri(photoUri))
      .crop({ originX: x, originY: y, width, height })
      .resize(outputSize);
    await encodeImage(context, getImageFile(fileName));
  },
  resolveUri: (fileName) => getImageFile(fileName).uri,
  listFileNames: () => listFileNames(new Directory(getWidgetContainer(), WIDGET_IMAGE_DIRECTORY)),
  deleteImage: (fileName) => deleteIfPresent(getImageFile(fileName)),
};
