import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { NO_PHOTO } from '../../constants/photo';
import { useServices } from '../../contexts/ServicesContext';
import { useTheme } from '../../contexts/ThemeContext';
import type { DDayForm } from '../../hooks/useDDayForm';
import { useTranslator } from '../../hooks/useTranslator';
import { findAvailablePhoto } from '../../services/photos';
import { SPACING } from '../../theme/spacing';
import { ActionButton } from '../common/ActionButton';
import { LinkRow } from '../common/LinkRow';
import { RowContent } from '../common/RowContent';
import { WrapRow } from '../common/WrapRow';
import { FramedImage } from '../photo/FramedImage';
import { MissingPhoto } from '../photo/MissingPhoto';

interface PhotoFieldProps {
  form: DDayForm;
  isPicking: boolean;
  onPick(): void;
}

export function PhotoField({ form, isPicking, onPick }: PhotoFieldProps): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { t } = useTranslator();
  const photo = findAvailablePhoto(useServices().photoStorage, form.draft);

  if (isPicking) {
    return (
      <RowContent
        iconName="image-outline"
        label={t('photo.loading')}
        accessory={<ActivityIndicator color={colors.accent} />}
      />
    );
  }
  if (form.draft.photoUri === null)
    return <LinkRow iconName="image-outline" label={t('photo.add')} onPress={onPick} />;

  return (
    <View>
      {photo ? <FramedImage photo={photo} /> : <MissingPhoto onAdjust={onPick} />}
      <WrapRow style={styles.buttons}>
        {photo && (
          <ActionButton
            variant="plain"
            label={t('photo.adjust')}
            onPress={() => navigation.navigate('PhotoFramer', { photo })}
            style={styles.button}
          />
        )}
        {photo && (
          <ActionButton
            variant="plain"
            label={t('photo.replace')}
            onPress={onPick}
            style={styles.button}
          />
        )}
        <ActionButton
          variant="destructive"
          label={t('photo.remove')}
          onPress={() => form.replacePhoto(NO_PHOTO)}
          style={styles.button}
        />
      </WrapRow>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { padding: SPACING.xs },
  button: { flexGrow: 1, paddingHorizontal: SPACING.xs },
});
