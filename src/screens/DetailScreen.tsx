import type { ReactElement } from 'react';

import { ActionButton } from '../components/common/ActionButton';
import { AppText } from '../components/common/AppText';
import { Card } from '../components/common/Card';
import { EmptyState } from '../components/common/EmptyState';
import { IconButton } from '../components/common/IconButton';
import { Screen } from '../components/common/Screen';
import { ScrollContent } from '../components/common/ScrollContent';
import { Section } from '../components/common/Section';
import { SectionBlock } from '../components/common/SectionBlock';
import { WrapRow } from '../components/common/WrapRow';
import { CountSummary } from '../components/detail/CountSummary';
import { DetailPhoto } from '../components/detail/DetailPhoto';
import { MilestoneSection } from '../components/detail/MilestoneSection';
import { RecurrenceSection } from '../components/detail/RecurrenceSection';
import { ReminderStatus } from '../components/reminder/ReminderStatus';
import { useDDay } from '../hooks/useAppStore';
import { useConfirmDelete } from '../hooks/useConfirmation';
import { useNotificationPermission } from '../hooks/useNotificationPermission';
import { useTranslator } from '../hooks/useTranslator';
import { useWrite } from '../hooks/useWrite';
import { deleteDDay } from '../store/ddayThunks';
import type { ScreenProps } from '../types/navigation';

export function DetailScreen({ navigation, route }: ScreenProps<'Detail'>): ReactElement {
  const { ddayId } = route.params;
  const dday = useDDay(ddayId);
  const { t } = useTranslator();
  const confirmDelete = useConfirmDelete();
  const runWrite = useWrite();
  const notificationAccess = useNotificationPermission();

  async function handleDelete(title: string): Promise<void> {
    const isConfirmed = await confirmDelete(
      t('detail.deleteTitle'),
      t('detail.deleteMessage', { title }),
    );
    if (isConfirmed && runWrite(deleteDDay(ddayId))) navigation.popTo('List');
  }

  // A notification can outlive its D-day.
  if (!dday) {
    return (
      <Screen onBack={navigation.goBack}>
        <EmptyState iconName="trash-outline" title={t('detail.notFoundTitle')}>
          <ActionButton label={t('detail.showList')} onPress={() => navigation.popTo('List')} />
        </EmptyState>
      </Screen>
    );
  }

  const headerActions = (
    <WrapRow>
      <IconButton
        iconName="trash-outline"
        label={t('actions.delete')}
        onPress={() => void handleDelete(dday.title)}
      />
      <ActionButton
        variant="tinted"
        isInHeader
        label={t('actions.edit')}
        onPress={() => navigation.navigate('Editor', { ddayId })}
      />
    </WrapRow>
  );

  return (
    <Screen onBack={navigation.goBack} headerActions={headerActions}>
      <ScrollContent>
        {dday.photoUri !== null && <DetailPhoto dday={dday} />}
        <CountSummary dday={dday} />
        <ActionButton
          variant="tinted"
          iconName="grid-outline"
          label={t('detail.addWidget')}
          onPress={() => navigation.navigate('WidgetEditor', { ddayId })}
        />
        {dday.note.trim() !== '' && (
          <Section title={t('editor.note')}>
            <SectionBlock>
              <AppText selectable>{dday.note.trim()}</AppText>
            </SectionBlock>
          </Section>
        )}
        <RecurrenceSection recurrence={dday} />
        {dday.reminderOffsets.length > 0 && (
          <Card>
            <ReminderStatus dday={dday} access={notificationAccess} />
          </Card>
        )}
        <MilestoneSection dday={dday} />
      </ScrollContent>
    </Screen>
  );
}
