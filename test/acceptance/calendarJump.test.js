import { screen } from '@testing-library/react-native';

import { buildDDay } from '../support/builders';
import { renderApp } from '../support/renderApp';
import { getButton, jumpToMonth } from '../support/screenActions';
import { getRowTitles, pressButton } from '../support/userActions';

test('calendar jump: January 2030 has a dot on the 20th, which lists its D-day', async () => {
  await renderApp({ ddays: [buildDDay({ date: '2030-01-20' })] });

  await pressButton('Calendar');
  await jumpToMonth('2030', 'Jan');
  expect(getButton(/January 20, 2030/)).toContainElement(screen.getByTestId('day-dot'));

  await pressButton('Sunday, January 20, 2030, 1 D-day');
  expect(getRowTitles()).toEqual(['Exam']);
});
