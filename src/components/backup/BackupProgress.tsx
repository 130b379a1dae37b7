import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { useTranslator } from '../../hooks/useTranslator';
import type { BackupOperation } from '../../hooks/useBackup';
import { SPACING } from '../../theme/spacing';
import { Card } from '../common/Card';
import { RowContent } from '../common/RowContent';

interface BackupProgressProps {
  operation: BackupOperation;
  percent: number;
}

export function BackupProgress({ operation, percent }: BackupProgressProps): ReactElement {
  const { colors } = useTheme();
  const label = useTranslator().t(`backup.${operation}.running`);
  return (
    <Card
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.card}
    >
      <RowContent
        label={label}
        accessory={<ActivityIndicator aria-hidden color={colors.accent} />}
      />
      <View style={{ backgroundColor: colors.accentSurface }}>
        <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.accent }]} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { margin: SPACING.lg }, bar: { height: SPACING.sm } });
