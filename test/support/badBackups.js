import { strToU8 } from 'fflate';

import { buildArchive, buildBackupFiles, buildManifest, zipFiles } from './backupArchives';
import { buildDDay, buildPhoto } from './builders';

const ddays = [buildDDay(buildPhoto())];

/** Changes what the archive listing reports for `path`, so that no test has to write 100 MB. */
export function overrideListedEntry({ backupFiles }, path, fields) {
  const { listArchiveEntries } = backupFiles;
  backupFiles.listArchiveEntries = async (archivePath) =>
    (await listArchiveEntries(archivePath)).map((entry) =>
      entry.path === path ? { ...entry, ...fields } : entry,
    );
}

/** Returns an uncompressed backup with bit 0 flipped, `byteOffset` bytes after the start of `text`. */
function buildArchiveWithFlippedBit(text, byteOffset = 0) {
  const archive = zipFiles(buildBackupFiles({ ddays }), { level: 0 });
  archive[Buffer.from(archive).indexOf(text) + byteOffset] ^= 1;
  return archive;
}

function buildArchiveWithManifest(content) {
  return zipFiles({ 'manifest.json': content });
}

function buildOversizedArchive(device, path, byteCount) {
  overrideListedEntry(device, path, { byteCount });
  return buildArchive({ ddays });
}

/** `createFile(device)` returns the bytes to pick. The first case of each code is its typical one. */
export const BAD_BACKUP_CASES = [
  ['notBackup', 'a text file', () => strToU8('Shopping list')],
  ['notBackup', 'an unzipped manifest', () => strToU8(JSON.stringify(buildManifest()))],
  ['notBackup', 'an empty ZIP', () => zipFiles({})],
  ['notBackup', 'a ZIP without a manifest', () => zipFiles({ 'word/document.xml': '<xml/>' })],
  ['notBackup', 'the manifest of another app', () => buildArchiveWithManifest('{"version":3}')],
  ['damaged', 'a truncated archive', () => buildArchive({ ddays }).slice(0, -30)],
  ['damaged', 'a flipped bit in a photo', () => buildArchiveWithFlippedBit('bytes of')],
  ['damaged', 'a flipped bit in a title', () => buildArchiveWithFlippedBit('Exam')],
  ['unreadableManifest', 'incomplete JSON', () => buildArchiveWithManifest('{"format":')],
  ['unreadableManifest', 'an empty manifest', () => buildArchiveWithManifest('')],
  [
    'encrypted',
    'an entry with the encryption flag',
    () => buildArchiveWithFlippedBit('PK\x01\x02', 8),
  ],
  ['severalBackups', 'two manifests', () => buildArchive({}, { 'older/manifest.json': '{}' })],
  ['newerVersion', 'format version 2', () => buildArchive({ version: 2 })],
  ...['../a.jpg', 'photos/../../a.jpg', '..\\a.jpg', '/a.jpg', 'C:\\a.jpg'].map((path) => [
    'unsafePath',
    `the entry path ${path}`,
    () => buildArchive({ ddays }, { [path]: 'content' }),
  ]),
  [
    'tooManyDDays',
    '50,001 D-days',
    () =>
      buildArchiveWithManifest(
        JSON.stringify({ ...buildManifest(), ddays: Array(50_001).fill({}) }),
      ),
  ],
  [
    'manifestTooLarge',
    'a 101 MB manifest',
    (device) => buildOversizedArchive(device, 'manifest.json', 101e6),
  ],
  [
    'photoTooLarge',
    'a 31 MB photo',
    (device) => buildOversizedArchive(device, 'photos/stored.jpg', 31e6),
  ],
  [
    'lowSpace',
    'a 25 MB photo with 5.5 MB free',
    (device) => {
      device.backupFiles.getFreeByteCount = () => 5.5e6;
      return buildOversizedArchive(device, 'photos/stored.jpg', 25e6);
    },
  ],
  ['invalidField', 'an unknown theme', () => buildArchive({ settings: { theme: 'sepia' } })],
  [
    'invalidDDay',
    'an invalid date after a valid D-day',
    () =>
      buildArchive({
        ddays: [...ddays, buildDDay({ id: 'trip', title: "Mom's trip", date: '2027-02-30' })],
      }),
  ],
].map(([code, description, createFile]) => ({ code, description, createFile }));
