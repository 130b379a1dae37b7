import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LABEL_STYLES } from '../../constants/options';
import { useSystemState } from '../../contexts/SystemStateContext';
import { useSettings } from '../../hooks/useAppStore';
import { useTranslator } from '../../hooks/useTranslator';
import { formatCount } from '../../i18n/formatCount';
import { SPACING } from '../../theme/spacing';
import type { CountFields } from '../../types/dday';
import { DEFAULT_OPTIONS } from '../../utils/ddayDraft';
import { addDays } from '../../utils/localDate';
import { AppText } from '../common/AppText';
import { Section } from '../common/Section';
import { SelectRow } from '../common/SelectRow';
import { WrapRow } from '../common/WrapRow';

type CountChoices = Pick<CountFields, 'labelStyle' | 'countFromOne'>;

interface CountingSectionProps {
  title: string;
  footer?: string;
  choices: CountChoices;
  /** Adds "Use default", whose value is null, to both choices. */
  hasDefaultOption: boolean;
  onChange(changes: Partial<CountChoices>): void;
}

const EXAMPLES = [
  { captionKey: 'counting.exampleBefore', dayOffset: 5 },
  { captionKey: 'counting.exampleOnTheDay', dayOffset: 0 },
  { captionKey: 'counting.exampleAfter', dayOffset: -1 },
] as const;

/** The label style and the counting mode, with a live example. Used by Settings and the Editor. */
export function CountingSection({
  title,
  footer,
  choices,
  hasDefaultOption,
  onChange,
}: CountingSectionProps): ReactElement {
  const { t } = useTranslator();
  const { today } = useSystemState();
  const settings = useSettings();
  const defaultOption = hasDefaultOption ? [null] : [];

  function formatExample(dayOffset: number, overrides?: Partial<CountChoices>): string {
    const fields = {
      ...DEFAULT_OPTIONS,
      ...choices,
      ...overrides,
      date: addDays(today, dayOffset),
    };
    return formatCount(fields, settings, today, t).label;
  }

  function describeChoice(overrides: Partial<CountChoices>): string {
    return EXAMPLES.map(({ dayOffset }) => formatExample(dayOffset, overrides)).join(' · ');
  }

  function formatCountingMode(countFromOne: boolean | null): string {
    if (countFromOne === null) return t('editor.useDefault');
    return t(countFromOne ? 'counting.fromOne' : 'counting.fromZero');
  }

  return (
    <Section title={title} footer={footer}>
      <SelectRow
        label={t('counting.labelStyle')}
        iconName="text-outline"
        options={[...defaultOption, ...LABEL_STYLES]}
        value={choices.labelStyle}
        formatOption={(labelStyle) =>
          labelStyle === null ? t('editor.useDefault') : t(`counting.labelStyles.${labelStyle}`)
        }
        describeOption={(labelStyle) => describeChoice({ labelStyle })}
        onChange={(labelStyle) => onChange({ labelStyle })}
      />
      <SelectRow
        label={t('counting.firstDay')}
        iconName="flag-outline"
        options={[...defaultOption, false, true]}
        value={choices.countFromOne}
        formatOption={formatCountingMode}
        describeOption={(countFromOne) => describeChoice({ countFromOne })}
        onChange={(countFromOne) => onChange({ countFromOne })}
      />
      <WrapRow style={styles.examples}>
        {EXAMPLES.map(({ captionKey, dayOffset }) => (
          <View
            key={captionKey}
            accessible
            accessibilityLabel={`${t(captionKey)}, ${formatExample(dayOffset)}`}
            style={styles.example}
          >
            <AppText color="accent" isBold isCentered>
              {formatExample(dayOffset)}
            </AppText>
            <AppText variant="caption" color="textSecondary" isCentered>
              {t(captionKey)}
            </AppText>
          </View>
        ))}
      </WrapRow>
    </Section>
  );
}

const styles = StyleSheet.create({ examples: { padding: SPACING.md }, example: { flexGrow: 1 } });
