import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { advanceTimers } from './renderApp';

const VIEWPORT_SIZE = { width: 400, height: 700 };
const ROW_HEIGHT = 100;
const CONTENT_SIZE = { width: 400, height: 1000 * ROW_HEIGHT };
const BATCH_INTERVAL_MS = 100;

/**
 * Scrolls a virtualized list of 1,000 rows, titled Item-0 to Item-999, until `targetIndex` is at
 * the top. Jest has no layout, so this function emits the events that a phone would.
 */
export async function scrollList(rowTestId, targetIndex) {
  let scrollView = screen.getAllByTestId(rowTestId)[0];
  while (scrollView.type !== ScrollView) scrollView = scrollView.parent;
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: VIEWPORT_SIZE } });
  fireEvent(scrollView, 'contentSizeChange', CONTENT_SIZE.width, CONTENT_SIZE.height);

  for (let topIndex = 0; topIndex <= targetIndex; topIndex += 5) {
    for (const title of screen.getAllByText(/^Item-\d+$/)) {
      const y = Number(title.props.children.split('-')[1]) * ROW_HEIGHT;
      const layout = { x: 0, y, width: VIEWPORT_SIZE.width, height: ROW_HEIGHT };
      fireEvent(title, 'layout', { nativeEvent: { layout } });
    }
    fireEvent.scroll(scrollView, {
      timeStamp: Date.now(),
      nativeEvent: {
        contentOffset: { x: 0, y: topIndex * ROW_HEIGHT },
        contentSize: CONTENT_SIZE,
        layoutMeasurement: VIEWPORT_SIZE,
      },
    });
    await advanceTimers(BATCH_INTERVAL_MS);
  }
}
