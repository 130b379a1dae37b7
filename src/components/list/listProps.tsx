import type { ReactElement } from 'react';

import { ADD_BUTTON_SIZE, SPACING } from '../../theme/spacing';
import type { DDay } from '../../types/dday';
import { DDayRow } from './DDayRow';

/** The props that the List and the Calendar share for a virtualized list of D-day rows. */
export const DDAY_LIST_PROPS = {
  keyExtractor: (dday: DDay): string => dday.id,
  renderItem: ({ item }: { item: DDay }): ReactElement => <DDayRow dday={item} />,
  initialNumToRender: 8,
  windowSize: 5,
  keyboardShouldPersistTaps: 'handled',
  // The last row scrolls clear of the add button.
  contentContainerStyle: { paddingBottom: ADD_BUTTON_SIZE + SPACING.xl },
} as const;
