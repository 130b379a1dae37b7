import { configureStore, createListenerMiddleware, type UnknownAction } from '@reduxjs/toolkit';

import type { AppServices } from '../services/appServices';
import { reconcileReminders } from '../services/reminders/reconcileReminders';
import { refreshWidgets } from '../services/widgets/refreshWidgets';
import { memoizeByKey } from '../utils/memoize';
import { changesCommitted, readState, reduceState, type RootState } from './state';

/** Reads the database into a store on the first call. */
export const getAppStore = memoizeByKey((services: AppServices) => {
  const storedState = readState(services.database);

  const listener = createListenerMiddleware<RootState>();
  listener.startListening({
    actionCreator: changesCommitted,
    effect: ({ payload }, { getState }) => {
      if (payload.affectsWidgets) void refreshWidgets(services);
      void reconcileReminders(services, getState);
    },
  });

  return configureStore({
    reducer: (state: RootState | undefined, action: UnknownAction) =>
      reduceState(state ?? storedState, action),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // These development checks traverse every D-day on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listener.middleware),
  });
});

export type AppStore = ReturnType<typeof getAppStore>;
