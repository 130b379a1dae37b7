import {
  getWidgetInfo,
  requestPinWidget,
  requestWidgetUpdateById,
} from 'react-native-android-widget';

import TillsinceSystem from '../../modules/tillsince-system';
import appIdentity from '../constants/appIdentity.json';
import type { AndroidWidgetHost } from '../types/widgetHost';
import { renderAndroidWidget } from '../widgets/androidWidgetTree';

const { widgetName } = appIdentity;

export const androidWidgetHost: AndroidWidgetHost = {
  platform: 'android',
  listInstances: async () =>
    (await getWidgetInfo(widgetName)).map(({ widgetId, width, height }) => ({
      widgetId: String(widgetId),
      size: { width, height },
    })),
  drawWidget: (widgetId, drawing) =>
    requestWidgetUpdateById({
      widgetName,
      widgetId: Number(widgetId),
      renderWidget: () => renderAndroidWidget(drawing),
    }),
  scheduleRefresh: (epochMs) => TillsinceSystem.scheduleWidgetRefresh(epochMs),
  cancelRefresh: () => TillsinceSystem.cancelWidgetRefresh(),
  requestPin: () => requestPinWidget({ widgetName }),
};
