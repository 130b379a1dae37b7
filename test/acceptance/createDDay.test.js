import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { enterText, pickDate, pressButton, selectOption } from '../support/userActions';

test('empty start: shows Add and Import, and no sign-in prompt', async () => {
  await renderApp();

  expect(screen.getByText('No D-days yet')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Add' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Import' })).toBeEnabled();
  expect(screen.queryByText(/sign.?(in|up)|log.?in/i)).toBeNull();
});

test('future label: shows D-5 for a date five days after today', async () => {
  await renderApp({ instant: '2025-06-10T12:00:00Z' });

  await pressButton('Add');
  enterText('Name', 'Exam');
  await pickDate('2025', 'Jun', '15');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: /^Exam,/ })).toHaveTextContent(/D-5/);
});

test('Day-N counting: shows Day 5 counting from one, then Day 4 counting from zero', async () => {
  await renderApp({ instant: '2025-03-05T12:00:00Z' });

  await pressButton('Add');
  enterText('Name', 'Diet');
  await pickDate('2025', 'Mar', '1');
  await pressButton('More options');
  await selectOption('Label style', 'Day-N style');
  await selectOption('Count the date as', 'Day 1');
  await pressButton('Save');
  expect(screen.getByText('Day 5')).toBeVisible();

  await pressButton(/^Diet,/);
  await pressButton('Edit');
  await selectOption('Count the date as', 'Day 0');
  await pressButton('Save');
  expect(screen.getByText('Day 4')).toBeVisible();
});

test('note line: shows only the first line of the note in the row', async () => {
  await renderApp();

  await pressButton('Add');
  enterText('Name', 'Exam');
  enterText('Note', 'Line A\nLine B');
  await pressButton('Save');

  expect(screen.getByText('Line A')).toBeVisible();
  expect(screen.queryByText(/Line B/)).toBeNull();
});
