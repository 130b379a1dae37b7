const FILE_SERVICE_NAMES = ['backupFiles', 'photoStorage', 'widgetImageStorage'];
const ASYNC_METHOD_NAMES = [
  'copyFromPhotos',
  'moveToPhotos',
  'createArchive',
  'listArchiveEntries',
  'extractEntry',
  'pickArchive',
  'shareArchive',
  'saveArchive',
  'writePhoto',
  'writeImage',
];

class InjectedError extends Error {}

/** Rethrows any error that no fault caused. */
export function ignoreInjectedError(error) {
  if (!(error instanceof InjectedError || error.cause instanceof InjectedError)) throw error;
}

function interceptMethods(service, beforeCall) {
  const entries = Object.entries(service).map(([methodName, method]) => {
    function callMethod(...values) {
      beforeCall(methodName);
      return method(...values);
    }
    const isAsync = ASYNC_METHOD_NAMES.includes(methodName);
    return [methodName, isAsync ? async (...values) => callMethod(...values) : callMethod];
  });
  return Object.fromEntries(entries);
}

/**
 * Returns `faultyDevice`, a view of `device` for one process in which each database call, row write,
 * commit and file operation is a step that can throw. `setFault({ kind, stepIndex })` restarts the
 * step count. A `failure` throws at that step only. A `kill` also throws at every later step, so no
 * cleanup code takes effect; an open transaction rolls back, as SQLite's journal would make it.
 */
export function createFaultInjector(device) {
  const stepNames = [];
  let fault = null;
  let isKilled = false;

  function runStep(stepName) {
    const isFaultyStep = stepNames.length === fault?.stepIndex;
    stepNames.push(stepName);
    isKilled ||= isFaultyStep && fault.kind === 'kill';
    if (isFaultyStep || isKilled) throw new InjectedError(`Injected fault in ${stepName}`);
  }

  const database = interceptMethods(
    {
      ...device.database,
      runBatch: (sql, parameterRows) =>
        parameterRows.forEach((parameters) => database.runStatement(sql, parameters)),
      runTransaction: (operation) =>
        device.database.runTransaction(() => {
          operation();
          runStep('commit');
        }),
    },
    runStep,
  );

  return {
    faultyDevice: {
      ...device,
      ...Object.fromEntries(
        FILE_SERVICE_NAMES.map((name) => [name, interceptMethods(device[name], runStep)]),
      ),
      openDatabase: () => database,
      logError: (message, error) => {
        if (!(error instanceof InjectedError)) device.logError(message, error);
      },
    },
    setFault: (newFault) => {
      stepNames.length = 0;
      fault = newFault;
    },
    getStepNames: () => [...stepNames],
    isKilled: () => isKilled,
  };
}
