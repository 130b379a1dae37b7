import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslator } from '../../hooks/useTranslator';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { SectionBlock } from '../common/SectionBlock';

export function MissingPhoto({ onAdjust }: { onAdjust(): void }): ReactElement {
  const { t } = useTranslator();
  return (
    <SectionBlock style={styles.placeholder}>
      <Icon name="image-outline" size={40} color="accentMuted" />
      <AppText variant="label" color="textSecondary" isCentered>
        {t('photo.missing')}
      </AppText>
      <ActionButton variant="tinted" label={t('photo.adjust')} onPress={onAdjust} />
    </SectionBlock>
  );
}

const styles = StyleSheet.create({ placeholder: { alignItems: 'center' } });
