import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { FRAME_ASPECT_RATIO } from '../../constants/photo';
import { useServices } from '../../contexts/ServicesContext';
import type { FramedPhoto } from '../../types/photo';
import { computeCropRect, getPhotoSize } from '../../utils/cropRect';

interface FramedImageProps {
  photo: FramedPhoto;
  aspectRatio?: number;
}

function formatPercentage(fraction: number): DimensionValue {
  return `${fraction * 100}%`;
}

/** Shows the framed part of a photo at its parent's width. */
export function FramedImage({
  photo,
  aspectRatio = FRAME_ASPECT_RATIO,
}: FramedImageProps): ReactElement {
  const { photoStorage } = useServices();
  const cropRect = computeCropRect(getPhotoSize(photo), photo, aspectRatio);
  return (
    <View style={[styles.frame, { aspectRatio }]}>
      <Image
        testID="framed-image"
        source={{ uri: photoStorage.resolveUri(photo.photoUri) }}
        // A disk cache would keep a copy of a deleted photo.
        cachePolicy="memory"
        accessibilityLabel=""
        style={{
          position: 'absolute',
          left: formatPercentage(-cropRect.x / cropRect.width),
          top: formatPercentage(-cropRect.y / cropRect.height),
          width: formatPercentage(photo.photoWidth / cropRect.width),
          height: formatPercentage(photo.photoHeight / cropRect.height),
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', overflow: 'hidden', pointerEvents: 'none' },
});
