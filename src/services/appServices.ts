import { applyLanguagePreference, resolveLanguage } from '../i18n/resolveLanguage';
import { getTranslator, type Translator } from '../i18n/translator';
import type { SqlDatabase } from '../types/database';
import type { DeviceServices } from '../types/device';
import type { Settings } from '../types/settings';
import { memoizeByKey } from '../utils/memoize';
import { createTaskQueue, type TaskQueue } from '../utils/taskQueue';
import { migrateDatabase } from './database/migrations';

/** The device services, the open database, and the state that exists once in a process. */
export interface AppServices extends DeviceServices {
  database: SqlDatabase;
  enqueueWidgetTask: TaskQueue;
  enqueueReminderTask: TaskQueue;
  /** Called whenever the saved widgets may have changed. */
  widgetListeners: Set<() => void>;
  /** Photos that this process created. An open form may hold one that no row names yet. */
  createdPhotoUris: Set<string>;
  /** Notifications that this process scheduled. */
  scheduledIdentifiers: Set<string>;
}

/**
 * Opens and migrates the database on the first call. The app, the widget configuration screen and
 * the widget task share the result, because Android runs all three in one JavaScript runtime.
 */
export const getAppServices = memoizeByKey((device: DeviceServices): AppServices => {
  const database = device.openDatabase();
  migrateDatabase(database);
  return {
    ...device,
    database,
    enqueueWidgetTask: createTaskQueue(),
    enqueueReminderTask: createTaskQueue(),
    widgetListeners: new Set(),
    createdPhotoUris: new Set(),
    scheduledIdentifiers: new Set(),
  };
});

/** Returns the translator for code that runs outside React. */
export function getCurrentTranslator(
  { localeSource }: DeviceServices,
  settings: Settings,
): Translator {
  const systemLanguage = resolveLanguage(localeSource.getLanguageTags());
  return getTranslator(applyLanguagePreference(settings.language, systemLanguage));
}
