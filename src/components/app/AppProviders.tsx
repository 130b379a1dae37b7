import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { SystemStateProvider } from '../../contexts/SystemStateContext';
import { FONT_ASSETS } from '../../theme/typography';
import type { DeviceServices } from '../../types/device';
import { DataProvider } from './DataProvider';
import { ErrorBoundary } from './ErrorBoundary';
import { ToastProvider } from './ToastProvider';

interface AppProvidersProps {
  device: DeviceServices;
  children: ReactNode;
}

/** Everything that a React root needs: the app's, and that of Android's widget configuration screen. */
export function AppProviders({ device, children }: AppProvidersProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) device.systemUi.hideSplashScreen();
  }, [device, isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <SystemStateProvider device={device}>
          <DataProvider device={device}>
            <ErrorBoundary>
              <ToastProvider>{children}</ToastProvider>
            </ErrorBoundary>
          </DataProvider>
        </SystemStateProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
