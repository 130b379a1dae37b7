import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, ScrollView } from 'react-native';

import { listDDays } from '../../src/services/database/ddayRepository';
import { advanceTimers } from '../support/renderApp';
import { getButton, openEditor, openEmptyEditor, pressButtonTwice } from '../support/screenActions';
import { failDatabaseWrite } from '../support/testDevice';
import { enterText, getRowTitles, pressButton, selectOption } from '../support/userActions';

const addBackListenerSpy = jest.spyOn(BackHandler, 'addEventListener');

function pressHardwareBack() {
  const [, backListener] = addBackListenerSpy.mock.lastCall;
  act(() => void backListener());
  return advanceTimers();
}

/** iOS cancels the back swipe of a screen that prevents its removal, and reports that. */
function swipeBack() {
  const [nativeScreen] = screen.UNSAFE_getAllByProps({ preventNativeDismiss: true });
  act(() => nativeScreen.props.onNativeDismissCancelled({ nativeEvent: { dismissCount: 1 } }));
  return advanceTimers();
}

describe('validation', () => {
  beforeEach(openEmptyEditor);

  test('a new form has the date of today, a disabled Save and no error', () => {
    expect(getButton('Date, Thu, Jan 7, 2027, Today')).toBeVisible();
    expect(getButton('Save')).toBeDisabled();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test.each([
    ['Name', 3, ' ', 'Enter a name.'],
    ['Name', 61, '👩‍🚀', 'Use 60 characters or fewer.'],
    ['Note', 2001, '한', 'Use 2,000 characters or fewer.'],
  ])(
    'a %s of %i × %j disables Save, and shows and announces %j',
    (label, length, grapheme, expectedError) => {
      enterText('Name', 'Exam');

      enterText(label, grapheme.repeat(length));

      expect(getButton('Save')).toBeDisabled();
      expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(expectedError);
    },
  );

  test('a name of 60 emoji and a note of 2,000 are saved', async () => {
    enterText('Name', '👩‍🚀'.repeat(60));
    enterText('Note', '👩‍🚀'.repeat(2000));
    await pressButton('Save');

    expect(getRowTitles()).toEqual(['👩‍🚀'.repeat(60)]);
  });
});

describe('Save', () => {
  test('stores the trimmed name and returns to Detail without a prompt', async () => {
    const device = await openEditor();

    enterText('Name', "  Mom's visit ");
    await pressButton('Save');

    expect(screen.getByRole('header', { name: "Mom's visit" })).toBeVisible();
    expect(listDDays(device.database)).toMatchObject([{ id: 'exam', title: "Mom's visit" }]);
    expect(device.dialogs.confirmDestructiveAction).not.toHaveBeenCalled();
  });

  test('creates one D-day on a double tap', async () => {
    await openEmptyEditor();

    enterText('Name', 'Exam');
    await pressButtonTwice('Save');

    expect(getRowTitles()).toEqual(['Exam']);
  });

  test('closes only the Editor on a double tap', async () => {
    await openEditor();

    await pressButtonTwice('Save');

    expect(getButton('Edit')).toBeVisible();
  });

  test('keeps the form and shows a toast when the write fails, then succeeds on a retry', async () => {
    const device = await openEmptyEditor();
    enterText('Name', 'Exam');
    enterText('Note', 'Room 4');

    failDatabaseWrite(device);
    await pressButton('Save');
    expect(screen.getByRole('alert')).toHaveTextContent("Couldn't save");
    expect(listDDays(device.database)).toEqual([]);

    await pressButton('Save');
    expect(listDDays(device.database)).toMatchObject([{ title: 'Exam', note: 'Room 4' }]);
  });
});

describe('unsaved changes', () => {
  let device;

  beforeEach(async () => {
    device = await openEditor();
    enterText('Name', 'Changed');
  });

  describe.each([
    ['Cancel', () => pressButton('Cancel')],
    ['the hardware back button', pressHardwareBack],
    ['the back swipe', swipeBack],
  ])('after %s', (_trigger, leaveEditor) => {
    test('stay in the form on Keep editing', async () => {
      device.dialogs.confirmDestructiveAction.mockResolvedValue(false);

      await leaveEditor();

      expect(device.dialogs.confirmDestructiveAction.mock.calls).toMatchObject([
        [{ title: 'Discard changes?', cancelLabel: 'Keep editing' }],
      ]);
      expect(screen.getByLabelText('Name')).toHaveDisplayValue('Changed');
    });

    test('are dropped on Discard', async () => {
      await leaveEditor();

      expect(screen.getByRole('header', { name: 'Exam' })).toBeVisible();
    });
  });

  test('cause one prompt, and close only the Editor, on a double tap on Cancel', async () => {
    await pressButtonTwice('Cancel');

    expect(device.dialogs.confirmDestructiveAction).toHaveBeenCalledTimes(1);
    expect(getButton('Edit')).toBeVisible();
  });

  test('cause another prompt after Keep editing', async () => {
    device.dialogs.confirmDestructiveAction.mockResolvedValue(false);

    await pressButton('Cancel');
    await pressButton('Cancel');

    expect(device.dialogs.confirmDestructiveAction).toHaveBeenCalledTimes(2);
  });

  test('cause no prompt once they are reverted', async () => {
    enterText('Name', 'Exam');

    await pressHardwareBack();

    expect(device.dialogs.confirmDestructiveAction).not.toHaveBeenCalled();
    expect(getButton('Edit')).toBeVisible();
  });
});

describe('More options', () => {
  test('starts collapsed, with both overrides on Use default', async () => {
    await openEmptyEditor();
    expect(getButton('More options')).toBeCollapsed();

    await pressButton('More options');

    expect(getButton('Label style, Use default')).toBeVisible();
    expect(getButton('Count the date as, Use default')).toBeVisible();
  });

  test('updates the example when an override returns to Use default', async () => {
    await openEditor({ labelStyle: 'days' }, { settings: { defaultCountFromOne: true } });
    expect(screen.getByLabelText('The next day, 2 days')).toBeVisible();

    await selectOption('Label style', 'Use default');

    expect(screen.getByLabelText('The next day, D+2')).toBeVisible();
  });

  test('stores the repeat rule, the calendar and the unit, and keeps the date', async () => {
    const device = await openEditor({ date: '2026-02-17' });

    await pressButton('More options');
    await selectOption('Repeat', 'Every year');
    await selectOption('Calendar type', 'Korean lunar');
    await selectOption('Count in', 'Weeks and days');
    expect(getButton(/^Date, Tue, Feb 17, 2026, Lunar Month 1, Day 1,/)).toBeVisible();
    await pressButton('Save');

    expect(listDDays(device.database)).toMatchObject([
      {
        date: '2026-02-17',
        repeatRule: 'yearly',
        calendarSystem: 'korean',
        countUnit: 'weeksDays',
      },
    ]);
  });
});

test('scrolls to the focused note when the keyboard shrinks the form', async () => {
  await openEmptyEditor();
  fireEvent(screen.getByLabelText('Note'), 'layout', { nativeEvent: { layout: { y: 408 } } });
  fireEvent(screen.getByLabelText('Note'), 'focus');
  ScrollView.prototype.scrollTo.mockClear();

  fireEvent(screen.UNSAFE_getAllByType(ScrollView).at(-1), 'layout');

  expect(ScrollView.prototype.scrollTo.mock.calls).toEqual([[{ y: 400 }]]);
});
