import { strToU8 } from 'fflate';

import { createProcess, listTemporaryPaths, readStoredData } from '../../support/appProcess';
import {
  buildArchive,
  buildBackupFiles,
  restoreArchive,
  zipFiles,
} from '../../support/backupArchives';
import { BAD_BACKUP_CASES, overrideListedEntry } from '../../support/badBackups';
import { buildDDay, buildDDays, buildPhoto } from '../../support/builders';

const ddays = [buildDDay({ title: '생일 🎂', note: 'Line A\nLine B', ...buildPhoto() })];
const files = buildBackupFiles({ ddays, settings: { theme: 'dark' } });
const manifestText = files['manifest.json'];

function mapPaths(convertPath) {
  return Object.fromEntries(
    Object.entries(files).map(([path, content]) => [convertPath(path), content]),
  );
}

function replaceManifest(text) {
  return { ...files, 'manifest.json': text };
}

function reverseKeys(_key, value) {
  const isRecord = value !== null && typeof value === 'object' && !Array.isArray(value);
  return isRecord ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

test.each([
  ['an enclosing directory', mapPaths((path) => `Tillsince 백업 (1)/${path}`)],
  ['two enclosing directories', mapPaths((path) => `Downloads/backup/${path}`)],
  ['two dots inside a directory name', mapPaths((path) => `backup..old/${path}`)],
  ['paths that start with ./', mapPaths((path) => `./${path}`)],
  ['backslash separators', mapPaths((path) => `backup/${path}`.replaceAll('/', '\\'))],
  ['directory entries', { 'photos/': '', ...files }],
  [
    '__MACOSX entries',
    {
      '__MACOSX/backup/._manifest.json': 'AppleDouble',
      '__MACOSX/backup/manifest.json': 'AppleDouble',
      '__MACOSX/backup/photos/._stored.jpg': 'AppleDouble',
      ...mapPaths((path) => `backup/${path}`),
    },
  ],
  ['unrelated files', { ...files, '.DS_Store': 'x', 'photos/Thumbs.db': 'x', 'photos/a.jpg': 'x' }],
  ['a BOM in the manifest', replaceManifest(`\ufeff${manifestText}`)],
  ['CRLF in the manifest', replaceManifest(`${manifestText}\n`.replaceAll('\n', '\r\n'))],
  [
    'reordered manifest keys',
    replaceManifest(JSON.stringify(JSON.parse(manifestText, reverseKeys))),
  ],
  ['unknown manifest keys', replaceManifest(manifestText.replaceAll('{', '{"sourceEventId":"1",'))],
])('an archive with %s restores like the original', async (_description, variantFiles) => {
  const app = await createProcess();

  await restoreArchive(app, zipFiles(variantFiles));

  expect(readStoredData(app.device)).toEqual({
    ddays,
    settings: expect.objectContaining({ theme: 'dark' }),
    widgets: [],
    photoFiles: { 'photos/stored.jpg': 'bytes of photos/stored.jpg' },
  });
  expect(listTemporaryPaths(app.device)).toEqual([]);
});

test.each(BAD_BACKUP_CASES)(
  'rejects $description with $code before the confirmation, and changes nothing',
  async ({ createFile, code }) => {
    const app = await createProcess({ ddays: buildDDays(['A'], buildPhoto()) });
    const expectedData = readStoredData(app.device);
    const confirmPlan = jest.fn();

    await expect(
      restoreArchive(app, createFile(app.device), { confirmPlan }),
    ).rejects.toMatchObject({ problem: { code } });

    expect(confirmPlan).not.toHaveBeenCalled();
    expect(readStoredData(app.device)).toEqual(expectedData);
    expect(listTemporaryPaths(app.device)).toEqual([]);
  },
);

test('rejects an archive truncated at any length with damaged', async () => {
  const app = await createProcess();
  const archive = buildArchive();

  for (let byteCount = 0; byteCount < archive.length; byteCount += 1) {
    await expect(restoreArchive(app, archive.slice(0, byteCount))).rejects.toMatchObject({
      problem: { code: 'damaged' },
    });
  }
});

describe.each([
  ['manifest.json', 100_000_000],
  ['photos/stored.jpg', 30_000_000],
])('%s', (path, maxByteCount) => {
  test(`is accepted at ${maxByteCount} bytes`, async () => {
    const app = await createProcess();
    overrideListedEntry(app.device, path, { byteCount: maxByteCount });

    await restoreArchive(app, zipFiles(files));

    expect(app.getState().ddays).toEqual(ddays);
  });

  test(`is rejected at ${maxByteCount + 1} bytes, before any extraction`, async () => {
    const app = await createProcess();
    overrideListedEntry(app.device, path, { byteCount: maxByteCount + 1 });
    const extractEntry = jest.spyOn(app.device.backupFiles, 'extractEntry');

    await expect(restoreArchive(app, zipFiles(files))).rejects.toThrow('TooLarge');

    expect(extractEntry).not.toHaveBeenCalled();
  });
});

test('requires free space for the photos and three times the manifest', async () => {
  const app = await createProcess();
  const requiredByteCount = 3 * strToU8(manifestText).length + files['photos/stored.jpg'].length;
  jest
    .spyOn(app.device.backupFiles, 'getFreeByteCount')
    .mockReturnValueOnce(requiredByteCount - 1)
    .mockReturnValueOnce(requiredByteCount);

  await expect(restoreArchive(app, zipFiles(files))).rejects.toThrow('lowSpace');
  await restoreArchive(app, zipFiles(files));

  expect(app.getState().ddays).toEqual(ddays);
});
