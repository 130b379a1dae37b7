import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { TextPosition, WidgetLayout } from '../../types/widget';
import { computePanelOrigin, translateTextPosition } from '../../utils/widgetLayout';
import { createRectStyle } from './rectStyle';

export interface TextDrag {
  position: TextPosition;
  onDrop: (position: TextPosition) => void;
}

interface DraggablePanelProps extends TextDrag {
  layout: WidgetLayout;
  scale: number;
  children: ReactNode;
}

/** Moves the text panel on the UI thread, and reports its position when the finger lifts. */
export function DraggablePanel({
  layout,
  scale,
  position: { textPosX, textPosY },
  onDrop,
  children,
}: DraggablePanelProps): ReactElement {
  const { size, backgroundRect } = layout;
  const position = useSharedValue({ textPosX, textPosY });
  useEffect(() => position.set({ textPosX, textPosY }), [position, textPosX, textPosY]);

  const panGesture = Gesture.Pan()
    .withTestId('widget-text-pan')
    .minDistance(0)
    .onChange(({ changeX, changeY }) => {
      position.set(
        translateTextPosition(size, backgroundRect, position.get(), {
          x: changeX / scale,
          y: changeY / scale,
        }),
      );
    })
    .onEnd(() => scheduleOnRN(onDrop, position.get()));

  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = computePanelOrigin(size, backgroundRect, position.get());
    return { transform: [{ translateX: x * scale }, { translateY: y * scale }] };
  });

  return (
    <GestureDetector gesture={panGesture}>
      <Animated.View
        testID="widget-text-panel"
        style={[createRectStyle({ ...backgroundRect, x: 0, y: 0 }, scale), positionStyle]}
      >
        {children}
      </Animated.View>
    </GestureDetector>
  );
}
