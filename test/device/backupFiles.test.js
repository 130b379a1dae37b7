import { createCodedError, nativeModules, setPlatform } from './support/nativeModules';

import { NativeModules } from 'react-native';

import { backupFiles } from '../../src/device/backupFiles';
import {
  convertUriToPath,
  getFileUri,
  listPaths,
  readText,
  writeFile,
} from './support/nativeFileSystem';

const { ExpoDocumentPicker, ExpoSharing, FileSystem } = nativeModules;

const RNZipArchive = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  zipFolder: jest.fn(),
  listContents: jest.fn(),
  unzip: jest.fn(),
};
NativeModules.RNZipArchive = RNZipArchive;

function getAbsolutePath(filePath) {
  return `${convertUriToPath(getFileUri('cache/backup'))}/${filePath}`;
}

test('getFreeByteCount returns the available disk space', () => {
  expect(backupFiles.getFreeByteCount()).toBe(5_000_000);
});

test('writeText creates the parent directories and writes UTF-8', () => {
  backupFiles.writeText('export/staging/manifest.json', '수능');

  expect(readText('cache/backup/export/staging/manifest.json')).toBe('수능');
});

test('deleteDirectory deletes only that directory, and ignores a missing one', () => {
  writeFile('cache/backup/export/staging/manifest.json');
  writeFile('cache/backup/restore/backup.zip');

  backupFiles.deleteDirectory('export');
  backupFiles.deleteDirectory('export');

  expect(listPaths('cache')).toEqual(['cache/backup/restore/backup.zip']);
});

describe('readBytes', () => {
  test.each([
    ['ABCDEF', [65, 66, 67, 68]],
    ['AB', [65, 66]],
    ['', []],
  ])('with content %j and maxByteCount 4 returns %j', (content, expectedBytes) => {
    writeFile('cache/backup/file', content);

    expect([...backupFiles.readBytes('file', 4)]).toEqual(expectedBytes);
  });

  test.each(['backup [1]', 'a|b^c', '100%', 'a%20b', 'a#b?c', 'a\\b', '백업'])(
    'reads a file in a directory named %s',
    (directoryName) => {
      writeFile(`cache/backup/${directoryName}/manifest.json`, 'A');

      expect([...backupFiles.readBytes(`${directoryName}/manifest.json`, 1)]).toEqual([65]);
    },
  );

  test('throws when the file is missing', () => {
    writeFile('cache/backup/sibling');

    expect(() => backupFiles.readBytes('missing', 4)).toThrow('ENOENT');
  });
});

test('copyFromPhotos keeps the photo and creates the parent directories', async () => {
  writeFile('documents/photos/a.jpg', 'photo');

  await backupFiles.copyFromPhotos('photos/a.jpg', 'export/photos/a.jpg');

  expect(readText('cache/backup/export/photos/a.jpg')).toBe('photo');
  expect(listPaths('documents')).toEqual(['documents/photos/a.jpg']);
});

test.each([
  ['no photo directory', []],
  ['an existing photo', ['documents/photos/a.jpg']],
])('moveToPhotos moves the file when there is %s', async (_description, existingPaths) => {
  existingPaths.forEach((filePath) => writeFile(filePath, 'old'));
  writeFile('cache/backup/restore/a.jpg', 'new');

  await backupFiles.moveToPhotos('restore/a.jpg', 'photos/a.jpg');

  expect(readText('documents/photos/a.jpg')).toBe('new');
  expect(listPaths('cache')).toEqual([]);
  expect(nativeModules.TillsinceSystem.excludeFromBackup).toHaveBeenCalledWith(
    getFileUri('documents/photos'),
  );
});

test('createArchive passes paths that are not percent-encoded, and level 1', async () => {
  await backupFiles.createArchive('my staging', '100%.zip');

  expect(RNZipArchive.zipFolder).toHaveBeenLastCalledWith(
    getAbsolutePath('my staging'),
    getAbsolutePath('100%.zip'),
    1,
  );
});

test.each([
  ['android', 'photos/a.jpg'],
  ['ios', 'photos\\a.jpg'],
])(
  'listArchiveEntries on %s lists files only, with extractedPath %s',
  async (platform, extractedPath) => {
    setPlatform(platform);
    RNZipArchive.listContents.mockResolvedValueOnce([
      { path: 'photos\\', size: 0, isDirectory: true, isEncrypted: false },
      { path: 'photos\\a.jpg', size: 9, isDirectory: false, isEncrypted: true },
    ]);

    expect(await backupFiles.listArchiveEntries('a.zip')).toEqual([
      { path: 'photos/a.jpg', extractedPath, byteCount: 9, isEncrypted: true },
    ]);
  },
);

describe('extractEntry', () => {
  test('selects only entryPath', async () => {
    await backupFiles.extractEntry('a.zip', 'photos', 'content');

    expect(RNZipArchive.unzip).toHaveBeenLastCalledWith(
      getAbsolutePath('a.zip'),
      getAbsolutePath('content'),
      'UTF-8',
      ['photos'],
    );
  });

  test('rejects when the archive is corrupt', async () => {
    RNZipArchive.unzip.mockRejectedValueOnce(createCodedError('ERR_CORRUPT_ARCHIVE'));

    await expect(backupFiles.extractEntry('a.zip', 'photos', 'content')).rejects.toThrow('CORRUPT');
  });
});

describe('pickArchive', () => {
  // The iOS picker always makes its own copy. Android returns a content URI unless it copies.
  async function pickDocument(platform, { copyToCacheDirectory }) {
    const sourceUri = platform === 'ios' ? writeFile('cache/Inbox/a', 'zip') : 'content://files/a';
    const uri = copyToCacheDirectory ? writeFile('cache/DocumentPicker/a', 'zip') : sourceUri;
    return { canceled: false, assets: [{ uri }] };
  }

  test.each(['android', 'ios'])('on %s leaves one copy, at archivePath', async (platform) => {
    setPlatform(platform);
    ExpoDocumentPicker.getDocumentAsync.mockImplementation((options) =>
      pickDocument(platform, options),
    );

    expect(await backupFiles.pickArchive('restore/backup.zip')).toBe(true);
    expect(listPaths('cache')).toEqual(['cache/backup/restore/backup.zip']);
  });

  test('resolves to false on cancel', async () => {
    ExpoDocumentPicker.getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await backupFiles.pickArchive('restore/backup.zip')).toBe(false);
  });
});

test("shareArchive passes a file URI with each platform's ZIP type", async () => {
  await backupFiles.shareArchive('export/a.zip');

  expect(ExpoSharing.shareAsync).toHaveBeenCalledWith(getFileUri('cache/backup/export/a.zip'), {
    mimeType: 'application/zip',
    UTI: 'public.zip-archive',
  });
});

describe('saveArchive', () => {
  test('copies the archive into the picked directory under its own name', async () => {
    writeFile('cache/backup/export/a.zip', 'zip');
    writeFile('documents/picked/other');
    FileSystem.pickDirectoryAsync.mockResolvedValue({ uri: getFileUri('documents/picked') });

    expect(await backupFiles.saveArchive('export/a.zip')).toBe(true);
    expect(readText('documents/picked/a.zip')).toBe('zip');
  });

  test.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])(
    'resolves to false on %s',
    async (code) => {
      FileSystem.pickDirectoryAsync.mockRejectedValue(createCodedError(code));

      expect(await backupFiles.saveArchive('export/a.zip')).toBe(false);
    },
  );

  test('rejects on any other error code', async () => {
    FileSystem.pickDirectoryAsync.mockRejectedValue(createCodedError('ERR_UNEXPECTED'));

    await expect(backupFiles.saveArchive('export/a.zip')).rejects.toThrow('ERR_UNEXPECTED');
  });
});
