const { expect, test } = require('./support/fixtures');
const { getButton, pressButton, openEditorWithTitle } = require('./support/userActions');

const WHEEL_ROW_HEIGHT = 44;

test('selects 2030 when the year wheel scrolls three rows from 2027', async ({ page }) => {
  await openEditorWithTitle(page, 'Exam');
  await pressButton(page, /^Date,/);
  const wheel = page.getByRole('slider', { name: 'Year' });
  await expect(wheel.getByText('2027')).toBeInViewport();

  await wheel.hover();
  await page.mouse.wheel(0, 3 * WHEEL_ROW_HEIGHT);

  await expect(wheel).toHaveAttribute('aria-valuetext', '2030');
  await pressButton(page, 'Done');
  await expect(getButton(page, /^Date,/)).toContainText('Jan 7, 2030');
});

test('keeps the lunar month while the year wheel scrolls through years with leap months', async ({
  page,
}) => {
  await openEditorWithTitle(page, 'Birthday');
  await pressButton(page, 'More options');
  await pressButton(page, /^Calendar type,/);
  await page.getByRole('radio', { name: 'Korean lunar' }).click();
  await pressButton(page, /^Date,/);
  const wheel = page.getByRole('slider', { name: 'Year' });
  await expect(wheel.getByText('2026')).toBeInViewport();

  await wheel.hover();
  for (let year = 2025; year >= 2018; year -= 1) {
    await page.mouse.wheel(0, -WHEEL_ROW_HEIGHT);
    await expect(wheel).toHaveAttribute('aria-valuetext', String(year));
  }
  await pressButton(page, 'Done');

  await expect(getButton(page, /^Date,/)).toContainText('Lunar Month 11,');
});
