import { DEFAULT_WIDGET_STYLE, WIDGET_SIZE_NAMES, WIDGET_SIZES } from '../../constants/widget';
import { formatCount } from '../../i18n/formatCount';
import type { LocalDate } from '../../types/date';
import type { DDay } from '../../types/dday';
import type { CountText, WidgetSizeName } from '../../types/widget';
import type { IosWidgetHost } from '../../types/widgetHost';
import type { SnapshotVariant, SnapshotWidget } from '../../types/widgetSnapshot';
import { createWidgetLink } from '../../utils/appLinks';
import { addDays } from '../../utils/localDate';
import { createRange } from '../../utils/number';
import type { AppServices } from '../appServices';
import { listSavedWidgets, type SavedWidget } from './savedWidgets';
import { createWidgetContent, resolveWidgetColors, type WidgetEnvironment } from './widgetContent';
import { deleteUnusedImages, prepareWidget } from './widgetImages';

// Travel to the west can move the local date back by up to two days.
const FIRST_DAY_OFFSET = -2;
const LAST_DAY_OFFSET = 3 * 366;

/** The extension runs no JavaScript, so it receives a finished count for each date. */
function createCounts(
  dday: DDay,
  { settings, today, t }: WidgetEnvironment,
): Record<LocalDate, CountText> {
  const dates = createRange(FIRST_DAY_OFFSET, LAST_DAY_OFFSET).map((offset) =>
    addDays(today, offset),
  );
  return Object.fromEntries(dates.map((date) => [date, formatCount(dday, settings, date, t)]));
}

async function createSnapshotWidget(
  services: AppServices,
  { config, dday, displayName }: SavedWidget,
  environment: WidgetEnvironment,
): Promise<SnapshotWidget> {
  async function createVariant(sizeName: WidgetSizeName): Promise<SnapshotVariant> {
    const source = { style: config, dday, size: WIDGET_SIZES[sizeName] };
    const { content, imageFileName } = await prepareWidget(services, source, environment);
    return { layout: content.layout, imageFileName };
  }

  const { title, colors } = createWidgetContent(
    { style: config, dday, size: WIDGET_SIZES.small },
    environment,
  );
  return {
    widgetId: config.widgetId,
    displayName,
    title,
    linkUri: createWidgetLink(config.widgetId, config.ddayId),
    lightColors: colors.light,
    darkColors: colors.dark,
    counts: dday && createCounts(dday, environment),
    small: await createVariant('small'),
    medium: await createVariant('medium'),
    large: await createVariant('large'),
  };
}

export async function refreshIosWidgets(
  services: AppServices,
  host: IosWidgetHost,
  environment: WidgetEnvironment,
): Promise<void> {
  const { settings, t } = environment;
  const widgets: SnapshotWidget[] = [];
  for (const savedWidget of listSavedWidgets(services.database, t)) {
    widgets.push(await createSnapshotWidget(services, savedWidget, environment));
  }
  await host.writeSnapshot({
    widgets,
    lightColors: resolveWidgetColors(DEFAULT_WIDGET_STYLE, settings, 'light'),
    darkColors: resolveWidgetColors(DEFAULT_WIDGET_STYLE, settings, 'dark'),
    chooseMessage: t('widget.choosePrompt'),
    expiredMessage: t('widget.expired'),
  });
  deleteUnusedImages(
    services,
    widgets.flatMap((widget) =>
      WIDGET_SIZE_NAMES.map((sizeName) => widget[sizeName].imageFileName),
    ),
  );
}
