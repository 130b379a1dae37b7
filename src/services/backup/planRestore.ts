import { NO_PHOTO } from '../../constants/photo';
import type { DDay } from '../../types/dday';
import type { FramedPhoto, PhotoFields } from '../../types/photo';
import type { CountDefaults, Settings } from '../../types/settings';
import { getFramedPhoto } from '../../utils/ddayDraft';
import type { AppServices } from '../appServices';
import { listDDays } from '../database/ddayRepository';
import { readSettings } from '../database/settingsRepository';
import { allocatePhotoUri } from '../photos';
import type { PortableDDay } from './manifest';
import type { OpenedBackup } from './openBackup';

export interface RestoreSummary {
  addedCount: number;
  updatedCount: number;
  unchangedCount: number;
  /** Photos that return to D-days which otherwise stay unchanged. */
  recoveredPhotoCount: number;
  /** Photos that added or updated D-days name, and that neither the archive nor the phone has. */
  missingPhotoCount: number;
}

export interface RestorePlan {
  summary: RestoreSummary;
  ddaysToWrite: DDay[];
  /** The extracted file for each `photoUri` to create. */
  photosToMove: Map<string, string>;
  /** Files that updated D-days no longer name. */
  replacedPhotoUris: string[];
  /** Whether an added or updated D-day has a reminder. */
  hasReminders: boolean;
  /** Null keeps the phone's settings. */
  settings: Settings | null;
}

/**
 * Where the two sets of defaults differ, turns the backup's default into an override, so that the
 * count does not shift. For an existing D-day it only keeps an override that an earlier restore set.
 */
function convertDefaultsToOverrides(
  dday: PortableDDay,
  existing: DDay | undefined,
  backupDefaults: CountDefaults,
  phoneDefaults: CountDefaults,
): PortableDDay {
  function selectOverride<Value>(
    backupDefault: Value,
    phoneDefault: Value,
    existingOverride?: Value | null,
  ): Value | null {
    return backupDefault !== phoneDefault && (!existing || existingOverride === backupDefault)
      ? backupDefault
      : null;
  }
  return {
    ...dday,
    labelStyle:
      dday.labelStyle ??
      selectOverride(
        backupDefaults.defaultLabelStyle,
        phoneDefaults.defaultLabelStyle,
        existing?.labelStyle,
      ),
    countFromOne:
      dday.countFromOne ??
      selectOverride(
        backupDefaults.defaultCountFromOne,
        phoneDefaults.defaultCountFromOne,
        existing?.countFromOne,
      ),
  };
}

/** Merges `backup` with the phone's D-days by id, without writing anything. */
export function planRestore(services: AppServices, backup: OpenedBackup): RestorePlan {
  const phoneDDays = listDDays(services.database);
  const phoneSettings = readSettings(services.database);
  const phoneDDaysById = new Map(phoneDDays.map((dday) => [dday.id, dday]));
  const photoOwnerIds = new Map(phoneDDays.map((dday) => [dday.photoUri, dday.id]));
  const summary = {
    addedCount: 0,
    updatedCount: 0,
    unchangedCount: 0,
    recoveredPhotoCount: 0,
    missingPhotoCount: 0,
  };
  const plan: RestorePlan = {
    summary,
    ddaysToWrite: [],
    photosToMove: new Map(),
    replacedPhotoUris: [],
    hasReminders: false,
    settings: phoneDDays.length === 0 ? { ...phoneSettings, ...backup.settings } : null,
  };

  /** Plans the move of the photo of `dday`. Returns null when no file is available for it. */
  function planPhoto(dday: PortableDDay): FramedPhoto | null {
    const photo = getFramedPhoto(dday);
    if (!photo) return null;
    const ownerId = photoOwnerIds.get(photo.photoUri);
    if (ownerId === dday.id && services.photoStorage.hasPhoto(photo.photoUri)) return photo;

    const filePath = backup.photoPaths.get(photo.photoUri);
    if (!filePath) return null;
    // Two rows must not share a file, because deleting one row deletes the file.
    const photoUri =
      ownerId === undefined || ownerId === dday.id
        ? photo.photoUri
        : allocatePhotoUri(services, photo.photoUri.endsWith('.png') ? 'png' : 'jpg');
    plan.photosToMove.set(photoUri, filePath);
    return { ...photo, photoUri };
  }

  function planWrite(dday: PortableDDay, existing: DDay | undefined): void {
    let photo: PhotoFields | null = planPhoto(dday);
    if (!photo && dday.photoUri !== null) {
      summary.missingPhotoCount += 1;
      photo = (existing && getFramedPhoto(existing)) ?? NO_PHOTO;
    }
    if (existing?.photoUri && existing.photoUri !== photo?.photoUri) {
      plan.replacedPhotoUris.push(existing.photoUri);
    }
    plan.hasReminders ||= dday.reminderOffsets.length > 0;
    plan.ddaysToWrite.push({
      ...convertDefaultsToOverrides(
        dday,
        existing,
        backup.settings,
        plan.settings ?? phoneSettings,
      ),
      ...photo,
      sourceEventId: existing?.sourceEventId ?? null,
    });
  }

  function planPhotoRecovery(dday: PortableDDay, existing: DDay): void {
    // An earlier restore from an incomplete archive leaves the same version without its photo.
    const wasRestoredWithoutPhoto =
      existing.photoUri === null && existing.updatedAt === dday.updatedAt;
    const photo = planPhoto(wasRestoredWithoutPhoto ? dday : existing);
    if (!photo || !plan.photosToMove.has(photo.photoUri)) return;
    summary.recoveredPhotoCount += 1;
    plan.ddaysToWrite.push({ ...existing, ...photo });
  }

  for (const dday of backup.ddays) {
    const existing = phoneDDaysById.get(dday.id);
    if (existing && existing.updatedAt >= dday.updatedAt) {
      summary.unchangedCount += 1;
      planPhotoRecovery(dday, existing);
    } else {
      summary[existing ? 'updatedCount' : 'addedCount'] += 1;
      planWrite(dday, existing);
    }
  }
  return plan;
}
