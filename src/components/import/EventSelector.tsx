import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';

import { useSystemState } from '../../contexts/SystemStateContext';
import { useDDays } from '../../hooks/useAppStore';
import { useToggleSet } from '../../hooks/useToggleSet';
import { useTranslator } from '../../hooks/useTranslator';
import type { CalendarContents } from '../../services/calendarImport';
import { SPACING } from '../../theme/spacing';
import type { ImportCandidate } from '../../types/calendarImport';
import { normalizeForSearch } from '../../utils/text';
import { ActionButton } from '../common/ActionButton';
import { ChoiceRow } from '../common/ChoiceRow';
import { EmptyState } from '../common/EmptyState';
import { NoSearchResults } from '../common/NoSearchResults';
import { SearchField } from '../common/SearchField';
import { Section } from '../common/Section';
import { SectionTitle } from '../common/SectionTitle';
import { CandidateRow } from './CandidateRow';

interface EventSelectorProps extends CalendarContents {
  onImport(candidates: ImportCandidate[]): void;
}

export function EventSelector({
  calendars,
  candidates,
  onImport,
}: EventSelectorProps): ReactElement {
  const { t } = useTranslator();
  const { today } = useSystemState();
  const ddays = useDDays();
  const [query, setQuery] = useState('');
  const [hiddenCalendarIds, toggleCalendar] = useToggleSet();
  const [selectedEventIds, toggleEvent] = useToggleSet();

  const importedEventIds = useMemo(() => new Set(ddays.map((dday) => dday.sourceEventId)), [ddays]);
  const searchTerm = normalizeForSearch(query);
  const calendarCandidates = candidates.filter(
    ({ calendarId }) => !hiddenCalendarIds.has(calendarId),
  );
  const matchingCandidates = calendarCandidates.filter(({ searchText }) =>
    searchText.includes(searchTerm),
  );
  const selectedCandidates = calendarCandidates.filter(
    ({ eventId }) => selectedEventIds.has(eventId) && !importedEventIds.has(eventId),
  );
  const selectedCount = selectedCandidates.length;

  function renderCandidate({ item, index }: ListRenderItemInfo<ImportCandidate>): ReactElement {
    const isPast = item.date < today;
    const isFirstInGroup = index === 0 || (isPast && matchingCandidates[index - 1].date >= today);
    return (
      <View style={[styles.candidate, isFirstInGroup && styles.firstCandidate]}>
        {isFirstInGroup && <SectionTitle title={t(isPast ? 'import.recent' : 'import.upcoming')} />}
        <CandidateRow
          candidate={item}
          isImported={importedEventIds.has(item.eventId)}
          isSelected={selectedEventIds.has(item.eventId)}
          onToggle={toggleEvent}
        />
      </View>
    );
  }

  const calendarSection = (
    <Section title={t('import.calendars')}>
      {calendars.map(({ id, title, accountName }) => (
        <ChoiceRow
          key={id}
          role="checkbox"
          label={title}
          description={accountName ?? undefined}
          isChecked={!hiddenCalendarIds.has(id)}
          onPress={() => toggleCalendar(id)}
        />
      ))}
    </Section>
  );
  const noEvents = (
    <EmptyState
      iconName="calendar-clear-outline"
      title={t('import.noEventsTitle')}
      message={t('import.noEventsMessage')}
    />
  );

  return (
    <>
      <View style={styles.search}>
        <SearchField label={t('import.search')} query={query} onChange={setQuery} />
      </View>
      <FlatList
        data={matchingCandidates}
        keyExtractor={({ eventId }) => eventId}
        renderItem={renderCandidate}
        ListHeaderComponent={searchTerm === '' ? calendarSection : null}
        ListEmptyComponent={searchTerm === '' ? noEvents : <NoSearchResults />}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
      <ActionButton
        label={
          selectedCount === 0 ? t('actions.add') : t('import.addSelected', { count: selectedCount })
        }
        isDisabled={selectedCount === 0}
        onPress={() => onImport(selectedCandidates)}
        style={styles.addButton}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  list: { paddingHorizontal: SPACING.lg },
  candidate: { gap: SPACING.sm, paddingTop: SPACING.sm },
  firstCandidate: { paddingTop: SPACING.lg },
  addButton: { marginHorizontal: SPACING.lg, marginVertical: SPACING.md },
});
