import { useDispatch, useSelector } from 'react-redux';

import type { AppStore } from '../store/appStore';
import { selectDDay } from '../store/selectors';
import type { RootState } from '../store/state';
import type { DDay } from '../types/dday';
import type { Settings } from '../types/settings';

export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();

export function useDDays(): DDay[] {
  return useSelector((state: RootState) => state.ddays);
}

export function useDDay(id: string | null): DDay | null {
  return useSelector((state: RootState) => selectDDay(state, id));
}

export function useSettings(): Settings {
  return useSelector((state: RootState) => state.settings);
}
