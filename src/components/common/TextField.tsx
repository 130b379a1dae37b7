import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { RADII, SPACING } from '../../theme/spacing';
import { TEXT_VARIANTS } from '../../theme/typography';
import { AppText } from './AppText';
import { SectionTitle } from './SectionTitle';

interface TextFieldProps extends TextInputProps {
  label: string;
  errorMessage: string | null;
}

/** Has no `maxLength`, which would cut an emoji in half and interrupt an input method's composition. */
export function TextField({
  label,
  errorMessage,
  onLayout,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, typeface } = useTheme();
  useAnnouncement(errorMessage);
  return (
    <View style={styles.field} onLayout={onLayout}>
      <SectionTitle title={label} />
      <TextInput
        accessibilityLabel={label}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accentMuted}
        {...inputProps}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          typeface.regular,
          {
            color: colors.textPrimary,
            backgroundColor: colors.surface,
            borderColor: errorMessage === null ? colors.border : colors.error,
          },
        ]}
      />
      {errorMessage !== null && (
        <AppText accessibilityRole="alert" variant="label" color="error" style={styles.error}>
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  input: {
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.lg,
    fontSize: TEXT_VARIANTS.body.fontSize,
  },
  multiline: { minHeight: 96, maxHeight: 160, textAlignVertical: 'top' },
  error: { paddingHorizontal: SPACING.xs },
});
