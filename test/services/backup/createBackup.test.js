import { strFromU8, unzipSync } from 'fflate';

import { exportBackup } from '../../../src/store/backupThunks';
import { createProcess, listTemporaryPaths, startProcess } from '../../support/appProcess';
import { buildManifest, exportArchive } from '../../support/backupArchives';
import { buildDDay, buildPhoto } from '../../support/builders';

const ddays = [
  buildDDay({ id: 'trip', sourceEventId: 'event-1', ...buildPhoto({ photoUri: 'photos/a.jpg' }) }),
  buildDDay({ id: 'exam', ...buildPhoto({ photoUri: 'photos/b.png' }) }),
];

async function exportFiles(app) {
  return unzipSync(await exportArchive(app));
}

test('writes a versioned manifest in list order, without sourceEventId and lastBackupAt', async () => {
  const settings = { theme: 'dark', lastBackupAt: '2026-01-01T00:00:00.000Z' };
  const files = await exportFiles(await createProcess({ ddays, settings }));

  expect(JSON.parse(strFromU8(files['manifest.json']))).toEqual(
    buildManifest({ ddays, settings: { theme: 'dark' } }),
  );
});

test('omits a missing photo file and an orphaned photo file from the archive', async () => {
  const app = await createProcess({ ddays });
  app.device.fileStore.deleteFile('photos/a.jpg');
  app.device.fileStore.writeFile('photos/orphan.jpg', Uint8Array.of(1));

  expect(Object.keys(await exportFiles(app))).toEqual(['manifest.json', 'photos/b.png']);
});

test.each([
  ['Asia/Seoul', 'Tillsince-2027-01-08-003005.zip'],
  ['America/Los_Angeles', 'Tillsince-2027-01-07-073005.zip'],
])('in %s, names the archive %s at 2027-01-07T15:30:05Z', async (timeZone, expectedName) => {
  const app = await createProcess({ instant: '2027-01-07T15:30:05Z', timeZone });

  await exportArchive(app);

  expect(app.device.fileExchange.exportFile.mock.lastCall[0]).toBe(expectedName);
});

test('reports progress after each photo and after compression', async () => {
  const { dispatch } = await createProcess({ ddays });
  const onProgress = jest.fn();

  await dispatch(exportBackup('shareSheet', onProgress));

  expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 1]);
});

test('keeps only the latest archive for the receiving app, until the next start', async () => {
  const app = await createProcess({ ddays });
  await exportArchive(app);
  app.device.clock.setInstant('2027-01-07T13:00:00Z');
  await exportArchive(app);
  expect(listTemporaryPaths(app.device)).toEqual([
    'temporary/export/Tillsince-2027-01-07-130000.zip',
  ]);

  await startProcess(app.device);

  expect(listTemporaryPaths(app.device)).toEqual([]);
});
