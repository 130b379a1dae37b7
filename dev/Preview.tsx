import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { App } from '../App';
import { AppProviders } from '../src/components/app/AppProviders';
import { PALETTES } from '../src/theme/colors';
import type { PreviewDevice } from './previewDevice';
import { SidePanel } from './SidePanel';

const PHONE_WIDTH = 390;
const PANEL_WIDTH = 430;

export function Preview({ device }: { device: PreviewDevice }): ReactElement {
  const hasPanel = useWindowDimensions().width >= PHONE_WIDTH + PANEL_WIDTH;
  return (
    <View style={styles.window}>
      <View role="main" style={{ width: hasPanel ? PHONE_WIDTH : '100%' }}>
        <App device={device} />
      </View>
      {hasPanel && (
        <View style={{ width: PANEL_WIDTH }}>
          <AppProviders device={device}>
            <SidePanel device={device} />
          </AppProviders>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  window: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'center',
    backgroundColor: PALETTES.light.accentMuted,
  },
});
