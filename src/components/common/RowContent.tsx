import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/spacing';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface RowTexts {
  label: string;
  description?: string;
  value?: string;
  iconName?: IconName;
}

interface RowContentProps extends RowTexts {
  accessory?: ReactNode;
}

export function formatRowLabel({ label, description, value }: RowTexts): string {
  return [label, description, value].filter(Boolean).join(', ');
}

/** The layout that all rows share. The value moves under the label when both do not fit. */
export function RowContent({
  label,
  description,
  value,
  iconName,
  accessory,
}: RowContentProps): ReactElement {
  return (
    <View style={styles.row}>
      {iconName && <Icon name={iconName} color="accent" />}
      <View style={styles.texts}>
        <View style={styles.shrinking}>
          <AppText>{label}</AppText>
          {description !== undefined && (
            <AppText variant="caption" color="textSecondary">
              {description}
            </AppText>
          )}
        </View>
        {value !== undefined && (
          <AppText variant="label" color="textSecondary" style={styles.shrinking}>
            {value}
          </AppText>
        )}
      </View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  shrinking: { flexShrink: 1, maxWidth: '100%' },
});
