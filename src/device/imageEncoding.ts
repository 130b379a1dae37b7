import { File } from 'expo-file-system';
import { SaveFormat, type ImageManipulatorContext } from 'expo-image-manipulator';

import type { Size } from '../types/geometry';
import { createPrivateDirectory, deleteIfPresent } from './directories';

const JPEG_QUALITY = 0.88;

/** Encodes the result of `context` into `destination`, without metadata, and releases `context`. */
export async function encodeImage(
  context: ImageManipulatorContext,
  destination: File,
): Promise<Size> {
  const image = await context.renderAsync().finally(() => context.release());
  const format = destination.extension === '.png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const { uri, width, height } = await image
    .saveAsync({ format, compress: JPEG_QUALITY })
    .finally(() => image.release());
  try {
    createPrivateDirectory(destination.parentDirectory);
    await new File(uri).move(destination);
  } finally {
    deleteIfPresent(new File(uri));
  }
  return { width, height };
}
