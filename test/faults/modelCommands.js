// Each command calls the real thunks and services as its screen does. It updates the model last, so
// a command that throws leaves the model unchanged.
import * as fc from 'fast-check';

import { NO_PHOTO } from '../../src/constants/photo';
import { importPhoto } from '../../src/services/photos';
import { saveWidget } from '../../src/services/widgets/widgetConfigs';
import { deleteDDay, importDDays, moveDDay, saveDDay } from '../../src/store/ddayThunks';
import { updateSettings } from '../../src/store/settingsThunks';
import { createEmptyDraft } from '../../src/utils/ddayDraft';
import { exportArchive, restoreArchive } from '../support/backupArchives';
import { buildWidgetConfig } from '../support/builders';
import { createPickedPhoto } from '../support/testDevice';

export const WIDGET_IDS = ['1', '2'];

/** `revision` increases with each write, and makes every title and photo content unique. */
export function createModel() {
  return { rows: [], widgetDDayIds: {}, labelStyle: 'dday', backup: null, revision: 0 };
}

/** Today is 2027-01-07, so `dayCount` is from 3 to 22. */
function createRevision(model) {
  const revision = (model.revision += 1);
  const day = 10 + (revision % 20);
  return { revision, title: `Title ${revision}`, date: `2027-01-${day}`, dayCount: day - 7 };
}

async function saveRow({ app, model }, previousRow, photoAction) {
  const row = {
    id: `id-${model.revision}`,
    photoContent: null,
    ...previousRow,
    ...createRevision(model),
  };
  const storedDDay = app.getState().ddays.find((dday) => dday.id === row.id);
  let photo = {};
  if (photoAction === 'remove') {
    photo = NO_PHOTO;
    row.photoContent = null;
  } else if (photoAction === 'pick') {
    const size = { width: 1000 + row.revision, height: 900 };
    photo = await importPhoto(app.services, createPickedPhoto(app.device, size));
    row.photoContent = JSON.stringify(size);
  }
  const { id, title, date } = row;
  app.dispatch(saveDDay(id, { ...createEmptyDraft(date), ...storedDDay, title, date, ...photo }));
  return row;
}

const COMMAND_HANDLERS = {
  async createDDay(context, { photoAction }) {
    context.model.rows.unshift(await saveRow(context, null, photoAction));
  },

  async editDDay(context, { row, photoAction }) {
    if (row) Object.assign(row, await saveRow(context, row, photoAction));
  },

  deleteDDay({ app, model }, { row }) {
    if (!row) return;
    app.dispatch(deleteDDay(row.id));
    model.rows.splice(model.rows.indexOf(row), 1);
    for (const widgetId of WIDGET_IDS) {
      if (model.widgetDDayIds[widgetId] === row.id) delete model.widgetDDayIds[widgetId];
    }
  },

  moveDDay({ app, model }, { row, indexOffset }) {
    if (!row) return;
    app.dispatch(moveDDay(row.id, indexOffset));
    const index = model.rows.indexOf(row);
    model.rows.splice(index, 1);
    model.rows.splice(Math.max(0, index + indexOffset), 0, row);
  },

  importEvents({ app, model }) {
    const rows = [createRevision(model), createRevision(model)];
    app.dispatch(importDDays(rows.map((row) => ({ ...row, eventId: row.title, notes: '' }))));
    const { ddays } = app.getState();
    model.rows.unshift(
      ...rows.map((row, index) => ({ ...row, id: ddays[index].id, photoContent: null })),
    );
  },

  async assignWidget({ app, model }, { row, widgetId }) {
    if (!row) return;
    await saveWidget(app.services, widgetId, buildWidgetConfig({ ddayId: row.id }));
    model.widgetDDayIds[widgetId] = row.id;
  },

  toggleLabelStyle({ app, model }) {
    const labelStyle = model.labelStyle === 'dday' ? 'days' : 'dday';
    app.dispatch(updateSettings({ defaultLabelStyle: labelStyle }));
    model.labelStyle = labelStyle;
  },

  async exportBackup({ app, model }) {
    const rows = model.rows.map((row) => ({ ...row }));
    model.backup = { archive: await exportArchive(app), rows, labelStyle: model.labelStyle };
  },

  async restoreBackup({ app, model }) {
    const { backup, rows } = model;
    // The model has no per-row overrides, which a backup with other defaults would add.
    if (backup?.labelStyle !== model.labelStyle) return;
    await restoreArchive(app, backup.archive);
    for (const backupRow of backup.rows) {
      if (!rows.some((row) => row.id === backupRow.id)) rows.push({ ...backupRow });
    }
  },
};

export async function runCommand(context, { name, rowIndex, ...parameters }) {
  const { rows } = context.model;
  await COMMAND_HANDLERS[name](context, { ...parameters, row: rows[rowIndex % rows.length] });
}

// Most commands have fewer than 7 steps; a widget refresh or a restore has up to about 40.
const faultArbitrary = fc.option(
  fc.record({
    kind: fc.constantFrom('failure', 'kill'),
    stepIndex: fc.oneof(fc.nat(6), fc.nat(40)),
  }),
  { freq: 2 },
);

export const commandArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(COMMAND_HANDLERS), 'editDDay', 'deleteDDay'),
  rowIndex: fc.nat(20),
  photoAction: fc.constantFrom('pick', 'keep', 'remove', 'pick'),
  indexOffset: fc.integer({ min: -4, max: 4 }),
  widgetId: fc.constantFrom(...WIDGET_IDS),
  fault: faultArbitrary,
  shouldRestart: fc.constantFrom(false, false, false, true),
  startFault: faultArbitrary,
});
