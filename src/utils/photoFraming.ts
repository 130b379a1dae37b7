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
  const frame = computeCropRect(photoSize, framing, FRAME_ASPECT_RATIO);
  const offsetX = framing.frameOffsetX - (translation.x * frame.width) / photoSize.width;
  const offsetY = framing.frameOffsetY - (translation.y * frame.width) / photoSize.height;
  const maxOffsetX = (1 - frame.width / photoSize.width) / 2;
  const maxOffsetY = (1 - frame.height / photoSize.height) / 2;
  return {
    frameScale: framing.frameScale,
    frameOffsetX: clampNumber(offsetX, -maxOffsetX, maxOffsetX),
    frameOffsetY: clampNumber(offsetY, -maxOffsetY, maxOffsetY),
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
