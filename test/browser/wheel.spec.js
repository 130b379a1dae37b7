const { expect, test } = require('./support/fixtures');
const { getButton, pressButton, startDDay } = require('./support/userActions');

const WHEEL_ROW_HEIGHT = 44;

test('selects 2030 when the year wheel scrolls three rows from 2027', async ({ page }) => {
  await startDDay(page, 'Exam');
  await pressButton(page, /^Date,/);
  const wheel = page.getByRole('slider', { name: 'Year' });
  await expect(wheel.getByText('2027')).toBeInViewport();

  await wheel.hover();
  await page.mouse.wheel(0, 3 * WHEEL_ROW_HEIGHT);

  await expect(wheel).toHaveAttribute('aria-valuetext', '2030');
  await pressButton(page, 'Done');
  await expect(getButton(page, /^Date,/)).toContainText('Jan 7, 2030');
});
