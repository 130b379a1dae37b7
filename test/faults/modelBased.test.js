import * as fc from 'fast-check';

import { WIDGET_IMAGE_DIRECTORY, WIDGET_SIZE_NAMES } from '../../src/constants/widget';
import { readState } from '../../src/store/state';
import {
  listTemporaryPaths,
  readPhotoFiles,
  startProcess,
  waitForQueuedTasks,
} from '../support/appProcess';
import { buildWidgetConfig } from '../support/builders';
import { createFaultInjector, ignoreInjectedError } from '../support/faultInjection';
import { createTestDevice } from '../support/testDevice';
import { commandArbitrary, createModel, runCommand, WIDGET_IDS } from './modelCommands';

/** Returns each widget's title, count label and image file names, on either platform. */
function readWidgets({ widgetHost }) {
  if (widgetHost.platform === 'ios') {
    return widgetHost.snapshot.widgets.map((widget) => ({
      title: widget.title,
      label: widget.counts?.['2027-01-07'].label,
      fileNames: WIDGET_SIZE_NAMES.flatMap((sizeName) => widget[sizeName].imageFileName ?? []),
    }));
  }
  return [...widgetHost.drawings.values()].map(({ content, imageUri }) => ({
    title: content.title,
    label: content.count?.label,
    fileNames: imageUri?.split('/').slice(-1) ?? [],
  }));
}

function expectRowsMatchModel({ app, device, model }) {
  const state = readState(device.database);
  expect(state).toMatchObject({
    ddays: model.rows.map(({ id, title, date }) => ({ id, title, date })),
    settings: { defaultLabelStyle: model.labelStyle },
  });
  expect(app.getState()).toEqual(state);
}

function expectPhotosMatchModel({ app, device, model }) {
  const photoFiles = readPhotoFiles(device);
  expect(app.getState().ddays.map(({ photoUri }) => photoUri && photoFiles[photoUri])).toEqual(
    model.rows.map((row) => row.photoContent),
  );
}

function expectWidgetsMatchModel({ device, model }) {
  const readImage = (fileName) =>
    Buffer.from(device.fileStore.readFile(`${WIDGET_IMAGE_DIRECTORY}/${fileName}`)).toString();
  const widgets = readWidgets(device).map(({ fileNames, ...texts }) => ({
    ...texts,
    images: [...new Set(fileNames.map(readImage))],
  }));

  const expectedWidgets = WIDGET_IDS.map((widgetId) => {
    const row = model.rows.find(({ id }) => id === model.widgetDDayIds[widgetId]);
    if (!row) return { title: 'Tap to choose a D-day', images: [] };
    return {
      title: row.title,
      label: model.labelStyle === 'dday' ? `D-${row.dayCount}` : `${row.dayCount} days left`,
      images: row.photoContent ? [row.photoContent] : [],
    };
  });
  expect(widgets).toEqual(expectedWidgets);
}

function expectNoOrphanedFiles({ app, device }) {
  expect(new Set(device.photoStorage.listPhotoUris())).toEqual(
    new Set(app.getState().ddays.flatMap((dday) => dday.photoUri ?? [])),
  );
  expect(new Set(device.widgetImageStorage.listFileNames())).toEqual(
    new Set(readWidgets(device).flatMap((widget) => widget.fileNames)),
  );
  expect(listTemporaryPaths(device)).toEqual([]);
}

/** Starts one process with `startFault`, then one without a fault, and checks every invariant. */
async function restartAndVerify({ device, model }, startFault) {
  if (startFault) {
    const { faultyDevice, setFault } = createFaultInjector(device);
    setFault(startFault);
    await startProcess(faultyDevice).catch(ignoreInjectedError);
  }
  const injector = createFaultInjector(device);
  const context = { device, model, injector, app: await startProcess(injector.faultyDevice) };
  expectRowsMatchModel(context);
  expectPhotosMatchModel(context);
  expectNoOrphanedFiles(context);
  expectWidgetsMatchModel(context);
  return context;
}

async function runScenario(platform, commands) {
  const widgets = WIDGET_IDS.map((widgetId) => buildWidgetConfig({ widgetId, ddayId: null }));
  const device = await createTestDevice({ platform, widgets });
  let context = await restartAndVerify({ device, model: createModel() });

  for (const { fault, shouldRestart, startFault, ...command } of commands) {
    context.injector.setFault(fault);
    await runCommand(context, command).catch(ignoreInjectedError);
    await waitForQueuedTasks(context.app);

    expectRowsMatchModel(context);
    expectPhotosMatchModel(context);
    // After a fault, widgets may be stale until the next start.
    context.hadFault ||= fault !== null;
    if (!context.hadFault) expectWidgetsMatchModel(context);
    if (shouldRestart || context.injector.isKilled()) {
      context = await restartAndVerify(context, startFault);
    }
  }
  await restartAndVerify(context);
}

test.each([
  ['android', 100],
  // An iOS refresh formats three years of labels for each widget.
  ['ios', 25],
])(
  'on %s, %i random sequences of commands, faults and restarts keep rows, files and widgets consistent',
  async (platform, numRuns) => {
    const commandsArbitrary = fc.array(commandArbitrary, { maxLength: 50, size: 'max' });

    await fc.assert(
      fc.asyncProperty(commandsArbitrary, (commands) => runScenario(platform, commands)),
      { numRuns, unbiased: true },
    );
  },
);
