import * as v from '@badrap/valita';

import { BACKUP_FORMAT, BACKUP_VERSION, MAX_BACKUP_DDAY_COUNT } from '../../constants/backup';
import { MAX_TITLE_LENGTH } from '../../constants/limits';
import type { DDay } from '../../types/dday';
import type { Settings } from '../../types/settings';
import {
  ddayDraftSchema,
  idSchema,
  portableSettingsSchema,
  STRIP_UNKNOWN_KEYS,
  timestampSchema,
} from '../../utils/schemas';
import { truncateGraphemes } from '../../utils/text';
import { BackupError } from './backupError';

export type PortableDDay = Omit<DDay, 'sourceEventId'>;

export interface Manifest {
  settings: Omit<Settings, 'lastBackupAt'>;
  /** In list order. */
  ddays: PortableDDay[];
}

const headerSchema = v.object({
  format: v.literal(BACKUP_FORMAT),
  version: v.unknown().optional(),
});

const bodySchema = v.object({
  version: v.literal(BACKUP_VERSION),
  settings: portableSettingsSchema,
  ddays: v.array(v.unknown()),
});

const ddaySchema = ddayDraftSchema
  .extend({ id: idSchema, createdAt: timestampSchema, updatedAt: timestampSchema })
  .assert((dday) => (dday.photoUri === null) === (dday.photoWidth === null), {
    path: ['photoWidth'],
  })
  .assert((dday) => (dday.photoUri === null) === (dday.photoHeight === null), {
    path: ['photoHeight'],
  });

export function serializeManifest(
  ddays: readonly DDay[],
  settings: Settings,
  createdAt: string,
): string {
  const manifest: Manifest = {
    settings: portableSettingsSchema.parse(settings, STRIP_UNKNOWN_KEYS),
    ddays: ddays.map(({ sourceEventId, ...portableDDay }) => portableDDay),
  };
  return JSON.stringify(
    { format: BACKUP_FORMAT, version: BACKUP_VERSION, createdAt, ...manifest },
    null,
    2,
  );
}

function decodeJson(bytes: Uint8Array): unknown {
  try {
    // TextDecoder removes a byte order mark.
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (error) {
    throw new BackupError({ code: 'unreadableManifest' }, error);
  }
}

function createDDayError(input: unknown, index: number, field: string): BackupError {
  const result = v.object({ title: v.string() }).try(input, STRIP_UNKNOWN_KEYS);
  const title = result.ok ? truncateGraphemes(result.value.title, MAX_TITLE_LENGTH) : '';
  return new BackupError({ code: 'invalidDDay', position: index + 1, title, field });
}

function parseDDays(inputs: readonly unknown[]): PortableDDay[] {
  const ids = new Set<string>();
  const photoUris = new Set<string | null>();
  return inputs.map((input, index) => {
    const result = ddaySchema.try(input, STRIP_UNKNOWN_KEYS);
    if (!result.ok) throw createDDayError(input, index, result.issues[0].path.join('.') || 'ddays');

    const { id, photoUri } = result.value;
    if (ids.has(id)) throw createDDayError(input, index, 'id');
    if (photoUri !== null && photoUris.has(photoUri))
      throw createDDayError(input, index, 'photoUri');
    ids.add(id);
    photoUris.add(photoUri);
    return result.value;
  });
}

/** Throws a BackupError that names the first problem in the manifest. */
export function parseManifest(bytes: Uint8Array): Manifest {
  const json = decodeJson(bytes);
  const header = headerSchema.try(json, STRIP_UNKNOWN_KEYS);
  if (!header.ok) throw new BackupError({ code: 'notBackup' });
  if (typeof header.value.version === 'number' && header.value.version > BACKUP_VERSION)
    throw new BackupError({ code: 'newerVersion' });

  const body = bodySchema.try(json, STRIP_UNKNOWN_KEYS);
  if (!body.ok)
    throw new BackupError({ code: 'invalidField', field: body.issues[0].path.join('.') });
  if (body.value.ddays.length > MAX_BACKUP_DDAY_COUNT) {
    throw new BackupError({ code: 'tooManyDDays', limit: MAX_BACKUP_DDAY_COUNT });
  }
  return { settings: body.value.settings, ddays: parseDDays(body.value.ddays) };
}
