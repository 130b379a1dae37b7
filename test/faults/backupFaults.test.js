import { readState } from '../../src/store/state';
import {
  listTemporaryPaths,
  readStoredData,
  startProcess,
  waitForQueuedTasks,
} from '../support/appProcess';
import {
  buildArchive,
  exportArchive,
  LATER_TIMESTAMP,
  restoreArchive,
} from '../support/backupArchives';
import { buildDDay, buildPhoto, buildWidgetConfig } from '../support/builders';
import { createFaultInjector, ignoreInjectedError } from '../support/faultInjection';
import { createTestDevice } from '../support/testDevice';

function buildPhotoDDay(id, fileName, fields) {
  return buildDDay({ id, ...buildPhoto({ photoUri: `photos/${fileName}.jpg` }), ...fields });
}

const POPULATED_DEVICE = {
  ddays: [buildPhotoDDay('exam', 'old'), buildPhotoDDay('kept', 'kept')],
  widgets: [buildWidgetConfig()],
};

const archive = buildArchive({
  settings: { theme: 'dark' },
  ddays: [
    buildPhotoDDay('exam', 'new', { updatedAt: LATER_TIMESTAMP }),
    buildPhotoDDay('kept', 'kept', { updatedAt: LATER_TIMESTAMP }),
    buildPhotoDDay('added', 'added'),
  ],
});

async function runWithFault(deviceOptions, operation, fault) {
  const device = await createTestDevice(deviceOptions);
  const injector = createFaultInjector(device);
  const app = await startProcess(injector.faultyDevice);
  const initialData = readStoredData(device);

  injector.setFault(fault);
  const isResolved = Boolean(await operation(app).catch(ignoreInjectedError));
  await waitForQueuedTasks(app);
  return { device, app, initialData, isResolved, stepNames: injector.getStepNames() };
}

/** Runs `operation` once without a fault, then on a new device for each of its steps. */
async function runWithFaultAtEachStep(deviceOptions, operation, kind) {
  const { device, stepNames } = await runWithFault(deviceOptions, operation, null);
  const finalData = readStoredData(device);
  const commitIndex = stepNames.indexOf('commit');
  expect(commitIndex).toBeGreaterThan(0);

  const runs = [];
  for (const [stepIndex, stepName] of stepNames.entries()) {
    const run = await runWithFault(deviceOptions, operation, { kind, stepIndex });
    const isAfterCommit = stepIndex > commitIndex;
    const expectedData = isAfterCommit ? finalData : run.initialData;
    runs.push({ ...run, step: `${stepIndex} ${stepName}`, stepName, isAfterCommit, expectedData });
  }
  return runs;
}

/** Puts `step` into both values, so that a failure message names it. */
function expectEqualAtStep(step, actual, expected) {
  expect({ [step]: actual }).toEqual({ [step]: expected });
}

const runRestore = (app) => restoreArchive(app, archive);

describe.each([
  ['an empty device', {}],
  ['a populated device', POPULATED_DEVICE],
])('a failure at any step of a restore on %s', (_description, deviceOptions) => {
  const runFailures = () => runWithFaultAtEachStep(deviceOptions, runRestore, 'failure');

  test('leaves the data unchanged up to the commit, and fully restored after it', async () => {
    for (const { step, device, expectedData, stepName } of await runFailures()) {
      // The next start deletes a replaced photo whose deletion failed.
      if (stepName === 'deletePhoto') await startProcess(device);
      expectEqualAtStep(step, readStoredData(device), expectedData);
    }
  });

  test('rejects only when nothing was committed, and keeps the store equal to the database', async () => {
    for (const { step, app, device, isResolved, isAfterCommit } of await runFailures()) {
      expectEqualAtStep(step, isResolved, isAfterCommit);
      expectEqualAtStep(step, app.getState(), readState(device.database));
    }
  });

  test('leaves no temporary file, unless deleteDirectory is the failing step', async () => {
    for (const { step, stepName, device } of await runFailures()) {
      if (stepName !== 'deleteDirectory') expectEqualAtStep(step, listTemporaryPaths(device), []);
    }
  });
});

test.each([
  ['a restore on an empty device', {}, runRestore],
  ['a restore on a populated device', POPULATED_DEVICE, runRestore],
  ['an export', POPULATED_DEVICE, exportArchive],
])(
  'after a kill at any step of %s, the next start has the old or the new data and no temporary file',
  async (_description, deviceOptions, operation) => {
    const runs = await runWithFaultAtEachStep(deviceOptions, operation, 'kill');

    for (const { step, device, expectedData } of runs) {
      await startProcess(device);
      expectEqualAtStep(step, readStoredData(device), expectedData);
      expectEqualAtStep(step, listTemporaryPaths(device), []);
    }
  },
);

test('a failure before the share sheet opens exports nothing and leaves no temporary file', async () => {
  const runs = await runWithFaultAtEachStep(POPULATED_DEVICE, exportArchive, 'failure');
  const shareIndex = runs.findIndex(({ stepName }) => stepName === 'shareArchive');

  for (const { step, device, initialData, isResolved } of runs.slice(0, shareIndex)) {
    expectEqualAtStep(step, isResolved, false);
    expectEqualAtStep(step, readStoredData(device), initialData);
    expectEqualAtStep(step, listTemporaryPaths(device), []);
  }
});
