import type { LocalDate } from '../types/date';
import { convertToEpochDay } from './localDate';

/** Today and future dates ascending, then past dates descending. Ties keep their order. */
export function sortUpcomingFirst<Item>(
  items: readonly Item[],
  getItemDate: (item: Item) => LocalDate,
  today: LocalDate,
): Item[] {
  const todayEpochDay = convertToEpochDay(today);
  return items
    .map((item) => {
      const dayCount = convertToEpochDay(getItemDate(item)) - todayEpochDay;
      return { item, isPast: dayCount < 0, distance: Math.abs(dayCount) };
    })
    .sort(
      (left, right) => Number(left.isPast) - Number(right.isPast) || left.distance - right.distance,
    )
    .map(({ item }) => item);
}

export function moveItem<Item>(items: readonly Item[], fromIndex: number, toIndex: number): Item[] {
  const reorderedItems = [...items];
  const [item] = reorderedItems.splice(fromIndex, 1);
  reorderedItems.splice(toIndex, 0, item);
  return reorderedItems;
}
