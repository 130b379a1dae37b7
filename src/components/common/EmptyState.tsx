import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { RADII, SPACING } from '../../theme/spacing';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  iconName: IconName;
  title: string;
  message?: string;
  /** Buttons for the next step. */
  children?: ReactNode;
}

/** Explains why a screen has no content. */
export function EmptyState({ iconName, title, message, children }: EmptyStateProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
      <View style={[styles.iconBackdrop, { backgroundColor: colors.accentSurface }]}>
        <Icon name={iconName} size={40} color="accent" />
      </View>
      <AppText accessibilityRole="header" variant="heading" isBold isCentered>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="textSecondary" isCentered>
          {message}
        </AppText>
      )}
      <View style={styles.buttons}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  iconBackdrop: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.sm,
    borderRadius: RADII.round,
  },
  buttons: { width: '100%', maxWidth: 280, gap: SPACING.sm, marginTop: SPACING.lg },
});
