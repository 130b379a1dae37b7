import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SORT_MODES } from '../../constants/options';
import { useSettings } from '../../hooks/useAppStore';
import { useTranslator } from '../../hooks/useTranslator';
import { useWrite } from '../../hooks/useWrite';
import { updateSettings } from '../../store/settingsThunks';
import { SPACING } from '../../theme/spacing';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { OptionsCard } from '../common/OptionsCard';
import { SearchField } from '../common/SearchField';
import { Touchable } from '../common/Touchable';

interface ListToolbarProps {
  hasSearch: boolean;
  query: string;
  onQueryChange(query: string): void;
}

export function ListToolbar({ hasSearch, query, onQueryChange }: ListToolbarProps): ReactElement {
  const { t } = useTranslator();
  const { sortMode } = useSettings();
  const runWrite = useWrite();
  const [isSortOpen, setIsSortOpen] = useState(false);
  const sortModeName = t(`list.sortModes.${sortMode}`);

  return (
    <View style={[styles.toolbar, hasSearch && styles.toolbarWithSearch]}>
      {hasSearch && (
        <View style={styles.search}>
          <SearchField label={t('list.search')} query={query} onChange={onQueryChange} />
        </View>
      )}
      <Touchable
        accessibilityLabel={`${t('list.sort')}, ${sortModeName}`}
        onPress={() => setIsSortOpen(true)}
        style={styles.sortButton}
      >
        <Icon name="swap-vertical" size={hasSearch ? 22 : 16} color="accent" />
        {!hasSearch && (
          <AppText variant="label" color="accent">
            {sortModeName}
          </AppText>
        )}
      </Touchable>
      {isSortOpen && (
        <OptionsCard
          label={t('list.sort')}
          options={SORT_MODES}
          value={sortMode}
          formatOption={(option) => t(`list.sortModes.${option}`)}
          onChange={(option) => runWrite(updateSettings({ sortMode: option }))}
          onClose={() => setIsSortOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  toolbarWithSearch: { paddingBottom: SPACING.md },
  search: { flex: 1 },
  sortButton: { flexDirection: 'row', gap: SPACING.xs },
});
