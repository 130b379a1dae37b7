import { screen } from '@testing-library/react-native';

import { listDDays } from '../../src/services/database/ddayRepository';
import { getPhotoPlacement, pickPhoto } from '../support/photoActions';
import { restartApp } from '../support/renderApp';
import { getButton, openEditor, openEmptyEditor } from '../support/screenActions';
import { allowLoggedErrors, createPickedPhoto, failDatabaseWrite } from '../support/testDevice';
import { enterText, getRowTitles, pressButton } from '../support/userActions';

/** Opens a picker that never returns to this process. */
function openPicker(device, buttonName = 'Add photo') {
  device.photoPicker.pickPhoto.mockReturnValueOnce(new Promise(() => {}));
  return pressButton(buttonName);
}

describe('after the process ends while the picker is open, the next start', () => {
  let device;

  beforeEach(async () => {
    device = await openEditor();
    enterText('Name', 'Final');
    await openPicker(device);
  });

  test('frames the pending photo, and saves it with the form to the same D-day', async () => {
    device.photoPicker.getPendingPhoto.mockResolvedValueOnce(createPickedPhoto(device));

    await restartApp(device);
    await pressButton('Done');
    await pressButton('Save');

    expect(listDDays(device.database)).toMatchObject([
      { id: 'exam', title: 'Final', photoWidth: 2048 },
    ]);
    expect(screen.getByTestId('framed-image')).toBeVisible();
  });

  test('restores the form once when there is no pending photo', async () => {
    await restartApp(device);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Final');

    await restartApp(device);
    expect(getRowTitles()).toEqual(['Exam']);
  });

  test('restores the form when getPendingPhoto rejects', async () => {
    allowLoggedErrors(device);
    device.photoPicker.getPendingPhoto.mockRejectedValueOnce(new Error('Failed to read a file'));

    await restartApp(device);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Final');
  });

  test('shows the List when an hour has passed', async () => {
    device.clock.setInstant('2027-01-07T13:00:00Z');

    await restartApp(device);

    expect(getRowTitles()).toEqual(['Exam']);
  });
});

test('a restored form keeps the file and the framing of its unsaved photo', async () => {
  const device = await openEmptyEditor();
  await pickPhoto(device, 'Add photo');
  await pressButton('Zoom in');
  await pressButton('Done');
  await openPicker(device, 'Replace');

  await restartApp(device);

  expect(getPhotoPlacement().width).toBe(125);
  expect(device.photoStorage.listPhotoUris()).toHaveLength(1);
});

test('a pick that has ended leaves no form to restore', async () => {
  const device = await openEditor();
  await pressButton('Add photo');

  await restartApp(device);

  expect(getRowTitles()).toEqual(['Exam']);
});

test('a pick reaches the Framer even if storing the form fails', async () => {
  const device = await openEditor();
  failDatabaseWrite(device);

  await pickPhoto(device, 'Add photo');

  expect(getButton('Reset')).toBeVisible();
});
