import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsScreenFocused } from '../../hooks/useIsScreenFocused';
import { useTranslator } from '../../hooks/useTranslator';
import { OVERLAY_COLORS } from '../../theme/colors';
import { SPACING } from '../../theme/spacing';
import { LIMITED_FONT_SCALE } from '../../theme/typography';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Card } from './Card';

interface ModalCardProps {
  title: string;
  onClose(): void;
  /** Without `onConfirm` the card has only a Close button. */
  onConfirm?(): void;
  confirmLabel?: string;
  isConfirmDisabled?: boolean;
  children: ReactNode;
}

/** A card over a dimmed screen. Its owner opens it by mounting it. */
export function ModalCard({
  title,
  onClose,
  onConfirm,
  confirmLabel,
  isConfirmDisabled,
  children,
}: ModalCardProps): ReactElement {
  const { t } = useTranslator();
  const { top, bottom } = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const isScreenFocused = useIsScreenFocused();
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Modal
      // A link from a widget or a reminder pushes a screen, which the modal would cover.
      visible={isScreenFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable
          aria-hidden
          focusable={false}
          style={StyleSheet.absoluteFill}
          onPress={onClose}
        />
        <Card
          accessibilityViewIsModal
          onAccessibilityEscape={onClose}
          style={[styles.card, { marginTop: top + SPACING.lg, marginBottom: bottom + SPACING.lg }]}
        >
          <AppText
            accessibilityRole="header"
            variant="heading"
            isBold
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </AppText>
          {children}
          <View style={styles.buttons}>
            <ActionButton
              variant="plain"
              label={t(onConfirm ? 'actions.cancel' : 'actions.close')}
              onPress={onClose}
            />
            {onConfirm && (
              <ActionButton
                label={confirmLabel ?? t('actions.done')}
                onPress={onConfirm}
                isDisabled={isConfirmDisabled}
              />
            )}
          </View>
        </Card>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    backgroundColor: OVERLAY_COLORS.scrim,
  },
  card: { width: '100%', maxWidth: 400, flexShrink: 1 },
  title: { padding: SPACING.lg, paddingBottom: SPACING.sm },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    padding: SPACING.md,
  },
});
