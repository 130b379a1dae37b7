import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
// The package's root import also bundles its agenda and timeline.
import Calendar from 'react-native-calendars/src/calendar';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useSystemState } from '../../contexts/SystemStateContext';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/spacing';
import { addMonths, getMonthStart, isSupportedDate } from '../../utils/localDate';
import { Card } from '../common/Card';
import { DayCell, DaySelectionContext, type DaySelection } from './DayCell';
import { MonthHeader } from './MonthHeader';
import { WeekdayRow } from './WeekdayRow';

// The library reads its theme once, so the colors are in DayCell and WeekdayRow instead.
const GRID_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
const SWIPE_DISTANCE = 30;
/** Less than SWIPE_DISTANCE, because a pan's translation starts from 0 when it activates. */
const MIN_PAGING_DISTANCE = 10;

export function MonthCard(selection: DaySelection): ReactElement {
  const { firstWeekday } = useSystemState();
  const monthStart = getMonthStart(selection.selectedDate);

  const swipeGesture = Gesture.Pan()
    .withTestId('month-swipe')
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .failOffsetY([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(({ translationX }, isCompleted) => {
      if (!isCompleted || Math.abs(translationX) < MIN_PAGING_DISTANCE) return;
      const adjacentMonth = addMonths(monthStart, translationX < 0 ? 1 : -1);
      if (isSupportedDate(adjacentMonth)) selection.onSelectDate(adjacentMonth);
    });

  return (
    <Card style={styles.card}>
      <MonthHeader monthStart={monthStart} onMonthChange={selection.onSelectDate} />
      <GestureDetector gesture={swipeGesture}>
        <View collapsable={false}>
          <DaySelectionContext value={selection}>
            <Calendar
              key={monthStart}
              current={monthStart}
              firstDay={firstWeekday}
              hideExtraDays
              customHeader={WeekdayRow}
              dayComponent={DayCell}
              theme={GRID_THEME}
              style={styles.grid}
            />
          </DaySelectionContext>
        </View>
      </GestureDetector>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'center', width: '100%', minWidth: 7 * MIN_TOUCH_SIZE },
  grid: { paddingLeft: 0, paddingRight: 0, paddingBottom: SPACING.sm },
});
