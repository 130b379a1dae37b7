import { useSyncExternalStore, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useColorScheme, View } from 'react-native';

import { ActionButton } from '../src/components/common/ActionButton';
import { AppText } from '../src/components/common/AppText';
import { Card } from '../src/components/common/Card';
import { IconButton } from '../src/components/common/IconButton';
import { SectionBlock } from '../src/components/common/SectionBlock';
import { Touchable } from '../src/components/common/Touchable';
import { WidgetView } from '../src/components/widget/WidgetView';
import { useServices } from '../src/contexts/ServicesContext';
import { useSystemState } from '../src/contexts/SystemStateContext';
import { SPACING } from '../src/theme/spacing';
import type { PreviewDevice } from './previewDevice';
import { loadSampleData } from './sampleData';

export function SidePanel({ device }: { device: PreviewDevice }): ReactElement {
  const { widgetHost, appEvents } = device;
  const services = useServices();
  const { today } = useSystemState();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const drawings = Object.entries(
    useSyncExternalStore(widgetHost.subscribeToDrawings, widgetHost.getDrawings),
  );

  return (
    <ScrollView role="complementary" contentContainerStyle={styles.panel}>
      <Card>
        <SectionBlock>
          <AppText isBold>Preview date: {today}</AppText>
          <ActionButton variant="tinted" label="Advance one day" onPress={device.advanceOneDay} />
          <ActionButton
            variant="tinted"
            label="Load sample data"
            onPress={() => void loadSampleData(services)}
          />
          <AppText variant="label" color="textSecondary">
            Home-screen widgets appear below.
          </AppText>
        </SectionBlock>
      </Card>
      {drawings.map(([widgetId, { content, linkUri }]) => (
        <View key={widgetId} style={styles.widgetRow}>
          <Touchable
            accessibilityLabel={`Home widget ${widgetId}`}
            onPress={() => appEvents.emitLink(linkUri)}
          >
            <WidgetView content={content} colorScheme={systemScheme} scale={1} />
          </Touchable>
          <IconButton
            iconName="close"
            label={`Remove home widget ${widgetId}`}
            onPress={() => void widgetHost.removeWidget(widgetId)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.lg, padding: SPACING.xl },
  widgetRow: { flexDirection: 'row', alignItems: 'flex-start' },
});
