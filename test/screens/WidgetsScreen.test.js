import { act, screen } from '@testing-library/react-native';

import { findDDay } from '../../src/services/database/ddayRepository';
import { returnToForeground } from '../support/renderApp';
import { getButton } from '../support/screenActions';
import { failDatabaseWrite } from '../support/testDevice';
import { pressButton } from '../support/userActions';
import { openWidgets } from '../support/widgetEditor';
import {
  addAndroidWidget,
  EXAM_WIDGET,
  listWidgetIds,
  removeAndroidWidget,
  TRIP_WIDGET,
} from '../support/widgets';

test.each([
  ['android', 'Drag the widget to your home screen.'],
  ['ios', 'Tap Edit or +, then find Tillsince and add a size.'],
])('with no widget on %s, the steps include "%s"', async (platform, expectedStep) => {
  await openWidgets({ platform, widgets: [] });
  expect(screen.getByText('No widgets yet')).toBeVisible();

  await pressButton('How to add a widget');

  expect(screen.getByText(expectedStep)).toBeVisible();
});

describe('on Android', () => {
  test('a widget has no delete button, because only the launcher removes one', async () => {
    await openWidgets();

    expect(getButton('Exam')).toBeVisible();
    expect(screen.queryByRole('button', { name: /^Delete/ })).toBeNull();
  });

  test('a pinned widget is listed as soon as the launcher adds it', async () => {
    const device = await openWidgets({ widgets: [] });
    await pressButton('Add widget');
    await pressButton('Save');
    expect(screen.getByText('No widgets yet')).toBeVisible();

    await act(() => addAndroidWidget(device, '7'));

    expect(getButton('Exam')).toBeVisible();
  });

  test('WIDGET_DELETED removes the widget from the list', async () => {
    const device = await openWidgets();

    await act(() => removeAndroidWidget(device, '1'));

    expect(screen.getByText('No widgets yet')).toBeVisible();
  });

  test('a widget whose WIDGET_DELETED was lost is removed on return to the foreground', async () => {
    const device = await openWidgets();
    device.widgetHost.instanceSizes.clear();

    await returnToForeground(device);

    expect(screen.getByText('No widgets yet')).toBeVisible();
  });
});

describe('on iOS', () => {
  const options = { platform: 'ios', widgets: [EXAM_WIDGET, TRIP_WIDGET] };

  test('Delete removes the widget from the list and the snapshot, and keeps its D-day', async () => {
    const device = await openWidgets(options);

    await pressButton('Delete widget Exam');

    expect(screen.queryByRole('button', { name: 'Exam' })).toBeNull();
    expect(device.widgetHost.snapshot.widgets).toMatchObject([{ displayName: 'Trip' }]);
    expect(findDDay(device.database, 'exam')).not.toBeNull();
  });

  test('a cancelled confirmation keeps the widget', async () => {
    const device = await openWidgets(options);
    device.dialogs.confirmDestructiveAction.mockResolvedValue(false);

    await pressButton('Delete widget Exam');

    expect(listWidgetIds(device)).toEqual(['1', '2']);
  });

  test('a failed delete shows "Couldn\'t save" and keeps the widget', async () => {
    const device = await openWidgets(options);
    failDatabaseWrite(device);

    await pressButton('Delete widget Exam');

    expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
    expect(getButton('Exam')).toBeVisible();
  });
});
