import type { Size } from '../../src/types/geometry';
import type { AndroidWidgetHost, IosWidgetHost, WidgetDrawing } from '../../src/types/widgetHost';
import type { WidgetSnapshot } from '../../src/types/widgetSnapshot';

export interface FakeAndroidWidgetHost extends AndroidWidgetHost {
  /** The widgets on the home screen, keyed by `widgetId`. */
  instanceSizes: Map<string, Size>;
  /** The last drawing of each widget, keyed by `widgetId`. */
  drawings: Map<string, WidgetDrawing>;
  refreshEpochMs: number | null;
  supportsPinning: boolean;
}

export interface FakeIosWidgetHost extends IosWidgetHost {
  snapshot: WidgetSnapshot | null;
}

export function createFakeAndroidWidgetHost(): FakeAndroidWidgetHost {
  const host: FakeAndroidWidgetHost = {
    platform: 'android',
    instanceSizes: new Map(),
    drawings: new Map(),
    refreshEpochMs: null,
    supportsPinning: true,
    listInstances: async () =>
      [...host.instanceSizes].map(([widgetId, size]) => ({ widgetId, size })),
    drawWidget: async (widgetId, drawing) => {
      host.drawings.set(widgetId, drawing);
    },
    scheduleRefresh: (epochMs) => {
      host.refreshEpochMs = epochMs;
    },
    cancelRefresh: () => {
      host.refreshEpochMs = null;
    },
    requestPin: async () => host.supportsPinning,
  };
  return host;
}

export function createFakeIosWidgetHost(): FakeIosWidgetHost {
  const host: FakeIosWidgetHost = {
    platform: 'ios',
    snapshot: null,
    writeSnapshot: async (snapshot) => {
      host.snapshot = JSON.parse(JSON.stringify(snapshot));
    },
  };
  return host;
}
