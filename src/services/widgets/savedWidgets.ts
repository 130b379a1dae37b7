import type { TFunction } from 'i18next';

import type { SqlDatabase } from '../../types/database';
import type { DDay } from '../../types/dday';
import type { WidgetConfig } from '../../types/widget';
import { findDDay } from '../database/ddayRepository';
import { listWidgetConfigs } from '../database/widgetRepository';

export interface SavedWidget {
  config: WidgetConfig;
  dday: DDay | null;
  /** The D-day's title, with a number after it when an earlier widget has the same title. */
  displayName: string;
}

export function listSavedWidgets(database: SqlDatabase, t: TFunction): SavedWidget[] {
  const titleCounts = new Map<string, number>();
  return listWidgetConfigs(database).map((config) => {
    const dday = findDDay(database, config.ddayId);
    const title = dday ? dday.title : t('widget.noDDay');
    const titleCount = (titleCounts.get(title) ?? 0) + 1;
    titleCounts.set(title, titleCount);
    return { config, dday, displayName: titleCount === 1 ? title : `${title} (${titleCount})` };
  });
}
