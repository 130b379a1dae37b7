import type { ReactElement } from 'react';

import { AppProviders } from './src/components/app/AppProviders';
import { RootNavigator } from './src/navigation/RootNavigator';
import { WidgetSetupScreen, type WidgetSetupScreenProps } from './src/screens/WidgetSetupScreen';
import type { DeviceServices } from './src/types/device';

interface AppProps {
  device: DeviceServices;
}

export function App({ device }: AppProps): ReactElement {
  return (
    <AppProviders device={device}>
      <RootNavigator />
    </AppProviders>
  );
}

/** The React root of Android's widget configuration activity. */
export function WidgetSetupApp({
  device,
  ...screenProps
}: AppProps & WidgetSetupScreenProps): ReactElement {
  return (
    <AppProviders device={device}>
      <WidgetSetupScreen {...screenProps} />
    </AppProviders>
  );
}
