import * as fc from 'fast-check';

import { computeCropRect } from '../../src/utils/cropRect';
import { panFraming, zoomFraming } from '../../src/utils/photoFraming';
import { ddayDraftSchema, STRIP_UNKNOWN_KEYS } from '../../src/utils/schemas';
import { buildDDay, buildPhoto } from '../support/builders';
import {
  buildFraming,
  createRangeArbitrary,
  framingArbitrary,
  photoSizeArbitrary,
} from '../support/framingArbitraries';

const PHOTO_SIZE = { width: 1600, height: 1200 };
const ORIGIN = { x: 0, y: 0 };

const framePointArbitrary = fc.record({
  x: createRangeArbitrary(-0.5, 0.5),
  y: createRangeArbitrary(-0.375, 0.375),
});

function getPixelAtPoint(photoSize, framing, point) {
  const { x, y, width, height } = computeCropRect(photoSize, framing, 4 / 3);
  return { x: x + width / 2 + point.x * width, y: y + height / 2 + point.y * width };
}

describe('panFraming', () => {
  test.each([
    [{ x: 0.25, y: 0 }, -0.125, 0],
    [{ x: 0, y: -0.1875 }, 0, 0.125],
    [{ x: -9, y: 9 }, 0.25, -0.25],
  ])('by %j at scale 2 returns offsets %d and %d', (translation, offsetX, offsetY) => {
    expect(panFraming(PHOTO_SIZE, buildFraming(2, 0, 0), translation)).toEqual(
      buildFraming(2, offsetX, offsetY),
    );
  });

  test('by zero returns a valid framing without a rounding error', () => {
    expect(panFraming(PHOTO_SIZE, buildFraming(3, 0.1, -0.07), ORIGIN)).toEqual(
      buildFraming(3, 0.1, -0.07),
    );
  });
});

describe('zoomFraming', () => {
  test.each([
    [1.5, 3],
    [10, 5],
    [0.1, 1],
  ])('by %d from scale 2 returns scale %d', (scaleFactor, expectedScale) => {
    const framing = zoomFraming(PHOTO_SIZE, buildFraming(2, 0, 0), scaleFactor, ORIGIN);

    expect(framing.frameScale).toBe(expectedScale);
  });

  test('keeps the pixel under focalPoint fixed while zooming in', () => {
    fc.assert(
      fc.property(
        photoSizeArbitrary,
        framingArbitrary,
        createRangeArbitrary(1, 6),
        framePointArbitrary,
        (photoSize, unclampedFraming, scaleFactor, focalPoint) => {
          const framing = panFraming(photoSize, unclampedFraming, ORIGIN);
          const { x, y } = getPixelAtPoint(photoSize, framing, focalPoint);

          const zoomedFraming = zoomFraming(photoSize, framing, scaleFactor, focalPoint);

          expect(getPixelAtPoint(photoSize, zoomedFraming, focalPoint)).toEqual({
            x: expect.closeTo(x, 6),
            y: expect.closeTo(y, 6),
          });
        },
      ),
    );
  });
});

test('every sequence of pans and zooms leaves no gap and passes ddayDraftSchema', () => {
  const gestureArbitrary = fc.record({
    scaleFactor: fc.option(createRangeArbitrary(0.1, 6), { freq: 2 }),
    point: fc.record({ x: createRangeArbitrary(-3, 3), y: createRangeArbitrary(-3, 3) }),
  });
  fc.assert(
    fc.property(photoSizeArbitrary, fc.array(gestureArbitrary), (photoSize, gestures) => {
      let framing = buildFraming(1, 0, 0);
      for (const { scaleFactor, point } of gestures) {
        framing =
          scaleFactor === null
            ? panFraming(photoSize, framing, point)
            : zoomFraming(photoSize, framing, scaleFactor, point);

        // The Framer draws the offsets as they are, without the clamp of computeCropRect.
        const { width, height } = computeCropRect(photoSize, framing, 4 / 3);
        const edgeX = Math.abs(framing.frameOffsetX) + width / photoSize.width / 2;
        const edgeY = Math.abs(framing.frameOffsetY) + height / photoSize.height / 2;
        expect(Math.max(edgeX, edgeY)).toBeLessThan(0.5 + 1e-9);
        expect(ddayDraftSchema.try(buildDDay(buildPhoto(framing)), STRIP_UNKNOWN_KEYS).ok).toBe(
          true,
        );
      }
    }),
  );
});
