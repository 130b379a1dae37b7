import * as SplashScreen from 'expo-splash-screen';
import { Appearance, Linking } from 'react-native';

import type { SystemUi } from '../types/device';

export const systemUi: SystemUi = {
  applyTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  hideSplashScreen: () => SplashScreen.hide(),
  openAppSettings: () => void Linking.openSettings(),
};
