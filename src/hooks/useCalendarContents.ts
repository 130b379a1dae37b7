import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { readCalendarContents, type CalendarContents } from '../services/calendarImport';
import { useOnForeground } from './useOnForeground';
import { useTranslator } from './useTranslator';

export type CalendarState =
  { status: 'loading' | 'denied' | 'failed' } | ({ status: 'loaded' } & CalendarContents);

/** Asks for calendar permission on mount, then reads the calendars. */
export function useCalendarContents(): { state: CalendarState; retryLoad(): void } {
  const services = useServices();
  const { calendarSource } = services;
  const { t } = useTranslator();
  const [state, setState] = useState<CalendarState>({ status: 'loading' });

  async function readCalendarState(isGranted: boolean): Promise<CalendarState> {
    if (!isGranted) return { status: 'denied' };
    return { status: 'loaded', ...(await readCalendarContents(services, t('import.untitled'))) };
  }

  function loadContents(permission: Promise<boolean>): void {
    permission.then(readCalendarState).then(setState, (error: unknown) => {
      services.logError('readCalendarContents failed', error);
      setState({ status: 'failed' });
    });
  }

  const handleMount = useEffectEvent(() => loadContents(calendarSource.requestPermission()));
  useEffect(() => handleMount(), []);

  // The user may have granted access in the system settings.
  useOnForeground(() => {
    if (state.status === 'denied') loadContents(calendarSource.hasPermission());
  });

  return {
    state,
    retryLoad: () => {
      setState({ status: 'loading' });
      loadContents(calendarSource.requestPermission());
    },
  };
}
