import type { SqlDatabase } from '../../types/database';

/**
 * The script at index N upgrades `PRAGMA user_version` N to N + 1. A released script never changes.
 * Text lengths have no CHECK constraint, because SQLite counts code points and not graphemes.
 */
const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE DDay (
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL CHECK (title <> ''),
    date TEXT NOT NULL CHECK (date BETWEEN '1900-01-01' AND '2100-12-31'),
    note TEXT NOT NULL,
    photoUri TEXT,
    photoWidth INTEGER CHECK (photoWidth > 0),
    photoHeight INTEGER CHECK (photoHeight > 0),
    frameScale REAL NOT NULL CHECK (frameScale BETWEEN 1 AND 5),
    frameOffsetX REAL NOT NULL CHECK (frameOffsetX BETWEEN -0.5 AND 0.5),
    frameOffsetY REAL NOT NULL CHECK (frameOffsetY BETWEEN -0.5 AND 0.5),
    labelStyle TEXT CHECK (labelStyle IN ('dday', 'dayN', 'days')),
    countFromOne INTEGER CHECK (countFromOne IN (0, 1)),
    countUnit TEXT NOT NULL CHECK (countUnit IN ('days', 'weeksDays', 'yearsMonthsDays')),
    repeatRule TEXT NOT NULL CHECK (repeatRule IN ('none', 'weekly', 'monthly', 'yearly')),
    calendarSystem TEXT NOT NULL
      CHECK (calendarSystem IN ('gregorian', 'chinese', 'korean', 'vietnamese')),
    reminderOffsets TEXT NOT NULL CHECK (json_type(reminderOffsets) = 'array'),
    remindOnMilestones INTEGER NOT NULL CHECK (remindOnMilestones IN (0, 1)),
    sortOrder INTEGER NOT NULL,
    sourceEventId TEXT,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    CHECK ((photoUri IS NULL) = (photoWidth IS NULL) AND (photoUri IS NULL) = (photoHeight IS NULL))
  ) STRICT;
  CREATE INDEX DDaySortOrder ON DDay (sortOrder);

  CREATE TABLE WidgetConfig (
    creationOrder INTEGER PRIMARY KEY,
    widgetId TEXT NOT NULL UNIQUE,
    ddayId TEXT REFERENCES DDay (id) ON DELETE SET NULL,
    layout TEXT NOT NULL CHECK (layout IN ('photoTop', 'textOnPhoto')),
    textColor TEXT,
    textSize INTEGER NOT NULL CHECK (textSize BETWEEN 10 AND 32),
    bgColor TEXT,
    bgOpacity INTEGER NOT NULL CHECK (bgOpacity BETWEEN 0 AND 100),
    textPosX REAL NOT NULL CHECK (textPosX BETWEEN 0 AND 1),
    textPosY REAL NOT NULL CHECK (textPosY BETWEEN 0 AND 1),
    updatedAt TEXT NOT NULL
  ) STRICT;

  CREATE TABLE Settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    theme TEXT NOT NULL DEFAULT 'system' CHECK (theme IN ('system', 'light', 'dark')),
    language TEXT NOT NULL DEFAULT 'system',
    defaultLabelStyle TEXT NOT NULL DEFAULT 'dday'
      CHECK (defaultLabelStyle IN ('dday', 'dayN', 'days')),
    defaultCountFromOne INTEGER NOT NULL DEFAULT 0 CHECK (defaultCountFromOne IN (0, 1)),
    sortMode TEXT NOT NULL DEFAULT 'manual' CHECK (sortMode IN ('manual', 'upcoming')),
    reminderTime TEXT NOT NULL DEFAULT '09:00',
    lastBackupAt TEXT
  ) STRICT;
  INSERT INTO Settings (id) VALUES (1);

  CREATE TABLE PendingDraft (
    kind TEXT PRIMARY KEY,
    json TEXT NOT NULL CHECK (json_valid(json)),
    expiryEpochMs INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE ScheduledReminder (
    identifier TEXT PRIMARY KEY,
    epochMs INTEGER NOT NULL,
    notificationJson TEXT NOT NULL
  ) STRICT;
  `,
];

export class NewerDatabaseError extends Error {}

export function migrateDatabase(database: SqlDatabase): void {
  const [{ user_version: version }] = database.queryRows<{ user_version: number }>(
    'PRAGMA user_version',
  );
  if (version > MIGRATIONS.length) {
    throw new NewerDatabaseError(
      `user_version must be at most ${MIGRATIONS.length}, received ${version}`,
    );
  }
  for (let index = version; index < MIGRATIONS.length; index += 1) {
    database.runTransaction(() => {
      database.executeScript(`${MIGRATIONS[index]} PRAGMA user_version = ${index + 1};`);
    });
  }
  // secure_delete overwrites deleted text, which would otherwise stay in the file's free pages.
  database.executeScript('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
}
