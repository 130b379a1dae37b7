import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSystemState } from '../../contexts/SystemStateContext';
import { useCountText } from '../../hooks/useCountText';
import { useTranslator } from '../../hooks/useTranslator';
import { formatDate, formatLunarDate } from '../../i18n/formatDate';
import { FLOATING_SHADOW } from '../../theme/colors';
import { SPACING } from '../../theme/spacing';
import { LIMITED_FONT_SCALE } from '../../theme/typography';
import type { DDay } from '../../types/dday';
import { getNextOccurrence } from '../../utils/recurrence';
import { getFirstLine } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { DragHandle } from './DragHandle';
import { Thumbnail } from './Thumbnail';

interface DDayRowProps {
  dday: DDay;
  /** Shows the drag handle. */
  onDragStart?(): void;
  isDragging?: boolean;
}

/** The height of a row with a note, including the gap under it. */
export const TYPICAL_ROW_HEIGHT = 132;
/** A longer label takes a smaller size, so that it fits on one line on a narrow phone. */
const MAX_LARGE_COUNT_LENGTH = 9;

export const DDayRow = memo(function DDayRow({
  dday,
  onDragStart,
  isDragging,
}: DDayRowProps): ReactElement {
  const navigation = useNavigation();
  const translator = useTranslator();
  const count = useCountText(dday);
  const date = getNextOccurrence(dday, useSystemState().today);
  const dateText = formatDate(date, 'medium', translator.language);
  const lunarText = formatLunarDate(date, dday.calendarSystem, translator);
  const countVariant =
    dday.countUnit === 'days' && count.label.length <= MAX_LARGE_COUNT_LENGTH ? 'count' : 'heading';
  const noteLine = getFirstLine(dday.note);

  return (
    <Card style={[styles.card, isDragging && styles.dragging]}>
      <Touchable
        testID="dday-row"
        accessibilityLabel={[dday.title, count.spokenLabel, dateText, lunarText, noteLine]
          .filter(Boolean)
          .join(', ')}
        onPress={() => navigation.navigate('Detail', { ddayId: dday.id })}
        style={[styles.content, onDragStart && styles.contentBesideHandle]}
      >
        <Thumbnail photoFields={dday} date={date} />
        <View style={styles.texts}>
          <AppText isBold numberOfLines={2}>
            {dday.title}
          </AppText>
          <AppText
            variant={countVariant}
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            color="accent"
            isBold
          >
            {count.label}
          </AppText>
          <View style={styles.dateLine}>
            <AppText variant="caption" color="textSecondary" style={styles.dateText}>
              {dateText}
            </AppText>
            {dday.repeatRule !== 'none' && <Icon name="repeat" size={14} />}
          </View>
          {lunarText !== null && (
            <AppText variant="caption" color="textSecondary">
              {lunarText}
            </AppText>
          )}
          {noteLine !== '' && (
            <AppText variant="label" color="textSecondary" numberOfLines={1}>
              {noteLine}
            </AppText>
          )}
        </View>
      </Touchable>
      {onDragStart && <DragHandle dday={dday} onDragStart={onDragStart} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', marginHorizontal: SPACING.lg, marginBottom: SPACING.md },
  dragging: { boxShadow: FLOATING_SHADOW },
  content: { flex: 1, flexDirection: 'row', gap: SPACING.md, padding: SPACING.md },
  contentBesideHandle: { paddingRight: 0 },
  texts: { flex: 1 },
  dateLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  dateText: { flexShrink: 1 },
});
