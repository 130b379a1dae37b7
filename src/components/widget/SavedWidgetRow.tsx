import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { WIDGET_SIZES } from '../../constants/widget';
import { useTheme } from '../../contexts/ThemeContext';
import { useTranslator } from '../../hooks/useTranslator';
import { useWidgetContent } from '../../hooks/useWidgetContent';
import type { SavedWidget } from '../../services/widgets/savedWidgets';
import { SPACING } from '../../theme/spacing';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';
import { WidgetView } from './WidgetView';

interface SavedWidgetRowProps {
  widget: SavedWidget;
  onEdit(): void;
  onDelete?(): void;
}

const PREVIEW_SCALE = 0.7;

export function SavedWidgetRow({
  widget: { config, displayName },
  onEdit,
  onDelete,
}: SavedWidgetRowProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const { t } = useTranslator();
  const content = useWidgetContent(config, WIDGET_SIZES.small);
  return (
    <Card style={styles.card}>
      <Touchable accessibilityLabel={displayName} onPress={onEdit} style={styles.content}>
        <View aria-hidden style={[styles.backdrop, { backgroundColor: colors.accentMuted }]}>
          <WidgetView content={content} colorScheme={colorScheme} scale={PREVIEW_SCALE} />
        </View>
        <View style={styles.texts}>
          <AppText isBold numberOfLines={3}>
            {displayName}
          </AppText>
          <AppText variant="label" color="accent">
            {t('actions.edit')}
          </AppText>
        </View>
      </Touchable>
      {onDelete && (
        <IconButton
          iconName="trash-outline"
          color="error"
          label={t('widget.delete', { title: displayName })}
          onPress={onDelete}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  content: { flex: 1, flexDirection: 'row' },
  backdrop: { alignSelf: 'stretch', justifyContent: 'center', padding: SPACING.md },
  texts: { flex: 1, padding: SPACING.md },
});
