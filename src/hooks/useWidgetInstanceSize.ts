import { useEffect, useState } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { runOptionalTask } from '../services/optionalTask';
import type { Size } from '../types/geometry';

/** Returns the size that the Android launcher gave a widget. Null on iOS and for a new widget. */
export function useWidgetInstanceSize(widgetId: string | undefined): Size | null {
  const services = useServices();
  const [size, setSize] = useState<Size | null>(null);

  useEffect(() => {
    const { widgetHost } = services;
    if (widgetHost.platform !== 'android' || widgetId === undefined) return;
    void runOptionalTask(services, 'listInstances', async () => {
      const instances = await widgetHost.listInstances();
      setSize(instances.find((instance) => instance.widgetId === widgetId)?.size ?? null);
    });
  }, [services, widgetId]);

  return size;
}
