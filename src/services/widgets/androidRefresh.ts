import { DEFAULT_WIDGET_STYLE } from '../../constants/widget';
import type { AndroidWidgetHost, WidgetInstance } from '../../types/widgetHost';
import { createWidgetLink } from '../../utils/appLinks';
import type { AppServices } from '../appServices';
import { findDDay } from '../database/ddayRepository';
import {
  deleteWidgetConfig,
  findWidgetConfig,
  listWidgetConfigs,
} from '../database/widgetRepository';
import { runOptionalTask } from '../optionalTask';
import type { WidgetEnvironment } from './widgetContent';
import { deleteUnusedImages, prepareWidget } from './widgetImages';

/** Returns the widgets on the home screen, and deletes the rows of those that were removed. */
async function reconcileInstances(
  services: AppServices,
  host: AndroidWidgetHost,
): Promise<WidgetInstance[]> {
  // Rows are read first: a row saved during the await may belong to a widget added after the query.
  const configs = listWidgetConfigs(services.database);
  const instances = await host.listInstances();
  for (const { widgetId } of configs) {
    if (!instances.some((instance) => instance.widgetId === widgetId)) {
      await runOptionalTask(services, 'deleteWidgetConfig', () => {
        deleteWidgetConfig(services.database, widgetId);
        services.widgetListeners.forEach((listener) => listener());
      });
    }
  }
  return instances;
}

export interface AndroidRefreshOptions {
  environment: WidgetEnvironment;
  nextRefreshEpochMs: number;
  /** Limits drawing to one widget. */
  onlyWidgetId?: string;
}

export async function refreshAndroidWidgets(
  services: AppServices,
  host: AndroidWidgetHost,
  { environment, nextRefreshEpochMs, onlyWidgetId }: AndroidRefreshOptions,
): Promise<void> {
  const { database, widgetImageStorage } = services;
  const instances = await reconcileInstances(services, host);
  await runOptionalTask(services, 'scheduleRefresh', () =>
    instances.length > 0 ? host.scheduleRefresh(nextRefreshEpochMs) : host.cancelRefresh(),
  );

  const usedFileNames: (string | null)[] = [];
  for (const { widgetId, size } of instances) {
    const config = findWidgetConfig(database, widgetId) ?? {
      ...DEFAULT_WIDGET_STYLE,
      ddayId: null,
    };
    const source = { style: config, dday: findDDay(database, config.ddayId), size };
    const { content, imageFileName } = await prepareWidget(services, source, environment);
    usedFileNames.push(imageFileName);
    if (onlyWidgetId !== undefined && widgetId !== onlyWidgetId) continue;

    await runOptionalTask(services, 'drawWidget', () =>
      host.drawWidget(widgetId, {
        content,
        imageUri: imageFileName && widgetImageStorage.resolveUri(imageFileName),
        linkUri: createWidgetLink(widgetId, config.ddayId),
      }),
    );
  }
  deleteUnusedImages(services, usedFileNames);
}
