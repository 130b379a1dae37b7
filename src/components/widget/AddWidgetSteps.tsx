import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import { useTranslator } from '../../hooks/useTranslator';
import { SPACING } from '../../theme/spacing';
import { AppText } from '../common/AppText';
import { ModalCard } from '../common/ModalCard';
import { ScrollContent } from '../common/ScrollContent';

export function AddWidgetSteps({ onClose }: { onClose(): void }): ReactElement {
  const { platform } = useServices();
  const { t } = useTranslator();
  const steps = [
    t('widget.steps.hold'),
    t(`widget.steps.${platform}.find`),
    t(`widget.steps.${platform}.finish`),
  ];
  return (
    <ModalCard title={t('widget.stepsTitle')} onClose={onClose}>
      <ScrollContent>
        {steps.map((step, index) => (
          <View key={step} accessible style={styles.step}>
            <AppText isBold color="accent">
              {index + 1}
            </AppText>
            <AppText style={styles.stepText}>{step}</AppText>
          </View>
        ))}
      </ScrollContent>
    </ModalCard>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: SPACING.md },
  stepText: { flex: 1 },
});
