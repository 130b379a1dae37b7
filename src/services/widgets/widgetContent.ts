import type { TFunction } from 'i18next';

import { DEFAULT_WIDGET_STYLE } from '../../constants/widget';
import { formatCount } from '../../i18n/formatCount';
import { PALETTES, selectLegibleTextColor } from '../../theme/colors';
import type { LocalDate } from '../../types/date';
import type { DDay } from '../../types/dday';
import type { Size } from '../../types/geometry';
import type { PhotoStorage } from '../../types/photo';
import type { ColorScheme, Settings } from '../../types/settings';
import type { WidgetColors, WidgetContent, WidgetStyle } from '../../types/widget';
import { computeWidgetLayout } from '../../utils/widgetLayout';
import { findAvailablePhoto } from '../photos';

/** The inputs that all widgets share. */
export interface WidgetEnvironment {
  settings: Settings;
  today: LocalDate;
  t: TFunction;
  photoStorage: PhotoStorage;
}

export interface WidgetSource {
  style: WidgetStyle;
  dday: DDay | null;
  size: Size;
}

export function resolveWidgetColors(
  style: WidgetStyle,
  { theme }: Settings,
  systemScheme: ColorScheme,
): WidgetColors {
  const palette = PALETTES[theme === 'system' ? systemScheme : theme];
  const backgroundColor = style.bgColor ?? palette.surface;
  return {
    // On a fixed background, the text color of one of the two themes would be illegible.
    textColor: style.textColor ?? selectLegibleTextColor(backgroundColor),
    backgroundColor,
    backgroundOpacity: style.bgOpacity / 100,
  };
}

export function createWidgetContent(
  { style, dday, size }: WidgetSource,
  environment: WidgetEnvironment,
): WidgetContent {
  const { settings, today, t, photoStorage } = environment;
  const photo = dday && findAvailablePhoto(photoStorage, dday);
  // The prompt ignores the user's colors, which may have been legible only over the photo.
  const colorStyle = dday ? style : DEFAULT_WIDGET_STYLE;
  return {
    layout: computeWidgetLayout(size, style, photo !== null),
    colors: {
      light: resolveWidgetColors(colorStyle, settings, 'light'),
      dark: resolveWidgetColors(colorStyle, settings, 'dark'),
    },
    photo,
    title: dday ? dday.title : t('widget.choosePrompt'),
    count: dday && formatCount(dday, settings, today, t),
  };
}

export function formatAccessibilityLabel({ title, count }: WidgetContent): string {
  return count ? `${title}, ${count.spokenLabel}` : title;
}
