import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/spacing';
import { ModalCard } from '../common/ModalCard';

interface WheelModalProps {
  title: string;
  /** Describes the current selection, above the wheels. */
  summary?: ReactNode;
  onConfirm(): void;
  onClose(): void;
  children: ReactNode;
}

/** A card with a row of wheels. It closes after `onConfirm`. */
export function WheelModal({
  title,
  summary,
  onConfirm,
  onClose,
  children,
}: WheelModalProps): ReactElement {
  function confirmAndClose(): void {
    onConfirm();
    onClose();
  }

  return (
    <ModalCard title={title} onConfirm={confirmAndClose} onClose={onClose}>
      <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
        <View>{summary}</View>
        <View style={styles.wheels}>{children}</View>
      </ScrollView>
    </ModalCard>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  wheels: { flexDirection: 'row', gap: SPACING.xs },
});
