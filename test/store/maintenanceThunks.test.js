import { importPhoto } from '../../src/services/photos';
import { deleteStaleFiles } from '../../src/store/maintenanceThunks';
import { createProcess, listTemporaryPaths, startProcess } from '../support/appProcess';
import { buildArchive, exportArchive, restoreArchive } from '../support/backupArchives';
import { buildDDay, buildPhoto } from '../support/builders';
import { failNextCall } from '../support/headlessApp';
import { createPickedPhoto } from '../support/testDevice';

async function createProcessWithUnsavedPhoto() {
  const app = await createProcess({ ddays: [buildDDay(buildPhoto())] });
  await importPhoto(app.services, createPickedPhoto(app.device));
  return app;
}

test('deleteStaleFiles keeps an unsaved photo of the current process', async () => {
  const { device, dispatch } = await createProcessWithUnsavedPhoto();

  dispatch(deleteStaleFiles());

  expect(device.photoStorage.listPhotoUris()).toHaveLength(2);
});

test('the next start deletes an unsaved photo and keeps a saved one', async () => {
  const { device } = await createProcessWithUnsavedPhoto();

  await startProcess(device);

  expect(device.photoStorage.listPhotoUris()).toEqual(['photos/stored.jpg']);
});

test('deleteStaleFiles deletes temporary backup files even when listPhotoUris throws', async () => {
  const { device, dispatch } = await createProcess();
  device.backupFiles.writeText('export/backup.zip', 'content');
  device.backupFiles.writeText('restore/backup.zip', 'content');
  failNextCall(device, device.photoStorage, 'listPhotoUris');

  dispatch(deleteStaleFiles());

  expect(listTemporaryPaths(device)).toEqual([]);
});

test('deleteStaleFiles keeps the archive that the current process exported', async () => {
  const app = await createProcess();
  await exportArchive(app);

  app.dispatch(deleteStaleFiles());

  expect(listTemporaryPaths(app.device)).toHaveLength(1);
});

test('deleteStaleFiles during a restore keeps its extracted photos', async () => {
  const app = await createProcess();

  await restoreArchive(app, buildArchive({ ddays: [buildDDay(buildPhoto())] }), {
    confirmPlan: async () => {
      app.dispatch(deleteStaleFiles());
      return true;
    },
  });

  expect(app.device.photoStorage.listPhotoUris()).toEqual(['photos/stored.jpg']);
});
