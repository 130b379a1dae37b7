import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSystemState } from '../../contexts/SystemStateContext';
import { useTranslator } from '../../hooks/useTranslator';
import { formatDate } from '../../i18n/formatDate';
import { SPACING } from '../../theme/spacing';
import { LIMITED_FONT_SCALE } from '../../theme/typography';
import { addDays } from '../../utils/localDate';
import { createRange } from '../../utils/number';
import { AppText } from '../common/AppText';

const REFERENCE_SUNDAY = '2023-01-01';

export function WeekdayRow(): ReactElement {
  const { language } = useTranslator();
  const { firstWeekday } = useSystemState();
  return (
    // Each day's own label has its weekday.
    <View aria-hidden style={styles.row}>
      {createRange(firstWeekday, firstWeekday + 6).map((weekday) => (
        <AppText
          key={weekday}
          variant="caption"
          color="textSecondary"
          isCentered
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          style={styles.weekday}
        >
          {formatDate(addDays(REFERENCE_SUNDAY, weekday), 'weekday', language)}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingBottom: SPACING.xs },
  weekday: { flex: 1 },
});
