import * as fc from 'fast-check';

import { computeCropRect, limitSize } from '../../src/utils/cropRect';
import {
  buildFraming,
  createRangeArbitrary,
  framingArbitrary,
  photoSizeArbitrary,
} from '../support/framingArbitraries';

const TOLERANCE = 1e-9;

function expectRectWithin(inner, outer) {
  expect(inner.x).toBeGreaterThanOrEqual(outer.x - TOLERANCE);
  expect(inner.y).toBeGreaterThanOrEqual(outer.y - TOLERANCE);
  expect(inner.x + inner.width).toBeLessThanOrEqual(outer.x + outer.width + TOLERANCE);
  expect(inner.y + inner.height).toBeLessThanOrEqual(outer.y + outer.height + TOLERANCE);
}

describe('computeCropRect', () => {
  test.each([
    ['a 4:3 photo', [1600, 1200], [1, 0, 0], 4 / 3, [0, 0, 1600, 1200]],
    ['a portrait photo', [1200, 1600], [1, 0, 0], 4 / 3, [0, 350, 1200, 900]],
    ['a panorama', [2000, 300], [1, 0, 0], 4 / 3, [800, 0, 400, 300]],
    ['a one-pixel photo', [1, 1], [1, 0, 0], 4 / 3, [0, 0.125, 1, 0.75]],
    ['offsets right and up', [1600, 1200], [2, 0.125, -0.25], 4 / 3, [600, 0, 800, 600]],
    ['offsets past the edge', [1600, 1200], [2, 0.5, 0.5], 4 / 3, [800, 600, 800, 600]],
    ['a scale above 5', [1600, 1200], [9, 0, 0], 4 / 3, [640, 480, 320, 240]],
    ['a scale below 1', [1600, 1200], [0.5, 0, 0], 4 / 3, [0, 0, 1600, 1200]],
    ['a square crop', [1600, 1200], [2, 0, 0], 1, [500, 300, 600, 600]],
    ['a 2:1 crop', [1600, 1200], [2, 0, 0], 2, [400, 400, 800, 400]],
  ])(
    'handles %s: size %j, framing %j and aspectRatio %d return %j',
    (_kind, [photoWidth, photoHeight], framing, aspectRatio, [x, y, width, height]) => {
      const photoSize = { width: photoWidth, height: photoHeight };

      const cropRect = computeCropRect(photoSize, buildFraming(...framing), aspectRatio);

      expect(cropRect).toEqual({ x, y, width, height });
    },
  );

  test('returns a rectangle with aspectRatio inside the 4:3 frame, which is inside the photo', () => {
    fc.assert(
      fc.property(
        photoSizeArbitrary,
        framingArbitrary,
        createRangeArbitrary(0.2, 6),
        (photoSize, framing, aspectRatio) => {
          const frameRect = computeCropRect(photoSize, framing, 4 / 3);
          const cropRect = computeCropRect(photoSize, framing, aspectRatio);

          expect(cropRect.width / cropRect.height).toBeCloseTo(aspectRatio, 9);
          expectRectWithin(cropRect, frameRect);
          expectRectWithin(frameRect, { x: 0, y: 0, ...photoSize });
        },
      ),
    );
  });
});

test.each([
  [4000, 3000, { width: 2048, height: 1536 }],
  [3000, 4000, { width: 1536, height: 2048 }],
  [640, 480, { width: 640, height: 480 }],
  [30_000, 2, { width: 2048, height: 1 }],
])('limitSize of %i×%i to 2048 returns %j', (width, height, expectedSize) => {
  expect(limitSize({ width, height }, 2048)).toEqual(expectedSize);
});
