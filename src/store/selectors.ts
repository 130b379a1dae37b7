import type { DDay } from '../types/dday';
import type { RootState } from './state';

export function selectDDay(state: RootState, id: string | null): DDay | null {
  return state.ddays.find((dday) => dday.id === id) ?? null;
}
