import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import {
  registerWidgetConfigurationScreen,
  registerWidgetTaskHandler,
} from 'react-native-android-widget';

import { App, WidgetSetupApp } from './App';
import { createDeviceServices } from './src/device/deviceServices';
import { clearLibraryCaches } from './src/device/libraryCaches';
import { enableForegroundNotifications } from './src/device/notificationScheduler';
import { runOptionalTask } from './src/services/optionalTask';
import { handleWidgetTask } from './src/widgets/widgetTaskHandler';

const device = createDeviceServices();

void preventAutoHideAsync();
enableForegroundNotifications();
void runOptionalTask(device, 'clearLibraryCaches', clearLibraryCaches);
registerRootComponent(() => createElement(App, { device }));

if (device.platform === 'android') {
  registerWidgetTaskHandler(({ widgetAction, widgetInfo }) =>
    handleWidgetTask(device, widgetAction, String(widgetInfo.widgetId)),
  );
  registerWidgetConfigurationScreen(({ widgetInfo, setResult }) =>
    createElement(WidgetSetupApp, {
      device,
      widgetId: String(widgetInfo.widgetId),
      onResult: setResult,
    }),
  );
}
