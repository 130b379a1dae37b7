import { getAppServices } from '../../../src/services/appServices';
import { deleteWidget, saveWidget } from '../../../src/services/widgets/widgetConfigs';
import { buildWidgetConfig } from '../../support/builders';
import {
  createWidgetDevice,
  EXAM_WIDGET,
  listWidgetIds,
  readHomeWidget,
  TRIP_WIDGET,
} from '../../support/widgets';

const createDevice = (options) => createWidgetDevice({ platform: 'ios', ...options });

function listDisplayNames({ widgetHost }) {
  return widgetHost.snapshot.widgets.map(({ displayName }) => displayName);
}

test.each([
  ['2027-01-05', ['Exam', 'D-7']],
  ['2030-01-09', ['Exam', 'D+1093']],
  ['2030-01-10', ['Open Tillsince to update']],
])('a snapshot from 2027-01-07 shows on %s the texts %j', async (date, expectedTexts) => {
  const device = await createDevice();

  device.clock.setInstant(`${date}T12:00:00Z`);

  expect(readHomeWidget(device).texts).toEqual(expectedTexts);
});

test('a D-style count has a spoken label in days style', async () => {
  const { widgetHost } = await createDevice();

  expect(widgetHost.snapshot.widgets[0].counts['2027-01-11']).toEqual({
    label: 'D-1',
    spokenLabel: '1 day left',
  });
});

test('each of the three sizes has its own layout and image', async () => {
  const { widgetHost, widgetImageStorage } = await createDevice();
  const { small, medium, large } = widgetHost.snapshot.widgets[0];

  expect([small, medium, large].map(({ layout }) => layout.size)).toEqual([
    { width: 158, height: 158 },
    { width: 338, height: 158 },
    { width: 338, height: 354 },
  ]);
  expect(widgetImageStorage.listFileNames().sort()).toEqual(
    [small, medium, large].map(({ imageFileName }) => imageFileName).sort(),
  );
});

test("saved widgets carry their D-day's name, with a number after a repeated one", async () => {
  const device = await createDevice({
    widgets: ['exam', 'trip', 'exam', null].map((ddayId, index) =>
      buildWidgetConfig({ widgetId: String(index), ddayId }),
    ),
  });

  expect(listDisplayNames(device)).toEqual(['Exam', 'Trip', 'Exam (2)', 'No D-day chosen']);
});

test('the earliest saved widget stays first after it is edited', async () => {
  const device = await createDevice({ widgets: [TRIP_WIDGET, EXAM_WIDGET] });

  await saveWidget(getAppServices(device), '2', { ...TRIP_WIDGET, textSize: 12 });

  expect(listDisplayNames(device)).toEqual(['Trip', 'Exam']);
});

test('deleting the last widget leaves the prompt, and no row or image', async () => {
  const device = await createDevice();

  await deleteWidget(getAppServices(device), '1');

  expect(device.widgetHost.snapshot).toMatchObject({
    widgets: [],
    chooseMessage: 'Tap to choose a D-day',
  });
  expect(listWidgetIds(device)).toEqual([]);
  expect(device.widgetImageStorage.listFileNames()).toEqual([]);
});

test.each([
  ['system', '#FFFFFF', '#1E1E1E'],
  ['light', '#FFFFFF', '#FFFFFF'],
  ['dark', '#1E1E1E', '#1E1E1E'],
])(
  'theme %s gives the surface %s on a light system and %s on a dark one',
  async (theme, lightSurface, darkSurface) => {
    const { snapshot } = (await createDevice({ settings: { theme } })).widgetHost;

    expect(snapshot).toMatchObject({
      lightColors: { backgroundColor: lightSurface },
      darkColors: { backgroundColor: darkSurface },
    });
  },
);
