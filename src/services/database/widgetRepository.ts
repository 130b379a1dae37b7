import type { SqlDatabase } from '../../types/database';
import type { WidgetConfig } from '../../types/widget';
import { formatPlaceholders, formatUpsertAssignments } from './sqlText';

const COLUMNS: readonly (keyof WidgetConfig)[] = [
  'widgetId',
  'ddayId',
  'layout',
  'textColor',
  'textSize',
  'bgColor',
  'bgOpacity',
  'textPosX',
  'textPosY',
  'updatedAt',
];

/** Returns the configurations in the order in which they were first saved. */
export function listWidgetConfigs(database: SqlDatabase): WidgetConfig[] {
  return database.queryRows(
    `SELECT ${COLUMNS.join(', ')} FROM WidgetConfig ORDER BY creationOrder`,
  );
}

export function findWidgetConfig(database: SqlDatabase, widgetId: string): WidgetConfig | null {
  return listWidgetConfigs(database).find((config) => config.widgetId === widgetId) ?? null;
}

export function upsertWidgetConfig(database: SqlDatabase, config: WidgetConfig): void {
  database.runStatement(
    `INSERT INTO WidgetConfig (${COLUMNS.join(', ')}) VALUES (${formatPlaceholders(COLUMNS)})
     ON CONFLICT (widgetId) DO UPDATE SET ${formatUpsertAssignments(COLUMNS)}`,
    COLUMNS.map((column) => config[column]),
  );
}

export function deleteWidgetConfig(database: SqlDatabase, widgetId: string): void {
  database.runStatement('DELETE FROM WidgetConfig WHERE widgetId = ?', [widgetId]);
}

export function isDDayOnWidget(database: SqlDatabase, ddayId: string): boolean {
  return listWidgetConfigs(database).some((config) => config.ddayId === ddayId);
}
