import { useEffect, useState } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { listSavedWidgets, type SavedWidget } from '../services/widgets/savedWidgets';
import { useTranslator } from './useTranslator';

/** Follows every widget refresh, because Android's widget task also adds and deletes rows. */
export function useSavedWidgets(): SavedWidget[] {
  const { database, widgetListeners } = useServices();
  const { t } = useTranslator();
  const [widgets, setWidgets] = useState(() => listSavedWidgets(database, t));

  useEffect(() => {
    const reloadWidgets = (): void => setWidgets(listSavedWidgets(database, t));
    widgetListeners.add(reloadWidgets);
    return () => {
      widgetListeners.delete(reloadWidgets);
    };
  }, [database, t, widgetListeners]);

  return widgets;
}
