import type { ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { useTranslator } from '../../hooks/useTranslator';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/spacing';
import { TEXT_VARIANTS } from '../../theme/typography';
import { Card } from './Card';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  label: string;
  query: string;
  onChange(query: string): void;
}

export function SearchField({ label, query, onChange }: SearchFieldProps): ReactElement {
  const { colors, typeface } = useTheme();
  const { t } = useTranslator();
  return (
    <Card style={[styles.field, { borderColor: colors.border }]}>
      <Icon name="search-outline" size={18} />
      <TextInput
        role="searchbox"
        accessibilityLabel={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accentMuted}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={query}
        onChangeText={onChange}
        style={[styles.input, typeface.regular, { color: colors.textPrimary }]}
      />
      {query !== '' && (
        <IconButton
          iconName="close-circle"
          color="textSecondary"
          label={t('actions.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.md, borderWidth: 1 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.sm,
    fontSize: TEXT_VARIANTS.body.fontSize,
  },
});
