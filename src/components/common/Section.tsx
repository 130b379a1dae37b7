import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { SPACING } from '../../theme/spacing';
import { AppText } from './AppText';
import { Card } from './Card';
import { SectionTitle } from './SectionTitle';

interface SectionProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** A titled card with a separator between its children. */
export function Section({ title, footer, children }: SectionProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.section}>
      {title !== undefined && <SectionTitle title={title} />}
      <Card>
        {Children.map(Children.toArray(children), (child, index) => (
          <>
            {index > 0 && <View style={[styles.separator, { backgroundColor: colors.border }]} />}
            {child}
          </>
        ))}
      </Card>
      {footer !== undefined && (
        <AppText variant="caption" color="textSecondary" style={styles.footer}>
          {footer}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  separator: { height: StyleSheet.hairlineWidth, marginHorizontal: SPACING.lg },
  footer: { paddingHorizontal: SPACING.xs },
});
