import { useEffect } from 'react';

import { useSystemState } from '../contexts/SystemStateContext';
import { deleteStaleFiles, synchronizeWithSystem } from '../store/maintenanceThunks';
import { useAppDispatch } from './useAppStore';
import { useOnForeground } from './useOnForeground';

/** Keeps maintenance off the start-up path. */
export const MAINTENANCE_DELAY_MS = 500;

/** Cleans up after a start, and updates widgets and reminders when the system's state changes. */
export function useMaintenance(): void {
  const dispatch = useAppDispatch();
  const { today, timeZone, systemLanguage } = useSystemState();

  useEffect(() => {
    const timer = setTimeout(() => dispatch(deleteStaleFiles()), MAINTENANCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [dispatch]);

  useEffect(() => {
    const timer = setTimeout(() => void dispatch(synchronizeWithSystem()), MAINTENANCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [dispatch, today, timeZone, systemLanguage]);

  useOnForeground(() => void dispatch(synchronizeWithSystem()));
}
