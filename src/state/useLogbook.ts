import { useIsFocused } from 'expo-router';
import { useMemo, useState, useSyncExternalStore } from 'react';
import { useServices } from './services';
import type { Logbook } from '@/data/api';

export type * from '@/data/api';

const ignoreChanges = () => (): void => {};

/**
 * Reads from the logbook, and again after each change or when `read` is a new function. A covered
 * screen waits until it is shown, so saving a repetition does no work for the screens below.
 */
export function useLogbook<T>(read: (logbook: Logbook) => T): T {
  // The compiler would drop the revision as unused, and so never read again.
  'use no memo';
  const { logbook } = useServices();
  const focused = useIsFocused();
  const latest = useSyncExternalStore(
    focused ? logbook.subscribe : ignoreChanges,
    logbook.revision,
  );
  const [shown, setShown] = useState(latest);
  if (focused && shown !== latest) setShown(latest);
  return useMemo(() => ({ revision: shown, value: read(logbook) }), [logbook, read, shown]).value;
}
