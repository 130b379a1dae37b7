import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { runOptionalTask } from '../services/optionalTask';
import { synchronizeWithSystem } from '../store/maintenanceThunks';
import type { NotificationPermission } from '../types/reminder';
import { useAppDispatch } from './useAppStore';
import { useOnForeground } from './useOnForeground';

export interface NotificationAccess {
  /** False until the first check resolves. */
  isDenied: boolean;
  /** Shows the system prompt, if the system still allows one. */
  requestPermission(): void;
  /** Shows the system prompt or, when that is blocked, the system settings. */
  enableNotifications(): void;
}

export function useNotificationPermission(): NotificationAccess {
  const services = useServices();
  const dispatch = useAppDispatch();
  const [permission, setPermission] = useState<NotificationPermission | null>(null);

  const checkPermission = useCallback(() => {
    void runOptionalTask(services, 'getPermission', async () =>
      setPermission(await services.notificationScheduler.getPermission()),
    );
  }, [services]);
  useFocusEffect(checkPermission);
  useOnForeground(checkPermission);

  function requestPermission(): void {
    if (permission === 'granted') return;
    void runOptionalTask(services, 'requestPermission', async () => {
      setPermission(await services.notificationScheduler.requestPermission());
      await dispatch(synchronizeWithSystem());
    });
  }

  return {
    isDenied: permission === 'requestable' || permission === 'blocked',
    requestPermission,
    enableNotifications: () =>
      permission === 'blocked' ? services.systemUi.openAppSettings() : requestPermission(),
  };
}
