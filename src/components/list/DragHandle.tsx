import type { ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'react-redux';

import { useTranslator } from '../../hooks/useTranslator';
import { useWrite } from '../../hooks/useWrite';
import { moveDDay } from '../../store/ddayThunks';
import type { RootState } from '../../store/state';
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
  const store = useStore<RootState>();

  function moveRow(indexOffset: number): void {
    if (!runWrite(moveDDay(dday.id, indexOffset))) return;
    const { ddays } = store.getState();
    AccessibilityInfo.announceForAccessibility(
      t('list.position', { position: ddays.indexOf(dday) + 1, total: ddays.length }),
    );
  }

  return (
    <Touchable
      testID="drag-handle"
      accessibilityLabel={t('list.reorder', { title: dday.title })}
      accessibilityActions={[
        { name: 'moveUp', label: t('list.moveUp') },
        { name: 'moveDown', label: t('list.moveDown') },
      ]}
      onAccessibilityAction={({ nativeEvent }) =>
        moveRow(nativeEvent.actionName === 'moveUp' ? -1 : 1)
      }
      onPressIn={onDragStart}
    >
      <Icon name="reorder-two-outline" size={24} />
    </Touchable>
  );
}
