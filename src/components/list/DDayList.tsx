import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import DraggableFlatList, {
  type DragEndParams,
  type RenderItemParams,
} from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';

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

type DragValues = Record<'touchTranslate' | 'activeIndexAnim', SharedValue<number>>;

/** A shorter movement scrolls the list without activating the drag gesture. */
const DRAG_ACTIVATION_DISTANCE = 20;

function renderReorderableRow({ item, drag, isActive }: RenderItemParams<DDay>): ReactElement {
  return <DDayRow dday={item} onDragStart={drag} isDragging={isActive} />;
}

export function DDayList({ ddays, isReorderable }: DDayListProps): ReactElement {
  const { haptics } = useServices();
  const runWrite = useWrite();
  const [failedDropCount, setFailedDropCount] = useState(0);
  // The library resets these values only when the order changes.
  const dragValuesRef = useRef<DragValues>(null);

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

  function handleDragBegin(): void {
    // With the translation of an earlier swipe, a tap on a handle would start a drag that never ends.
    dragValuesRef.current?.touchTranslate.set(0);
    haptics.playImpact();
  }

  function handleDrop({ from, to }: DragEndParams<DDay>): void {
    if (from === to) {
      dragValuesRef.current?.activeIndexAnim.set(-1);
    } else if (!runWrite(moveDDay(ddays[from].id, to - from))) {
      setFailedDropCount(failedDropCount + 1);
    }
  }

  return (
    <DraggableFlatList
      // The library keeps a dropped row's offset until the data changes, so a failure remounts it.
      key={failedDropCount}
      ref={listRef}
      {...DDAY_LIST_PROPS}
      data={ddays}
      renderItem={isReorderable ? renderReorderableRow : DDAY_LIST_PROPS.renderItem}
      activationDistance={DRAG_ACTIVATION_DISTANCE}
      onAnimValInit={(dragValues) => {
        dragValuesRef.current = dragValues;
      }}
      onDragBegin={handleDragBegin}
      onPlaceholderIndexChange={() => haptics.playSelection()}
      onDragEnd={handleDrop}
      containerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
