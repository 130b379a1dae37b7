import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildDDay, buildDDays, buildPhoto } from '../../support/builders';
import { advanceTimers, mountApp, renderApp } from '../../support/renderApp';
import { dropRow } from '../../support/screenActions';
import { allowLoggedErrors, createTestDevice, failDatabaseWrite } from '../../support/testDevice';
import { getRowTitles, pressButton } from '../../support/userActions';

function throwIoError() {
  throw new Error('disk I/O error');
}

describe('error pages', () => {
  let device;

  beforeEach(async () => {
    device = await createTestDevice({ ddays: [buildDDay(buildPhoto())] });
    allowLoggedErrors(device);
  });

  test('a database that does not open replaces the splash screen with an error, and keeps the photos', async () => {
    device.openDatabase.mockImplementation(throwIoError);

    await mountApp(device);

    expect(screen.getByRole('header', { name: "Couldn't open your D-days" })).toBeVisible();
    expect(device.systemUi.hideSplashScreen).toHaveBeenCalled();
    expect(device.photoStorage.listPhotoUris()).toEqual(['photos/stored.jpg']);
  });

  test('Retry shows the List once the database opens', async () => {
    device.openDatabase.mockImplementationOnce(throwIoError);
    await mountApp(device);

    await pressButton('Retry');

    expect(getRowTitles()).toEqual(['Exam']);
  });

  test('a database with a newer version asks for an update, and is left unchanged', async () => {
    device.database.executeScript('PRAGMA user_version = 99');

    await mountApp(device);
    await pressButton('Retry');

    expect(screen.getByText(/saved by a newer version/)).toBeVisible();
    expect(
      device.database.queryRows('SELECT title, user_version FROM DDay, pragma_user_version'),
    ).toEqual([{ title: 'Exam', user_version: 99 }]);
  });

  test('a render error shows an error page, whose Retry returns to the List', async () => {
    console.error.mockImplementation(() => {});
    const hasPhotoSpy = jest
      .spyOn(device.photoStorage, 'hasPhoto')
      .mockImplementation(throwIoError);
    await mountApp(device);
    expect(screen.getByRole('header', { name: 'Something went wrong' })).toBeVisible();

    hasPhotoSpy.mockRestore();
    await pressButton('Retry');

    expect(getRowTitles()).toEqual(['Exam']);
  });
});

describe('a toast', () => {
  let device;

  function showWriteError() {
    failDatabaseWrite(device);
    return dropRow(0, 1);
  }

  beforeEach(async () => {
    device = await renderApp({ ddays: buildDDays(['A', 'B']) });
  });

  test('is announced each time, also with the same message', async () => {
    AccessibilityInfo.announceForAccessibility.mockClear();

    await showWriteError();
    await showWriteError();

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
      ["Couldn't save"],
      ["Couldn't save"],
    ]);
  });

  test('disappears four seconds after it was last shown', async () => {
    await showWriteError();
    await advanceTimers(3000);
    await showWriteError();

    await advanceTimers(3999);
    expect(screen.getByRole('alert')).toBeVisible();
    await advanceTimers(1);
    expect(screen.queryByRole('alert')).toBeNull();
  });
});
