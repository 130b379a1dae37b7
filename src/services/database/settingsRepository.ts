import type { SqlDatabase } from '../../types/database';
import type { Settings } from '../../types/settings';
import { formatPlaceholders } from './sqlText';

interface SettingsRow extends Omit<Settings, 'defaultCountFromOne'> {
  defaultCountFromOne: number;
}

const COLUMNS: readonly (keyof SettingsRow)[] = [
  'theme',
  'language',
  'defaultLabelStyle',
  'defaultCountFromOne',
  'sortMode',
  'reminderTime',
  'lastBackupAt',
];

export function readSettings(database: SqlDatabase): Settings {
  const [row] = database.queryRows<SettingsRow>(`SELECT ${COLUMNS.join(', ')} FROM Settings`);
  return { ...row, defaultCountFromOne: Boolean(row.defaultCountFromOne) };
}

export function writeSettings(database: SqlDatabase, settings: Settings): void {
  const row: SettingsRow = {
    ...settings,
    defaultCountFromOne: Number(settings.defaultCountFromOne),
  };
  database.runStatement(
    `UPDATE Settings SET (${COLUMNS.join(', ')}) = (${formatPlaceholders(COLUMNS)})`,
    COLUMNS.map((column) => row[column]),
  );
}
