import { AccessibilityInfo } from 'react-native';

import { buildDDays } from '../../support/builders';
import { renderApp } from '../../support/renderApp';
import { getButton, runAccessibilityAction } from '../../support/screenActions';

test('Move down announces the new position of the row', async () => {
  await renderApp({ ddays: buildDDays(['A', 'B', 'C']) });

  await runAccessibilityAction(getButton('Reorder A'), 'Move down');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Position 2 of 3');
});
