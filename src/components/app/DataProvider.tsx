import { useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Provider } from 'react-redux';

import { ServicesContext, useServices } from '../../contexts/ServicesContext';
import { useSettings } from '../../hooks/useAppStore';
import { getAppServices, type AppServices } from '../../services/appServices';
import { NewerDatabaseError } from '../../services/database/migrations';
import { getAppStore, type AppStore } from '../../store/appStore';
import type { DeviceServices } from '../../types/device';
import { AppearanceProvider } from './AppearanceProvider';
import { ErrorPage } from './ErrorPage';

interface DataProviderProps {
  device: DeviceServices;
  children: ReactNode;
}

type LoadResult = { services: AppServices; store: AppStore } | { error: unknown };

function loadData(device: DeviceServices): LoadResult {
  try {
    const services = getAppServices(device);
    return { services, store: getAppStore(services) };
  } catch (error) {
    device.logError('Opening the database failed', error);
    return { error };
  }
}

function StoredAppearance({ children }: { children: ReactNode }): ReactElement {
  const { theme, language } = useSettings();
  const { systemUi } = useServices();
  useLayoutEffect(() => systemUi.applyTheme(theme), [systemUi, theme]);
  return (
    <AppearanceProvider themePreference={theme} languagePreference={language}>
      {children}
    </AppearanceProvider>
  );
}

/** Provides the services, the store and the stored appearance, or shows why the database did not open. */
export function DataProvider({ device, children }: DataProviderProps): ReactElement {
  const [result, setResult] = useState(() => loadData(device));

  if ('error' in result) {
    const cause = result.error instanceof NewerDatabaseError ? 'newerDatabase' : 'database';
    return (
      <AppearanceProvider themePreference="system" languagePreference="system">
        <ErrorPage cause={cause} onRetry={() => setResult(loadData(device))} />
      </AppearanceProvider>
    );
  }
  return (
    <ServicesContext value={result.services}>
      <Provider store={result.store}>
        <StoredAppearance>{children}</StoredAppearance>
      </Provider>
    </ServicesContext>
  );
}
