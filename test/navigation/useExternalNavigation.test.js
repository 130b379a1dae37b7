import { screen } from '@testing-library/react-native';

import { listDDays } from '../../src/services/database/ddayRepository';
import { buildWidgetConfig } from '../support/builders';
import { synchronizeDevice } from '../support/headlessApp';
import { createReminderDevice, listPendingNotifications } from '../support/reminders';
import { mountApp, renderApp } from '../support/renderApp';
import { openEditor } from '../support/screenActions';
import { restartProcess } from '../support/testDevice';
import { enterText, getRowTitles, pressButton, selectOption } from '../support/userActions';
import { openLink } from '../support/widgetEditor';
import {
  createWidgetDevice,
  PLATFORMS,
  readHomeWidget,
  TRIP_WIDGET,
  WIDGET_SEED,
} from '../support/widgets';

function launchWithLink(device, linkUri) {
  device.appEvents.emitLink(linkUri);
  return mountApp(restartProcess(device));
}

describe.each([
  ['a cold start', launchWithLink],
  ['a warm start', async (device, linkUri) => openLink(await mountApp(device), linkUri)],
])('on %s', (_description, startWithLink) => {
  test.each(PLATFORMS)('a tap on an %s widget opens Detail above the List', async (platform) => {
    const device = await createWidgetDevice({ platform, widgets: [TRIP_WIDGET] });

    await startWithLink(device, readHomeWidget(device, '2').linkUri);
    expect(screen.getByRole('header', { name: 'Trip' })).toBeVisible();

    await pressButton('Back');
    expect(getRowTitles()).toEqual(['Exam', 'Trip']);
  });

  test.each(PLATFORMS)("a tap on the %s prompt opens that widget's editor", async (platform) => {
    const widgets = [buildWidgetConfig({ ddayId: null, textSize: 10 })];
    const device = await createWidgetDevice({ platform, widgets });

    await startWithLink(device, readHomeWidget(device).linkUri);
    await selectOption('D-day', 'Trip');
    await pressButton('Save');

    expect(readHomeWidget(device)).toMatchObject({ texts: ['Trip', 'D-10'], fontSizes: [10, 10] });
  });

  test('a tap on a notification opens Detail', async () => {
    const device = await createReminderDevice();
    await synchronizeDevice(device);

    await startWithLink(device, listPendingNotifications(device)[0].linkUri);

    expect(screen.getByRole('header', { name: 'Exam' })).toBeVisible();
  });
});

test('the link of an iOS widget with nothing saved opens an editor that creates a widget', async () => {
  const device = await createWidgetDevice({ platform: 'ios', widgets: [] });

  await launchWithLink(device, 'tillsince://widget');
  await pressButton('Save');

  expect(device.widgetHost.snapshot.widgets).toMatchObject([{ displayName: 'Exam' }]);
});

test('a link over an open form shows no confirmation dialog, and Back returns to the typed text', async () => {
  const device = await openEditor();
  enterText('Name', 'Unsaved name');

  await openLink(device, 'tillsince://dday/exam');
  await pressButton('Back');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Unsaved name');
  expect(device.dialogs.confirmDestructiveAction).not.toHaveBeenCalled();
});

test.each([
  ['tillsince://dday/exam', 'Back'],
  ['tillsince://widget/1', 'Cancel'],
  ['tillsince://widget', 'Cancel'],
])('the link %s, delivered twice, opens one screen', async (linkUri, buttonName) => {
  const device = await renderApp(WIDGET_SEED);

  await openLink(device, linkUri);
  await openLink(device, linkUri);
  await pressButton(buttonName);

  expect(getRowTitles()).toEqual(['Exam', 'Trip']);
});

test('a link to another D-day opens it above the current Detail', async () => {
  const device = await renderApp(WIDGET_SEED);

  await openLink(device, 'tillsince://dday/exam');
  await openLink(device, 'tillsince://dday/trip');

  expect(screen.getByRole('header', { name: 'Trip' })).toBeVisible();
});

test('a link to a deleted D-day says that it was deleted', async () => {
  await openLink(await renderApp(), 'tillsince://dday/exam');

  expect(screen.getByText('This D-day was deleted')).toBeVisible();
});

test('the root link leaves the current screen open', async () => {
  await openLink(await renderApp(WIDGET_SEED), 'tillsince://');

  expect(getRowTitles()).toEqual(['Exam', 'Trip']);
});

test('Save keeps the date and the note of a D-day that a link deleted above its Editor', async () => {
  const device = await openEditor({ date: '2030-01-20', note: 'Room 4' });
  enterText('Name', 'Final exam');
  await openLink(device, 'tillsince://dday/exam');
  device.dialogs.confirmDestructiveAction.mockResolvedValueOnce(true).mockResolvedValueOnce(false);
  await pressButton('Delete');
  await pressButton('Back');

  await pressButton('Save');

  expect(listDDays(device.database)).toMatchObject([
    { title: 'Final exam', date: '2030-01-20', note: 'Room 4' },
  ]);
});

test('Retry after a render error returns to the List without asking for the launch link again', async () => {
  const device = await renderApp(WIDGET_SEED);
  const subscribeToLinks = jest.spyOn(device.appEvents, 'subscribeToLinks');
  const hasPhoto = jest.spyOn(device.photoStorage, 'hasPhoto').mockImplementation(() => {
    throw new Error('hasPhoto failed');
  });
  console.error.mockImplementation(() => {});
  await openLink(device, 'tillsince://dday/exam');
  hasPhoto.mockRestore();

  await pressButton('Retry');

  expect(getRowTitles()).toContain('Exam');
  expect(subscribeToLinks).not.toHaveBeenCalled();
});
