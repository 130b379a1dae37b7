import { useMemo } from 'react';

import type { DDay } from '../types/dday';
import { normalizeForSearch } from '../utils/text';

/** Returns the D-days whose title or note contains `query`, ignoring case and accents. */
export function useDDaySearch(ddays: DDay[], query: string): DDay[] {
  const searchTerm = normalizeForSearch(query);
  const isSearching = searchTerm !== '';
  // Normalized once for a search, not once for each keystroke.
  const searchTexts = useMemo(
    () =>
      isSearching ? ddays.map(({ title, note }) => normalizeForSearch(`${title}\n${note}`)) : null,
    [ddays, isSearching],
  );
  return useMemo(
    () =>
      searchTexts ? ddays.filter((_, index) => searchTexts[index].includes(searchTerm)) : ddays,
    [ddays, searchTexts, searchTerm],
  );
}
