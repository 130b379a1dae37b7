import { Alert } from 'react-native';

import { dialogs } from '../../src/device/dialogs';

function openDialog() {
  const alertSpy = jest.spyOn(Alert, 'alert').mockImplementation(() => {});
  const result = dialogs.confirmDestructiveAction({
    title: 'Delete Exam?',
    message: 'This cannot be undone.',
    confirmLabel: 'Delete',
    cancelLabel: 'Cancel',
  });
  const [title, message, buttons, options] = alertSpy.mock.lastCall;
  return { result, title, message, buttons, options };
}

test('shows a cancelable alert with a cancel button and a destructive button', () => {
  expect(openDialog()).toMatchObject({
    title: 'Delete Exam?',
    message: 'This cannot be undone.',
    buttons: [
      { text: 'Cancel', style: 'cancel' },
      { text: 'Delete', style: 'destructive' },
    ],
    options: { cancelable: true },
  });
});

test.each([
  ['Delete', true],
  ['Cancel', false],
])('a press on %s resolves to %s', async (label, expectedResult) => {
  const { buttons, result } = openDialog();
  buttons.find(({ text }) => text === label).onPress();

  expect(await result).toBe(expectedResult);
});

test('a dismissal on Android resolves to false', async () => {
  const { options, result } = openDialog();
  options.onDismiss();

  expect(await result).toBe(false);
});
