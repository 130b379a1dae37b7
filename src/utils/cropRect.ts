import { FRAME_ASPECT_RATIO, MAX_FRAME_SCALE, MIN_FRAME_SCALE } from '../constants/photo';
import type { Rect, Size } from '../types/geometry';
import type { PhotoFraming, StoredPhoto } from '../types/photo';
import { clampNumber } from './number';

/** Returns the largest size with `aspectRatio` that fits in `bounds`. */
export function fitAspectRatio(bounds: Size, aspectRatio: number): Size {
  'worklet';
  return {
    width: Math.min(bounds.width, bounds.height * aspectRatio),
    height: Math.min(bounds.height, bounds.width / aspectRatio),
  };
}

/**
 * Returns the visible part of a photo, in photo pixels: the largest centered rectangle with
 * `aspectRatio` inside the 4:3 frame. The frame is clamped so that the photo always fills it.
 */
export function computeCropRect(photoSize: Size, framing: PhotoFraming, aspectRatio: number): Rect {
  'worklet';
  const scale = clampNumber(framing.frameScale, MIN_FRAME_SCALE, MAX_FRAME_SCALE);
  const unscaledFrame = fitAspectRatio(photoSize, FRAME_ASPECT_RATIO);
  const frame = { width: unscaledFrame.width / scale, height: unscaledFrame.height / scale };

  const maxX = photoSize.width - frame.width;
  const maxY = photoSize.height - frame.height;
  const frameX = clampNumber(maxX / 2 + framing.frameOffsetX * photoSize.width, 0, maxX);
  const frameY = clampNumber(maxY / 2 + framing.frameOffsetY * photoSize.height, 0, maxY);

  const { width, height } = fitAspectRatio(frame, aspectRatio);
  return {
    x: frameX + (frame.width - width) / 2,
    y: frameY + (frame.height - height) / 2,
    width,
    height,
  };
}

export function getPhotoSize({ photoWidth, photoHeight }: StoredPhoto): Size {
  return { width: photoWidth, height: photoHeight };
}

/** Scales `size` down, never up, to at most `maxDimension` whole pixels on its long side. */
export function limitSize({ width, height }: Size, maxDimension: number): Size {
  const scale = Math.min(1, maxDimension / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
