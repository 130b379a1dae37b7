import { act, render, screen } from '@testing-library/react-native';

import { App } from '../../App';
import { MAINTENANCE_DELAY_MS } from '../../src/hooks/useMaintenance';
import { createTestDevice, restartProcess } from './testDevice';

jest.useFakeTimers();

export const ANIMATION_FRAME_MS = 17;

/** Runs pending promises, and the timers that are due within `delayMs`. */
export function advanceTimers(delayMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(delayMs));
}

/** Renders the real App on `device`, and waits until its start-up maintenance has run. */
export async function mountApp(device) {
  render(<App device={device} />);
  await advanceTimers();
  await advanceTimers(MAINTENANCE_DELAY_MS);
  return device;
}

/** Takes the options of `createTestDevice`, and returns the device. */
export async function renderApp(options) {
  return mountApp(await createTestDevice(options));
}

export function restartApp(device) {
  screen.unmount();
  return mountApp(restartProcess(device));
}

export async function returnToForeground(device) {
  act(() => device.appEvents.emitForeground());
  await advanceTimers(MAINTENANCE_DELAY_MS);
}
