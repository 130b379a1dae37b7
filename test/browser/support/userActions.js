const { expect } = require('./fixtures');

/** `scope` is a page or a locator. `name` is the whole accessible name, or a regular expression. */
function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

function pressButton(scope, name) {
  return getButton(scope, name).click();
}

/** Presses a button that opens the file chooser, and picks `file`. */
async function pickFile(page, buttonName, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(file);
}

/** Returns a JPEG with a phone camera's 4000 × 3000 pixels. */
async function createPhotoFile(page) {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 4000, height: 3000 });
    const context = canvas.getContext('2d');
    context.fillStyle = context.createConicGradient(0, 2000, 1500);
    context.fillStyle.addColorStop(0, 'teal');
    context.fillStyle.addColorStop(1, 'gold');
    context.fillRect(0, 0, canvas.width, canvas.height);
    return canvas.toDataURL('image/jpeg');
  });
  const buffer = Buffer.from(dataUrl.split(',')[1], 'base64');
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
}

/** Opens the Editor from the List, and enters `title`. */
async function openEditorWithTitle(page, title) {
  await pressButton(page, /^Add( D-day)?$/);
  await page.getByRole('textbox', { name: 'Name' }).fill(title);
}

/** Picks a photo in the Editor, which opens the Photo Framer. */
async function addPhoto(page) {
  await pickFile(page, 'Add photo', await createPhotoFile(page));
}

/** Creates a D-day on today's date, with a photo. */
async function createPhotoDDay(page, title) {
  await openEditorWithTitle(page, title);
  await addPhoto(page);
  await pressButton(page, 'Done');
  await pressButton(page, 'Save');
}

/** Creates D-days on today's date, so that the List shows them in the order of `titles`. */
async function createDDays(page, titles) {
  for (const title of [...titles].reverse()) {
    await openEditorWithTitle(page, title);
    await pressButton(page, 'Save');
  }
}

async function reloadApp(page) {
  // The preview stores asynchronously. A new transaction completes after every earlier write.
  await page.evaluate(
    () =>
      new Promise((resolve) => {
        indexedDB.open('keyval-store').onsuccess = ({ target: { result: database } }) => {
          database.transaction('keyval').objectStore('keyval').count().onsuccess = () => resolve();
        };
      }),
  );
  await page.reload();
}

/** Returns the titles of the mounted D-day rows, in document order. */
function getRowTitles(page) {
  return page
    .getByTestId('dday-row')
    .evaluateAll((rows) => rows.map((row) => row.ariaLabel.split(', ')[0]));
}

/** Asserts that `scope` shows the app's decoded copy of the photo from `createPhotoFile`. */
async function expectPhoto(scope) {
  await expect(scope.locator('img')).toBeVisible();
  await expect(scope.locator('img')).toHaveJSProperty('naturalWidth', 2048);
}

module.exports = {
  addPhoto,
  createDDays,
  createPhotoDDay,
  expectPhoto,
  getButton,
  getRowTitles,
  pickFile,
  pressButton,
  reloadApp,
  openEditorWithTitle,
};
