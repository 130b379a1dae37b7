import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { WIDGET_PADDING, WIDGET_PROMPT_FONT_SIZE } from '../../constants/widget';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import type { WidgetContent } from '../../types/widget';
import { createRectStyle } from './rectStyle';

interface WidgetTextProps {
  content: WidgetContent;
  color: string;
  scale: number;
}

/** Wider than any count, so that the count lays out at its natural width. */
const UNCONSTRAINED_WIDTH = 1000;

/** The text inside a widget's background. Widgets use the system font and ignore the text scale. */
export function WidgetText({
  content: { layout, title, count },
  color,
  scale,
}: WidgetTextProps): ReactElement {
  const [countSize, handleCountLayout] = useLayoutSize();

  if (!count) {
    return (
      <View style={[StyleSheet.absoluteFill, styles.centered, { padding: WIDGET_PADDING * scale }]}>
        <Text
          allowFontScaling={false}
          style={[styles.title, { color, fontSize: WIDGET_PROMPT_FONT_SIZE * scale }]}
        >
          {title}
        </Text>
      </View>
    );
  }

  const countScale = countSize?.width
    ? Math.min(1, (layout.countRect.width * scale) / countSize.width)
    : 1;
  return (
    <>
      <View
        style={[createRectStyle(layout.titleRect, scale, layout.backgroundRect), styles.centered]}
      >
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          style={[styles.title, { color, fontSize: layout.titleFontSize * scale }]}
        >
          {title}
        </Text>
      </View>
      <View
        style={[createRectStyle(layout.countRect, scale, layout.backgroundRect), styles.centered]}
      >
        <View
          style={[
            styles.centered,
            { width: UNCONSTRAINED_WIDTH, transform: [{ scale: countScale }] },
          ]}
        >
          <Text
            allowFontScaling={false}
            onLayout={handleCountLayout}
            style={[styles.count, { color, fontSize: layout.countFontSize * scale }]}
          >
            {count.label}
          </Text>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  title: { maxWidth: '100%', textAlign: 'center' },
  count: { fontWeight: '700' },
});
