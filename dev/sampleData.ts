import { DEFAULT_WIDGET_STYLE } from '../src/constants/widget';
import type { AppServices } from '../src/services/appServices';
import { isDDayOnWidget } from '../src/services/database/widgetRepository';
import { importPhoto } from '../src/services/photos';
import { createWidget } from '../src/services/widgets/widgetConfigs';
import { getAppStore } from '../src/store/appStore';
import { saveDDay } from '../src/store/ddayThunks';
import type { DDayDraft } from '../src/types/dday';
import type { WidgetStyle } from '../src/types/widget';
import { createEmptyDraft } from '../src/utils/ddayDraft';
import { addDays, getToday } from '../src/utils/localDate';
import { drawLandscape, type LandscapeColors } from './samplePhoto';

interface SampleDDay {
  dayOffset: number;
  fields: Partial<DDayDraft>;
  landscape?: LandscapeColors;
  widgetStyle?: Partial<WidgetStyle>;
}

/** In creation order, so the last is at the top of the list. */
const SAMPLE_DDAYS: SampleDDay[] = [
  { dayOffset: -212, fields: { title: 'Quit smoking', labelStyle: 'days' } },
  {
    dayOffset: -24_050,
    fields: {
      title: "Mom's birthday",
      repeatRule: 'yearly',
      calendarSystem: 'korean',
      reminderOffsets: [0, 7],
    },
  },
  {
    dayOffset: -426,
    fields: { title: 'Mina', countUnit: 'yearsMonthsDays', note: 'First steps in December' },
    landscape: { sky: ['#F4C7CE', '#FFF1DC'], ridges: ['#D9B8C4', '#B5C4A1', '#8B9D83'] },
  },
  { dayOffset: 5, fields: { title: 'Final exam', note: 'Room 204, 9:00\nBring a calculator' } },
  {
    dayOffset: -999,
    fields: { title: 'Together', labelStyle: 'dayN', countFromOne: true },
    landscape: { sky: ['#6E5A9B', '#F7B68A'], ridges: ['#A8728F', '#6B4F7D', '#3B3357'] },
    widgetStyle: {},
  },
  {
    dayOffset: 42,
    fields: { title: 'Trip to Jeju', note: 'Flight at 8:40' },
    landscape: { sky: ['#6FB3DE', '#E4F3F5'], ridges: ['#86AFC0', '#4F8F86', '#2F6257'] },
    widgetStyle: { layout: 'textOnPhoto', textPosX: 0, bgColor: '#1E1E1E', bgOpacity: 55 },
  },
];

export async function loadSampleData(services: AppServices): Promise<void> {
  for (const [index, { dayOffset, fields, landscape, widgetStyle }] of SAMPLE_DDAYS.entries()) {
    const ddayId = `sample-${index}`;
    const photo = landscape && (await importPhoto(services, drawLandscape(landscape)));
    const emptyDraft = createEmptyDraft(addDays(getToday(services.clock), dayOffset));
    getAppStore(services).dispatch(saveDDay(ddayId, { ...emptyDraft, ...fields, ...photo }));
    if (widgetStyle && !isDDayOnWidget(services.database, ddayId)) {
      await createWidget(services, { ...DEFAULT_WIDGET_STYLE, ...widgetStyle, ddayId });
    }
  }
}
