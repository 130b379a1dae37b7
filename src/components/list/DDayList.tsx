import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import DraggableFlatList, {
  type DragEndParams,
  type RenderItemParams,
} from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';

import { useServices } from '../../contexts/ServicesContext';
import { useWrite } from '../../hooks/useWrite';
import { moveDDay } from '../../store/ddayThunks';
import type { DDay } from '../../types/dday';
import { DDayRow } from './DDayRow';
import { DDAY_LIST_PROPS } from './listProps';

interface DDayListProps {
  ddays: DDay[];
  isReorderable: boolean;
}

/** A shorter movement scrolls the list without activating the drag gesture. */
const DRAG_ACTIVATION_DISTANCE = 20;

function renderReorderableRow({ item, drag, isActive }: RenderItemParams<DDay>): ReactElement {
  return <DDayRow dday={item} onDragStart={drag} isDragging={isActive} />;
}

export function DDayList({ ddays, isReorderable }: DDayListProps): ReactElement {
  const { haptics } = useServices();
  const runWrite = useWrite();

  // A new D-day goes to the top, which may be scrolled out of view.
  const listRef = useRef<FlatList<DDay>>(null);
  const rowCountRef = useRef(ddays.length);
  useFocusEffect(
    useCallback(() => {
      if (ddays.length > rowCountRef.current)
        listRef.current?.scrollToOffset({ offset: 0, animated: false });
      rowCountRef.current = ddays.length;
    }, [ddays.length]),
  );

  function handleDrop({ from, to }: DragEndParams<DDay>): void {
    if (from !== to) runWrite(moveDDay(ddays[from].id, to - from));
  }

  return (
    <DraggableFlatList
      ref={listRef}
      {...DDAY_LIST_PROPS}
      data={ddays}
      renderItem={isReorderable ? renderReorderableRow : DDAY_LIST_PROPS.renderItem}
      activationDistance={DRAG_ACTIVATION_DISTANCE}
      onDragBegin={() => haptics.playImpact()}
      onPlaceholderIndexChange={() => haptics.playSelection()}
      onDragEnd={handleDrop}
      containerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
