// The write operations on widgets. Each throws when its database write fails.
import { nanoid } from 'nanoid/non-secure';

import { MINUTE_MS } from '../../constants/time';
import type { WidgetDraft } from '../../types/widget';
import { getTimestamp } from '../../utils/localDate';
import { widgetDraftSchema } from '../../utils/schemas';
import type { AppServices } from '../appServices';
import { findDDay } from '../database/ddayRepository';
import {
  deletePendingDraft,
  readPendingDraft,
  writePendingDraft,
} from '../database/pendingDraftRepository';
import {
  deleteWidgetConfig,
  findWidgetConfig,
  upsertWidgetConfig,
} from '../database/widgetRepository';
import { refreshWidgets } from './refreshWidgets';

const PENDING_WIDGET_LIFETIME_MS = 10 * MINUTE_MS;

function writeConfig({ database, clock }: AppServices, widgetId: string, draft: WidgetDraft): void {
  // The D-day may have been deleted since the draft was made.
  const ddayId = findDDay(database, draft.ddayId)?.id ?? null;
  database.runTransaction(() => {
    // A widget without a row starts from the pending draft, so its first write consumes that draft.
    if (!findWidgetConfig(database, widgetId)) deletePendingDraft(database, 'widget');
    upsertWidgetConfig(database, { ...draft, ddayId, widgetId, updatedAt: getTimestamp(clock) });
  });
}

/** Returns the saved configuration of `widgetId`, else the draft that waits for a new Android widget. */
export function findWidgetDraft(
  { database, clock }: AppServices,
  widgetId: string,
): WidgetDraft | null {
  return (
    findWidgetConfig(database, widgetId) ??
    readPendingDraft(database, 'widget', widgetDraftSchema, clock.getEpochMs())
  );
}

export async function saveWidget(
  services: AppServices,
  widgetId: string,
  draft: WidgetDraft,
): Promise<void> {
  writeConfig(services, widgetId, draft);
  await refreshWidgets(services);
}

/**
 * Creates a widget from `draft`. Resolves to true when the launcher asks the user to confirm it,
 * and to false when the user has to add it from the home screen.
 */
export async function createWidget(services: AppServices, draft: WidgetDraft): Promise<boolean> {
  const { database, clock, widgetHost, logError } = services;
  if (widgetHost.platform === 'ios') {
    await saveWidget(services, nanoid(), draft);
    return false;
  }
  // Android assigns the id only after the user confirms; `adoptPendingWidget` then saves the draft.
  writePendingDraft(database, 'widget', draft, clock.getEpochMs() + PENDING_WIDGET_LIFETIME_MS);
  try {
    return await widgetHost.requestPin();
  } catch (error) {
    logError('requestPin failed', error);
    return false;
  }
}

/** Gives the pending draft, if there is one, to the Android widget that was just added. */
export function adoptPendingWidget(services: AppServices, widgetId: string): void {
  const draft = findWidgetDraft(services, widgetId);
  if (draft) writeConfig(services, widgetId, draft);
}

export async function deleteWidget(services: AppServices, widgetId: string): Promise<void> {
  deleteWidgetConfig(services.database, widgetId);
  await refreshWidgets(services);
}
