import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme/spacing';
import { AppText } from './AppText';

export function SectionTitle({ title }: { title: string }): ReactElement {
  return (
    <AppText
      accessibilityRole="header"
      variant="label"
      color="textSecondary"
      isBold
      style={styles.title}
    >
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({ title: { paddingHorizontal: SPACING.xs } });
