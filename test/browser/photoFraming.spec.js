const { expect, test } = require('./support/fixtures');
const { getCenter, startTouchGesture } = require('./support/pointers');
const {
  addPhoto,
  createDDays,
  expectPhoto,
  getButton,
  pressButton,
  reloadApp,
} = require('./support/userActions');

/** Derives the framing from the rendered rectangles of the photo in `scope` and of its frame. */
async function measureFraming(scope) {
  await expectPhoto(scope);
  return scope.getByTestId('framed-image').evaluate((element) => {
    const photo = element.getBoundingClientRect();
    const frame = element.parentElement.getBoundingClientRect();
    return {
      frameScale: photo.width / frame.width,
      frameOffsetX: (frame.x + frame.width / 2 - photo.x) / photo.width - 0.5,
      frameOffsetY: (frame.y + frame.height / 2 - photo.y) / photo.height - 0.5,
    };
  });
}

test('photo framing: keeps a 2× pinch and a drag in the thumbnail and in Detail after a reload', async ({
  page,
}) => {
  await createDDays(page, ['Trip']);
  await pressButton(page, /^Trip,/);
  await pressButton(page, 'Edit');
  await addPhoto(page);
  const framer = page.getByRole('img', { name: 'Frame photo' });
  await expectPhoto(framer);
  const { x, y } = await getCenter(framer);

  const pinch = await startTouchGesture(page, { x: x - 50, y }, { x: x + 50, y });
  await pinch.moveBy({ x: -110, y: 0 }, { x: 110, y: 0 });
  await pinch.releasePointers();
  const drag = await startTouchGesture(page, { x, y });
  await drag.moveBy({ x: 100, y: 250 });
  await drag.releasePointers();
  await pressButton(page, 'Done');
  await pressButton(page, 'Save');

  // A recognizer discards the movement before its activation, so the values are ranges.
  const detailPhoto = page.getByRole('img', { name: 'Photo', exact: true });
  const framing = await measureFraming(detailPhoto);
  expect(framing.frameScale).toBeGreaterThan(1.8);
  expect(framing.frameScale).toBeLessThan(2.3);
  expect(framing.frameOffsetX).toBeGreaterThan(-0.2);
  expect(framing.frameOffsetX).toBeLessThan(-0.08);
  // The drag passes the photo's top edge, where the frame stops.
  expect(framing.frameOffsetY - 0.5 / framing.frameScale).toBeCloseTo(-0.5);

  await reloadApp(page);

  const expectedFraming = {
    frameScale: expect.closeTo(framing.frameScale),
    frameOffsetX: expect.closeTo(framing.frameOffsetX),
    frameOffsetY: expect.closeTo(framing.frameOffsetY),
  };
  expect(await measureFraming(getButton(page, /^Trip,/))).toEqual(expectedFraming);
  await pressButton(page, /^Trip,/);
  expect(await measureFraming(detailPhoto)).toEqual(expectedFraming);
});
