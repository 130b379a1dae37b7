import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../contexts/ThemeContext';
import { useTranslator } from '../../hooks/useTranslator';
import { SPACING } from '../../theme/spacing';
import { LIMITED_FONT_SCALE } from '../../theme/typography';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenProps {
  title?: string;
  /** Shows a back arrow. */
  onBack?(): void;
  /** Shows a cross, for a screen whose changes are dropped on leaving. */
  onCancel?(): void;
  headerActions?: ReactNode;
  children: ReactNode;
}

/** A page with a header. Its content stays clear of the system bars and the keyboard. */
export function Screen({
  title,
  onBack,
  onCancel,
  headerActions,
  children,
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const { t } = useTranslator();
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    // An edge-to-edge Android window does not resize for the keyboard, so both platforms pad.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <View
        style={[
          styles.fill,
          { marginTop: top, marginRight: right, marginBottom: bottom, marginLeft: left },
        ]}
      >
        <View style={styles.header}>
          {onBack && (
            <IconButton iconName="chevron-back" label={t('actions.back')} onPress={onBack} />
          )}
          {onCancel && (
            <IconButton iconName="close" label={t('actions.cancel')} onPress={onCancel} />
          )}
          <View style={styles.title}>
            {title !== undefined && (
              <AppText
                accessibilityRole="header"
                variant="heading"
                isBold
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={LIMITED_FONT_SCALE}
              >
                {title}
              </AppText>
            )}
          </View>
          {headerActions}
        </View>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 60,
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.lg,
  },
  title: { flex: 1, paddingHorizontal: SPACING.sm },
});
