import { ExtensionStorage } from '@bacons/apple-targets';
import { File } from 'expo-file-system';
import { writeAsStringAsync } from 'expo-file-system/legacy';

import { WIDGET_SNAPSHOT_PATH } from '../constants/widget';
import type { IosWidgetHost } from '../types/widgetHost';
import { createPrivateDirectory, getWidgetContainer } from './directories';

export const iosWidgetHost: IosWidgetHost = {
  platform: 'ios',
  writeSnapshot: async (snapshot) => {
    const file = new File(getWidgetContainer(), WIDGET_SNAPSHOT_PATH);
    createPrivateDirectory(file.parentDirectory);
    // This call writes atomically and File.write does not; the extension may read at any moment.
    await writeAsStringAsync(file.uri, JSON.stringify(snapshot));
    ExtensionStorage.reloadWidget();
  },
};
