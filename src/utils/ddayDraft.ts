import { NO_PHOTO } from '../constants/photo';
import type { LocalDate } from '../types/date';
import type { DDayDraft } from '../types/dday';
import type { FramedPhoto, PhotoFields } from '../types/photo';

/** The values of the fields under the Editor's "More options" in a new D-day. */
export const DEFAULT_OPTIONS = {
  labelStyle: null,
  countFromOne: null,
  countUnit: 'days',
  repeatRule: 'none',
  calendarSystem: 'gregorian',
  reminderOffsets: [],
  remindOnMilestones: false,
} satisfies Partial<DDayDraft>;

export function createEmptyDraft(date: LocalDate): DDayDraft {
  return { title: '', date, note: '', ...NO_PHOTO, ...DEFAULT_OPTIONS };
}

export function getFramedPhoto(fields: PhotoFields): FramedPhoto | null {
  const { photoUri, photoWidth, photoHeight, frameScale, frameOffsetX, frameOffsetY } = fields;
  if (photoUri === null || photoWidth === null || photoHeight === null) return null;
  return { photoUri, photoWidth, photoHeight, frameScale, frameOffsetX, frameOffsetY };
}
