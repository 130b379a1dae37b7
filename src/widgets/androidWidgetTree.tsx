// The widget library calls these components as plain functions: no hooks, Fragments or null results.
import type { ReactElement } from 'react';
import {
  FlexWidget,
  ImageWidget,
  OverlapWidget,
  TextWidget,
  type CommonStyleProps,
  type ImageWidgetSource,
} from 'react-native-android-widget';

import { WIDGET_CORNER_RADIUS, WIDGET_PADDING, WIDGET_PROMPT_FONT_SIZE } from '../constants/widget';
import { formatAccessibilityLabel } from '../services/widgets/widgetContent';
import type { Rect } from '../types/geometry';
import type { ColorScheme } from '../types/settings';
import type { WidgetContent } from '../types/widget';
import type { WidgetDrawing } from '../types/widgetHost';
import { applyOpacity, type RgbaColor } from '../utils/color';

/** Margins position a child of OverlapWidget; the library's flex weights are integers. */
function createMarginStyle({ x, y, width, height }: Rect): CommonStyleProps {
  return { marginLeft: x, marginTop: y, width, height };
}

function renderImage(imageUri: string, photoRect: Rect): ReactElement {
  return (
    <ImageWidget
      // The library decodes a file:// URI, although its type omits that scheme.
      image={imageUri as ImageWidgetSource}
      imageWidth={photoRect.width}
      imageHeight={photoRect.height}
      style={createMarginStyle(photoRect)}
    />
  );
}

function renderTexts({ layout, title, count }: WidgetContent, color: RgbaColor): ReactElement[] {
  const textStyle = { color, textAlign: 'center' } as const;
  if (!count) {
    const promptStyle = {
      ...textStyle,
      ...layout.size,
      padding: WIDGET_PADDING,
      fontSize: WIDGET_PROMPT_FONT_SIZE,
      adjustsFontSizeToFit: true,
    };
    return [<TextWidget key="prompt" text={title} allowFontScaling={false} style={promptStyle} />];
  }
  return [
    <TextWidget
      key="title"
      text={title}
      maxLines={1}
      truncate="END"
      allowFontScaling={false}
      style={{
        ...textStyle,
        ...createMarginStyle(layout.titleRect),
        fontSize: layout.titleFontSize,
      }}
    />,
    <TextWidget
      key="count"
      text={count.label}
      maxLines={1}
      allowFontScaling={false}
      style={{
        ...textStyle,
        ...createMarginStyle(layout.countRect),
        fontSize: layout.countFontSize,
        fontWeight: '700',
        adjustsFontSizeToFit: true,
      }}
    />,
  ];
}

function renderTree(
  { content, imageUri, linkUri }: WidgetDrawing,
  colorScheme: ColorScheme,
): ReactElement {
  const { layout } = content;
  const { textColor, backgroundColor, backgroundOpacity } = content.colors[colorScheme];
  const image = imageUri !== null && layout.photoRect && renderImage(imageUri, layout.photoRect);
  return (
    <OverlapWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: linkUri }}
      accessibilityLabel={formatAccessibilityLabel(content)}
      style={{ ...layout.size, borderRadius: WIDGET_CORNER_RADIUS, overflow: 'hidden' }}
    >
      {layout.isTextOnPhoto && image}
      <FlexWidget
        style={{
          ...createMarginStyle(layout.backgroundRect),
          backgroundColor: applyOpacity(backgroundColor, backgroundOpacity),
          borderRadius: layout.backgroundRadius,
        }}
      />
      {!layout.isTextOnPhoto && image}
      {renderTexts(content, applyOpacity(textColor, 1))}
    </OverlapWidget>
  );
}

/** The launcher switches between the two trees, so a widget follows the system theme with the app closed. */
export function renderAndroidWidget(drawing: WidgetDrawing): Record<ColorScheme, ReactElement> {
  return { light: renderTree(drawing, 'light'), dark: renderTree(drawing, 'dark') };
}
