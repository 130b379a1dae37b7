// The rules for each value that enters the app: from a form, a backup file or stored JSON.
import * as v from 'valibot';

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

function createNumberSchema(minimum: number, maximum: number): v.GenericSchema<number> {
  return v.pipe(v.number(), v.minValue(minimum), v.maxValue(maximum));
}

function createIntegerSchema(minimum: number, maximum: number): v.GenericSchema<number> {
  return v.pipe(createNumberSchema(minimum, maximum), v.integer());
}

export const idSchema = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/));
const hexColorSchema = v.pipe(v.string(), v.regex(/^#[0-9A-F]{6}$/));

export const ddayDraftSchema = v.object({
  title: v.pipe(
    v.string(),
    v.transform(normalizeSingleLineText),
    v.nonEmpty(),
    v.check((title) => isWithinLength(title, MAX_TITLE_LENGTH)),
  ),
  date: v.pipe(v.string(), v.check(isSupportedDate)),
  note: v.pipe(
    v.string(),
    v.transform(normalizeMultilineText),
    v.check((note) => isWithinLength(note, MAX_NOTE_LENGTH)),
  ),
  photoUri: v.nullable(v.pipe(v.string(), v.regex(/^photos\/[\w-]{1,64}\.(jpg|png)$/))),
  photoWidth: v.nullable(createIntegerSchema(1, MAX_PHOTO_DIMENSION)),
  photoHeight: v.nullable(createIntegerSchema(1, MAX_PHOTO_DIMENSION)),
  frameScale: createNumberSchema(MIN_FRAME_SCALE, MAX_FRAME_SCALE),
  frameOffsetX: createNumberSchema(-0.5, 0.5),
  frameOffsetY: createNumberSchema(-0.5, 0.5),
  labelStyle: v.nullable(v.picklist(LABEL_STYLES)),
  countFromOne: v.nullable(v.boolean()),
  countUnit: v.picklist(COUNT_UNITS),
  repeatRule: v.picklist(REPEAT_RULES),
  calendarSystem: v.picklist(CALENDAR_SYSTEMS),
  reminderOffsets: v.pipe(
    v.array(v.picklist(REMINDER_OFFSETS)),
    v.transform((offsets) => REMINDER_OFFSETS.filter((offset) => offsets.includes(offset))),
  ),
  remindOnMilestones: v.boolean(),
});

/** The settings that move between phones. */
export const portableSettingsSchema = v.object({
  theme: v.picklist(THEME_PREFERENCES),
  language: v.picklist(LANGUAGE_PREFERENCES),
  defaultLabelStyle: v.picklist(LABEL_STYLES),
  defaultCountFromOne: v.boolean(),
  sortMode: v.picklist(SORT_MODES),
  reminderTime: v.pipe(v.string(), v.isoTime()),
});

export const widgetDraftSchema = v.object({
  ddayId: v.nullable(idSchema),
  layout: v.picklist(WIDGET_LAYOUT_NAMES),
  textColor: v.nullable(hexColorSchema),
  textSize: createIntegerSchema(MIN_WIDGET_TEXT_SIZE, MAX_WIDGET_TEXT_SIZE),
  bgColor: v.nullable(hexColorSchema),
  bgOpacity: createIntegerSchema(0, 100),
  textPosX: createNumberSchema(0, 1),
  textPosY: createNumberSchema(0, 1),
});
