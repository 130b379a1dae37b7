import type { SqlDatabase, SqlValue } from '../../types/database';
import type { DDay } from '../../types/dday';
import { formatPlaceholders, formatUpsertAssignments } from './sqlText';

interface DDayRow extends Omit<DDay, 'countFromOne' | 'reminderOffsets' | 'remindOnMilestones'> {
  countFromOne: number | null;
  reminderOffsets: string;
  remindOnMilestones: number;
}

const COLUMNS: readonly (keyof DDayRow)[] = [
  'id',
  'title',
  'date',
  'note',
  'photoUri',
  'photoWidth',
  'photoHeight',
  'frameScale',
  'frameOffsetX',
  'frameOffsetY',
  'labelStyle',
  'countFromOne',
  'countUnit',
  'repeatRule',
  'calendarSystem',
  'reminderOffsets',
  'remindOnMilestones',
  'sourceEventId',
  'createdAt',
  'updatedAt',
];

const SELECT_SQL = `SELECT ${COLUMNS.join(', ')} FROM DDay`;

const NEW_SORT_ORDER_SQL = {
  top: 'SELECT COALESCE(MIN(sortOrder), 1) - 1 FROM DDay',
  bottom: 'SELECT COALESCE(MAX(sortOrder), -1) + 1 FROM DDay',
};

function deserializeDDay(row: DDayRow): DDay {
  return {
    ...row,
    countFromOne: row.countFromOne === null ? null : Boolean(row.countFromOne),
    reminderOffsets: JSON.parse(row.reminderOffsets),
    remindOnMilestones: Boolean(row.remindOnMilestones),
  };
}

function serializeDDay(dday: DDay): SqlValue[] {
  const row: DDayRow = {
    ...dday,
    countFromOne: dday.countFromOne === null ? null : Number(dday.countFromOne),
    reminderOffsets: JSON.stringify(dday.reminderOffsets),
    remindOnMilestones: Number(dday.remindOnMilestones),
  };
  return COLUMNS.map((column) => row[column]);
}

export function listDDays(database: SqlDatabase): DDay[] {
  return database.queryRows<DDayRow>(`${SELECT_SQL} ORDER BY sortOrder`).map(deserializeDDay);
}

export function findDDay(database: SqlDatabase, id: string | null): DDay | null {
  const [row] = database.queryRows<DDayRow>(`${SELECT_SQL} WHERE id = ?`, [id]);
  return row ? deserializeDDay(row) : null;
}

/**
 * Updates the rows that exist, and inserts the others at `position` in the order of `ddays`.
 * More than one D-day needs a transaction around the call.
 */
export function upsertDDays(
  database: SqlDatabase,
  ddays: readonly DDay[],
  position: 'top' | 'bottom',
): void {
  const parameterRows = ddays.map(serializeDDay);
  database.runBatch(
    `INSERT INTO DDay (${COLUMNS.join(', ')}, sortOrder)
     VALUES (${formatPlaceholders(COLUMNS)}, (${NEW_SORT_ORDER_SQL[position]}))
     ON CONFLICT (id) DO UPDATE SET ${formatUpsertAssignments(COLUMNS.filter((column) => column !== 'id'))}`,
    position === 'top' ? parameterRows.reverse() : parameterRows,
  );
}

export function deleteDDayRow(database: SqlDatabase, id: string): void {
  database.runStatement('DELETE FROM DDay WHERE id = ?', [id]);
}

/** Sets each row's `sortOrder` to its index in `orderedIds`, in one statement. */
export function updateSortOrder(database: SqlDatabase, orderedIds: readonly string[]): void {
  database.runStatement(
    `UPDATE DDay SET sortOrder = ordered.key FROM json_each(?) AS ordered
     WHERE DDay.id = ordered.value AND DDay.sortOrder <> ordered.key`,
    [JSON.stringify(orderedIds)],
  );
}
