import { nativeApplicationVersion } from 'expo-application';
import { Platform } from 'react-native';

import type { DeviceServices } from '../types/device';
import { androidWidgetHost } from './androidWidgetHost';
import { appEvents } from './appEvents';
import { backupFiles } from './backupFiles';
import { calendarSource } from './calendarSource';
import { clock } from './clock';
import { dialogs } from './dialogs';
import { haptics } from './haptics';
import { iosWidgetHost } from './iosWidgetHost';
import { localeSource } from './localeSource';
import { notificationScheduler } from './notificationScheduler';
import { photoPicker } from './photoPicker';
import { photoStorage } from './photoStorage';
import { openDatabase } from './sqlDatabase';
import { systemUi } from './systemUi';
import { widgetImageStorage } from './widgetImageStorage';

export function createDeviceServices(): DeviceServices {
  const widgetHost = Platform.OS === 'ios' ? iosWidgetHost : androidWidgetHost;
  return {
    platform: widgetHost.platform,
    appVersion: nativeApplicationVersion ?? '',
    openDatabase,
    logError: (message, error) => console.error(message, error),
    clock,
    localeSource,
    appEvents,
    dialogs,
    haptics,
    systemUi,
    photoPicker,
    photoStorage,
    calendarSource,
    widgetHost,
    widgetImageStorage,
    notificationScheduler,
    backupFiles,
  };
}
