import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { WIDGET_SIZE_NAMES, WIDGET_SIZES } from '../../constants/widget';
import { useTheme } from '../../contexts/ThemeContext';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useTranslator } from '../../hooks/useTranslator';
import { useWidgetContent } from '../../hooks/useWidgetContent';
import type { WidgetForm } from '../../hooks/useWidgetForm';
import { useWidgetInstanceSize } from '../../hooks/useWidgetInstanceSize';
import { SPACING } from '../../theme/spacing';
import type { WidgetSizeName } from '../../types/widget';
import { findNearestSizeName } from '../../utils/widgetLayout';
import { Card } from '../common/Card';
import { SegmentedControl } from '../common/SegmentedControl';
import { Checkerboard } from './Checkerboard';
import { WidgetView } from './WidgetView';

const WINDOW_HEIGHT_RATIO = 0.3;
const BACKDROP_PADDING = SPACING.md;

export function PreviewPane({
  form: { widgetId, draft, changeDraft },
}: {
  form: WidgetForm;
}): ReactElement {
  const { colorScheme } = useTheme();
  const { t } = useTranslator();
  const window = useWindowDimensions();
  const [backdropSize, handleBackdropLayout] = useLayoutSize();
  // A launcher's cells have their own shape, so a widget's real size replaces the nearest option.
  const instanceSize = useWidgetInstanceSize(widgetId) ?? WIDGET_SIZES.small;
  const instanceSizeName = findNearestSizeName(instanceSize);
  const [chosenSizeName, setChosenSizeName] = useState<WidgetSizeName | null>(null);
  const sizeName = chosenSizeName ?? instanceSizeName;
  const size = sizeName === instanceSizeName ? instanceSize : WIDGET_SIZES[sizeName];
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
        onChange={setChosenSizeName}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  backdrop: { alignItems: 'center', justifyContent: 'center' },
});
