import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import { useTranslator } from '../../hooks/useTranslator';
import { findAvailablePhoto } from '../../services/photos';
import { SPACING } from '../../theme/spacing';
import type { DDay } from '../../types/dday';
import { Card } from '../common/Card';
import { FramedImage } from '../photo/FramedImage';
import { MissingPhoto } from '../photo/MissingPhoto';

export function DetailPhoto({ dday }: { dday: DDay }): ReactElement {
  const navigation = useNavigation();
  const { t } = useTranslator();
  const photo = findAvailablePhoto(useServices().photoStorage, dday);

  if (!photo) {
    return (
      <Card>
        <MissingPhoto
          onAdjust={() => navigation.navigate('Editor', { ddayId: dday.id, shouldPickPhoto: true })}
        />
      </Card>
    );
  }
  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={t('photo.title')}
      style={styles.fullWidth}
    >
      <FramedImage photo={photo} />
    </View>
  );
}

// Cancels the padding of ScrollContent.
const styles = StyleSheet.create({
  fullWidth: { marginHorizontal: -SPACING.lg, marginTop: -SPACING.sm },
});
