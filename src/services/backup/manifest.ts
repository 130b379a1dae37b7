import * as v from 'valibot';

import { BACKUP_FORMAT, BACKUP_VERSION, MAX_BACKUP_DDAY_COUNT } from '../../constants/backup';
import { MAX_TITLE_LENGTH } from '../../constants/limits';
import type { DDay } from '../../types/dday';
import type { Settings } from '../../types/settings';
import { isSupportedDate } from '../../utils/localDate';
import { ddayDraftSchema, idSchema, portableSettingsSchema } from '../../utils/schemas';
import { truncateGraphemes } from '../../utils/text';
import { BackupError } from './backupError';

export type PortableDDay = Omit<DDay, 'sourceEventId'>;

export interface Manifest {
  settings: Omit<Settings, 'lastBackupAt'>;
  /** In list order. */
  ddays: PortableDDay[];
}

const timestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  // isoTimestamp accepts February 30, which Date converts to a day in March.
  v.check((timestamp) => isSupportedDate(timestamp.slice(0, 10))),
  v.toDate(),
  v.transform((instant) => instant.toISOString()),
);

const headerSchema = v.object({
  format: v.literal(BACKUP_FORMAT),
  version: v.optional(v.unknown()),
});

const bodySchema = v.object({
  version: v.literal(BACKUP_VERSION),
  settings: portableSettingsSchema,
  ddays: v.array(v.unknown()),
});

const ddaySchema = v.pipe(
  v.object({
    id: idSchema,
    ...ddayDraftSchema.entries,
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  }),
  v.forward(
    v.check(({ photoUri, photoWidth }) => (photoUri === null) === (photoWidth === null)),
    ['photoWidth'],
  ),
  v.forward(
    v.check(({ photoUri, photoHeight }) => (photoUri === null) === (photoHeight === null)),
    ['photoHeight'],
  ),
);

export function serializeManifest(
  ddays: readonly DDay[],
  settings: Settings,
  createdAt: string,
): string {
  const manifest: Manifest = {
    settings: v.parse(portableSettingsSchema, settings),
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
  const title = v.is(v.object({ title: v.string() }), input)
    ? truncateGraphemes(input.title, MAX_TITLE_LENGTH)
    : '';
  return new BackupError({ code: 'invalidDDay', position: index + 1, title, field });
}

function parseDDays(inputs: readonly unknown[]): PortableDDay[] {
  const ids = new Set<string>();
  const photoUris = new Set<string | null>();
  return inputs.map((input, index) => {
    const result = v.safeParse(ddaySchema, input, { abortEarly: true });
    if (!result.success)
      throw createDDayError(input, index, v.getDotPath(result.issues[0]) ?? 'ddays');

    const { id, photoUri } = result.output;
    if (ids.has(id)) throw createDDayError(input, index, 'id');
    if (photoUri !== null && photoUris.has(photoUri))
      throw createDDayError(input, index, 'photoUri');
    ids.add(id);
    photoUris.add(photoUri);
    return result.output;
  });
}

/** Throws a BackupError that names the first problem in the manifest. */
export function parseManifest(bytes: Uint8Array): Manifest {
  const json = decodeJson(bytes);
  if (!v.is(headerSchema, json)) throw new BackupError({ code: 'notBackup' });
  if (typeof json.version === 'number' && json.version > BACKUP_VERSION)
    throw new BackupError({ code: 'newerVersion' });

  const body = v.safeParse(bodySchema, json, { abortEarly: true });
  if (!body.success)
    throw new BackupError({ code: 'invalidField', field: v.getDotPath(body.issues[0]) ?? '' });
  if (body.output.ddays.length > MAX_BACKUP_DDAY_COUNT) {
    throw new BackupError({ code: 'tooManyDDays', limit: MAX_BACKUP_DDAY_COUNT });
  }
  return { settings: body.output.settings, ddays: parseDDays(body.output.ddays) };
}
