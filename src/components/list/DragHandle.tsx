import type { ReactElement } from 'react';

import { useTranslator } from '../../hooks/useTranslator';
import { useWrite } from '../../hooks/useWrite';
import { moveDDay } from '../../store/ddayThunks';
import type { DDay } from '../../types/dday';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface DragHandleProps {
  dday: DDay;
  onDragStart(): void;
}

export function DragHandle({ dday, onDragStart }: DragHandleProps): ReactElement {
  const { t } = useTranslator();
  const runWrite = useWrite();
  return (
    <Touchable
      testID="drag-handle"
      accessibilityLabel={t('list.reorder', { title: dday.title })}
      accessibilityActions={[
        { name: 'moveUp', label: t('list.moveUp') },
        { name: 'moveDown', label: t('list.moveDown') },
      ]}
      onAccessibilityAction={({ nativeEvent }) =>
        runWrite(moveDDay(dday.id, nativeEvent.actionName === 'moveUp' ? -1 : 1))
      }
      onPressIn={onDragStart}
    >
      <Icon name="reorder-two-outline" size={24} />
    </Touchable>
  );
}
