import type { ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { useServices } from '../../contexts/ServicesContext';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useTranslator } from '../../hooks/useTranslator';
import type { PhotoFraming, StoredPhoto } from '../../types/photo';
import { getPhotoSize } from '../../utils/cropRect';
import { panFraming } from '../../utils/photoFraming';
import { FramingCanvas } from './FramingCanvas';

interface FramingAreaProps {
  photo: StoredPhoto;
  framing: SharedValue<PhotoFraming>;
}

/** Translations are in frame widths. */
const MOVE_ACTIONS = [
  { name: 'moveLeft', translation: { x: -0.1, y: 0 } },
  { name: 'moveRight', translation: { x: 0.1, y: 0 } },
  { name: 'moveUp', translation: { x: 0, y: -0.1 } },
  { name: 'moveDown', translation: { x: 0, y: 0.1 } },
] as const;

/** Sizes the canvas to the free space, and offers its drag gesture as screen-reader actions. */
export function FramingArea({ photo, framing }: FramingAreaProps): ReactElement {
  const { photoStorage } = useServices();
  const { t } = useTranslator();
  const [canvasSize, handleLayout] = useLayoutSize();
  const photoSize = getPhotoSize(photo);

  function handleAction({ nativeEvent }: AccessibilityActionEvent): void {
    const action = MOVE_ACTIONS.find(({ name }) => name === nativeEvent.actionName);
    if (action) framing.set(panFraming(photoSize, framing.get(), action.translation));
  }

  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={t('framer.title')}
      accessibilityActions={MOVE_ACTIONS.map(({ name }) => ({ name, label: t(`framer.${name}`) }))}
      onAccessibilityAction={handleAction}
      onLayout={handleLayout}
      style={styles.area}
    >
      {canvasSize && (
        <FramingCanvas
          imageUri={photoStorage.resolveUri(photo.photoUri)}
          photoSize={photoSize}
          canvasSize={canvasSize}
          framing={framing}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ area: { flex: 1 } });
