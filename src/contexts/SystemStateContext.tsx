import { createContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { shallowEqual } from 'react-redux';

import { resolveLanguage } from '../i18n/resolveLanguage';
import type { LocalDate } from '../types/date';
import type { DeviceServices } from '../types/device';
import type { Language } from '../types/settings';
import { getNextMidnight, getToday } from '../utils/localDate';
import { useRequiredContext } from './useRequiredContext';

/** Neither system reports every clock or time-zone change to an app in the foreground. */
const POLL_INTERVAL_MS = 15_000;

interface SystemState {
  today: LocalDate;
  timeZone: string;
  systemLanguage: Language;
  firstWeekday: number;
  uses24HourClock: boolean;
}

interface SystemStateProviderProps {
  device: DeviceServices;
  children: ReactNode;
}

const SystemStateContext = createContext<SystemState | null>(null);

function readSystemState({ clock, localeSource }: DeviceServices): SystemState {
  return {
    today: getToday(clock),
    timeZone: clock.getTimeZone(),
    systemLanguage: resolveLanguage(localeSource.getLanguageTags()),
    firstWeekday: localeSource.getFirstWeekday(),
    uses24HourClock: localeSource.uses24HourClock(),
  };
}

/** Reads the system's state at midnight, on return to the foreground, and on a short interval. */
export function SystemStateProvider({ device, children }: SystemStateProviderProps): ReactElement {
  const [systemState, setSystemState] = useState(() => readSystemState(device));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;

    function updateState(): void {
      const currentState = readSystemState(device);
      setSystemState((previousState) =>
        shallowEqual(previousState, currentState) ? previousState : currentState,
      );
      scheduleUpdate();
    }

    function scheduleUpdate(): void {
      const epochMs = device.clock.getEpochMs();
      const midnightDelayMs = getNextMidnight(epochMs, device.clock.getTimeZone()) - epochMs;
      clearTimeout(timer);
      timer = setTimeout(updateState, Math.min(midnightDelayMs, POLL_INTERVAL_MS));
    }

    scheduleUpdate();
    const unsubscribe = device.appEvents.subscribeToForeground(updateState);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [device]);

  return <SystemStateContext value={systemState}>{children}</SystemStateContext>;
}

export function useSystemState(): SystemState {
  return useRequiredContext(SystemStateContext, 'SystemStateContext');
}
