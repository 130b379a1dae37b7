import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../contexts/ServicesContext';

export function useOnForeground(listener: () => void): void {
  const { appEvents } = useServices();
  const handleForeground = useEffectEvent(listener);
  useEffect(() => appEvents.subscribeToForeground(() => handleForeground()), [appEvents]);
}
