import { screen } from '@testing-library/react-native';

import { buildDDay } from '../support/builders';
import { advanceTimers, renderApp, returnToForeground } from '../support/renderApp';
import { openDetail } from '../support/screenActions';
import { pressButton } from '../support/userActions';

test('an open Detail and the List under it change from D-1 to D-Day at midnight', async () => {
  const device = await openDetail({ date: '2027-01-08' }, { instant: '2027-01-07T23:59:58Z' });
  expect(screen.getByText('D-1')).toBeVisible();

  device.clock.setInstant('2027-01-08T00:00:00Z');
  await advanceTimers(2000);

  expect(screen.getByText('D-Day')).toBeVisible();
  await pressButton('Back');
  expect(screen.getByText('D-Day')).toBeVisible();
});

test('a return to the foreground three days later changes D-5 to D-2', async () => {
  const device = await renderApp({ ddays: [buildDDay()] });

  device.clock.setInstant('2027-01-10T08:00:00Z');
  await returnToForeground(device);

  expect(screen.getByText('D-2')).toBeVisible();
});

test('a change from Los Angeles to Seoul while the app runs changes D-1 to D-Day', async () => {
  const device = await renderApp({
    instant: '2027-01-07T16:30:00Z',
    timeZone: 'America/Los_Angeles',
    ddays: [buildDDay({ date: '2027-01-08' })],
  });
  expect(screen.getByText('D-1')).toBeVisible();

  device.clock.setTimeZone('Asia/Seoul');
  await advanceTimers(15_000);

  expect(screen.getByText('D-Day')).toBeVisible();
});

describe.each(['00:00', '23:59'])('at %s in America/New_York', (localTime) => {
  function renderOnDate(today, ddays) {
    return renderApp({
      instant: `${today}T${localTime}-05:00`,
      timeZone: 'America/New_York',
      ddays,
    });
  }

  test('a date two days ahead, across a daylight-saving change, shows D-2', async () => {
    await renderOnDate('2026-03-07', [buildDDay({ date: '2026-03-09' })]);

    expect(screen.getByText('D-2')).toBeVisible();
  });

  test.each([
    ['dday', 'D+1'],
    ['dayN', 'Day 1'],
    ['days', '1 day'],
  ])('the previous date in %s style shows %s', async (labelStyle, expectedLabel) => {
    await renderOnDate('2027-01-07', [buildDDay({ date: '2027-01-06', labelStyle })]);

    expect(screen.getByText(expectedLabel)).toBeVisible();
  });
});
