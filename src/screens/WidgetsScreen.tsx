import { useState, type ReactElement } from 'react';

import { ActionButton } from '../components/common/ActionButton';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { ScrollContent } from '../components/common/ScrollContent';
import { AddWidgetSteps } from '../components/widget/AddWidgetSteps';
import { SavedWidgetRow } from '../components/widget/SavedWidgetRow';
import { useServices } from '../contexts/ServicesContext';
import { useConfirmDelete } from '../hooks/useConfirmation';
import { useSavedWidgets } from '../hooks/useSavedWidgets';
import { useTranslator } from '../hooks/useTranslator';
import { useWriteErrorHandler } from '../hooks/useWrite';
import { deleteWidget } from '../services/widgets/widgetConfigs';
import type { ScreenProps } from '../types/navigation';

export function WidgetsScreen({ navigation }: ScreenProps<'Widgets'>): ReactElement {
  const services = useServices();
  const { t } = useTranslator();
  const widgets = useSavedWidgets();
  const confirmDelete = useConfirmDelete();
  const handleWriteError = useWriteErrorHandler();
  const [areStepsOpen, setAreStepsOpen] = useState(false);
  // On Android only the launcher can remove a widget.
  const canDelete = services.platform === 'ios';

  async function handleDelete(widgetId: string): Promise<void> {
    if (await confirmDelete(t('widget.deleteTitle'), t('widget.deleteMessage'))) {
      await deleteWidget(services, widgetId).catch(handleWriteError);
    }
  }

  const buttons = (
    <>
      <ActionButton
        iconName="add"
        label={t('detail.addWidget')}
        onPress={() => navigation.navigate('WidgetEditor', {})}
      />
      <ActionButton
        variant="plain"
        label={t('widget.showSteps')}
        onPress={() => setAreStepsOpen(true)}
      />
    </>
  );

  return (
    <Screen title={t('widget.listTitle')} onBack={navigation.goBack}>
      {widgets.length === 0 ? (
        <EmptyState
          iconName="grid-outline"
          title={t('widget.emptyTitle')}
          message={t('widget.emptyMessage')}
        >
          {buttons}
        </EmptyState>
      ) : (
        <ScrollContent>
          {widgets.map((widget) => {
            const { widgetId } = widget.config;
            return (
              <SavedWidgetRow
                key={widgetId}
                widget={widget}
                onEdit={() => navigation.navigate('WidgetEditor', { widgetId })}
                onDelete={canDelete ? () => void handleDelete(widgetId) : undefined}
              />
            );
          })}
          {buttons}
        </ScrollContent>
      )}
      {areStepsOpen && <AddWidgetSteps onClose={() => setAreStepsOpen(false)} />}
    </Screen>
  );
}
