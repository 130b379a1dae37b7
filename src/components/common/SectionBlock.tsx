import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '../../theme/spacing';

/** Padded content in a card that is not a row. */
export function SectionBlock({ style, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} style={[styles.block, style]} />;
}

const styles = StyleSheet.create({ block: { gap: SPACING.sm, padding: SPACING.lg } });
