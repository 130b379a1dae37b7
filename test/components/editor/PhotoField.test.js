import { screen } from '@testing-library/react-native';

import { listDDays } from '../../../src/services/database/ddayRepository';
import { buildDDay, buildPhoto } from '../../support/builders';
import { getPhotoPlacement, pickPhoto } from '../../support/photoActions';
import { advanceTimers, mountApp } from '../../support/renderApp';
import { getButton, openEditor } from '../../support/screenActions';
import {
  allowLoggedErrors,
  createPickedPhoto,
  createTestDevice,
  failDatabaseWrite,
  PICKED_PHOTO_PATH,
} from '../../support/testDevice';
import { pressButton } from '../../support/userActions';

let device;

async function pickAndFramePhoto(buttonName, photoOptions) {
  await pickPhoto(device, buttonName, photoOptions);
  await pressButton('Done');
}

/** Also checks that the row's photo is the only photo file, and that the picker's copy is gone. */
function expectStoredPhoto(expectedFields) {
  const [dday] = listDDays(device.database);
  expect(dday).toMatchObject(expectedFields);
  expect(device.photoStorage.listPhotoUris()).toEqual(dday.photoUri ? [dday.photoUri] : []);
  expect(device.fileStore.hasFile(PICKED_PHOTO_PATH)).toBe(false);
}

describe('a D-day without a photo', () => {
  /** Returns a function that makes the picker return a photo. */
  async function startPendingPick() {
    let resolvePick;
    device.photoPicker.pickPhoto.mockReturnValueOnce(
      new Promise((resolve) => (resolvePick = resolve)),
    );
    await pressButton('Add photo');
    return () => {
      resolvePick(createPickedPhoto(device));
      return advanceTimers();
    };
  }

  beforeEach(async () => {
    device = await openEditor();
  });

  test('stores a 2048 px copy of a 4000 px photo under a relative path', async () => {
    await pickAndFramePhoto('Add photo');
    await pressButton('Save');

    expectStoredPhoto({ photoUri: expect.stringMatching(/^photos\/.+\.jpg$/), photoWidth: 2048 });
  });

  test('shows progress and disables Save until the pick ends', async () => {
    await startPendingPick();

    expect(screen.getByText('Preparing the photo')).toBeVisible();
    expect(getButton('Save')).toBeDisabled();
  });

  test('keeps no copy of a photo that arrives after the Editor has closed', async () => {
    const finishPick = await startPendingPick();

    await pressButton('Cancel');
    await finishPick();

    expect(getButton('Edit')).toBeVisible();
    expectStoredPhoto({ photoUri: null });
  });
});

describe('a D-day with a photo at scale 2', () => {
  const STORED_PHOTO = buildPhoto({ frameScale: 2 });

  beforeEach(async () => {
    device = await openEditor(STORED_PHOTO);
  });

  test('is unchanged by a cancelled pick', async () => {
    await pressButton('Replace');
    await pressButton('Save');

    expectStoredPhoto(STORED_PHOTO);
  });

  test('is unchanged by an unreadable image, which shows a toast', async () => {
    allowLoggedErrors(device);
    device.photoPicker.pickPhoto.mockResolvedValueOnce(createPickedPhoto(device));
    device.fileStore.writeFile(PICKED_PHOTO_PATH, new Uint8Array([0]));

    await pressButton('Replace');
    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn't read that photo/);
    await pressButton('Save');

    expectStoredPhoto(STORED_PHOTO);
  });

  test('keeps only the last of two replacements, with default framing', async () => {
    await pickPhoto(device, 'Replace');
    await pressButton('Zoom in');
    await pressButton('Done');
    await pickPhoto(device, 'Replace', { width: 600, height: 800 });
    await pressButton('Cancel');
    await pressButton('Save');

    expectStoredPhoto({ photoWidth: 600, photoHeight: 800, frameScale: 1 });
  });

  test('loses its photo file on Remove and Save', async () => {
    await pressButton('Remove');
    await pressButton('Save');

    expectStoredPhoto({ photoUri: null, frameScale: 1 });
  });

  test.each([
    ['replacement', () => pickAndFramePhoto('Replace')],
    ['removal', () => pressButton('Remove')],
  ])('is unchanged by a discarded %s', async (_change, changePhoto) => {
    await changePhoto();

    await pressButton('Cancel');

    expect(device.dialogs.confirmDestructiveAction).toHaveBeenCalledTimes(1);
    expectStoredPhoto(STORED_PHOTO);
  });

  test('keeps both files when the write fails, and stores the new one on a retry', async () => {
    await pickAndFramePhoto('Replace');

    failDatabaseWrite(device);
    await pressButton('Save');
    expect(device.photoStorage.listPhotoUris()).toHaveLength(2);

    await pressButton('Save');
    expectStoredPhoto({ photoWidth: 2048 });
  });
});

describe('a D-day whose photo file is missing', () => {
  beforeEach(async () => {
    device = await createTestDevice({ ddays: [buildDDay(buildPhoto())] });
    device.fileStore.deleteFile('photos/stored.jpg');
    await mountApp(device);
    await pressButton(/^Exam,/);
  });

  test('shows a placeholder, and no image in Detail or the List', () => {
    expect(screen.getByText(/^This photo is missing/)).toBeVisible();
    expect(screen.queryByTestId('framed-image', { includeHiddenElements: true })).toBeNull();
  });

  test('gets a new photo through Adjust in Detail', async () => {
    await pickAndFramePhoto('Adjust');
    await pressButton('Save');

    expect(getPhotoPlacement()).toEqual({ left: 0, top: 0, width: 100 });
    expectStoredPhoto({ photoWidth: 2048 });
  });

  test('loses the placeholder through Remove in the Editor', async () => {
    await pressButton('Edit');
    await pressButton('Remove');
    await pressButton('Save');

    expectStoredPhoto({ photoUri: null });
  });
});
