import type { Clock } from '../../src/types/device';

export interface FakeClock extends Clock {
  setInstant(isoInstant: string): void;
  setTimeZone(timeZone: string): void;
}

/** A clock that moves only when it is set. */
export function createFakeClock(initialInstant: string, initialTimeZone: string): FakeClock {
  let instant = initialInstant;
  let timeZone = initialTimeZone;
  return {
    getEpochMs: () => Date.parse(instant),
    getTimeZone: () => timeZone,
    setInstant: (newInstant) => {
      instant = newInstant;
    },
    setTimeZone: (newTimeZone) => {
      timeZone = newTimeZone;
    },
  };
}
