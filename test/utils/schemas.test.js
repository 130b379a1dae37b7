import {
  ddayDraftSchema,
  portableSettingsSchema,
  STRIP_UNKNOWN_KEYS,
  timestampSchema,
  widgetDraftSchema,
} from '../../src/utils/schemas';
import { buildManifest } from '../support/backupArchives';
import { buildDDay, buildWidgetConfig } from '../support/builders';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

function listInvalidFields(schema, input) {
  const { issues = [] } = schema.try(input, STRIP_UNKNOWN_KEYS);
  return issues.map(({ path }) => path[0]);
}

describe('ddayDraftSchema', () => {
  test.each([
    ['title', '  Final\r\nexam\0 ', 'Final exam'],
    ['note', ' A\r\nB\rC\0', ' A\nB\nC'],
    ['reminderOffsets', [30, 0, 30, 7], [0, 7, 30]],
  ])('normalizes %s %j to %j', (field, value, expectedValue) => {
    expect(ddayDraftSchema.parse(buildDDay({ [field]: value }), STRIP_UNKNOWN_KEYS)[field]).toEqual(
      expectedValue,
    );
  });

  test.each([
    ['title', 60, []],
    ['title', 61, ['title']],
    ['note', 2000, []],
    ['note', 2001, ['note']],
  ])('a %s of %i graphemes has the invalid fields %j', (field, graphemeCount, expectedFields) => {
    const draft = buildDDay({ [field]: FAMILY_EMOJI.repeat(graphemeCount) });

    expect(listInvalidFields(ddayDraftSchema, draft)).toEqual(expectedFields);
  });

  test.each([
    ['title', ' \u3000\n'],
    ['date', '1899-12-31'],
    ['date', '2101-01-01'],
    ['date', '2027-02-29'],
    ['date', '01/02/2027'],
    ['date', '2027-01-02T00:00:00Z'],
    ['note', null],
    ['photoUri', 'photos/../SQLite/tillsince.db'],
    ['photoUri', 'file:///photos/a.jpg'],
    ['photoUri', 'photos/a.gif'],
    ['photoWidth', 0],
    ['photoWidth', 1.5],
    ['photoHeight', 2049],
    ['frameScale', 0.99],
    ['frameScale', 5.01],
    ['frameScale', '2'],
    ['frameOffsetX', -0.51],
    ['frameOffsetY', NaN],
    ['labelStyle', 'DDAY'],
    ['countFromOne', 1],
    ['countUnit', 'hours'],
    ['repeatRule', 'daily'],
    ['calendarSystem', 'julian'],
    ['reminderOffsets', [2]],
    ['remindOnMilestones', 'false'],
  ])('rejects %s %p', (field, value) => {
    expect(listInvalidFields(ddayDraftSchema, buildDDay({ [field]: value }))).toEqual([field]);
  });
});

test.each([
  ['language', 'fr'],
  ['defaultLabelStyle', null],
  ['defaultCountFromOne', 0],
  ['sortMode', 'title'],
  ['reminderTime', '9:00'],
  ['reminderTime', '24:00'],
])('portableSettingsSchema rejects %s %p', (field, value) => {
  const { settings } = buildManifest({ settings: { [field]: value } });

  expect(listInvalidFields(portableSettingsSchema, settings)).toEqual([field]);
});

test.each([
  ['ddayId', ''],
  ['layout', 'grid'],
  ['textColor', '#FFF'],
  ['bgColor', 'red'],
  ['textSize', 9],
  ['textSize', 33],
  ['bgOpacity', 0.4],
  ['bgOpacity', 101],
  ['textPosX', -0.01],
  ['textPosY', 1.01],
])('widgetDraftSchema rejects %s %p', (field, value) => {
  const draft = buildWidgetConfig({ [field]: value });

  expect(listInvalidFields(widgetDraftSchema, draft)).toEqual([field]);
});

test.each(['2027-01-07 00:30:00Z', '2027-01-07T09:30:00+09:00', '2027-01-07T09:30:00+0900'])(
  'timestampSchema converts %s to UTC',
  (text) => {
    expect(timestampSchema.parse(text)).toBe('2027-01-07T00:30:00.000Z');
  },
);
