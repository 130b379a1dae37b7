import type { PhotoPicker } from '../src/types/photo';
import { limitSize } from '../src/utils/cropRect';
import type { PhotoEncoder } from '../test/fakes/photoStorage';
import { chooseFile } from './browserFiles';

export const browserPhotoPicker: PhotoPicker = {
  pickPhoto: async () => {
    const file = await chooseFile('image/*');
    return file && { temporaryUri: URL.createObjectURL(file), mimeType: file.type };
  },
  getPendingPhoto: async () => null,
  releasePhoto: async ({ temporaryUri }) => URL.revokeObjectURL(temporaryUri),
};

export const encodeWithCanvas: PhotoEncoder = async (sourceUri, photoUri, maxDimension) => {
  const image = Object.assign(new Image(), { src: sourceUri });
  await image.decode();
  const { width, height } = limitSize(image, maxDimension);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(image, 0, 0, width, height);
  const blob = await canvas.convertToBlob({
    type: photoUri.endsWith('.png') ? 'image/png' : 'image/jpeg',
  });
  return { width, height, bytes: new Uint8Array(await blob.arrayBuffer()) };
};
