import { screen } from '@testing-library/react-native';

import { dependencies } from '../../package.json';
import licenses from '../../src/constants/licenses.json';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';

test('shows the license text of a package when its row is pressed', async () => {
  await renderApp();
  await pressButton('Settings');
  await pressButton('About');
  await pressButton('Open-source licenses');

  await pressButton(/^@expo-google-fonts\/noto-sans,/);

  expect(screen.getByText(/SIL Open Font License/)).toBeVisible();
});

test('has a license for every dependency in package.json', () => {
  const packageNames = licenses.packages.map(({ name }) => name);

  expect(Object.keys(dependencies).filter((name) => !packageNames.includes(name))).toEqual([]);
});
