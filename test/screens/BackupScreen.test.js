import { act, screen } from '@testing-library/react-native';

import { getTranslator } from '../../src/i18n/translator';
import { readStoredData } from '../support/appProcess';
import { buildArchive, LATER_TIMESTAMP } from '../support/backupArchives';
import { BAD_BACKUP_CASES } from '../support/badBackups';
import { buildDDay, buildDDays, buildPhoto } from '../support/builders';
import { advanceTimers, renderApp, restartApp } from '../support/renderApp';
import { allowLoggedErrors, failDatabaseWrite } from '../support/testDevice';
import { getRowTitles, pressButton } from '../support/userActions';

async function openBackupScreen() {
  await pressButton('Settings');
  await pressButton('Backup and restore');
}

async function renderBackupScreen(options) {
  const device = await renderApp(options);
  await openBackupScreen();
  return device;
}

async function pickArchive(device, archive) {
  device.fileExchange.pickFile.mockResolvedValue(archive);
  await pressButton('Restore from a file');
}

async function pickAndRestore(device, archive) {
  await pickArchive(device, archive);
  await pressButton('Restore');
}

describe.each(['android', 'ios'])('on %s', (platform) => {
  test('a shared backup fills the List of an empty device', async () => {
    const ddays = [buildDDay(buildPhoto()), ...buildDDays(['Trip'])];
    const source = await renderBackupScreen({ platform, ddays });
    await pressButton('Back up and share');
    screen.unmount();
    const target = await renderBackupScreen({ platform });

    await pickAndRestore(target, source.fileExchange.exportFile.mock.lastCall[1]);

    expect(screen.getByText('Backup restored')).toBeOnTheScreen();
    await pressButton('Back');
    await pressButton('Back');
    expect(getRowTitles()).toEqual(['Exam', 'Trip']);
  });

  test('shows Never, then the local date of the last backup after a restart', async () => {
    const device = await renderBackupScreen({
      platform,
      instant: '2027-01-07T16:00:00Z',
      timeZone: 'Asia/Seoul',
    });
    expect(screen.getByLabelText('Last backup created, Never')).toBeVisible();

    await pressButton('Back up and share');
    await restartApp(device);
    await openBackupScreen();

    expect(screen.getByLabelText('Last backup created, Jan 8, 2027')).toBeVisible();
  });

  test('restoring a reminder requests permission and schedules it', async () => {
    const device = await renderBackupScreen({ platform });

    await pickAndRestore(
      device,
      buildArchive({
        ddays: [buildDDay({ reminderOffsets: [1] })],
        settings: { reminderTime: '20:30' },
      }),
    );

    expect([...device.notificationScheduler.pendingNotifications.values()]).toMatchObject([
      { title: 'Exam', date: '2027-01-11', time: '20:30' },
    ]);
  });
});

test.each(['Backup and restore', 'About'])(
  '%s says that cloud backup omits the app',
  async (name) => {
    await renderApp();
    await pressButton('Settings');

    await pressButton(name);

    expect(screen.getByText(/left out of your phone's cloud backup.*new phone/)).toBeVisible();
  },
);

describe('export', () => {
  test('iOS has no directory destination', async () => {
    await renderBackupScreen({ platform: 'ios' });

    expect(screen.queryByRole('button', { name: 'Back up to a folder' })).toBeNull();
  });

  test('saving to a directory on Android exports one file and shows a toast', async () => {
    const device = await renderBackupScreen();

    await pressButton('Back up to a folder');

    expect(device.fileExchange.exportFile).toHaveBeenCalledTimes(1);
    expect(screen.getByText('Backup saved')).toBeOnTheScreen();
  });

  test('cancelling the directory picker shows no toast and records no backup', async () => {
    const device = await renderBackupScreen();
    jest.spyOn(device.backupFiles, 'saveArchive').mockResolvedValue(false);

    await pressButton('Back up to a folder');

    expect(screen.queryByText('Backup saved')).toBeNull();
    expect(screen.getByLabelText('Last backup created, Never')).toBeVisible();
  });

  test('a failure shows an error and records no backup', async () => {
    const device = await renderBackupScreen();
    allowLoggedErrors(device);
    jest.spyOn(device.backupFiles, 'createArchive').mockRejectedValue(new Error('ENOSPC'));

    await pressButton('Back up and share');

    expect(screen.getByRole('header', { name: "Couldn't create the backup" })).toBeVisible();
    await pressButton('Close');
    expect(screen.getByLabelText('Last backup created, Never')).toBeVisible();
  });

  test('shows progress, disables the actions and blocks Back until it finishes', async () => {
    const device = await renderBackupScreen({ ddays: [buildDDay(buildPhoto())] });
    const { createArchive } = device.backupFiles;
    let resumeExport;
    device.backupFiles.createArchive = (...paths) =>
      new Promise((resolve) => (resumeExport = resolve)).then(() => createArchive(...paths));

    await pressButton('Back up and share');
    await pressButton('Back');

    expect(
      screen.getByRole('progressbar', { name: 'Creating the backup…' }),
    ).toHaveAccessibilityValue({ now: 50 });
    expect(screen.getAllByRole('button', { disabled: true })).toHaveLength(3);
    expect(screen.getByText('Please wait until this finishes.')).toBeOnTheScreen();

    act(() => resumeExport());
    await advanceTimers();
    expect(screen.queryByRole('progressbar')).toBeNull();
  });
});

describe('restore', () => {
  test('shows the added, updated and unchanged counts; Cancel changes nothing', async () => {
    const device = await renderBackupScreen({ ddays: buildDDays(['A', 'B', 'C']) });
    const expectedData = readStoredData(device);
    const ddays = [
      ...buildDDays(['A']),
      ...buildDDays(['B', 'C', 'D', 'E', 'F'], { updatedAt: LATER_TIMESTAMP }),
    ];

    await pickArchive(device, buildArchive({ ddays }));

    expect(screen.getByLabelText('D-days to add, 3')).toBeVisible();
    expect(screen.getByLabelText('D-days to update, 2')).toBeVisible();
    expect(screen.getByLabelText('D-days left as they are, 1')).toBeVisible();
    expect(screen.queryByText(/^Photos|settings are restored/)).toBeNull();
    await pressButton('Cancel');
    expect(readStoredData(device)).toEqual(expectedData);
    expect(screen.queryByText('Backup restored')).toBeNull();
  });

  test('cancelling the file picker enables the actions again', async () => {
    await pickArchive(await renderBackupScreen(), null);

    expect(screen.getByRole('button', { name: 'Restore from a file' })).toBeEnabled();
  });

  test('the summary on an empty device mentions a missing photo and the settings', async () => {
    const archive = buildArchive(
      { ddays: [buildDDay(buildPhoto())] },
      { 'photos/stored.jpg': null },
    );

    await pickArchive(await renderBackupScreen(), archive);

    expect(screen.getByLabelText('Photos missing from the file, 1')).toBeVisible();
    expect(screen.getByText(/without the missing photo.*settings are restored too/s)).toBeVisible();
  });

  test('recovering only a photo counts it, and requests no notification permission', async () => {
    const ddays = [buildDDay({ ...buildPhoto(), reminderOffsets: [0] })];
    const device = await renderBackupScreen({ ddays });
    device.fileStore.deleteFile('photos/stored.jpg');

    await pickArchive(device, buildArchive({ ddays }));
    expect(screen.getByLabelText('Photos to bring back, 1')).toBeVisible();
    await pressButton('Restore');

    expect(device.notificationScheduler.permission).toBe('requestable');
  });

  test('a backup without reminders requests no notification permission', async () => {
    const device = await renderBackupScreen();

    await pickAndRestore(device, buildArchive({ ddays: [buildDDay()] }));

    expect(device.notificationScheduler.permission).toBe('requestable');
  });

  test('a refused permission keeps the reminder choices, and offers the system settings', async () => {
    const ddays = [buildDDay({ reminderOffsets: [0, 7], remindOnMilestones: true })];
    const device = await renderBackupScreen();
    device.notificationScheduler.promptResult = 'blocked';

    await pickAndRestore(device, buildArchive({ ddays }));
    await pressButton('Allow notifications');

    expect(readStoredData(device).ddays).toEqual(ddays);
    expect(screen.getByText(/^Reminders are off/)).toBeVisible();
    expect(device.systemUi.openAppSettings).toHaveBeenCalledTimes(1);
  });

  test('a backup that sets Korean shows its toast in Korean', async () => {
    await pickAndRestore(
      await renderBackupScreen(),
      buildArchive({ settings: { language: 'ko' } }),
    );

    expect(screen.getByText(getTranslator('ko').t('backup.restored'))).toBeOnTheScreen();
  });

  test('a failed write shows an error, and a second attempt succeeds', async () => {
    const device = await renderBackupScreen();
    const archive = buildArchive({ ddays: [buildDDay()] });
    failDatabaseWrite(device);

    await pickAndRestore(device, archive);
    expect(screen.getByRole('alert')).toHaveTextContent(
      'Check that your phone has free space, then try again.',
    );
    await pressButton('Close');
    await pickAndRestore(device, archive);

    expect(readStoredData(device).ddays).toEqual([buildDDay()]);
  });

  test.each([
    ['notBackup', "This file isn't a Tillsince backup."],
    ['damaged', 'This file is damaged or incomplete.'],
    ['unreadableManifest', 'save it as valid JSON in UTF-8'],
    ['encrypted', 'This ZIP file has a password.'],
    ['severalBackups', 'This ZIP file holds more than one backup.'],
    ['newerVersion', 'made by a newer version of Tillsince'],
    ['unsafePath', '“../a.jpg” points outside the backup'],
    ['tooManyDDays', 'more than 50,000 D-days'],
    ['manifestTooLarge', 'larger than 100 MB'],
    ['photoTooLarge', 'larger than 30 MB'],
    ['lowSpace', 'Free up 20 MB'],
    ['invalidField', "The value of “settings.theme” in this backup isn't valid."],
    ['invalidDDay', "D-day number 2, “Mom's trip”, has an invalid value in “date”."],
  ])('a file with the problem %s shows "%s"', async (code, expectedText) => {
    const device = await renderBackupScreen();
    const { createFile } = BAD_BACKUP_CASES.find((badCase) => badCase.code === code);

    await pickArchive(device, createFile(device));

    expect(screen.getByRole('alert')).toHaveTextContent(expectedText, { exact: false });
    expect(screen.getByText("Your D-days haven't been changed.")).toBeVisible();
  });
});
