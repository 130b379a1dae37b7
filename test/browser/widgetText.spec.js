const { expect, test, WIDE_VIEWPORT } = require('./support/fixtures');
const { getCenter, startTouchGesture } = require('./support/pointers');
const { createPhotoDDay, getButton, pressButton } = require('./support/userActions');

test.use({ viewport: WIDE_VIEWPORT });

/** Returns the distance of the text panel from the left and top edges of the widget in `scope`. */
async function measurePanelOffset(scope) {
  const widget = await scope.getByTestId('widget-view').boundingBox();
  const panel = await scope.getByTestId('widget-background').boundingBox();
  return { x: Math.round(panel.x - widget.x), y: Math.round(panel.y - widget.y) };
}

test('stops text dragged past the top left corner at the padding, in the preview and on the widget', async ({
  page,
}) => {
  await createPhotoDDay(page, 'Trip');
  await pressButton(page, /^Trip,/);
  await pressButton(page, 'Add widget');
  await page.getByRole('radio', { name: 'Text on photo' }).click();

  const drag = await startTouchGesture(
    page,
    await getCenter(page.getByTestId('widget-text-panel')),
  );
  await drag.moveBy({ x: -120, y: -140 });
  await drag.releasePointers();

  await expect(page.getByRole('radio', { name: 'Top left' })).toBeChecked();
  await expect.poll(() => measurePanelOffset(page.getByRole('main'))).toEqual({ x: 8, y: 8 });
  await pressButton(page, 'Save');
  await expect
    .poll(() => measurePanelOffset(getButton(page, 'Home widget 1')))
    .toEqual({ x: 8, y: 8 });
});
