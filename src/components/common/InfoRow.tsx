import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatRowLabel, RowContent, type RowTexts } from './RowContent';

export function InfoRow(texts: RowTexts): ReactElement {
  return (
    <View accessible accessibilityLabel={formatRowLabel(texts)}>
      <RowContent {...texts} />
    </View>
  );
}
