import {
  MIN_WIDGET_TEXT_SIZE,
  WIDGET_CORNER_RADIUS,
  WIDGET_PADDING,
  WIDGET_SIZE_NAMES,
  WIDGET_SIZES,
} from '../constants/widget';
import type { Point, Rect, Size } from '../types/geometry';
import type { TextPosition, WidgetLayout, WidgetSizeName, WidgetStyle } from '../types/widget';
import { clampNumber } from './number';

// Tall enough for Korean, Japanese and Chinese glyphs and for stacked Vietnamese accents.
const LINE_HEIGHT_RATIO = 1.4;
const TITLE_SIZE_RATIO = 0.55;
/** In photo-top, the largest fraction of the widget's height that the text may take. */
const MAX_TEXT_HEIGHT_RATIO = 0.5;
/** A shorter widget shows text only, because a photo would shrink the text below its minimum size. */
const MIN_HEIGHT_WITH_PHOTO = 72;
const PANEL_PADDING = 6;
/** The panel is as wide as the larger of these: a multiple of the text size, a fraction of the widget. */
const PANEL_WIDTH_PER_TEXT_SIZE = 4.5;
const MIN_PANEL_WIDTH_RATIO = 0.45;

interface TextMetrics {
  titleFontSize: number;
  countFontSize: number;
  height: number;
}

type TextLayout = Pick<WidgetLayout, 'titleRect' | 'titleFontSize' | 'countRect' | 'countFontSize'>;

/**
 * `textSize` is the count's font size. Both lines shrink to fit `maxHeight`; the title goes below
 * MIN_WIDGET_TEXT_SIZE only when the count does too.
 */
function computeTextMetrics(textSize: number, maxHeight: number): TextMetrics {
  const maxFontSizeSum = maxHeight / LINE_HEIGHT_RATIO;
  const minTitleFontSize = Math.min(MIN_WIDGET_TEXT_SIZE, maxFontSizeSum / 2);
  const countFontSize = Math.min(
    textSize,
    maxFontSizeSum / (1 + TITLE_SIZE_RATIO),
    maxFontSizeSum - minTitleFontSize,
  );
  const titleFontSize = Math.max(minTitleFontSize, countFontSize * TITLE_SIZE_RATIO);
  return {
    titleFontSize,
    countFontSize,
    height: (titleFontSize + countFontSize) * LINE_HEIGHT_RATIO,
  };
}

/** Centers the title above the count in `area`. */
function computeTextLayout(metrics: TextMetrics, area: Rect, padding: number): TextLayout {
  const { titleFontSize, countFontSize } = metrics;
  const x = area.x + padding;
  const y = area.y + (area.height - metrics.height) / 2;
  const width = area.width - 2 * padding;
  const titleHeight = titleFontSize * LINE_HEIGHT_RATIO;
  return {
    titleFontSize,
    countFontSize,
    titleRect: { x, y, width, height: titleHeight },
    countRect: { x, y: y + titleHeight, width, height: metrics.height - titleHeight },
  };
}

function computeFreeSpace(size: Size, panelSize: Size): Size {
  'worklet';
  return {
    width: size.width - 2 * WIDGET_PADDING - panelSize.width,
    height: size.height - 2 * WIDGET_PADDING - panelSize.height,
  };
}

export function computePanelOrigin(size: Size, panelSize: Size, position: TextPosition): Point {
  'worklet';
  const freeSpace = computeFreeSpace(size, panelSize);
  return {
    x: WIDGET_PADDING + position.textPosX * freeSpace.width,
    y: WIDGET_PADDING + position.textPosY * freeSpace.height,
  };
}

/** Returns `position` after the panel is dragged by `translation` points. */
export function translateTextPosition(
  size: Size,
  panelSize: Size,
  position: TextPosition,
  translation: Point,
): TextPosition {
  'worklet';
  const { width, height } = computeFreeSpace(size, panelSize);
  return {
    textPosX: clampNumber(position.textPosX + (width > 0 ? translation.x / width : 0), 0, 1),
    textPosY: clampNumber(position.textPosY + (height > 0 ? translation.y / height : 0), 0, 1),
  };
}

function computeTextOnPhotoLayout(size: Size, style: WidgetStyle): WidgetLayout {
  const metrics = computeTextMetrics(
    style.textSize,
    size.height - 2 * (WIDGET_PADDING + PANEL_PADDING),
  );
  const preferredWidth = Math.max(
    style.textSize * PANEL_WIDTH_PER_TEXT_SIZE,
    size.width * MIN_PANEL_WIDTH_RATIO,
  );
  const panelSize = {
    width: Math.min(preferredWidth, size.width - 2 * WIDGET_PADDING),
    height: metrics.height + 2 * PANEL_PADDING,
  };
  const panelRect = { ...computePanelOrigin(size, panelSize, style), ...panelSize };
  return {
    size,
    photoRect: { x: 0, y: 0, ...size },
    backgroundRect: panelRect,
    backgroundRadius: WIDGET_CORNER_RADIUS - WIDGET_PADDING,
    isTextOnPhoto: true,
    ...computeTextLayout(metrics, panelRect, PANEL_PADDING),
  };
}

function computeStackedLayout(size: Size, textSize: number, hasPhoto: boolean): WidgetLayout {
  const innerHeight = size.height - 2 * WIDGET_PADDING;
  const metrics = computeTextMetrics(
    textSize,
    hasPhoto ? innerHeight * MAX_TEXT_HEIGHT_RATIO : innerHeight,
  );
  const photoHeight = hasPhoto ? innerHeight - metrics.height : 0;
  const textArea = { x: 0, y: photoHeight, width: size.width, height: size.height - photoHeight };
  return {
    size,
    photoRect: hasPhoto ? { x: 0, y: 0, width: size.width, height: photoHeight } : null,
    backgroundRect: { x: 0, y: 0, ...size },
    backgroundRadius: 0,
    isTextOnPhoto: false,
    ...computeTextLayout(metrics, textArea, WIDGET_PADDING),
  };
}

/** The one source of widget geometry for the preview, Android and iOS. */
export function computeWidgetLayout(
  size: Size,
  style: WidgetStyle,
  hasPhoto: boolean,
): WidgetLayout {
  const isPhotoShown = hasPhoto && size.height >= MIN_HEIGHT_WITH_PHOTO;
  return isPhotoShown && style.layout === 'textOnPhoto'
    ? computeTextOnPhotoLayout(size, style)
    : computeStackedLayout(size, style.textSize, isPhotoShown);
}

export function findNearestSizeName({ width, height }: Size): WidgetSizeName {
  const distances = WIDGET_SIZE_NAMES.map((sizeName) =>
    Math.hypot(WIDGET_SIZES[sizeName].width - width, WIDGET_SIZES[sizeName].height - height),
  );
  return WIDGET_SIZE_NAMES[distances.indexOf(Math.min(...distances))];
}
