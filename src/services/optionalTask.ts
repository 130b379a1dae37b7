import type { DeviceServices } from '../types/device';

/**
 * Runs a task whose failure must not fail its caller, and logs the failure instead of rejecting.
 * A synchronous `task` has finished when this function returns.
 */
export async function runOptionalTask(
  { logError }: DeviceServices,
  taskName: string,
  task: () => void | Promise<void>,
): Promise<void> {
  try {
    await task();
  } catch (error) {
    logError(`${taskName} failed`, error);
  }
}
