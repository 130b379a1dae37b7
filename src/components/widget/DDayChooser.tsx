import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { useDDaySearch } from '../../hooks/useDDaySearch';
import { useSortedDDays } from '../../hooks/useSortedDDays';
import { useTranslator } from '../../hooks/useTranslator';
import { formatDate } from '../../i18n/formatDate';
import { SPACING } from '../../theme/spacing';
import { ChoiceRow } from '../common/ChoiceRow';
import { ModalCard } from '../common/ModalCard';
import { NoSearchResults } from '../common/NoSearchResults';
import { SearchField } from '../common/SearchField';

interface DDayChooserProps {
  selectedId: string | null;
  onSelect(ddayId: string): void;
  onClose(): void;
}

const MIN_SEARCHABLE_COUNT = 8;

export function DDayChooser({ selectedId, onSelect, onClose }: DDayChooserProps): ReactElement {
  const { language, t } = useTranslator();
  const ddays = useSortedDDays();
  const [query, setQuery] = useState('');
  const matchingDDays = useDDaySearch(ddays, query);

  function selectDDay(ddayId: string): void {
    onSelect(ddayId);
    onClose();
  }

  return (
    <ModalCard title={t('widget.dday')} onClose={onClose}>
      {ddays.length >= MIN_SEARCHABLE_COUNT && (
        <View style={styles.search}>
          <SearchField label={t('list.search')} query={query} onChange={setQuery} />
        </View>
      )}
      <FlatList
        data={matchingDDays}
        keyExtractor={({ id }) => id}
        renderItem={({ item: { id, title, date } }) => (
          <ChoiceRow
            role="radio"
            label={title}
            description={formatDate(date, 'medium', language)}
            isChecked={id === selectedId}
            onPress={() => selectDDay(id)}
          />
        )}
        ListEmptyComponent={NoSearchResults}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
      />
    </ModalCard>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
