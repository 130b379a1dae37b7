import { getLocalDate, getNextMidnight } from '../../utils/localDate';
import { getCurrentTranslator, type AppServices } from '../appServices';
import { readSettings } from '../database/settingsRepository';
import { runOptionalTask } from '../optionalTask';
import { refreshAndroidWidgets } from './androidRefresh';
import { refreshIosWidgets } from './iosRefresh';

/**
 * Brings the widgets up to date. It reads the database and not the store, because Android runs it
 * with no UI. It never rejects: the next refresh repairs a failed one.
 */
export function refreshWidgets(services: AppServices, onlyWidgetId?: string): Promise<void> {
  const { database, clock, photoStorage, widgetHost } = services;

  function runRefresh(): Promise<void> {
    services.widgetListeners.forEach((listener) => listener());
    const settings = readSettings(database);
    const epochMs = clock.getEpochMs();
    const timeZone = clock.getTimeZone();
    const { t } = getCurrentTranslator(services, settings);
    const environment = { settings, today: getLocalDate(epochMs, timeZone), t, photoStorage };
    if (widgetHost.platform === 'ios') return refreshIosWidgets(services, widgetHost, environment);

    const nextRefreshEpochMs = getNextMidnight(epochMs, timeZone);
    return refreshAndroidWidgets(services, widgetHost, {
      environment,
      nextRefreshEpochMs,
      onlyWidgetId,
    });
  }

  return runOptionalTask(services, 'refreshWidgets', () => services.enqueueWidgetTask(runRefresh));
}
