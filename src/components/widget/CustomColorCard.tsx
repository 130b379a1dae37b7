import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { useTranslator } from '../../hooks/useTranslator';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/spacing';
import { formatHexColor, normalizeHexColor, parseHexColor } from '../../utils/color';
import { ModalCard } from '../common/ModalCard';
import { ScrollContent } from '../common/ScrollContent';
import { SliderField } from '../common/SliderField';
import { TextField } from '../common/TextField';

interface CustomColorCardProps {
  title: string;
  initialColor: string;
  onConfirm(color: string): void;
  onClose(): void;
}

const CHANNEL_NAMES = ['red', 'green', 'blue'] as const;

export function CustomColorCard({
  title,
  initialColor,
  onConfirm,
  onClose,
}: CustomColorCardProps): ReactElement {
  const { colors } = useTheme();
  const { t } = useTranslator();
  const [color, setColor] = useState(initialColor);
  const [codeText, setCodeText] = useState(initialColor);
  const isCodeValid = normalizeHexColor(codeText) !== null;
  const channels = parseHexColor(color);

  function changeCode(text: string): void {
    setCodeText(text);
    setColor(normalizeHexColor(text) ?? color);
  }

  function confirmColor(): void {
    onConfirm(color);
    onClose();
  }

  return (
    <ModalCard
      title={title}
      onConfirm={confirmColor}
      isConfirmDisabled={!isCodeValid}
      onClose={onClose}
    >
      <ScrollContent>
        <View style={[styles.sample, { backgroundColor: color, borderColor: colors.border }]} />
        <TextField
          label={t('colors.hexCode')}
          value={codeText}
          onChangeText={changeCode}
          autoCapitalize="characters"
          autoCorrect={false}
          errorMessage={isCodeValid ? null : t('colors.invalidHexCode')}
        />
        <View>
          {CHANNEL_NAMES.map((name, channelIndex) => (
            <SliderField
              key={name}
              label={t(`colors.channels.${name}`)}
              value={channels[channelIndex]}
              minimum={0}
              maximum={255}
              accessibilityStep={15}
              onChange={(value) =>
                changeCode(
                  formatHexColor(
                    channels.map((channel, index) => (index === channelIndex ? value : channel)),
                  ),
                )
              }
            />
          ))}
        </View>
      </ScrollContent>
    </ModalCard>
  );
}

const styles = StyleSheet.create({
  sample: { height: MIN_TOUCH_SIZE, borderWidth: 1, borderRadius: RADII.md },
});
