import { useState, type ReactElement } from 'react';

import { ActionButton } from '../components/common/ActionButton';
import { AddWidgetSteps } from '../components/widget/AddWidgetSteps';
import { WidgetEditorPage } from '../components/widget/WidgetEditorPage';
import { useServices } from '../contexts/ServicesContext';
import { useTranslator } from '../hooks/useTranslator';
import { useUnsavedChangesGuard } from '../hooks/useUnsavedChangesGuard';
import { useWidgetForm } from '../hooks/useWidgetForm';
import { createWidget, saveWidget } from '../services/widgets/widgetConfigs';
import type { ScreenProps } from '../types/navigation';
import type { WidgetDraft } from '../types/widget';

export function WidgetEditorScreen({
  navigation,
  route,
}: ScreenProps<'WidgetEditor'>): ReactElement {
  const { widgetId, ddayId } = route.params;
  const services = useServices();
  const { t } = useTranslator();
  const [areStepsOpen, setAreStepsOpen] = useState(false);
  const form = useWidgetForm(widgetId, ddayId);
  const closeScreen = useUnsavedChangesGuard(form.hasChanges);

  async function saveDraft(draft: WidgetDraft): Promise<void> {
    if (widgetId !== undefined) {
      await saveWidget(services, widgetId, draft);
      closeScreen();
    } else if (await createWidget(services, draft)) {
      closeScreen();
    } else {
      setAreStepsOpen(true);
    }
  }

  function closeSteps(): void {
    setAreStepsOpen(false);
    closeScreen();
  }

  return (
    <>
      <WidgetEditorPage
        form={form}
        onSave={saveDraft}
        onCancel={navigation.goBack}
        emptyAction={
          <ActionButton
            iconName="add"
            label={t('actions.addDDay')}
            onPress={() => navigation.navigate('Editor', {})}
          />
        }
      />
      {areStepsOpen && <AddWidgetSteps onClose={closeSteps} />}
    </>
  );
}
