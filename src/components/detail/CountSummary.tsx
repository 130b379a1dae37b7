import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useSystemState } from '../../contexts/SystemStateContext';
import { useCountText } from '../../hooks/useCountText';
import { useTranslator } from '../../hooks/useTranslator';
import { formatDate, formatLunarDate } from '../../i18n/formatDate';
import { SPACING } from '../../theme/spacing';
import type { DDay } from '../../types/dday';
import { getNextOccurrence } from '../../utils/recurrence';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

export function CountSummary({ dday }: { dday: DDay }): ReactElement {
  const translator = useTranslator();
  const count = useCountText(dday);
  const date = getNextOccurrence(dday, useSystemState().today);
  const lunarText = formatLunarDate(date, dday.calendarSystem, translator);

  return (
    <Card style={styles.card}>
      <AppText accessibilityRole="header" variant="heading" isBold isCentered>
        {dday.title}
      </AppText>
      <AppText
        accessibilityLabel={count.spokenLabel}
        variant="display"
        color="accent"
        isBold
        isCentered
      >
        {count.label}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {formatDate(date, 'full', translator.language)}
      </AppText>
      {lunarText !== null && (
        <AppText variant="label" color="textSecondary" isCentered>
          {lunarText}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xl },
});
