import type { Size } from '../types/geometry';
import type { WidgetLayoutName, WidgetSizeName, WidgetStyle } from '../types/widget';

export const WIDGET_LAYOUT_NAMES: readonly WidgetLayoutName[] = ['photoTop', 'textOnPhoto'];
export const WIDGET_SIZE_NAMES: readonly WidgetSizeName[] = ['small', 'medium', 'large'];

/** WidgetKit's sizes on a 6.1-inch iPhone. Android widgets report their own size. */
export const WIDGET_SIZES: Record<WidgetSizeName, Size> = {
  small: { width: 158, height: 158 },
  medium: { width: 338, height: 158 },
  large: { width: 338, height: 354 },
};

export const WIDGET_CORNER_RADIUS = 20;
export const WIDGET_PADDING = 8;
export const WIDGET_PROMPT_FONT_SIZE = 14;

export const MIN_WIDGET_TEXT_SIZE = 10;
export const MAX_WIDGET_TEXT_SIZE = 32;

export const DEFAULT_WIDGET_STYLE: WidgetStyle = {
  layout: 'photoTop',
  textColor: null,
  textSize: 24,
  bgColor: null,
  bgOpacity: 100,
  textPosX: 0.5,
  textPosY: 1,
};

/** Both are relative to the App Group container on iOS. */
export const WIDGET_IMAGE_DIRECTORY = 'widgets/images';
export const WIDGET_SNAPSHOT_PATH = 'widgets/snapshot.json';
