import { createAction, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';

import type { AppServices } from '../services/appServices';
import { listDDays } from '../services/database/ddayRepository';
import { readSettings } from '../services/database/settingsRepository';
import type { SqlDatabase } from '../types/database';
import type { DDay } from '../types/dday';
import type { Settings } from '../types/settings';

/** A copy of the committed rows. `ddays` is ordered by `sortOrder`. */
export interface RootState {
  ddays: DDay[];
  settings: Settings;
}

/** A thunk writes to the database first, and throws without dispatching when that fails. */
export type AppThunk<Result = void> = ThunkAction<Result, RootState, AppServices, UnknownAction>;

export interface Commit {
  /** D-days that did not change keep their object identity, so their rows do not render again. */
  changes: Partial<RootState>;
  affectsWidgets: boolean;
}

export const changesCommitted = createAction<Commit>('changesCommitted');

export function readState(database: SqlDatabase): RootState {
  return { ddays: listDDays(database), settings: readSettings(database) };
}

export function reduceState(state: RootState, action: UnknownAction): RootState {
  return changesCommitted.match(action) ? { ...state, ...action.payload.changes } : state;
}
