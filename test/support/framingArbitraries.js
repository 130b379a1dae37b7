import * as fc from 'fast-check';

/** Uniform over the range; `fc.double` returns mostly values near zero. */
export function createRangeArbitrary(minimum, maximum) {
  return fc.nat(10_000).map((step) => minimum + ((maximum - minimum) * step) / 10_000);
}

const dimensionArbitrary = fc.integer({ min: 1, max: 2048 });

export const photoSizeArbitrary = fc.record({
  width: dimensionArbitrary,
  height: dimensionArbitrary,
});

export const framingArbitrary = fc.record({
  frameScale: createRangeArbitrary(1, 5),
  frameOffsetX: createRangeArbitrary(-0.5, 0.5),
  frameOffsetY: createRangeArbitrary(-0.5, 0.5),
});

export function buildFraming(frameScale, frameOffsetX, frameOffsetY) {
  return { frameScale, frameOffsetX, frameOffsetY };
}
