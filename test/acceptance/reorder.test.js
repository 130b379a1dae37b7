import { buildDDays } from '../support/builders';
import { renderApp, restartApp } from '../support/renderApp';
import { dropRow } from '../support/screenActions';
import { getRowTitles } from '../support/userActions';

test('reorder: the third row dropped at the top stays there after a restart', async () => {
  const device = await renderApp({ ddays: buildDDays(['A', 'B', 'C']) });

  await dropRow(2, 0);
  await restartApp(device);

  expect(getRowTitles()).toEqual(['C', 'A', 'B']);
});
