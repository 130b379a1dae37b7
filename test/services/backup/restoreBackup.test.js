import { deleteDDay, saveDDay } from '../../../src/store/ddayThunks';
import {
  createProcess,
  listIds,
  listTemporaryPaths,
  readPhotoFiles,
  readStoredData,
  waitForQueuedTasks,
} from '../../support/appProcess';
import { buildArchive, LATER_TIMESTAMP, restoreArchive } from '../../support/backupArchives';
import { buildDDay, buildDDays, buildPhoto, buildWidgetConfig } from '../../support/builders';

const OLD_PHOTO = buildPhoto({ photoUri: 'photos/old.jpg' });
const NEW_PHOTO = buildPhoto({ photoUri: 'photos/new.png', photoWidth: 800, frameScale: 2 });
const OLD_PHOTO_FILES = { 'photos/old.jpg': 'bytes of photos/old.jpg' };
const NEW_PHOTO_FILES = { 'photos/new.png': 'bytes of photos/new.png' };

function buildEditedDDay(fields) {
  return buildDDay({ title: 'Edited', updatedAt: LATER_TIMESTAMP, ...fields });
}

/** Restores `archive` in `app`, and returns the summary and the stored data. */
async function restoreAndRead(app, archive) {
  const { summary } = await restoreArchive(app, archive);
  return { summary, ...readStoredData(app.device) };
}

async function mergeDDays(deviceDDays, backupDDays, fileOverrides) {
  const app = await createProcess({ ddays: deviceDDays });
  return restoreAndRead(app, buildArchive({ ddays: backupDDays }, fileOverrides));
}

describe('merging by id', () => {
  test('A and B on the device and B and C in the backup give A, B and C, each once', async () => {
    const { ddays, summary } = await mergeDDays(buildDDays(['A', 'B']), buildDDays(['B', 'C']));

    expect(ddays).toEqual(buildDDays(['A', 'B', 'C']));
    expect(summary).toEqual({
      addedCount: 1,
      updatedCount: 0,
      unchangedCount: 1,
      recoveredPhotoCount: 0,
      missingPhotoCount: 0,
    });
  });

  test('appends added rows in backup order, and keeps the index of updated rows', async () => {
    const backupDDays = buildDDays(['Z', 'B', 'X', 'A', 'Y'], { updatedAt: LATER_TIMESTAMP });

    const { ddays } = await mergeDDays(buildDDays(['A', 'B']), backupDDays);

    expect(listIds(ddays)).toEqual(['A', 'B', 'Z', 'X', 'Y']);
  });

  test.each([
    ['2025-01-01T00:00:00.001Z', 'Backup'],
    ['2025-01-01T00:00:00.000Z', 'Device'],
    ['2024-12-31T23:59:59.999Z', 'Device'],
    ['2025-01-01T00:00:00Z', 'Device'],
    ['2025-01-01T08:00:00+09:00', 'Device'],
    ['2024-12-31T20:00:00-05:00', 'Backup'],
  ])(
    'backup updatedAt %s against 2025-01-01T00:00Z keeps the %s row',
    async (updatedAt, expectedTitle) => {
      const { ddays } = await mergeDDays(
        [buildDDay({ title: 'Device' })],
        [buildDDay({ title: 'Backup', updatedAt })],
      );

      expect(ddays).toMatchObject([{ title: expectedTitle }]);
    },
  );

  test('an updated row keeps the sourceEventId of the device', async () => {
    const { ddays } = await mergeDDays(
      [buildDDay({ sourceEventId: 'event-1' })],
      [buildEditedDDay()],
    );

    expect(ddays).toEqual([buildEditedDDay({ sourceEventId: 'event-1' })]);
  });

  test('a backup without D-days deletes nothing', async () => {
    const { ddays, photoFiles } = await mergeDDays([buildDDay(OLD_PHOTO)], []);

    expect(ddays).toEqual([buildDDay(OLD_PHOTO)]);
    expect(photoFiles).toEqual(OLD_PHOTO_FILES);
  });

  test('a widget keeps its D-day and shows the restored title', async () => {
    const app = await createProcess({ ddays: [buildDDay()], widgets: [buildWidgetConfig()] });

    await restoreArchive(app, buildArchive({ ddays: [buildEditedDDay()] }));
    await waitForQueuedTasks(app);

    expect(app.device.widgetHost.drawings.get('1').content.title).toBe('Edited');
  });
});

describe('settings and defaults', () => {
  const settings = { theme: 'dark', defaultLabelStyle: 'dayN', defaultCountFromOne: true };

  test('an empty device takes the settings, keeps lastBackupAt and sets no override', async () => {
    const app = await createProcess({ settings: { lastBackupAt: LATER_TIMESTAMP } });

    const result = await restoreAndRead(app, buildArchive({ ddays: [buildDDay()], settings }));

    expect(result.settings).toMatchObject({ ...settings, lastBackupAt: LATER_TIMESTAMP });
    expect(result.ddays).toMatchObject([{ labelStyle: null, countFromOne: null }]);
  });

  test('a device with a D-day keeps its settings', async () => {
    const app = await createProcess({ ddays: [buildDDay()] });

    const result = await restoreAndRead(app, buildArchive({ settings }));

    expect(result.settings).toMatchObject({ theme: 'system', defaultLabelStyle: 'dday' });
  });

  test.each`
    deviceSettings | backupSettings                   | overrides                  | labelStyle | countFromOne
    ${{}}          | ${{}}                            | ${{}}                      | ${null}    | ${null}
    ${{}}          | ${{ defaultLabelStyle: 'days' }} | ${{}}                      | ${'days'}  | ${null}
    ${{}}          | ${{ defaultCountFromOne: true }} | ${{}}                      | ${null}    | ${true}
    ${settings}    | ${{}}                            | ${{}}                      | ${'dday'}  | ${false}
    ${{}}          | ${settings}                      | ${{ labelStyle: 'days' }}  | ${'days'}  | ${true}
    ${{}}          | ${settings}                      | ${{ countFromOne: false }} | ${'dayN'}  | ${false}
  `(
    'device $deviceSettings, backup $backupSettings and overrides $overrides add a row with $labelStyle and $countFromOne',
    async ({ deviceSettings, backupSettings, overrides, labelStyle, countFromOne }) => {
      const app = await createProcess({ ddays: buildDDays(['A']), settings: deviceSettings });
      const archive = buildArchive({ ddays: [buildDDay(overrides)], settings: backupSettings });

      const { ddays } = await restoreAndRead(app, archive);

      expect(ddays).toEqual([...buildDDays(['A']), buildDDay({ labelStyle, countFromOne })]);
    },
  );

  test.each([
    ['follows the device defaults', { labelStyle: null, countFromOne: null }],
    ['has the backup defaults as overrides', { labelStyle: 'dayN', countFromOne: true }],
  ])('a row that %s still does after an update', async (_description, overrides) => {
    const app = await createProcess({ ddays: [buildDDay(overrides)] });

    const { ddays } = await restoreAndRead(
      app,
      buildArchive({ ddays: [buildEditedDDay()], settings }),
    );

    expect(ddays).toEqual([buildEditedDDay(overrides)]);
  });
});

describe('photos', () => {
  test.each([
    ['replaces', NEW_PHOTO, NEW_PHOTO_FILES],
    ['removes', {}, {}],
  ])('an update that %s the photo deletes the old file', async (_verb, photo, expectedFiles) => {
    const { ddays, photoFiles } = await mergeDDays(
      [buildDDay(OLD_PHOTO)],
      [buildEditedDDay(photo)],
    );

    expect(ddays).toEqual([buildEditedDDay(photo)]);
    expect(photoFiles).toEqual(expectedFiles);
  });

  test.each([
    ['absent from', null],
    ['empty in', ''],
  ])('a photo that is %s the archive adds its D-day without it', async (_state, content) => {
    const { ddays, summary } = await mergeDDays([], [buildDDay(NEW_PHOTO)], {
      'photos/new.png': content,
    });

    expect(ddays).toEqual([buildDDay()]);
    expect(summary).toMatchObject({ addedCount: 1, missingPhotoCount: 1 });
  });

  test('an update whose new photo is absent from the archive keeps the old photo', async () => {
    const result = await mergeDDays([buildDDay(OLD_PHOTO)], [buildEditedDDay(NEW_PHOTO)], {
      'photos/new.png': null,
    });

    expect(result.ddays).toEqual([buildEditedDDay(OLD_PHOTO)]);
    expect(result.photoFiles).toEqual(OLD_PHOTO_FILES);
    expect(result.summary).toMatchObject({ updatedCount: 1, missingPhotoCount: 1 });
  });

  test('an update applies its framing to a photo that only the device has', async () => {
    const reframedDDay = buildEditedDDay({ ...OLD_PHOTO, frameScale: 3 });

    const { ddays, summary } = await mergeDDays([buildDDay(OLD_PHOTO)], [reframedDDay], {
      'photos/old.jpg': null,
    });

    expect(ddays).toEqual([reframedDDay]);
    expect(summary.missingPhotoCount).toBe(0);
  });

  test.each([
    ['the same', buildDDay(OLD_PHOTO)],
    ['a later', buildEditedDDay({ ...OLD_PHOTO, frameScale: 3 })],
  ])(
    'recovers the missing file of a row with %s updatedAt, and keeps the row',
    async (_order, dday) => {
      const app = await createProcess({ ddays: [dday] });
      app.device.fileStore.deleteFile('photos/old.jpg');

      const result = await restoreAndRead(app, buildArchive({ ddays: [buildDDay(OLD_PHOTO)] }));

      expect(result.ddays).toEqual([dday]);
      expect(result.photoFiles).toEqual(OLD_PHOTO_FILES);
      expect(result.summary).toMatchObject({ unchangedCount: 1, recoveredPhotoCount: 1 });
    },
  );

  test('a complete archive recovers the photo of a row that an incomplete one added', async () => {
    const ddays = [buildDDay(NEW_PHOTO)];
    const app = await createProcess();
    await restoreArchive(app, buildArchive({ ddays }, { 'photos/new.png': null }));

    const result = await restoreAndRead(app, buildArchive({ ddays }));

    expect(result.ddays).toEqual(ddays);
    expect(result.photoFiles).toEqual(NEW_PHOTO_FILES);
  });

  test('a backup row with the same updatedAt does not replace the photo on the device', async () => {
    const { photoFiles } = await mergeDDays([buildDDay(NEW_PHOTO)], [buildDDay(OLD_PHOTO)]);

    expect(photoFiles).toEqual(NEW_PHOTO_FILES);
  });

  test.each([
    ['removed', {}, {}],
    ['replaced', NEW_PHOTO, NEW_PHOTO_FILES],
  ])('does not recover a photo that a later edit %s', async (_verb, photo, expectedFiles) => {
    const { ddays, photoFiles } = await mergeDDays(
      [buildEditedDDay(photo)],
      [buildDDay(OLD_PHOTO)],
    );

    expect(ddays).toEqual([buildEditedDDay(photo)]);
    expect(photoFiles).toEqual(expectedFiles);
  });

  test('copies a photo whose photoUri belongs to another row to a new name, once in two restores', async () => {
    const app = await createProcess({ ddays: [buildDDay(NEW_PHOTO)] });
    const archive = buildArchive(
      { ddays: buildDDays(['B'], NEW_PHOTO) },
      { 'photos/new.png': 'bytes of B' },
    );
    const [, { photoUri }] = (await restoreAndRead(app, archive)).ddays;

    const { photoFiles } = await restoreAndRead(app, archive);

    expect(photoUri).toMatch(/^photos\/[\w-]{21}\.png$/);
    expect(photoFiles).toEqual({ ...NEW_PHOTO_FILES, [photoUri]: 'bytes of B' });
  });

  test('reads only the ZIP signature and the manifest into JavaScript', async () => {
    const app = await createProcess();
    const readBytes = jest.spyOn(app.device.backupFiles, 'readBytes');

    await restoreArchive(app, buildArchive({ ddays: [buildDDay(NEW_PHOTO)] }));

    expect(readBytes.mock.calls).toEqual([
      ['restore/backup.zip', 4],
      ['restore/content/manifest.json', expect.any(Number)],
    ]);
  });
});

describe('confirmation', () => {
  const archive = buildArchive({ ddays: [buildEditedDDay(OLD_PHOTO)] });

  test.each([
    ['the file picker', null],
    ['the confirmation', archive],
  ])('cancelling %s resolves to null and leaves no row or file', async (_step, pickedBytes) => {
    const app = await createProcess();
    const expectedData = readStoredData(app.device);

    expect(await restoreArchive(app, pickedBytes, { confirmPlan: async () => false })).toBeNull();

    expect(readStoredData(app.device)).toEqual(expectedData);
    expect(listTemporaryPaths(app.device)).toEqual([]);
  });

  // A widget or a notification can open Detail while the confirmation is pending.
  async function restoreAroundThunk(thunk) {
    const app = await createProcess({ ddays: [buildDDay(OLD_PHOTO)] });
    await restoreArchive(app, archive, {
      confirmPlan: async () => {
        app.dispatch(thunk);
        return true;
      },
    });
    return app;
  }

  test('an edit made during the confirmation wins over the older backup row', async () => {
    const { device } = await restoreAroundThunk(saveDDay('exam', buildDDay({ title: 'Latest' })));

    expect(readStoredData(device).ddays).toMatchObject([{ title: 'Latest' }]);
  });

  test('a D-day deleted during the confirmation returns with its photo file', async () => {
    const { device } = await restoreAroundThunk(deleteDDay('exam'));

    expect(readPhotoFiles(device)).toEqual(OLD_PHOTO_FILES);
  });
});
