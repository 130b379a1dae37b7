import { useState, type ReactElement } from 'react';

import { useSettings } from '../../hooks/useAppStore';
import { useReminderTimeText } from '../../hooks/useReminderTimeText';
import { useTranslator } from '../../hooks/useTranslator';
import { useWrite } from '../../hooks/useWrite';
import { updateSettings } from '../../store/settingsThunks';
import { LinkRow } from '../common/LinkRow';
import { TimePickerCard } from '../picker/TimePickerCard';

export function ReminderTimeRow(): ReactElement {
  const { t } = useTranslator();
  const settings = useSettings();
  const timeText = useReminderTimeText();
  const runWrite = useWrite();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <LinkRow
        iconName="notifications-outline"
        label={t('reminders.time')}
        value={timeText}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TimePickerCard
          title={t('reminders.time')}
          initialTime={settings.reminderTime}
          onConfirm={(reminderTime) => runWrite(updateSettings({ reminderTime }))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
