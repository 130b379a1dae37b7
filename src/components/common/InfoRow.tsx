import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatRowLabel, RowContent, type RowTexts } from './RowContent';

interface InfoRowProps extends RowTexts {
  /** Replaces `label` for a screen reader. */
  spokenLabel?: string;
}

export function InfoRow({ spokenLabel, ...texts }: InfoRowProps): ReactElement {
  return (
    <View
      accessible
      accessibilityLabel={formatRowLabel({ ...texts, label: spokenLabel ?? texts.label })}
    >
      <RowContent {...texts} />
    </View>
  );
}
