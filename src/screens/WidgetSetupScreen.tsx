import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { BackHandler } from 'react-native';

import { ActionButton } from '../components/common/ActionButton';
import { WidgetEditorPage } from '../components/widget/WidgetEditorPage';
import { useServices } from '../contexts/ServicesContext';
import { useConfirmDiscard } from '../hooks/useConfirmation';
import { useTranslator } from '../hooks/useTranslator';
import { useWidgetForm } from '../hooks/useWidgetForm';
import { saveWidget } from '../services/widgets/widgetConfigs';
import type { WidgetDraft } from '../types/widget';

export interface WidgetSetupScreenProps {
  widgetId: string;
  /** Ends the activity. On `cancel`, the launcher drops a widget that it was adding. */
  onResult(result: 'ok' | 'cancel'): void;
}

/** The Widget Editor in Android's widget configuration activity, which has no navigator. */
export function WidgetSetupScreen({ widgetId, onResult }: WidgetSetupScreenProps): ReactElement {
  const services = useServices();
  const { t } = useTranslator();
  const confirmDiscard = useConfirmDiscard();
  const form = useWidgetForm(widgetId);

  async function saveDraft(draft: WidgetDraft): Promise<void> {
    await saveWidget(services, widgetId, draft);
    onResult('ok');
  }

  async function cancelSetup(): Promise<void> {
    if (!form.hasChanges || (await confirmDiscard())) onResult('cancel');
  }

  const handleBackPress = useEffectEvent(() => {
    void cancelSetup();
    return true;
  });
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  return (
    <WidgetEditorPage
      form={form}
      onSave={saveDraft}
      onCancel={() => void cancelSetup()}
      // The widget then shows its prompt, and a tap on it opens the app.
      emptyAction={
        <ActionButton label={t('actions.done')} onPress={() => form.submitDraft(saveDraft)} />
      }
    />
  );
}
