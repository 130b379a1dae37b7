import { screen } from '@testing-library/react-native';
import { StatusBar, useColorScheme } from 'react-native';

import { buildDDays } from '../support/builders';
import { renderApp, restartApp } from '../support/renderApp';
import { getButton } from '../support/screenActions';
import { failDatabaseWrite } from '../support/testDevice';
import { pressButton, selectOption } from '../support/userActions';

async function openSettings(deviceOptions) {
  const device = await renderApp(deviceOptions);
  await pressButton('Settings');
  return device;
}

afterEach(() => useColorScheme.mockReturnValue('light'));

test.each([
  ['Theme', 'System', 'Dark'],
  ['Language', 'System', 'English'],
  ['Label style', 'D-style', 'Days style'],
  ['Count the date as', 'Day 0', 'Day 1'],
])('%s defaults to %s, and keeps %s after a restart', async (rowLabel, defaultOption, option) => {
  const device = await openSettings();
  expect(getButton(`${rowLabel}, ${defaultOption}`)).toBeVisible();

  await selectOption(rowLabel, option);
  await restartApp(device);

  await pressButton('Settings');
  await pressButton(`${rowLabel}, ${option}`);
  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(
    new RegExp(`^${option}`),
  );
});

test.each([
  ['Dark', 'light', '#F5F5F5', 'light-content'],
  ['Light', 'dark', '#2C2C2C', 'dark-content'],
  ['System', 'dark', '#F5F5F5', 'light-content'],
])(
  'theme %s on a %s phone gives text color %s and a %s status bar',
  async (option, systemScheme, color, barStyle) => {
    useColorScheme.mockReturnValue(systemScheme);
    const { systemUi } = await openSettings();

    await selectOption('Theme', option);

    expect(screen.getByRole('header', { name: 'Settings' })).toHaveStyle({ color });
    expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe(barStyle);
    expect(systemUi.applyTheme).toHaveBeenLastCalledWith(option.toLowerCase());
  },
);

test('the example follows the default label style and counting mode', async () => {
  await openSettings();
  expect(screen.getByLabelText('The next day, D+1')).toBeVisible();

  await selectOption('Count the date as', 'Day 1');
  expect(screen.getByLabelText('The next day, D+2')).toBeVisible();

  await selectOption('Label style', 'Day-N style');
  expect(screen.getByLabelText('On the day, Day 1')).toBeVisible();
});

test('new defaults change only the rows without overrides', async () => {
  await openSettings({
    ddays: [
      ...buildDDays(['Default'], { date: '2027-01-03' }),
      ...buildDDays(['Override'], { date: '2027-01-03', labelStyle: 'dday', countFromOne: false }),
    ],
  });

  await selectOption('Label style', 'Day-N style');
  await selectOption('Count the date as', 'Day 1');
  await pressButton('Back');

  expect(getButton(/^Default,/)).toHaveTextContent(/Day 5/);
  expect(getButton(/^Override,/)).toHaveTextContent(/D\+4/);
});

test('a failed write keeps the previous option and shows a toast', async () => {
  failDatabaseWrite(await openSettings());

  await selectOption('Theme', 'Dark');

  expect(screen.getByRole('alert')).toHaveTextContent("Couldn't save");
  expect(getButton('Theme, System')).toBeVisible();
});
