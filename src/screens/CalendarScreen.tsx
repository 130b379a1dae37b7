import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { MonthCard } from '../components/calendar/MonthCard';
import { ActionButton } from '../components/common/ActionButton';
import { AppText } from '../components/common/AppText';
import { SectionTitle } from '../components/common/SectionTitle';
import { WrapRow } from '../components/common/WrapRow';
import { HomeLayout } from '../components/list/HomeLayout';
import { DDAY_LIST_PROPS } from '../components/list/listProps';
import { useSystemState } from '../contexts/SystemStateContext';
import { useMonthOccurrences } from '../hooks/useMonthOccurrences';
import { useTranslator } from '../hooks/useTranslator';
import { formatDate } from '../i18n/formatDate';
import { SPACING } from '../theme/spacing';
import type { LocalDate } from '../types/date';
import type { ScreenProps } from '../types/navigation';
import { clampToSupportedDates, getMonthStart } from '../utils/localDate';

export function CalendarScreen({ navigation }: ScreenProps<'Calendar'>): ReactElement {
  const { language, t } = useTranslator();
  const { today } = useSystemState();
  // Null follows today, also across midnight.
  const [chosenDate, setChosenDate] = useState<LocalDate | null>(null);
  const selectedDate = chosenDate ?? clampToSupportedDates(today);
  const ddaysByDate = useMonthOccurrences(getMonthStart(selectedDate));

  function openEditor(initialDate: LocalDate): void {
    setChosenDate(initialDate);
    navigation.navigate('Editor', { initialDate });
  }

  const header = (
    <View style={styles.header}>
      <MonthCard
        selectedDate={selectedDate}
        ddaysByDate={ddaysByDate}
        onSelectDate={setChosenDate}
        onAddOnDate={openEditor}
      />
      <WrapRow>
        <SectionTitle title={formatDate(selectedDate, 'mediumWithWeekday', language)} />
        <ActionButton
          variant="plain"
          label={t('actions.today')}
          onPress={() => setChosenDate(null)}
        />
      </WrapRow>
    </View>
  );
  const emptyDay = (
    <View style={styles.emptyDay}>
      <AppText color="textSecondary" isCentered>
        {t('calendar.emptyDay')}
      </AppText>
      <ActionButton
        variant="tinted"
        iconName="add"
        label={t('actions.add')}
        onPress={() => openEditor(selectedDate)}
      />
    </View>
  );
  const dayDDays = ddaysByDate.get(selectedDate);

  return (
    <HomeLayout view="calendar" onAdd={dayDDays && (() => openEditor(selectedDate))}>
      <FlatList
        {...DDAY_LIST_PROPS}
        data={dayDDays ?? []}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyDay}
      />
    </HomeLayout>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xs, paddingHorizontal: SPACING.lg },
  emptyDay: { alignItems: 'center', gap: SPACING.md, padding: SPACING.lg },
});
