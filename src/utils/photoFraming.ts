// The Photo Framer's geometry. A point is relative to the frame's center, in frame widths.
import { FRAME_ASPECT_RATIO, MAX_FRAME_SCALE, MIN_FRAME_SCALE } from '../constants/photo';
import type { Point, Size } from '../types/geometry';
import type { PhotoFraming } from '../types/photo';
import { computeCropRect } from './cropRect';
import { clampNumber } from './number';

/** Returns the framing after the photo moves by `translation`, clamped so that it fills the frame. */
export function panFraming(
  photoSize: Size,
  framing: PhotoFraming,
  translation: Point,
): PhotoFraming {
  'worklet';
  const frameWidth = computeCropRect(photoSize, framing, FRAME_ASPECT_RATIO).width;
  const unclampedFraming = {
    frameScale: framing.frameScale,
    frameOffsetX: framing.frameOffsetX - (translation.x * frameWidth) / photoSize.width,
    frameOffsetY: framing.frameOffsetY - (translation.y * frameWidth) / photoSize.height,
  };
  const cropRect = computeCropRect(photoSize, unclampedFraming, FRAME_ASPECT_RATIO);
  return {
    frameScale: framing.frameScale,
    frameOffsetX: (cropRect.x + cropRect.width / 2) / photoSize.width - 0.5,
    frameOffsetY: (cropRect.y + cropRect.height / 2) / photoSize.height - 0.5,
  };
}

/** Returns the framing after a zoom by `scaleFactor` that keeps the pixel under `focalPoint` fixed. */
export function zoomFraming(
  photoSize: Size,
  framing: PhotoFraming,
  scaleFactor: number,
  focalPoint: Point,
): PhotoFraming {
  'worklet';
  const frameScale = clampNumber(
    framing.frameScale * scaleFactor,
    MIN_FRAME_SCALE,
    MAX_FRAME_SCALE,
  );
  const correction = 1 - frameScale / framing.frameScale;
  return panFraming(
    photoSize,
    { ...framing, frameScale },
    { x: focalPoint.x * correction, y: focalPoint.y * correction },
  );
}
