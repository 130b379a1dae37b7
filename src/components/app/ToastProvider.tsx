import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../contexts/ThemeContext';
import { ToastContext } from '../../contexts/ToastContext';
import { FLOATING_SHADOW } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/spacing';
import { AppText } from '../common/AppText';

const TOAST_DURATION_MS = 4000;

/** Shows toasts under the header, where the keyboard cannot cover them. */
export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string } | null>(null);

  const showToast = useCallback((message: string) => {
    setToast({ message });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View style={[styles.toast, { top, backgroundColor: colors.textPrimary }]}>
          <AppText accessibilityRole="alert" color="textInverse" isCentered>
            {toast.message}
          </AppText>
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '90%',
    marginTop: SPACING.xxl + SPACING.lg,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.md,
    borderRadius: RADII.lg,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'none',
  },
});
