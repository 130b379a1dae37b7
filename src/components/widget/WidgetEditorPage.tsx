import type { ReactElement, ReactNode } from 'react';

import { useDDays } from '../../hooks/useAppStore';
import { useTranslator } from '../../hooks/useTranslator';
import type { WidgetForm } from '../../hooks/useWidgetForm';
import type { WidgetDraft } from '../../types/widget';
import { ActionButton } from '../common/ActionButton';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';
import { PreviewPane } from './PreviewPane';
import { WidgetControls } from './WidgetControls';

interface WidgetEditorPageProps {
  form: WidgetForm;
  onSave(draft: WidgetDraft): Promise<void>;
  onCancel(): void;
  /** The next step when there is no D-day to choose. */
  emptyAction: ReactNode;
}

/** The Widget Editor without navigation, so that Android's configuration activity can show it too. */
export function WidgetEditorPage({
  form,
  onSave,
  onCancel,
  emptyAction,
}: WidgetEditorPageProps): ReactElement {
  const { t } = useTranslator();
  const hasDDays = useDDays().length > 0;
  return (
    <Screen
      title={t('widget.editorTitle')}
      onCancel={onCancel}
      headerActions={
        hasDDays && (
          <ActionButton
            isInHeader
            label={t('actions.save')}
            isDisabled={!form.canSubmit}
            onPress={() => form.submitDraft(onSave)}
          />
        )
      }
    >
      {hasDDays ? (
        <>
          <PreviewPane form={form} />
          <WidgetControls form={form} />
        </>
      ) : (
        <EmptyState
          iconName="hourglass-outline"
          title={t('list.emptyTitle')}
          message={t('widget.needsDDay')}
        >
          {emptyAction}
        </EmptyState>
      )}
    </Screen>
  );
}
