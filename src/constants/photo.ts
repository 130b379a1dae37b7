import type { PhotoFields, PhotoFraming } from '../types/photo';

export const PHOTO_DIRECTORY = 'photos';
export const MAX_PHOTO_DIMENSION = 2048;

export const FRAME_ASPECT_RATIO = 4 / 3;
export const MIN_FRAME_SCALE = 1;
export const MAX_FRAME_SCALE = 5;

export const DEFAULT_FRAMING: PhotoFraming = { frameScale: 1, frameOffsetX: 0, frameOffsetY: 0 };

export const NO_PHOTO: PhotoFields = {
  photoUri: null,
  photoWidth: null,
  photoHeight: null,
  ...DEFAULT_FRAMING,
};
