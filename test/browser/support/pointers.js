const MOVE_STEP_COUNT = 20;

function waitForFrame(page) {
  return page.evaluate(() => new Promise(requestAnimationFrame));
}

/** Waits until `locator` has stopped moving, and returns its center in the viewport. */
async function getCenter(locator) {
  await locator.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** `moveBy` takes one offset for each of `startPoints`, and moves one step a frame. */
function createGesture(page, startPoints, { movePointers, releasePointers }) {
  let points = startPoints;
  return {
    releasePointers,
    moveBy: async (...offsets) => {
      for (let step = 0; step < MOVE_STEP_COUNT; step += 1) {
        points = points.map(({ x, y }, index) => ({
          x: x + offsets[index].x / MOVE_STEP_COUNT,
          y: y + offsets[index].y / MOVE_STEP_COUNT,
        }));
        await movePointers(points);
        await waitForFrame(page);
      }
    },
  };
}

/** Puts one finger on each of `startPoints`. Playwright's own touchscreen can only tap. */
async function startTouchGesture(page, ...startPoints) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, points) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map((point, id) => ({ ...point, id })),
    });

  await dispatchTouch('touchStart', startPoints);
  return createGesture(page, startPoints, {
    movePointers: (points) => dispatchTouch('touchMove', points),
    releasePointers: () => dispatchTouch('touchEnd', []),
  });
}

async function startMouseGesture(page, startPoint) {
  await page.mouse.move(startPoint.x, startPoint.y);
  await page.mouse.down();
  return createGesture(page, [startPoint], {
    movePointers: ([{ x, y }]) => page.mouse.move(x, y),
    releasePointers: () => page.mouse.up(),
  });
}

module.exports = { getCenter, startMouseGesture, startTouchGesture };
