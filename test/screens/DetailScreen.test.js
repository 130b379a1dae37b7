import { screen } from '@testing-library/react-native';

import { buildPhoto } from '../support/builders';
import { restartApp } from '../support/renderApp';
import { openDetail } from '../support/screenActions';
import { failDatabaseWrite } from '../support/testDevice';
import { getRowTitles, pressButton } from '../support/userActions';

function getMilestoneLabels() {
  return screen
    .queryAllByLabelText(/^(100 days before|Day \d+|\d+ years?), /)
    .map((row) => row.props.accessibilityLabel);
}

test('shows the photo, the name, the count with its spoken form, the date and the full note', async () => {
  await openDetail({ ...buildPhoto(), note: 'Line A\nLine B' });

  expect(screen.getByRole('image', { name: 'Photo' })).toBeVisible();
  expect(screen.getByRole('header', { name: 'Exam' })).toBeVisible();
  expect(screen.getByLabelText('5 days left')).toHaveTextContent('D-5');
  expect(screen.getByText('Tuesday, January 12, 2027')).toBeVisible();
  expect(screen.getByText('Line A\nLine B')).toBeVisible();
});

test('has no photo, note, repeat or calendar section for a D-day with default fields', async () => {
  await openDetail();

  expect(screen.queryByRole('image')).toBeNull();
  expect(screen.queryByText(/^(Note|Repeat|Calendar type)$/)).toBeNull();
});

test.each([
  [
    { date: '2020-03-01', repeatRule: 'yearly' },
    [
      '53 days left',
      'Repeat, Every year',
      'On Mar 1, 2027, 7 years',
      'First date, Mar 1, 2020',
      'Since the first date, 6 years 10 months 6 days',
    ],
  ],
  [{ date: '2026-10-31', repeatRule: 'monthly' }, ['On Jan 31, 2027, 3 months']],
  [{ date: '2027-01-01', repeatRule: 'weekly' }, ['On Jan 8, 2027, 1 week']],
  [
    { date: '2025-07-29', repeatRule: 'yearly', calendarSystem: 'chinese' },
    [
      'Calendar type, Chinese lunar',
      'On Jul 8, 2027, 2 years',
      'First date, Lunar Leap Month 6, Day 5, Jul 29, 2025',
    ],
  ],
  [{ date: '2025-11-07', countUnit: 'yearsMonthsDays' }, ['1 year 2 months']],
])('with %j shows %j on 2027-01-07', async (ddayFields, expectedLabels) => {
  await openDetail(ddayFields);

  for (const label of expectedLabels) expect(screen.getByLabelText(label)).toBeVisible();
});

test('shows both dates of a lunar D-day', async () => {
  await openDetail({ date: '2027-02-06', calendarSystem: 'vietnamese' });

  expect(screen.getByText('Saturday, February 6, 2027')).toBeVisible();
  expect(screen.getByText('Lunar Month 1, Day 1')).toBeVisible();
});

describe('milestones', () => {
  test('lists the next three under the default counting mode, with dates and days left', async () => {
    await openDetail({ date: '2027-05-01' }, { settings: { defaultCountFromOne: true } });

    expect(getMilestoneLabels()).toEqual([
      '100 days before, Thu, Jan 21, 2027, 14 days left',
      'Day 100, Sun, Aug 8, 2027, 213 days left',
      'Day 200, Tue, Nov 16, 2027, 313 days left',
    ]);
  });

  test('Show more adds ten, including anniversaries', async () => {
    await openDetail();

    await pressButton('Show more');

    expect(getMilestoneLabels()).toHaveLength(13);
    expect(getMilestoneLabels()[3]).toBe('1 year, Wed, Jan 12, 2028, 370 days left');
  });

  test('are absent when none is left before 2101', async () => {
    await openDetail({ date: '2100-12-01' }, { instant: '2100-12-02T12:00:00Z' });

    expect(screen.queryByText('Milestones')).toBeNull();
  });
});

describe('Delete', () => {
  let device;

  async function expectDDayKept() {
    expect(screen.getByRole('header', { name: 'Exam' })).toBeVisible();
    await restartApp(device);
    expect(getRowTitles()).toEqual(['Exam']);
    expect(device.photoStorage.listPhotoUris()).toEqual(['photos/stored.jpg']);
  }

  beforeEach(async () => {
    device = await openDetail(buildPhoto());
  });

  test('asks with the name, deletes the row and its photo, and returns to the List', async () => {
    await pressButton('Delete');

    expect(device.dialogs.confirmDestructiveAction.mock.calls).toMatchObject([
      [{ title: 'Delete this D-day?', message: expect.stringContaining('“Exam”') }],
    ]);
    expect(screen.getByText('No D-days yet')).toBeVisible();
    expect(device.database.queryRows('SELECT id FROM DDay')).toEqual([]);
    expect(device.photoStorage.listPhotoUris()).toEqual([]);
  });

  test('keeps the D-day when the user cancels', async () => {
    device.dialogs.confirmDestructiveAction.mockResolvedValue(false);

    await pressButton('Delete');

    await expectDDayKept();
  });

  test('keeps the D-day and shows a toast when the write fails', async () => {
    failDatabaseWrite(device);

    await pressButton('Delete');

    expect(screen.getByRole('alert')).toHaveTextContent("Couldn't save");
    await expectDDayKept();
  });
});
