import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { getButton } from '../support/screenActions';
import { pressButton } from '../support/userActions';

test('shows the version, what stays on the phone and a link to the licenses', async () => {
  await renderApp();

  await pressButton('Settings');
  await pressButton('About');

  expect(screen.getByText('Version 1.2.3')).toBeVisible();
  expect(screen.getByText(/stored only on this phone/)).toBeVisible();
  expect(getButton('Open-source licenses')).toBeEnabled();
});
