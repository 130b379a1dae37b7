import type { WidgetTaskHandlerProps } from 'react-native-android-widget';

import { getAppServices } from '../services/appServices';
import { runOptionalTask } from '../services/optionalTask';
import { refreshWidgets } from '../services/widgets/refreshWidgets';
import { adoptPendingWidget, deleteWidget } from '../services/widgets/widgetConfigs';
import type { DeviceServices } from '../types/device';

/** Android's headless widget task. It never rejects, because a rejected task runs until its timeout. */
export function handleWidgetTask(
  device: DeviceServices,
  widgetAction: WidgetTaskHandlerProps['widgetAction'],
  widgetId: string,
): Promise<void> {
  return runOptionalTask(device, widgetAction, async () => {
    const services = getAppServices(device);
    if (widgetAction === 'WIDGET_DELETED') return deleteWidget(services, widgetId);
    if (widgetAction === 'WIDGET_ADDED') {
      await runOptionalTask(device, 'adoptPendingWidget', () =>
        adoptPendingWidget(services, widgetId),
      );
    }
    // Android sends one WIDGET_UPDATE for each widget.
    return refreshWidgets(services, widgetAction === 'WIDGET_UPDATE' ? widgetId : undefined);
  });
}
