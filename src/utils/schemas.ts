// The rules for each value that enters the app: from a form, a backup file or stored JSON.
import * as v from '@badrap/valita';

import { MAX_NOTE_LENGTH, MAX_TITLE_LENGTH } from '../constants/limits';
import {
  CALENDAR_SYSTEMS,
  COUNT_UNITS,
  LABEL_STYLES,
  LANGUAGE_PREFERENCES,
  REMINDER_OFFSETS,
  REPEAT_RULES,
  SORT_MODES,
  THEME_PREFERENCES,
} from '../constants/options';
import { MAX_FRAME_SCALE, MAX_PHOTO_DIMENSION, MIN_FRAME_SCALE } from '../constants/photo';
import {
  MAX_WIDGET_TEXT_SIZE,
  MIN_WIDGET_TEXT_SIZE,
  WIDGET_LAYOUT_NAMES,
} from '../constants/widget';
import { isSupportedDate } from './localDate';
import { isWithinLength, normalizeMultilineText, normalizeSingleLineText } from './text';

/** Parse options that drop unknown keys instead of rejecting them. */
export const STRIP_UNKNOWN_KEYS: v.ParseOptions = { mode: 'strip' };

function createNumberSchema(minimum: number, maximum: number): v.Type<number> {
  return v.number().assert((value) => value >= minimum && value <= maximum);
}

function createIntegerSchema(minimum: number, maximum: number): v.Type<number> {
  return createNumberSchema(minimum, maximum).assert(Number.isInteger);
}

function createEnumSchema<Value>(values: readonly Value[]): v.Type<Value> {
  return v.unknown().assert<Value>((input) => values.some((value) => value === input));
}

function createPatternSchema(pattern: RegExp): v.Type<string> {
  return v.string().assert((text) => pattern.test(text));
}

export const idSchema = createPatternSchema(/^[\w-]{1,64}$/);
const hexColorSchema = createPatternSchema(/^#[0-9A-F]{6}$/);

export const timestampSchema = createPatternSchema(
  /^[\d-]{10}[T ]\d\d:\d\d:\d\d(\.\d+)?(Z|[+-]\d\d:?\d\d)$/,
)
  // ECMAScript's date format requires the T and the offset's colon.
  .map((text) => text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'))
  // Date.parse accepts February 30 as a day in March.
  .assert((text) => isSupportedDate(text.slice(0, 10)) && !Number.isNaN(Date.parse(text)))
  .map((text) => new Date(text).toISOString());

export const ddayDraftSchema = v.object({
  title: v
    .string()
    .map(normalizeSingleLineText)
    .assert((title) => title !== '' && isWithinLength(title, MAX_TITLE_LENGTH)),
  date: v.string().assert(isSupportedDate),
  note: v
    .string()
    .map(normalizeMultilineText)
    .assert((note) => isWithinLength(note, MAX_NOTE_LENGTH)),
  photoUri: createPatternSchema(/^photos\/[\w-]{1,64}\.(jpg|png)$/).nullable(),
  photoWidth: createIntegerSchema(1, MAX_PHOTO_DIMENSION).nullable(),
  photoHeight: createIntegerSchema(1, MAX_PHOTO_DIMENSION).nullable(),
  frameScale: createNumberSchema(MIN_FRAME_SCALE, MAX_FRAME_SCALE),
  frameOffsetX: createNumberSchema(-0.5, 0.5),
  frameOffsetY: createNumberSchema(-0.5, 0.5),
  labelStyle: createEnumSchema([...LABEL_STYLES, null]),
  countFromOne: v.boolean().nullable(),
  countUnit: createEnumSchema(COUNT_UNITS),
  repeatRule: createEnumSchema(REPEAT_RULES),
  calendarSystem: createEnumSchema(CALENDAR_SYSTEMS),
  reminderOffsets: v
    .array(createEnumSchema(REMINDER_OFFSETS))
    .map((offsets) => REMINDER_OFFSETS.filter((offset) => offsets.includes(offset))),
  remindOnMilestones: v.boolean(),
});

/** The settings that move between phones. */
export const portableSettingsSchema = v.object({
  theme: createEnumSchema(THEME_PREFERENCES),
  language: createEnumSchema(LANGUAGE_PREFERENCES),
  defaultLabelStyle: createEnumSchema(LABEL_STYLES),
  defaultCountFromOne: v.boolean(),
  sortMode: createEnumSchema(SORT_MODES),
  reminderTime: createPatternSchema(/^([01]\d|2[0-3]):[0-5]\d$/),
});

export const widgetDraftSchema = v.object({
  ddayId: idSchema.nullable(),
  layout: createEnumSchema(WIDGET_LAYOUT_NAMES),
  textColor: hexColorSchema.nullable(),
  textSize: createIntegerSchema(MIN_WIDGET_TEXT_SIZE, MAX_WIDGET_TEXT_SIZE),
  bgColor: hexColorSchema.nullable(),
  bgOpacity: createIntegerSchema(0, 100),
  textPosX: createNumberSchema(0, 1),
  textPosY: createNumberSchema(0, 1),
});
