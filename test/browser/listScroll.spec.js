const { expect, test } = require('./support/fixtures');
const { createDDays, getButton } = require('./support/userActions');

test('scrolls a new D-day into view when the List was at its end', async ({ page }) => {
  await createDDays(page, [...'ABCDEFGH']);
  await getButton(page, /^H,/).scrollIntoViewIfNeeded();
  await expect(getButton(page, /^A,/)).not.toBeInViewport();

  await createDDays(page, ['New']);

  await expect(getButton(page, /^New,/)).toBeInViewport();
});
