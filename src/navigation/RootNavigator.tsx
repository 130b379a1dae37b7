import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { ErrorBoundary } from '../components/app/ErrorBoundary';
import { useTheme } from '../contexts/ThemeContext';
import { useMaintenance } from '../hooks/useMaintenance';
import { AboutScreen } from '../screens/AboutScreen';
import { BackupScreen } from '../screens/BackupScreen';
import { CalendarScreen } from '../screens/CalendarScreen';
import { DetailScreen } from '../screens/DetailScreen';
import { EditorScreen } from '../screens/EditorScreen';
import { ImportScreen } from '../screens/ImportScreen';
import { LicensesScreen } from '../screens/LicensesScreen';
import { ListScreen } from '../screens/ListScreen';
import { PhotoFramerScreen } from '../screens/PhotoFramerScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { WidgetEditorScreen } from '../screens/WidgetEditorScreen';
import { WidgetsScreen } from '../screens/WidgetsScreen';
import type { RootStackParamList } from '../types/navigation';
import { useExternalNavigation } from './useExternalNavigation';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** Mounted once the first screen is ready. */
function StartupEffects(): null {
  useExternalNavigation();
  useMaintenance();
  return null;
}

export function RootNavigator(): ReactElement {
  const { colors, colorScheme } = useTheme();
  const isMotionReduced = useReducedMotion();
  const [isReady, setIsReady] = useState(false);
  const navigationTheme = useMemo(() => {
    const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, colorScheme]);

  return (
    <NavigationContainer theme={navigationTheme} onReady={() => setIsReady(true)}>
      {/* Retry remounts only the screens, so the launch link does not reopen the one that threw. */}
      <ErrorBoundary>
        {/* A full-screen back swipe would take drags from sliders, the month grid and the widget text. */}
        <Stack.Navigator
          screenOptions={{
            headerShown: false,
            fullScreenGestureEnabled: false,
            animation: isMotionReduced ? 'none' : 'default',
          }}
        >
          <Stack.Screen name="List" component={ListScreen} />
          <Stack.Screen
            name="Calendar"
            component={CalendarScreen}
            options={{ animation: 'none' }}
          />
          <Stack.Screen name="Detail" component={DetailScreen} />
          <Stack.Screen name="Editor" component={EditorScreen} />
          <Stack.Screen
            name="PhotoFramer"
            component={PhotoFramerScreen}
            options={{ gestureEnabled: false }}
          />
          <Stack.Screen name="Import" component={ImportScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Widgets" component={WidgetsScreen} />
          <Stack.Screen name="WidgetEditor" component={WidgetEditorScreen} />
          <Stack.Screen name="Backup" component={BackupScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Screen name="Licenses" component={LicensesScreen} />
        </Stack.Navigator>
      </ErrorBoundary>
      {isReady && <StartupEffects />}
    </NavigationContainer>
  );
}
