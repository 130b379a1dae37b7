import { screen } from '@testing-library/react-native';

import { buildEvent } from '../support/builders';
import { renderApp } from '../support/renderApp';
import { getRowTitles, pressButton, pressControl } from '../support/userActions';

test('import with permission: adds two events with a toast, then shows both as Already added', async () => {
  await renderApp({ events: [buildEvent(), buildEvent({ id: 'event-2', title: 'Flight' })] });

  await pressButton('Import');
  await pressControl('checkbox', /^Concert,/);
  await pressControl('checkbox', /^Flight,/);
  await pressButton('Add 2');
  expect(screen.getByRole('alert')).toHaveTextContent('2 D-days added');
  expect(getRowTitles()).toEqual(['Concert', 'Flight']);

  await pressButton('Import from calendar');
  expect(screen.getAllByText('Already added')).toHaveLength(2);
  expect(screen.queryByRole('checkbox', { name: /Concert|Flight/ })).toBeNull();
});

test('denied permission: shows the explanation and a button that opens the system settings', async () => {
  const device = await renderApp();
  device.calendarSource.permission = 'denied';

  await pressButton('Import');
  expect(screen.getByText(/needs to read your calendar/)).toBeVisible();

  await pressButton('Open settings');
  expect(device.systemUi.openAppSettings).toHaveBeenCalledTimes(1);
});
