import { NotoSans_400Regular } from '@expo-google-fonts/noto-sans/400Regular';
import { NotoSans_700Bold } from '@expo-google-fonts/noto-sans/700Bold';
import type { TextStyle } from 'react-native';

import type { Language } from '../types/settings';

export type Typeface = Record<'regular' | 'bold', TextStyle>;

export const FONT_ASSETS = { NotoSans_400Regular, NotoSans_700Bold };

const BUNDLED_TYPEFACE: Typeface = {
  regular: { fontFamily: 'NotoSans_400Regular' },
  bold: { fontFamily: 'NotoSans_700Bold' },
};
const SYSTEM_TYPEFACE: Typeface = { regular: { fontWeight: '400' }, bold: { fontWeight: '700' } };
const SYSTEM_TYPEFACE_LANGUAGES: readonly Language[] = ['ko', 'ja', 'zh-Hans', 'zh-Hant'];

export function getTypeface(language: Language): Typeface {
  return SYSTEM_TYPEFACE_LANGUAGES.includes(language) ? SYSTEM_TYPEFACE : BUNDLED_TYPEFACE;
}

export const TEXT_VARIANTS = {
  caption: { fontSize: 12, lineHeight: 18 },
  label: { fontSize: 14, lineHeight: 20 },
  body: { fontSize: 16, lineHeight: 24 },
  heading: { fontSize: 20, lineHeight: 28 },
  count: { fontSize: 26, lineHeight: 34 },
  display: { fontSize: 44, lineHeight: 56 },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** The text scale limit for counts, headers and controls whose width is fixed. */
export const LIMITED_FONT_SCALE = 1.3;

/** Large variants grow less than body text, so that a word still fits on one line. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  heading: 1.6,
  count: LIMITED_FONT_SCALE,
  display: LIMITED_FONT_SCALE,
};
