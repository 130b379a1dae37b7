import { strToU8, zipSync } from 'fflate';

import { exportBackup, importBackup } from '../../src/store/backupThunks';

/** Later than the `updatedAt` of `buildDDay`. */
export const LATER_TIMESTAMP = '2026-06-01T00:00:00.000Z';

export function buildManifest({ ddays = [], settings, ...fields } = {}) {
  return {
    format: 'tillsince-backup',
    version: 1,
    createdAt: '2027-01-07T12:00:00.000Z',
    settings: {
      theme: 'system',
      language: 'system',
      defaultLabelStyle: 'dday',
      defaultCountFromOne: false,
      sortMode: 'manual',
      reminderTime: '09:00',
      ...settings,
    },
    ddays: ddays.map(({ sourceEventId, ...portableDDay }) => portableDDay),
    ...fields,
  };
}

/** Returns a backup's file contents by path. Photos have the content that `createTestDevice` seeds. */
export function buildBackupFiles(manifestFields) {
  const manifest = buildManifest(manifestFields);
  const photoUris = manifest.ddays.flatMap((dday) => dday.photoUri ?? []);
  return {
    'manifest.json': JSON.stringify(manifest, null, 2),
    ...Object.fromEntries(photoUris.map((photoUri) => [photoUri, `bytes of ${photoUri}`])),
  };
}

/** Each value of `files` is text, bytes, or null to omit the file. */
export function zipFiles(files, zipOptions) {
  const entries = Object.entries(files)
    .filter(([, content]) => content !== null)
    .map(([path, content]) => [path, typeof content === 'string' ? strToU8(content) : content]);
  return zipSync(Object.fromEntries(entries), zipOptions);
}

export function buildArchive(manifestFields, fileOverrides) {
  return zipFiles({ ...buildBackupFiles(manifestFields), ...fileOverrides });
}

/** Resolves to the bytes that the share sheet receives. */
export async function exportArchive({ device, dispatch }) {
  await dispatch(exportBackup('shareSheet', () => {}));
  return device.fileExchange.exportFile.mock.lastCall[1];
}

/** Picks `archive`, confirms unless `callbacks` says otherwise, and resolves to the applied plan. */
export function restoreArchive({ device, dispatch }, archive, callbacks) {
  device.fileExchange.pickFile.mockResolvedValue(archive);
  return dispatch(
    importBackup({ confirmPlan: async () => true, onProgress: () => {}, ...callbacks }),
  );
}
