import { getLocalDate, getNextMidnight } from '../../utils/localDate';
import { getCurrentTranslator, type AppServices } from '../appServices';
import { readSettings } from '../database/settingsRepository';
import { runOptionalTask } from '../optionalTask';
import { refreshAndroidWidgets } from './androidRefresh';
import { refreshIosWidgets } from './iosRefresh';
import { deleteImagesOfUnusedPhotos } from './widgetImages';

function updateHost(services: AppServices, onlyWidgetId?: string): Promise<void> {
  const { database, clock, photoStorage, widgetHost } = services;
  const settings = readSettings(database);
  const epochMs = clock.getEpochMs();
  const timeZone = clock.getTimeZone();
  const { t } = getCurrentTranslator(services, settings);
  const environment = { settings, today: getLocalDate(epochMs, timeZone), t, photoStorage };
  if (widgetHost.platform === 'ios') return refreshIosWidgets(services, widgetHost, environment);

  return refreshAndroidWidgets(services, widgetHost, {
    environment,
    nextRefreshEpochMs: getNextMidnight(epochMs, timeZone),
    onlyWidgetId,
  });
}

/**
 * Brings the widgets up to date. It reads the database and not the store, because Android runs it
 * with no UI. It never rejects: the next refresh repairs a failed one.
 *
 * Each refresh replaces Android's midnight alarm, which may be overdue. Pass `onlyWidgetId` only
 * when every other widget gets a refresh of its own.
 */
export function refreshWidgets(services: AppServices, onlyWidgetId?: string): Promise<void> {
  async function runRefresh(): Promise<void> {
    services.widgetListeners.forEach((listener) => listener());
    try {
      await updateHost(services, onlyWidgetId);
    } catch (error) {
      // A cropped copy must not outlive its photo, even while the host keeps failing.
      await runOptionalTask(services, 'deleteImagesOfUnusedPhotos', () =>
        deleteImagesOfUnusedPhotos(services),
      );
      throw error;
    }
  }

  return runOptionalTask(services, 'refreshWidgets', () => services.enqueueWidgetTask(runRefresh));
}
