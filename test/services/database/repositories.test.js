import * as v from '@badrap/valita';

import {
  deleteDDayRow,
  findDDay,
  listDDays,
  updateSortOrder,
  upsertDDays,
} from '../../../src/services/database/ddayRepository';
import {
  deletePendingDraft,
  readPendingDraft,
  writePendingDraft,
} from '../../../src/services/database/pendingDraftRepository';
import {
  deleteScheduledReminders,
  listScheduledReminders,
  upsertScheduledReminders,
} from '../../../src/services/database/reminderRepository';
import {
  deleteWidgetConfig,
  listWidgetConfigs,
  upsertWidgetConfig,
} from '../../../src/services/database/widgetRepository';
import { listIds } from '../../support/appProcess';
import { buildDDay, buildDDays, buildWidgetConfig } from '../../support/builders';
import { createTestDevice } from '../../support/testDevice';

const widgets = [
  buildWidgetConfig({ widgetId: '9', ddayId: 'A' }),
  buildWidgetConfig({ widgetId: '1', ddayId: 'B' }),
];

let database;

beforeEach(async () => {
  ({ database } = await createTestDevice({ ddays: buildDDays(['A', 'B']), widgets }));
});

describe('ddayRepository', () => {
  test.each([
    ['top', ['Y', 'X', 'A', 'B']],
    ['bottom', ['A', 'B', 'Y', 'X']],
  ])('upserting Y, A and X at the %s of A and B gives %j', (position, expectedIds) => {
    upsertDDays(database, buildDDays(['Y', 'A', 'X']), position);

    expect(listIds(listDDays(database))).toEqual(expectedIds);
  });

  test.each(["'); DROP TABLE DDay; --", "' OR '1'='1", '"?1" :id $id %_\\', 'NULL', '007', '1e3'])(
    'stores, reorders, finds and deletes the text %s literally',
    (text) => {
      const dday = buildDDay({ id: text, title: text, note: text, sourceEventId: text });

      upsertDDays(database, [dday], 'top');
      updateSortOrder(database, ['B', text, 'A']);
      expect(findDDay(database, text)).toEqual(dday);
      expect(listIds(listDDays(database))).toEqual(['B', text, 'A']);

      deleteDDayRow(database, text);
      expect(listIds(listDDays(database))).toEqual(['B', 'A']);
    },
  );

  test.each(['unknown', null])('findDDay returns null for id %s', (id) => {
    expect(findDDay(database, id)).toBeNull();
  });

  test('deleting a D-day sets the ddayId of its widget to null', () => {
    deleteDDayRow(database, 'A');

    expect(listWidgetConfigs(database)).toEqual([{ ...widgets[0], ddayId: null }, widgets[1]]);
  });
});

describe('widgetRepository', () => {
  test('an updated configuration keeps its index', () => {
    const config = { ...widgets[0], layout: 'textOnPhoto', textColor: '#112233', textPosX: 0.25 };

    upsertWidgetConfig(database, config);

    expect(listWidgetConfigs(database)).toEqual([config, widgets[1]]);
  });

  test('deleting a configuration keeps the others', () => {
    deleteWidgetConfig(database, '9');

    expect(listWidgetConfigs(database)).toEqual([widgets[1]]);
  });
});

describe('pendingDraftRepository', () => {
  const schema = v.object({ title: v.string() });

  test.each([
    [{ title: 'Exam' }, 999, { title: 'Exam' }],
    [{ title: 'Exam' }, 1000, null],
    [{ title: 7 }, 999, null],
  ])(
    'the latest draft %j, expiring at 1000, reads at %i as %j',
    (draft, epochMs, expectedDraft) => {
      writePendingDraft(database, 'editor', { title: 'Earlier' }, 2000);
      writePendingDraft(database, 'editor', draft, 1000);

      expect(readPendingDraft(database, 'editor', schema, epochMs)).toEqual(expectedDraft);
    },
  );

  test('deleting the draft of one kind keeps the other kind', () => {
    writePendingDraft(database, 'editor', { title: 'Editor' }, 1000);
    writePendingDraft(database, 'widget', { title: 'Widget' }, 1000);

    deletePendingDraft(database, 'editor');

    expect(readPendingDraft(database, 'editor', schema, 0)).toBeNull();
    expect(readPendingDraft(database, 'widget', schema, 0)).toEqual({ title: 'Widget' });
  });
});

test('reminderRepository replaces and deletes records by identifier', () => {
  const latestRecord = { identifier: 'a', epochMs: 4_133_980_800_000, notificationJson: 'new' };
  upsertScheduledReminders(database, [
    { identifier: 'a', epochMs: 1, notificationJson: 'old' },
    { identifier: 'b', epochMs: 2, notificationJson: 'old' },
    latestRecord,
  ]);

  deleteScheduledReminders(database, ['b']);

  expect(listScheduledReminders(database)).toEqual([latestRecord]);
});
