import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { WIDGET_SIZE_NAMES, WIDGET_SIZES } from '../../constants/widget';
import { useTheme } from '../../contexts/ThemeContext';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useTranslator } from '../../hooks/useTranslator';
import { useWidgetContent } from '../../hooks/useWidgetContent';
import type { WidgetForm } from '../../hooks/useWidgetForm';
import { SPACING } from '../../theme/spacing';
import type { WidgetSizeName } from '../../types/widget';
import { Card } from '../common/Card';
import { SegmentedControl } from '../common/SegmentedControl';
import { Checkerboard } from './Checkerboard';
import { WidgetView } from './WidgetView';

const WINDOW_HEIGHT_RATIO = 0.3;
const BACKDROP_PADDING = SPACING.md;

export function PreviewPane({ form: { draft, changeDraft } }: { form: WidgetForm }): ReactElement {
  const { colorScheme } = useTheme();
  const { t } = useTranslator();
  const window = useWindowDimensions();
  const [backdropSize, handleBackdropLayout] = useLayoutSize();
  const [sizeName, setSizeName] = useState<WidgetSizeName>('small');
  const size = WIDGET_SIZES[sizeName];
  const content = useWidgetContent(draft, size);

  const height = window.height * WINDOW_HEIGHT_RATIO;
  const width = backdropSize?.width || window.width;
  const scale = Math.min(
    1,
    (width - 2 * BACKDROP_PADDING) / size.width,
    (height - 2 * BACKDROP_PADDING) / size.height,
  );

  return (
    <View style={styles.pane}>
      <Card onLayout={handleBackdropLayout} style={[styles.backdrop, { height }]}>
        <Checkerboard />
        <WidgetView
          content={content}
          colorScheme={colorScheme}
          scale={scale}
          textDrag={{ position: draft, onDrop: changeDraft }}
        />
      </Card>
      <SegmentedControl<WidgetSizeName>
        label={t('widget.preview')}
        options={WIDGET_SIZE_NAMES}
        value={sizeName}
        formatOption={(option) => t(`widget.sizes.${option}`)}
        onChange={setSizeName}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  backdrop: { alignItems: 'center', justifyContent: 'center' },
});
