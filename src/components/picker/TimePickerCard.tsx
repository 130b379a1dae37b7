import { useState, type ReactElement } from 'react';

import { useSystemState } from '../../contexts/SystemStateContext';
import { useTranslator } from '../../hooks/useTranslator';
import { formatTime } from '../../i18n/formatDate';
import type { LocalTime } from '../../types/date';
import { createRange } from '../../utils/number';
import { Wheel } from './Wheel';
import { WheelModal } from './WheelModal';

interface TimePickerCardProps {
  title: string;
  initialTime: LocalTime;
  onConfirm(time: LocalTime): void;
  onClose(): void;
}

const MINUTES = createRange(0, 59).map((minute) => String(minute).padStart(2, '0'));
const HOURS = MINUTES.slice(0, 24);

export function TimePickerCard({
  title,
  initialTime,
  onConfirm,
  onClose,
}: TimePickerCardProps): ReactElement {
  const { language, t } = useTranslator();
  const { uses24HourClock } = useSystemState();
  const [initialHour, initialMinute] = initialTime.split(':').map(Number);
  const [hour, setHour] = useState(initialHour);
  const [minute, setMinute] = useState(initialMinute);
  const hourLabels = uses24HourClock
    ? HOURS
    : HOURS.map((option) => formatTime(`${option}:00`, 'hour12', language));

  return (
    <WheelModal
      title={title}
      onConfirm={() => onConfirm(`${HOURS[hour]}:${MINUTES[minute]}`)}
      onClose={onClose}
    >
      <Wheel
        label={t('picker.hour')}
        optionLabels={hourLabels}
        selectedIndex={hour}
        onSelect={setHour}
      />
      <Wheel
        label={t('picker.minute')}
        optionLabels={MINUTES}
        selectedIndex={minute}
        onSelect={setMinute}
      />
    </WheelModal>
  );
}
