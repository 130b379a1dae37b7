import * as fc from 'fast-check';

import {
  CALENDAR_SYSTEMS,
  COUNT_UNITS,
  LABEL_STYLES,
  LANGUAGE_PREFERENCES,
  REMINDER_OFFSETS,
  REPEAT_RULES,
  SORT_MODES,
  THEME_PREFERENCES,
} from '../../../src/constants/options';
import { createProcess, readStoredData } from '../../support/appProcess';
import { exportArchive, restoreArchive } from '../../support/backupArchives';
import { firstDateArbitrary } from '../../support/recurrenceReference';

const AWKWARD_GRAPHEMES = [
  ...'"\'\\%<&생𠮷ع',
  '👨‍👩‍👧‍👦',
  '🇰🇷',
  'e\u0323\u0302',
  '\u1112\u1161\u11ab',
  '\u202e',
  '\u200b',
  '\u0001',
  '\ufffd',
  '\uffff',
];
const graphemeArbitrary = fc.oneof(
  fc.constantFrom(...AWKWARD_GRAPHEMES),
  fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
);
const whitespaceArbitrary = fc.constantFrom(...' \t\n\u2028\u3000');

const timestampArbitrary = fc
  .date({ min: new Date(0), max: new Date('2100-01-01'), noInvalidDate: true })
  .map((instant) => instant.toISOString());
const dimensionArbitrary = fc.integer({ min: 1, max: 2048 });
// Adding 0 turns -0, which JSON cannot represent, into 0.
const offsetArbitrary = fc.double({ min: -0.5, max: 0.5, noNaN: true }).map((offset) => offset + 0);

const ddayArbitrary = fc
  .record({
    id: fc.oneof(fc.constantFrom('a', 'b', 'c'), fc.stringMatching(/^[\w-]{21}$/)),
    title: fc
      .string({ unit: graphemeArbitrary, minLength: 1, maxLength: 60, size: 'max' })
      .filter((title) => title === title.trim()),
    date: firstDateArbitrary,
    note: fc.string({ unit: fc.oneof(graphemeArbitrary, whitespaceArbitrary), size: 'medium' }),
    photoExtension: fc.constantFrom(null, 'jpg', 'png'),
    photoWidth: dimensionArbitrary,
    photoHeight: dimensionArbitrary,
    frameScale: fc.double({ min: 1, max: 5, noNaN: true }),
    frameOffsetX: offsetArbitrary,
    frameOffsetY: offsetArbitrary,
    labelStyle: fc.constantFrom(null, ...LABEL_STYLES),
    countFromOne: fc.constantFrom(null, false, true),
    countUnit: fc.constantFrom(...COUNT_UNITS),
    repeatRule: fc.constantFrom(...REPEAT_RULES),
    calendarSystem: fc.constantFrom(...CALENDAR_SYSTEMS),
    reminderOffsets: fc.subarray([...REMINDER_OFFSETS]),
    remindOnMilestones: fc.boolean(),
    sourceEventId: fc.constantFrom(null, 'event-1'),
    createdAt: timestampArbitrary,
    updatedAt: timestampArbitrary,
  })
  .map(({ photoExtension, ...dday }) =>
    photoExtension
      ? { ...dday, photoUri: `photos/${dday.id}.${photoExtension}` }
      : { ...dday, photoUri: null, photoWidth: null, photoHeight: null },
  );

const MAX_DDAY_COUNT = 6;

const contentsArbitrary = fc.record({
  ddays: fc.uniqueArray(ddayArbitrary, { selector: (dday) => dday.id, maxLength: MAX_DDAY_COUNT }),
  photoContents: fc.array(fc.uint8Array({ minLength: 1, size: 'large' }), {
    minLength: MAX_DDAY_COUNT,
    maxLength: MAX_DDAY_COUNT,
  }),
  settings: fc.record({
    theme: fc.constantFrom(...THEME_PREFERENCES),
    language: fc.constantFrom(...LANGUAGE_PREFERENCES),
    defaultLabelStyle: fc.constantFrom(...LABEL_STYLES),
    defaultCountFromOne: fc.boolean(),
    sortMode: fc.constantFrom(...SORT_MODES),
    reminderTime: fc.stringMatching(/^([01]\d|2[0-3]):[0-5]\d$/),
  }),
});

async function createSeededProcess({ ddays, photoContents, settings }) {
  const app = await createProcess({ ddays, settings });
  ddays.forEach(({ photoUri }, index) => {
    if (photoUri) app.device.fileStore.writeFile(photoUri, photoContents[index]);
  });
  return app;
}

test('an Android backup restores every field, setting and photo byte on an empty iOS device', async () => {
  await fc.assert(
    fc.asyncProperty(contentsArbitrary, async (contents) => {
      const source = await createSeededProcess(contents);
      const target = await createProcess({ platform: 'ios' });

      await restoreArchive(target, await exportArchive(source));

      expect(readStoredData(target.device)).toEqual({
        ddays: contents.ddays.map((dday) => ({ ...dday, sourceEventId: null })),
        settings: { ...contents.settings, lastBackupAt: null },
        widgets: [],
        photoFiles: readStoredData(source.device).photoFiles,
      });
    }),
  );
});

test('a second restore of any backup on any device changes nothing', async () => {
  await fc.assert(
    fc.asyncProperty(
      contentsArbitrary,
      contentsArbitrary,
      async (sourceContents, targetContents) => {
        const archive = await exportArchive(await createSeededProcess(sourceContents));
        const target = await createSeededProcess(targetContents);
        await restoreArchive(target, archive);
        const expectedData = readStoredData(target.device);

        const plan = await restoreArchive(target, archive);

        expect(plan.ddaysToWrite).toEqual([]);
        expect(readStoredData(target.device)).toEqual(expectedData);
      },
    ),
  );
});
