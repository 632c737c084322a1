import { useSyncExternalStore } from 'react';
import { useServices } from './services';
import type { Settings } from '@/domain/records';

export function useSettings(): Settings {
  const { logbook } = useServices();
  return useSyncExternalStore(logbook.subscribe, logbook.settings.get);
}
