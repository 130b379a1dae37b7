import { migrateDatabase, NewerDatabaseError } from '../../../src/services/database/migrations';
import { readState } from '../../../src/store/state';
import { buildDDay, buildPhoto, buildWidgetConfig } from '../../support/builders';
import { createTestDevice } from '../../support/testDevice';

function readSchema(database) {
  return {
    version: database.queryRows('PRAGMA user_version')[0].user_version,
    tableNames: database
      .queryRows("SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name")
      .map((table) => table.name),
  };
}

test('a new database gets version 1 and every table', async () => {
  const { database } = await createTestDevice();

  migrateDatabase(database);

  expect(readSchema(database)).toEqual({
    version: 1,
    tableNames: ['DDay', 'PendingDraft', 'ScheduledReminder', 'Settings', 'WidgetConfig'],
  });
});

test('a new database has no D-days and the default settings', async () => {
  const { database } = await createTestDevice();

  migrateDatabase(database);

  expect(readState(database)).toEqual({
    ddays: [],
    settings: {
      theme: 'system',
      language: 'system',
      defaultLabelStyle: 'dday',
      defaultCountFromOne: false,
      sortMode: 'manual',
      reminderTime: '09:00',
      lastBackupAt: null,
    },
  });
});

test('a current database keeps its rows', async () => {
  const contents = { ddays: [buildDDay()], settings: { theme: 'dark' } };
  const { database } = await createTestDevice(contents);

  migrateDatabase(database);

  expect(readState(database)).toMatchObject(contents);
});

test('a newer database throws NewerDatabaseError and is not modified', async () => {
  const { database } = await createTestDevice();
  database.executeScript('CREATE TABLE Future (id TEXT); PRAGMA user_version = 2');

  expect(() => migrateDatabase(database)).toThrow(NewerDatabaseError);

  expect(readSchema(database)).toEqual({ version: 2, tableNames: ['Future'] });
});

test('a migration that fails at its last statement rolls back', async () => {
  const { database } = await createTestDevice();
  database.executeScript('CREATE TABLE ScheduledReminder (id TEXT)');

  expect(() => migrateDatabase(database)).toThrow('table ScheduledReminder already exists');

  expect(readSchema(database)).toEqual({ version: 0, tableNames: ['ScheduledReminder'] });
});

describe('constraints', () => {
  async function executeOnSeededDatabase(sql) {
    const { database } = await createTestDevice({
      ddays: [buildDDay(buildPhoto())],
      widgets: [buildWidgetConfig()],
    });
    database.executeScript(sql);
  }

  test.each([
    ['DDay', 'title', ['x'], ['']],
    ['DDay', 'date', ['1900-01-01', '2100-12-31'], ['1899-12-31', '2101-01-01']],
    ['DDay', 'photoWidth', [1], [0]],
    ['DDay', 'photoHeight', [1], [0]],
    ['DDay', 'frameScale', [1, 5], [0.99, 5.01]],
    ['DDay', 'frameOffsetX', [-0.5, 0.5], [-0.51, 0.51]],
    ['DDay', 'frameOffsetY', [-0.5, 0.5], [-0.51, 0.51]],
    ['DDay', 'labelStyle', ['dday', 'dayN', 'days'], ['weeks']],
    ['DDay', 'countFromOne', [0, 1], [2]],
    ['DDay', 'countUnit', ['days', 'weeksDays', 'yearsMonthsDays'], ['hours']],
    ['DDay', 'repeatRule', ['none', 'weekly', 'monthly', 'yearly'], ['daily']],
    ['DDay', 'calendarSystem', ['gregorian', 'chinese', 'korean', 'vietnamese'], ['julian']],
    ['DDay', 'reminderOffsets', ['[]', '[0,30]'], ['{}']],
    ['DDay', 'remindOnMilestones', [0, 1], [2]],
    ['WidgetConfig', 'layout', ['photoTop', 'textOnPhoto'], ['grid']],
    ['WidgetConfig', 'textSize', [10, 32], [9, 33]],
    ['WidgetConfig', 'bgOpacity', [0, 100], [-1, 101]],
    ['WidgetConfig', 'textPosX', [0, 1], [-0.01, 1.01]],
    ['WidgetConfig', 'textPosY', [0, 1], [-0.01, 1.01]],
    ['Settings', 'id', [1], [2]],
    ['Settings', 'theme', ['system', 'light', 'dark'], ['sepia']],
    ['Settings', 'defaultLabelStyle', ['dday', 'dayN', 'days'], ['weeks']],
    ['Settings', 'defaultCountFromOne', [0, 1], [2]],
  ])('%s.%s accepts %j and rejects %j', async (table, column, validValues, invalidValues) => {
    const updateColumn = (value) =>
      executeOnSeededDatabase(`UPDATE ${table} SET ${column} = '${value}'`);

    for (const value of validValues) await updateColumn(value);
    for (const value of invalidValues) {
      await expect(updateColumn(value)).rejects.toThrow('CHECK constraint failed');
    }
  });

  test.each([
    ['UPDATE DDay SET photoUri = NULL', 'CHECK constraint failed'],
    ['UPDATE DDay SET photoHeight = NULL', 'CHECK constraint failed'],
    ['UPDATE WidgetConfig SET textSize = 10.5', 'cannot store REAL value'],
    ["UPDATE WidgetConfig SET ddayId = 'unknown'", 'FOREIGN KEY constraint failed'],
  ])('%s throws "%s"', async (sql, expectedMessage) => {
    await expect(executeOnSeededDatabase(sql)).rejects.toThrow(expectedMessage);
  });
});
