import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { ActionButton } from '../components/common/ActionButton';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { EventSelector } from '../components/import/EventSelector';
import { useServices } from '../contexts/ServicesContext';
import { useTheme } from '../contexts/ThemeContext';
import { useShowToast } from '../contexts/ToastContext';
import { useCalendarContents } from '../hooks/useCalendarContents';
import { useTranslator } from '../hooks/useTranslator';
import { useWrite } from '../hooks/useWrite';
import { importDDays } from '../store/ddayThunks';
import type { ImportCandidate } from '../types/calendarImport';
import type { ScreenProps } from '../types/navigation';

export function ImportScreen({ navigation }: ScreenProps<'Import'>): ReactElement {
  const { systemUi } = useServices();
  const { colors } = useTheme();
  const { t } = useTranslator();
  const showToast = useShowToast();
  const runWrite = useWrite();
  const { state, retryLoad } = useCalendarContents();

  function handleImport(candidates: ImportCandidate[]): void {
    // The screen has lost focus after the first tap of a double tap.
    if (!navigation.isFocused() || !runWrite(importDDays(candidates))) return;
    showToast(t('import.added', { count: candidates.length }));
    navigation.goBack();
  }

  function renderContent(): ReactElement {
    const retryButton = <ActionButton label={t('actions.retry')} onPress={retryLoad} />;
    switch (state.status) {
      case 'loading':
        return (
          <EmptyState iconName="calendar-outline" title={t('import.loading')}>
            <ActivityIndicator color={colors.accent} />
          </EmptyState>
        );
      case 'denied':
        return (
          <EmptyState
            iconName="lock-closed-outline"
            title={t('import.deniedTitle')}
            message={t('import.deniedMessage')}
          >
            <ActionButton label={t('actions.openSettings')} onPress={systemUi.openAppSettings} />
          </EmptyState>
        );
      case 'failed':
        return (
          <EmptyState
            iconName="alert-circle-outline"
            title={t('import.failedTitle')}
            message={t('import.failedMessage')}
          >
            {retryButton}
          </EmptyState>
        );
      case 'loaded':
        return state.calendars.length === 0 ? (
          <EmptyState
            iconName="calendar-clear-outline"
            title={t('import.noCalendarsTitle')}
            message={t('import.noCalendarsMessage')}
          >
            {retryButton}
          </EmptyState>
        ) : (
          <EventSelector
            calendars={state.calendars}
            candidates={state.candidates}
            onImport={handleImport}
          />
        );
    }
  }

  return (
    <Screen title={t('import.title')} onBack={navigation.goBack}>
      {renderContent()}
    </Screen>
  );
}
