import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FRAME_ASPECT_RATIO } from '../../constants/photo';
import { useServices } from '../../contexts/ServicesContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useTranslator } from '../../hooks/useTranslator';
import { formatDate } from '../../i18n/formatDate';
import { findAvailablePhoto } from '../../services/photos';
import { RADII } from '../../theme/spacing';
import type { LocalDate } from '../../types/date';
import type { PhotoFields } from '../../types/photo';
import { getDateParts } from '../../utils/localDate';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { FramedImage } from '../photo/FramedImage';

interface ThumbnailProps {
  photoFields: PhotoFields;
  /** Shown when the D-day has no photo. */
  date: LocalDate;
}

export function Thumbnail({ photoFields, date }: ThumbnailProps): ReactElement {
  const { colors } = useTheme();
  const { language } = useTranslator();
  const photo = findAvailablePhoto(useServices().photoStorage, photoFields);
  const isPhotoMissing = !photo && photoFields.photoUri !== null;

  return (
    <View style={[styles.thumbnail, { backgroundColor: colors.accentSurface }]}>
      {photo && <FramedImage photo={photo} />}
      {isPhotoMissing && <Icon name="image-outline" size={28} color="accent" />}
      {photoFields.photoUri === null && (
        <>
          <AppText variant="caption" color="accent" allowFontScaling={false}>
            {formatDate(date, 'month', language)}
          </AppText>
          <AppText variant="heading" color="accent" allowFontScaling={false}>
            {getDateParts(date).day}
          </AppText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: '32%',
    aspectRatio: FRAME_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.md,
    overflow: 'hidden',
  },
});
