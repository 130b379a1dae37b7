const { expect, test } = require('./support/fixtures');
const { getCenter, startMouseGesture, startTouchGesture } = require('./support/pointers');
const { createDDays, getButton, getRowTitles, reloadApp } = require('./support/userActions');

/** Presses the drag handle of the row with `title`, and waits for the shadow of a dragged row. */
async function startRowDrag(page, title, startGesture) {
  const handle = getButton(page, `Reorder ${title}`);
  const drag = await startGesture(page, await getCenter(handle));
  await expect(handle.locator('..')).not.toHaveCSS('box-shadow', 'none');
  return drag;
}

for (const [pointerType, startGesture] of [
  ['touch', startTouchGesture],
  ['mouse', startMouseGesture],
]) {
  test(`reorder: keeps the third row at the top after a ${pointerType} drag and a reload`, async ({
    page,
  }) => {
    await createDDays(page, ['A', 'B', 'C']);

    const drag = await startRowDrag(page, 'C', startGesture);
    await drag.moveBy({ x: 0, y: -260 });
    await drag.releasePointers();
    await expect.poll(() => getRowTitles(page)).toEqual(['C', 'A', 'B']);

    await reloadApp(page);
    await expect.poll(() => getRowTitles(page)).toEqual(['C', 'A', 'B']);
  });
}

test('scrolls to the last row while a dragged row is held at the bottom edge', async ({ page }) => {
  await createDDays(page, [...'ABCDEFGH']);
  await expect(getButton(page, /^G,/)).not.toBeInViewport();

  const drag = await startRowDrag(page, 'A', startTouchGesture);
  await drag.moveBy({ x: 0, y: 520 });
  await expect(getButton(page, /^H,/)).toBeInViewport({ ratio: 1 });
  const getRowTop = async (name) => (await getButton(page, name).boundingBox()).y;
  await expect
    .poll(async () => (await getRowTop(/^A,/)) - (await getRowTop(/^H,/)))
    .toBeGreaterThan(0);
  await drag.releasePointers();

  await expect.poll(() => getRowTitles(page)).toEqual([...'BCDEFGHA']);
});
