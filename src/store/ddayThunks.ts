import { nanoid } from 'nanoid/non-secure';

import { convertCandidateToDraft } from '../services/calendarImport';
import { deleteDDayRow, updateSortOrder, upsertDDays } from '../services/database/ddayRepository';
import { isDDayOnWidget } from '../services/database/widgetRepository';
import { discardPhoto } from '../services/photos';
import type { ImportCandidate } from '../types/calendarImport';
import type { DDay, DDayDraft } from '../types/dday';
import { getTimestamp } from '../utils/localDate';
import { clampNumber } from '../utils/number';
import { moveItem } from '../utils/ordering';
import { ddayDraftSchema, STRIP_UNKNOWN_KEYS } from '../utils/schemas';
import { selectDDay } from './selectors';
import { changesCommitted, type AppThunk } from './state';

/** Updates the D-day with `id`, or creates it at the top of the list. */
export function saveDDay(id: string, draft: DDayDraft): AppThunk {
  return (dispatch, getState, services) => {
    const { database, clock } = services;
    const previous = selectDDay(getState(), id);
    // A restore keeps the later updatedAt, so it has to increase even if the clock was set back.
    const minimumEpochMs = previous ? Date.parse(previous.updatedAt) + 1 : 0;
    const timestamp = new Date(Math.max(clock.getEpochMs(), minimumEpochMs)).toISOString();
    const saved: DDay = {
      ...ddayDraftSchema.parse(draft, STRIP_UNKNOWN_KEYS),
      id,
      sourceEventId: previous?.sourceEventId ?? null,
      createdAt: previous?.createdAt ?? timestamp,
      updatedAt: timestamp,
    };
    const affectsWidgets = isDDayOnWidget(database, id);
    database.runTransaction(() => upsertDDays(database, [saved], 'top'));

    const ddays = previous
      ? getState().ddays.map((dday) => (dday === previous ? saved : dday))
      : [saved, ...getState().ddays];
    dispatch(changesCommitted({ changes: { ddays }, affectsWidgets }));
    if (previous && previous.photoUri !== saved.photoUri) discardPhoto(services, previous.photoUri);
  };
}

export function deleteDDay(id: string): AppThunk {
  return (dispatch, getState, services) => {
    const { database } = services;
    const deleted = selectDDay(getState(), id);
    if (!deleted) return;
    const affectsWidgets = isDDayOnWidget(database, id);
    database.runTransaction(() => deleteDDayRow(database, id));

    const ddays = getState().ddays.filter((dday) => dday !== deleted);
    dispatch(changesCommitted({ changes: { ddays }, affectsWidgets }));
    discardPhoto(services, deleted.photoUri);
  };
}

/** Moves a D-day by `indexOffset` rows; a negative value moves it up. */
export function moveDDay(id: string, indexOffset: number): AppThunk {
  return (dispatch, getState, { database }) => {
    const previousDDays = getState().ddays;
    const fromIndex = previousDDays.findIndex((dday) => dday.id === id);
    const toIndex = clampNumber(fromIndex + indexOffset, 0, previousDDays.length - 1);
    if (fromIndex === -1 || toIndex === fromIndex) return;

    const ddays = moveItem(previousDDays, fromIndex, toIndex);
    const orderedIds = ddays.map((dday) => dday.id);
    database.runTransaction(() => updateSortOrder(database, orderedIds));
    dispatch(changesCommitted({ changes: { ddays }, affectsWidgets: false }));
  };
}

/** Adds one D-day for each candidate, at the top of the list and in the given order. */
export function importDDays(candidates: readonly ImportCandidate[]): AppThunk {
  return (dispatch, getState, { database, clock }) => {
    const timestamp = getTimestamp(clock);
    const imported = candidates.map((candidate): DDay => ({
      ...convertCandidateToDraft(candidate),
      id: nanoid(),
      sourceEventId: candidate.eventId,
      createdAt: timestamp,
      updatedAt: timestamp,
    }));
    database.runTransaction(() => upsertDDays(database, imported, 'top'));
    const ddays = [...imported, ...getState().ddays];
    dispatch(changesCommitted({ changes: { ddays }, affectsWidgets: false }));
  };
}
