const { execFileSync } = require('node:child_process');

const { expect, test } = require('./support/fixtures');
const {
  createDDays,
  createPhotoDDay,
  expectPhoto,
  getButton,
  getRowTitles,
  pickFile,
  pressButton,
} = require('./support/userActions');

test('downloads a backup that passes unzip -t and restores into an empty browser context', async ({
  browser,
  openApp,
  page,
}) => {
  await createPhotoDDay(page, 'Trip');
  await createDDays(page, ['Exam']);
  await pressButton(page, 'Settings');
  await pressButton(page, 'Backup and restore');
  const download = page.waitForEvent('download');
  await pressButton(page, 'Back up and share');
  const archivePath = await (await download).path();

  const unzipOutput = execFileSync('unzip', ['-t', archivePath], { encoding: 'utf8' });
  expect(unzipOutput).toMatch(/manifest\.json\s+OK/);
  expect(unzipOutput).toMatch(/photos\/\S+\.jpg\s+OK/);

  const emptyContext = await browser.newContext();
  const restoredPage = await openApp(emptyContext);
  await pressButton(restoredPage, 'Restore a backup');
  await pickFile(restoredPage, 'Restore from a file', archivePath);
  await pressButton(restoredPage, 'Restore');
  await expect(restoredPage.getByText('Backup restored')).toBeVisible();
  await pressButton(restoredPage, 'Back');

  await expect.poll(() => getRowTitles(restoredPage)).toEqual(['Exam', 'Trip']);
  await expectPhoto(getButton(restoredPage, /^Trip,/));
  await emptyContext.close();
});
