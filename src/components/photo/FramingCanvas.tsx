import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { DEFAULT_FRAMING, FRAME_ASPECT_RATIO } from '../../constants/photo';
import { OVERLAY_COLORS } from '../../theme/colors';
import { SPACING } from '../../theme/spacing';
import type { Size } from '../../types/geometry';
import type { PhotoFraming } from '../../types/photo';
import { computeCropRect, fitAspectRatio } from '../../utils/cropRect';
import { panFraming, zoomFraming } from '../../utils/photoFraming';

interface FramingCanvasProps {
  imageUri: string;
  photoSize: Size;
  canvasSize: Size;
  framing: SharedValue<PhotoFraming>;
}

const FRAME_MARGIN = SPACING.lg;

/** The photo under the crop frame. Gestures change `framing` on the UI thread, with no React render. */
export function FramingCanvas({
  imageUri,
  photoSize,
  canvasSize,
  framing,
}: FramingCanvasProps): ReactElement {
  const frameSize = fitAspectRatio(
    { width: canvasSize.width - 2 * FRAME_MARGIN, height: canvasSize.height - 2 * FRAME_MARGIN },
    FRAME_ASPECT_RATIO,
  );
  const pointsPerPixel =
    frameSize.width / computeCropRect(photoSize, DEFAULT_FRAMING, FRAME_ASPECT_RATIO).width;
  const imageSize = {
    width: photoSize.width * pointsPerPixel,
    height: photoSize.height * pointsPerPixel,
  };

  const panGesture = Gesture.Pan()
    .withTestId('framer-pan')
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const translation = { x: changeX / frameSize.width, y: changeY / frameSize.width };
      framing.set(panFraming(photoSize, framing.get(), translation));
    });

  const pinchGesture = Gesture.Pinch()
    .withTestId('framer-pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      const focalPoint = {
        x: (focalX - canvasSize.width / 2) / frameSize.width,
        y: (focalY - canvasSize.height / 2) / frameSize.width,
      };
      framing.set(zoomFraming(photoSize, framing.get(), scaleChange, focalPoint));
    });

  const imageStyle = useAnimatedStyle(() => {
    const { frameScale, frameOffsetX, frameOffsetY } = framing.get();
    return {
      transform: [
        { scale: frameScale },
        { translateX: -frameOffsetX * imageSize.width },
        { translateY: -frameOffsetY * imageSize.height },
      ],
    };
  });

  // The border of this overlay dims everything outside the frame.
  const sideWidth = (canvasSize.width - frameSize.width) / 2;
  const sideHeight = (canvasSize.height - frameSize.height) / 2;
  const scrimStyle = {
    borderLeftWidth: sideWidth,
    borderRightWidth: sideWidth,
    borderTopWidth: sideHeight,
    borderBottomWidth: sideHeight,
  };

  return (
    <GestureDetector gesture={Gesture.Simultaneous(panGesture, pinchGesture)}>
      <View collapsable={false} style={styles.canvas}>
        <Animated.View style={[styles.image, imageSize, imageStyle]}>
          <Image
            source={{ uri: imageUri }}
            cachePolicy="memory"
            allowDownscaling={false}
            accessibilityLabel=""
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
        <View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]}>
          <View style={styles.frame} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  canvas: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: OVERLAY_COLORS.photoBackdrop,
  },
  image: { position: 'absolute' },
  scrim: { borderColor: OVERLAY_COLORS.scrim },
  frame: { flex: 1, borderWidth: 2, borderColor: OVERLAY_COLORS.outline },
});
