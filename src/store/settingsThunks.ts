import { writeSettings } from '../services/database/settingsRepository';
import type { Settings } from '../types/settings';
import { changesCommitted, type AppThunk } from './state';

const WIDGET_SETTING_NAMES: readonly (keyof Settings)[] = [
  'theme',
  'language',
  'defaultLabelStyle',
  'defaultCountFromOne',
];

export function updateSettings(settingsChanges: Partial<Settings>): AppThunk {
  return (dispatch, getState, { database }) => {
    const settings = { ...getState().settings, ...settingsChanges };
    database.runTransaction(() => writeSettings(database, settings));
    const affectsWidgets = WIDGET_SETTING_NAMES.some((name) => name in settingsChanges);
    dispatch(changesCommitted({ changes: { settings }, affectsWidgets }));
  };
}
