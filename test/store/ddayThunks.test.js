import { deleteDDay, importDDays, moveDDay, saveDDay } from '../../src/store/ddayThunks';
import { createProcess, listIds, readPhotoFiles, readStoredData } from '../support/appProcess';
import { buildDDay, buildDDays, buildPhoto } from '../support/builders';
import { failNextCall } from '../support/headlessApp';

const CURRENT_TIMESTAMP = '2027-01-07T12:00:00.000Z';

/** Dispatches `thunks` on a device that has `ddays`, and returns the committed D-days. */
async function applyThunks(ddays, ...thunks) {
  const { device, dispatch, getState } = await createProcess({ ddays });
  thunks.forEach((thunk) => dispatch(thunk));
  expect(getState().ddays).toEqual(readStoredData(device).ddays);
  return getState().ddays;
}

describe('saveDDay', () => {
  test('a new id creates a row at the top, with a trimmed title and the current time', async () => {
    const ddays = await applyThunks(buildDDays(['A']), saveDDay('B', buildDDay({ title: ' B ' })));

    expect(ddays).toEqual([
      ...buildDDays(['B'], { createdAt: CURRENT_TIMESTAMP, updatedAt: CURRENT_TIMESTAMP }),
      ...buildDDays(['A']),
    ]);
  });

  test('an existing id keeps its index, createdAt and sourceEventId', async () => {
    const [first, second] = buildDDays(['A', 'B'], { sourceEventId: 'event-1' });

    const ddays = await applyThunks([first, second], saveDDay('B', buildDDay({ title: 'Edited' })));

    expect(ddays).toEqual([first, { ...second, title: 'Edited', updatedAt: CURRENT_TIMESTAMP }]);
  });

  test('updatedAt increases by 1 ms when the clock is earlier than the stored value', async () => {
    const dday = buildDDay({ updatedAt: '2030-01-01T00:00:00.000Z' });

    const ddays = await applyThunks([dday], saveDDay('exam', dday));

    expect(ddays[0].updatedAt).toBe('2030-01-01T00:00:00.001Z');
  });

  test('an invalid draft throws and writes nothing', async () => {
    const { device, dispatch } = await createProcess();

    expect(() => dispatch(saveDDay('exam', buildDDay({ date: '2027-02-30' })))).toThrow('at .date');

    expect(readStoredData(device).ddays).toEqual([]);
  });

  test('the other D-days keep their object identity', async () => {
    const { dispatch, getState } = await createProcess({ ddays: buildDDays(['A', 'B']) });
    const [firstDDay] = getState().ddays;

    dispatch(saveDDay('B', buildDDay()));

    expect(getState().ddays[0]).toBe(firstDDay);
  });
});

test.each([
  ['A', ['B']],
  ['unknown', ['A', 'B']],
])('deleteDDay with id %s leaves %j', async (id, expectedIds) => {
  expect(listIds(await applyThunks(buildDDays(['A', 'B']), deleteDDay(id)))).toEqual(expectedIds);
});

describe('moveDDay', () => {
  test.each([
    ['C', -2, ['C', 'A', 'B']],
    ['A', 1, ['B', 'A', 'C']],
    ['A', 9, ['B', 'C', 'A']],
    ['A', -1, ['A', 'B', 'C']],
    ['unknown', 2, ['A', 'B', 'C']],
  ])('moving %s by %i gives %j and keeps updatedAt', async (id, indexOffset, expectedIds) => {
    const ddays = await applyThunks(buildDDays(['A', 'B', 'C']), moveDDay(id, indexOffset));

    expect(ddays).toEqual(buildDDays(expectedIds));
  });

  test('rewrites negative and non-consecutive sortOrder values as 0 to n - 1', async () => {
    const { device, dispatch } = await createProcess({ ddays: buildDDays(['A', 'B', 'C', 'D']) });
    dispatch(deleteDDay('B'));
    dispatch(deleteDDay('C'));
    dispatch(saveDDay('E', buildDDay()));

    dispatch(moveDDay('E', 1));

    expect(device.database.queryRows('SELECT id, sortOrder FROM DDay ORDER BY sortOrder')).toEqual([
      { id: 'A', sortOrder: 0 },
      { id: 'E', sortOrder: 1 },
      { id: 'D', sortOrder: 2 },
    ]);
  });
});

test('importDDays adds the candidates at the top, in order, with their event ids', async () => {
  const candidates = [
    { eventId: 'event-2', title: 'Flight', date: '2027-03-01', notes: 'Gate 4' },
    { eventId: 'event-1', title: 'Concert', date: '2027-02-01', notes: '' },
  ];

  expect(await applyThunks([buildDDay()], importDDays(candidates))).toMatchObject([
    { sourceEventId: 'event-2', title: 'Flight', date: '2027-03-01', note: 'Gate 4' },
    { sourceEventId: 'event-1', title: 'Concert', updatedAt: CURRENT_TIMESTAMP },
    { id: 'exam' },
  ]);
});

describe('photo files', () => {
  const ddays = [buildDDay(buildPhoto())];

  test.each([
    [
      'reframing',
      saveDDay('exam', buildDDay(buildPhoto({ frameScale: 2 }))),
      ['photos/new.jpg', 'photos/stored.jpg'],
    ],
    [
      'replacing the photo',
      saveDDay('exam', buildDDay(buildPhoto({ photoUri: 'photos/new.jpg' }))),
      ['photos/new.jpg'],
    ],
    ['removing the photo', saveDDay('exam', buildDDay()), ['photos/new.jpg']],
    ['deleting the D-day', deleteDDay('exam'), ['photos/new.jpg']],
  ])(
    '%s deletes the old file only if no row names it',
    async (_description, thunk, expectedUris) => {
      const { device, dispatch } = await createProcess({ ddays });
      device.fileStore.writeFile('photos/new.jpg', Uint8Array.of(1));

      dispatch(thunk);

      expect(Object.keys(readPhotoFiles(device))).toEqual(expectedUris);
    },
  );

  test('a failure to delete the old file is logged and does not fail the write', async () => {
    const { device, dispatch, getState } = await createProcess({ ddays });
    failNextCall(device, device.photoStorage, 'deletePhoto');

    dispatch(deleteDDay('exam'));

    expect(getState().ddays).toEqual([]);
    expect(device.logError).toHaveBeenCalledWith('deletePhoto failed', expect.any(Error));
  });
});
