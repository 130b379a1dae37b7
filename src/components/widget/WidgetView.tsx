import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { WIDGET_CORNER_RADIUS } from '../../constants/widget';
import { useServices } from '../../contexts/ServicesContext';
import { formatAccessibilityLabel } from '../../services/widgets/widgetContent';
import { PALETTES } from '../../theme/colors';
import type { ColorScheme } from '../../types/settings';
import type { WidgetContent } from '../../types/widget';
import { applyOpacity } from '../../utils/color';
import { FramedImage } from '../photo/FramedImage';
import { DraggablePanel, type TextDrag } from './DraggablePanel';
import { createRectStyle } from './rectStyle';
import { WidgetText } from './WidgetText';

interface WidgetViewProps {
  content: WidgetContent;
  colorScheme: ColorScheme;
  scale: number;
  /** Makes the text draggable in the text-on-photo layout. */
  textDrag?: TextDrag;
}

/** Draws a widget as the home screen does. */
export function WidgetView({
  content,
  colorScheme,
  scale,
  textDrag,
}: WidgetViewProps): ReactElement {
  const { platform } = useServices();
  const { layout, photo } = content;
  const { textColor, backgroundColor, backgroundOpacity } = content.colors[colorScheme];

  const backgroundStyle = {
    backgroundColor: applyOpacity(backgroundColor, backgroundOpacity),
    borderRadius: layout.backgroundRadius * scale,
  };
  const background = (
    <View testID="widget-background" style={[StyleSheet.absoluteFill, backgroundStyle]}>
      <WidgetText content={content} color={textColor} scale={scale} />
    </View>
  );
  const image = photo && layout.photoRect && (
    <View style={createRectStyle(layout.photoRect, scale)}>
      <FramedImage photo={photo} aspectRatio={layout.photoRect.width / layout.photoRect.height} />
    </View>
  );

  return (
    <View
      testID="widget-view"
      accessible
      accessibilityRole="image"
      accessibilityLabel={formatAccessibilityLabel(content)}
      style={[
        styles.widget,
        {
          width: layout.size.width * scale,
          height: layout.size.height * scale,
          borderRadius: WIDGET_CORNER_RADIUS * scale,
        },
        // iOS does not show the wallpaper through a widget.
        platform === 'ios' && { backgroundColor: PALETTES[colorScheme].surface },
      ]}
    >
      {layout.isTextOnPhoto && image}
      {layout.isTextOnPhoto && textDrag ? (
        <DraggablePanel layout={layout} scale={scale} {...textDrag}>
          {background}
        </DraggablePanel>
      ) : (
        <View style={createRectStyle(layout.backgroundRect, scale)}>{background}</View>
      )}
      {!layout.isTextOnPhoto && image}
    </View>
  );
}

const styles = StyleSheet.create({ widget: { overflow: 'hidden' } });
