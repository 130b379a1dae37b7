import type { ReactElement } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { ActionButton } from '../components/common/ActionButton';
import { AppText } from '../components/common/AppText';
import { IconButton } from '../components/common/IconButton';
import { Screen } from '../components/common/Screen';
import { SectionBlock } from '../components/common/SectionBlock';
import { WrapRow } from '../components/common/WrapRow';
import { FramingArea } from '../components/photo/FramingArea';
import { DEFAULT_FRAMING } from '../constants/photo';
import { useTranslator } from '../hooks/useTranslator';
import type { ScreenProps } from '../types/navigation';
import type { PhotoFraming } from '../types/photo';
import { getPhotoSize } from '../utils/cropRect';
import { panFraming, zoomFraming } from '../utils/photoFraming';

const ZOOM_BUTTON_FACTOR = 1.25;
const ORIGIN = { x: 0, y: 0 };

export function PhotoFramerScreen({ navigation, route }: ScreenProps<'PhotoFramer'>): ReactElement {
  const { photo } = route.params;
  const { t } = useTranslator();
  const photoSize = getPhotoSize(photo);
  // A pan by zero clamps the stored offsets to the photo.
  const framing = useSharedValue<PhotoFraming>(panFraming(photoSize, photo, ORIGIN));

  function zoomBy(scaleFactor: number): void {
    framing.set(zoomFraming(photoSize, framing.get(), scaleFactor, ORIGIN));
  }

  function confirmFraming(): void {
    navigation.popTo('Editor', { framedPhoto: { ...photo, ...framing.get() } }, { merge: true });
  }

  return (
    <Screen
      title={t('framer.title')}
      onCancel={navigation.goBack}
      headerActions={<ActionButton isInHeader label={t('actions.done')} onPress={confirmFraming} />}
    >
      <FramingArea photo={photo} framing={framing} />
      <SectionBlock>
        <AppText variant="label" color="textSecondary" isCentered>
          {t('framer.hint')}
        </AppText>
        <WrapRow>
          <IconButton
            iconName="remove-circle-outline"
            label={t('framer.zoomOut')}
            onPress={() => zoomBy(1 / ZOOM_BUTTON_FACTOR)}
          />
          <ActionButton
            variant="tinted"
            label={t('framer.reset')}
            onPress={() => framing.set(DEFAULT_FRAMING)}
          />
          <IconButton
            iconName="add-circle-outline"
            label={t('framer.zoomIn')}
            onPress={() => zoomBy(ZOOM_BUTTON_FACTOR)}
          />
        </WrapRow>
      </SectionBlock>
    </Screen>
  );
}
