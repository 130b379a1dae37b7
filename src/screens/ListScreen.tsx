import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { ActionButton } from '../components/common/ActionButton';
import { EmptyState } from '../components/common/EmptyState';
import { NoSearchResults } from '../components/common/NoSearchResults';
import { DDayList } from '../components/list/DDayList';
import { TYPICAL_ROW_HEIGHT } from '../components/list/DDayRow';
import { HomeLayout } from '../components/list/HomeLayout';
import { ListToolbar } from '../components/list/ListToolbar';
import { useSettings } from '../hooks/useAppStore';
import { useDDaySearch } from '../hooks/useDDaySearch';
import { useSortedDDays } from '../hooks/useSortedDDays';
import { useTranslator } from '../hooks/useTranslator';
import type { ScreenProps } from '../types/navigation';

export function ListScreen({ navigation }: ScreenProps<'List'>): ReactElement {
  const { t } = useTranslator();
  const { sortMode } = useSettings();
  const { height: windowHeight } = useWindowDimensions();
  const ddays = useSortedDDays();
  const [query, setQuery] = useState('');
  const matchingDDays = useDDaySearch(ddays, query);
  // The header and the toolbar take the height of one row.
  const hasSearch = query !== '' || (ddays.length + 1) * TYPICAL_ROW_HEIGHT > windowHeight;

  function openEditor(): void {
    // An active search could hide the new D-day.
    setQuery('');
    navigation.navigate('Editor', {});
  }

  if (ddays.length === 0) {
    return (
      <HomeLayout view="list">
        <EmptyState
          iconName="hourglass-outline"
          title={t('list.emptyTitle')}
          message={t('list.emptyMessage')}
        >
          <ActionButton iconName="add" label={t('actions.add')} onPress={openEditor} />
          <ActionButton
            variant="tinted"
            iconName="download-outline"
            label={t('import.title')}
            onPress={() => navigation.navigate('Import')}
          />
          <ActionButton
            variant="plain"
            label={t('list.restore')}
            onPress={() => navigation.navigate('Backup')}
          />
        </EmptyState>
      </HomeLayout>
    );
  }
  return (
    <HomeLayout view="list" onAdd={openEditor}>
      {(hasSearch || ddays.length > 1) && (
        <ListToolbar hasSearch={hasSearch} query={query} onQueryChange={setQuery} />
      )}
      {matchingDDays.length === 0 ? (
        <NoSearchResults />
      ) : (
        <DDayList
          ddays={matchingDDays}
          isReorderable={sortMode === 'manual' && query === '' && ddays.length > 1}
        />
      )}
    </HomeLayout>
  );
}
