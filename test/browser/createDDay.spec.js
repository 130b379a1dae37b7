const { expect, test, WIDE_VIEWPORT } = require('./support/fixtures');
const {
  addPhoto,
  createDDays,
  expectPhoto,
  getButton,
  pressButton,
  reloadApp,
  openEditorWithTitle,
} = require('./support/userActions');

test.use({ viewport: WIDE_VIEWPORT });

async function addWidget(page) {
  await pressButton(page, /^Exam,/);
  await pressButton(page, 'Add widget');
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');
}

async function expectExamInListDetailAndWidget(page) {
  for (const view of [getButton(page, /^Exam,/), getButton(page, 'Home widget 1')]) {
    await expect(view).toContainText('ExamD-2');
    await expectPhoto(view);
  }

  await pressButton(page, /^Exam,/);
  const app = page.getByRole('main');
  await expect(app.getByRole('heading', { name: 'Exam' })).toBeVisible();
  await expect(app.getByText('D-2', { exact: true }).filter({ visible: true })).toBeVisible();
  await expectPhoto(app.getByRole('img', { name: 'Photo' }));
}

test('shows a new D-day and its photo in the List, in Detail and on a widget, also after a reload', async ({
  page,
}) => {
  await openEditorWithTitle(page, 'Exam');
  await pressButton(page, /^Date,/);
  await page.getByRole('slider', { name: 'Day' }).getByText('9', { exact: true }).click();
  await pressButton(page, 'Done');
  await addPhoto(page);
  await pressButton(page, 'Done');
  await pressButton(page, 'Save');
  await addWidget(page);
  await expectExamInListDetailAndWidget(page);

  await reloadApp(page);

  await expectExamInListDetailAndWidget(page);
});

test('changes D-Day to D+1 in the List and on the widget when the date advances', async ({
  page,
}) => {
  await createDDays(page, ['Exam']);
  await addWidget(page);
  await expect(getButton(page, /^Exam,/)).toContainText('D-Day');
  await expect(getButton(page, 'Home widget 1')).toContainText('D-Day');

  await pressButton(page, 'Advance one day');

  await expect(getButton(page, /^Exam,/)).toContainText('D+1');
  await expect(getButton(page, 'Home widget 1')).toContainText('D+1');
});
