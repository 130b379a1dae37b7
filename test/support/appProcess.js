import { getAppServices } from '../../src/services/appServices';
import { listWidgetConfigs } from '../../src/services/database/widgetRepository';
import { getAppStore } from '../../src/store/appStore';
import { deleteStaleFiles, synchronizeWithSystem } from '../../src/store/maintenanceThunks';
import { readState } from '../../src/store/state';
import { TEMPORARY_DIRECTORY } from '../fakes/backupFiles';
import { createTestDevice, restartProcess } from './testDevice';

/** Starts the services and the store in a new process, without UI, and runs start-up maintenance. */
export async function startProcess(device) {
  const services = getAppServices(restartProcess(device));
  const { dispatch, getState, subscribe } = getAppStore(services);
  dispatch(deleteStaleFiles());
  await dispatch(synchronizeWithSystem());
  return { device, services, dispatch, getState, subscribe };
}

/** Takes the options of `createTestDevice`. */
export async function createProcess(options) {
  return startProcess(await createTestDevice(options));
}

/** Resolves when the widget and reminder updates that are already queued have finished. */
export async function waitForQueuedTasks({ services }) {
  await services.enqueueWidgetTask(async () => {});
  await services.enqueueReminderTask(async () => {});
}

/** Returns the content of each photo file, keyed by `photoUri`, with one character for each byte. */
export function readPhotoFiles({ photoStorage, fileStore }) {
  return Object.fromEntries(
    photoStorage
      .listPhotoUris()
      .map((photoUri) => [photoUri, Buffer.from(fileStore.readFile(photoUri)).toString('latin1')]),
  );
}

/** Returns the committed rows and the photo files. */
export function readStoredData(device) {
  return {
    ...readState(device.database),
    widgets: listWidgetConfigs(device.database),
    photoFiles: readPhotoFiles(device),
  };
}

export function listTemporaryPaths({ fileStore }) {
  return fileStore.listPaths(TEMPORARY_DIRECTORY);
}

export function listIds(ddays) {
  return ddays.map((dday) => dday.id);
}
