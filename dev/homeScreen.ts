import { WIDGET_SIZE_NAMES, WIDGET_SIZES } from '../src/constants/widget';
import type { Unsubscribe } from '../src/types/device';
import type { AndroidWidgetHost, WidgetDrawing } from '../src/types/widgetHost';

const STORAGE_KEY = 'widgetIds';

type WidgetTaskRunner = (
  widgetAction: 'WIDGET_ADDED' | 'WIDGET_DELETED',
  widgetId: string,
) => Promise<void>;

/** Stands in for an Android launcher. It accepts every pin request. */
export interface HomeScreen extends AndroidWidgetHost {
  getDrawings(): Record<string, WidgetDrawing>;
  subscribeToDrawings(listener: () => void): Unsubscribe;
  removeWidget(widgetId: string): Promise<void>;
}

function readWidgetIds(): string[] {
  return JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '[]');
}

export function createHomeScreen(runWidgetTask: WidgetTaskRunner): HomeScreen {
  const listeners = new Set<() => void>();
  let drawings: Record<string, WidgetDrawing> = {};

  function setDrawings(newDrawings: Record<string, WidgetDrawing>): void {
    drawings = newDrawings;
    listeners.forEach((listener) => listener());
  }

  return {
    platform: 'android',
    listInstances: async () =>
      readWidgetIds().map((widgetId, index) => ({
        widgetId,
        size: WIDGET_SIZES[WIDGET_SIZE_NAMES[index % WIDGET_SIZE_NAMES.length]],
      })),
    drawWidget: async (widgetId, drawing) => setDrawings({ ...drawings, [widgetId]: drawing }),
    // The page cannot run with the app closed, and the open app refreshes at midnight itself.
    scheduleRefresh: () => {},
    cancelRefresh: () => {},
    requestPin: async () => {
      const widgetId = String(Number(readWidgetIds().at(-1) ?? 0) + 1);
      localStorage.setItem(STORAGE_KEY, JSON.stringify([...readWidgetIds(), widgetId]));
      await runWidgetTask('WIDGET_ADDED', widgetId);
      return true;
    },
    removeWidget: (widgetId) => {
      localStorage.setItem(
        STORAGE_KEY,
        JSON.stringify(readWidgetIds().filter((id) => id !== widgetId)),
      );
      setDrawings(Object.fromEntries(Object.entries(drawings).filter(([id]) => id !== widgetId)));
      return runWidgetTask('WIDGET_DELETED', widgetId);
    },
    getDrawings: () => drawings,
    subscribeToDrawings: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
