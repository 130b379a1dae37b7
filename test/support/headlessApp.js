import { getAppServices } from '../../src/services/appServices';
import { getAppStore } from '../../src/store/appStore';
import { synchronizeWithSystem } from '../../src/store/maintenanceThunks';
import { waitForQueuedTasks } from './appProcess';
import { allowLoggedErrors } from './testDevice';

/** Dispatches `thunk` with no UI, and waits for the widget and reminder tasks that it enqueues. */
export async function runThunk(device, thunk) {
  const services = getAppServices(device);
  await getAppStore(services).dispatch(thunk);
  await waitForQueuedTasks({ services });
}

/** Runs what the app runs after a start and on return to the foreground. */
export function synchronizeDevice(device) {
  return runThunk(device, synchronizeWithSystem());
}

/** Makes the next call of `service[methodName]` throw. */
export function failNextCall(device, service, methodName) {
  allowLoggedErrors(device);
  jest.spyOn(service, methodName).mockImplementationOnce(() => {
    throw new Error(`${methodName} failed`);
  });
}
