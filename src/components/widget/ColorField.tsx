import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { useTranslator } from '../../hooks/useTranslator';
import { SWATCHES } from '../../theme/colors';
import { RADII } from '../../theme/spacing';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { SectionBlock } from '../common/SectionBlock';
import { Touchable } from '../common/Touchable';
import { WrapRow } from '../common/WrapRow';
import { CustomColorCard } from './CustomColorCard';

interface ColorFieldProps {
  label: string;
  /** Null follows the theme. */
  color: string | null;
  onChange(color: string | null): void;
}

export function ColorField({ label, color, onChange }: ColorFieldProps): ReactElement {
  const { colors } = useTheme();
  const { t } = useTranslator();
  const [isCustomOpen, setIsCustomOpen] = useState(false);
  const isCustom = color !== null && !SWATCHES.some((swatch) => swatch.color === color);

  return (
    <SectionBlock accessibilityRole="radiogroup">
      <AppText>{label}</AppText>
      <View style={styles.swatches}>
        {SWATCHES.map((swatch) => (
          <Touchable
            key={swatch.name}
            accessibilityRole="radio"
            accessibilityLabel={`${label}, ${t(`colors.swatches.${swatch.name}`)}`}
            aria-checked={swatch.color === color}
            onPress={() => onChange(swatch.color)}
            style={styles.swatchButton}
          >
            <View
              style={[
                styles.selectionRing,
                swatch.color === color && { borderColor: colors.accent },
              ]}
            >
              <View
                style={[
                  styles.swatch,
                  { backgroundColor: swatch.color, borderColor: colors.accentMuted },
                ]}
              />
            </View>
          </Touchable>
        ))}
      </View>
      <WrapRow>
        <Chip
          role="radio"
          label={t('colors.followTheme')}
          accessibilityLabel={`${label}, ${t('colors.followTheme')}`}
          isChecked={color === null}
          onPress={() => onChange(null)}
        />
        <Chip
          role="radio"
          label={isCustom ? color : t('colors.custom')}
          accessibilityLabel={`${label}, ${t('colors.custom')}`}
          isChecked={isCustom}
          onPress={() => setIsCustomOpen(true)}
        />
      </WrapRow>
      {isCustomOpen && (
        <CustomColorCard
          title={label}
          initialColor={color ?? colors.accent}
          onConfirm={onChange}
          onClose={() => setIsCustomOpen(false)}
        />
      )}
    </SectionBlock>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap' },
  swatchButton: { width: '19.9%' },
  selectionRing: {
    padding: 3,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADII.round,
  },
  swatch: {
    width: 32,
    height: 32,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: RADII.round,
  },
});
