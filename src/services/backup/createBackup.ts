import appIdentity from '../../constants/appIdentity.json';
import { EXPORT_DIRECTORY, MANIFEST_FILE_NAME } from '../../constants/backup';
import type { Clock } from '../../types/device';
import { getLocalTime, getTimestamp, getToday } from '../../utils/localDate';
import type { AppServices } from '../appServices';
import { listDDays } from '../database/ddayRepository';
import { readSettings } from '../database/settingsRepository';
import { findAvailablePhoto } from '../photos';
import { serializeManifest } from './manifest';
import { prepareTemporaryDirectory } from './temporaryDirectories';

const STAGING_DIRECTORY = `${EXPORT_DIRECTORY}/staging`;

export type ProgressListener = (completedFraction: number) => void;

/** The name has the time, to the second, because a copy to a directory fails on an existing name. */
function createArchiveName(clock: Clock): string {
  const hourAndMinute = getLocalTime(clock.getEpochMs(), clock.getTimeZone()).replace(':', '');
  const second = getTimestamp(clock).slice(17, 19);
  return `${appIdentity.name}-${getToday(clock)}-${hourAndMinute}${second}.zip`;
}

/**
 * Writes a backup archive and returns its path. The archive stays until the next backup or the next
 * start, because the app that receives it may still be reading after the share sheet closes.
 */
export async function createBackup(
  services: AppServices,
  onProgress: ProgressListener,
): Promise<string> {
  const { backupFiles, clock, database, photoStorage } = services;
  const ddays = listDDays(database);
  const photos = ddays.flatMap((dday) => findAvailablePhoto(photoStorage, dday) ?? []);
  const archivePath = `${EXPORT_DIRECTORY}/${createArchiveName(clock)}`;

  prepareTemporaryDirectory(services, EXPORT_DIRECTORY);
  try {
    const manifestText = serializeManifest(ddays, readSettings(database), getTimestamp(clock));
    backupFiles.writeText(`${STAGING_DIRECTORY}/${MANIFEST_FILE_NAME}`, manifestText);
    for (const [index, { photoUri }] of photos.entries()) {
      await backupFiles.copyFromPhotos(photoUri, `${STAGING_DIRECTORY}/${photoUri}`);
      // Copying is the first half of the work, and compressing is the second.
      onProgress((index + 1) / photos.length / 2);
    }
    await backupFiles.createArchive(STAGING_DIRECTORY, archivePath);
    backupFiles.deleteDirectory(STAGING_DIRECTORY);
    onProgress(1);
    return archivePath;
  } catch (error) {
    backupFiles.deleteDirectory(EXPORT_DIRECTORY);
    throw error;
  }
}
