import { nativeModules } from './support/nativeModules';

import { openDatabase } from '../../src/device/sqlDatabase';
import { getFileUri } from './support/nativeFileSystem';

const { ExpoSQLite, TillsinceSystem } = nativeModules;
const INSERT_SQL = 'INSERT INTO Item VALUES (?, ?)';

let database;

function listItems() {
  return database.queryRows('SELECT * FROM Item');
}

beforeEach(() => {
  database = openDatabase();
  database.executeScript('CREATE TABLE Item (id INTEGER UNIQUE, title TEXT) STRICT');
});

test('opens its own connection in a directory that is excluded from backup', () => {
  expect(ExpoSQLite.NativeDatabase.mock.calls).toEqual([
    ['/documents/SQLite/tillsince.db', { useNewConnection: true }],
  ]);
  expect(TillsinceSystem.excludeFromBackup).toHaveBeenCalledWith(getFileUri('documents/SQLite'));
});

test('runStatement and queryRows bind a 64-bit integer and null by position', () => {
  database.runStatement(INSERT_SQL, [1, 'Exam']);
  database.runStatement(INSERT_SQL, [1_800_000_000_000, null]);

  expect(database.queryRows('SELECT * FROM Item WHERE id > ?', [1])).toEqual([
    { id: 1_800_000_000_000, title: null },
  ]);
});

describe('runBatch', () => {
  test('runs the statement for each row', () => {
    database.runBatch(INSERT_SQL, [
      [1, 'Exam'],
      [2, 'Trip'],
    ]);

    expect(listItems()).toEqual([
      { id: 1, title: 'Exam' },
      { id: 2, title: 'Trip' },
    ]);
  });

  test('finalizes the statement when a row fails', () => {
    expect(() => database.runBatch(INSERT_SQL, [['text', null]])).toThrow('cannot store TEXT');
    expect(ExpoSQLite.NativeDatabase.mock.results[0].value.openStatementCount).toBe(0);
  });
});

describe('runTransaction', () => {
  function insertRows(...rows) {
    database.runTransaction(() => rows.forEach((row) => database.runStatement(INSERT_SQL, row)));
  }

  test('keeps a committed row, and rolls back a later transaction that throws', () => {
    insertRows([1, 'Exam']);

    expect(() => insertRows([2, 'Trip'], [1, 'Duplicate'])).toThrow('UNIQUE constraint');
    expect(listItems()).toEqual([{ id: 1, title: 'Exam' }]);
  });

  test('throws the original error when SQLite has already rolled back on a full disk', () => {
    database.executeScript('PRAGMA max_page_count = 3');

    expect(() => insertRows([1, 'Exam'], [2, 'x'.repeat(100_000)])).toThrow('disk is full');
    expect(listItems()).toEqual([]);
  });
});
