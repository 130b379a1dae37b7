import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../hooks/useTranslator';
import { formatDate } from '../../i18n/formatDate';
import { SPACING } from '../../theme/spacing';
import type { LocalDate } from '../../types/date';
import { addMonths, isSupportedDate } from '../../utils/localDate';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';
import { DatePickerCard } from '../picker/DatePickerCard';

interface MonthHeaderProps {
  monthStart: LocalDate;
  onMonthChange(monthStart: LocalDate): void;
}

export function MonthHeader({ monthStart, onMonthChange }: MonthHeaderProps): ReactElement {
  const { language, t } = useTranslator();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const monthTitle = formatDate(monthStart, 'yearAndMonth', language);
  const previousMonth = addMonths(monthStart, -1);
  const nextMonth = addMonths(monthStart, 1);

  return (
    <View style={styles.header}>
      <IconButton
        iconName="chevron-back"
        label={t('calendar.previousMonth')}
        isDisabled={!isSupportedDate(previousMonth)}
        onPress={() => onMonthChange(previousMonth)}
      />
      <Touchable
        accessibilityLabel={monthTitle}
        accessibilityHint={t('calendar.chooseMonth')}
        onPress={() => setIsPickerOpen(true)}
        style={styles.titleButton}
      >
        <AppText isBold isCentered style={styles.title}>
          {monthTitle}
        </AppText>
        <Icon name="chevron-down" size={16} />
      </Touchable>
      <IconButton
        iconName="chevron-forward"
        label={t('calendar.nextMonth')}
        isDisabled={!isSupportedDate(nextMonth)}
        onPress={() => onMonthChange(nextMonth)}
      />
      {isPickerOpen && (
        <DatePickerCard
          title={t('calendar.chooseMonth')}
          initialDate={monthStart}
          calendarSystem="gregorian"
          precision="month"
          onConfirm={onMonthChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', padding: SPACING.xs },
  titleButton: { flex: 1, flexDirection: 'row', gap: SPACING.xs },
  title: { flexShrink: 1 },
});
