import type { ColorScheme } from '../types/settings';
import { computeContrastRatio } from '../utils/color';

export interface Palette {
  background: string;
  /** Cards and inputs. */
  surface: string;
  /** Tinted areas: a selection, a tile, an icon's backdrop. */
  accentSurface: string;
  textPrimary: string;
  textSecondary: string;
  /** Text on `accent` or `textPrimary`. */
  textInverse: string;
  accent: string;
  /** Decoration only: its contrast is too low for text. */
  accentMuted: string;
  border: string;
  error: string;
}

export const PALETTES: Record<ColorScheme, Palette> = {
  light: {
    background: '#F5F5F5',
    surface: '#FFFFFF',
    accentSurface: '#E9EEE6',
    textPrimary: '#2C2C2C',
    textSecondary: '#707070',
    textInverse: '#FFFFFF',
    accent: '#5A6B52',
    accentMuted: '#8B9D83',
    border: '#E0E0E0',
    error: '#D32F2F',
  },
  dark: {
    background: '#121212',
    surface: '#1E1E1E',
    accentSurface: '#2A3127',
    textPrimary: '#F5F5F5',
    textSecondary: '#B8B8B8',
    textInverse: '#1E1E1E',
    accent: '#A3B899',
    accentMuted: '#8B9D83',
    border: '#333333',
    error: '#EF5350',
  },
};

/** Colors that are the same in both schemes. */
export const OVERLAY_COLORS = {
  scrim: 'rgba(0, 0, 0, 0.6)',
  photoBackdrop: '#000000',
  outline: '#FFFFFF',
};

export const FLOATING_SHADOW = '0 4px 12px rgba(0, 0, 0, 0.22)';

export const SWATCHES = [
  { name: 'white', color: '#FFFFFF' },
  { name: 'black', color: '#1E1E1E' },
  { name: 'sage', color: '#5A6B52' },
  { name: 'cream', color: '#F6EEDC' },
  { name: 'pink', color: '#F4C7CE' },
  { name: 'red', color: '#B8433A' },
  { name: 'yellow', color: '#F2C14E' },
  { name: 'sky', color: '#BFDDF0' },
  { name: 'navy', color: '#27406B' },
  { name: 'purple', color: '#6E5A9B' },
] as const;

/** Returns the primary text color, of either scheme, that is more legible on `backgroundColor`. */
export function selectLegibleTextColor(backgroundColor: string): string {
  const darkText = PALETTES.light.textPrimary;
  const lightText = PALETTES.dark.textPrimary;
  return computeContrastRatio(darkText, backgroundColor) >=
    computeContrastRatio(lightText, backgroundColor)
    ? darkText
    : lightText;
}
