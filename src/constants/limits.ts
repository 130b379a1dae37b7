import type { LocalDate } from '../types/date';

export const MIN_YEAR = 1900;
export const MAX_YEAR = 2100;
export const MIN_DATE: LocalDate = `${MIN_YEAR}-01-01`;
export const MAX_DATE: LocalDate = `${MAX_YEAR}-12-31`;

/** Text lengths count graphemes. */
export const MAX_TITLE_LENGTH = 60;
export const MAX_NOTE_LENGTH = 2000;
