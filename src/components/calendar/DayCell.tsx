import { createContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSystemState } from '../../contexts/SystemStateContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useRequiredContext } from '../../contexts/useRequiredContext';
import { useTranslator } from '../../hooks/useTranslator';
import { formatDate } from '../../i18n/formatDate';
import { RADII } from '../../theme/spacing';
import { LIMITED_FONT_SCALE } from '../../theme/typography';
import type { LocalDate } from '../../types/date';
import type { DDay } from '../../types/dday';
import { getDateParts } from '../../utils/localDate';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

export interface DaySelection {
  selectedDate: LocalDate;
  ddaysByDate: ReadonlyMap<LocalDate, readonly DDay[]>;
  onSelectDate(date: LocalDate): void;
  onAddOnDate(date: LocalDate): void;
}

/** react-native-calendars creates the cells, and passes none of the app's own props to them. */
export const DaySelectionContext = createContext<DaySelection | null>(null);

export function DayCell({
  date: dateData,
}: {
  date?: { dateString: LocalDate };
}): ReactElement | null {
  const { selectedDate, ddaysByDate, onSelectDate, onAddOnDate } = useRequiredContext(
    DaySelectionContext,
    'DaySelectionContext',
  );
  const { colors } = useTheme();
  const { today } = useSystemState();
  const { language, t } = useTranslator();
  if (!dateData) return null;

  const date = dateData.dateString;
  const ddayCount = ddaysByDate.get(date)?.length ?? 0;
  const isSelected = date === selectedDate;
  const isToday = date === today;
  const labelParts = [
    formatDate(date, 'full', language),
    isToday && t('actions.today'),
    ddayCount > 0 && t('calendar.ddayCount', { count: ddayCount }),
  ];

  return (
    <Touchable
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      onPress={() => onSelectDate(date)}
      onLongPress={() => onAddOnDate(date)}
    >
      <View
        style={[
          styles.circle,
          isToday && { backgroundColor: colors.accentSurface },
          isSelected && { backgroundColor: colors.accent },
        ]}
      >
        <AppText
          variant="label"
          isBold={isToday || isSelected}
          color={isSelected ? 'textInverse' : 'textPrimary'}
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        >
          {getDateParts(date).day}
        </AppText>
        {ddayCount > 0 && (
          <View
            testID="day-dot"
            style={[
              styles.dot,
              { backgroundColor: isSelected ? colors.textInverse : colors.accent },
            ]}
          />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    overflow: 'hidden',
  },
  dot: { position: 'absolute', bottom: 4, width: 5, height: 5, borderRadius: RADII.round },
});
