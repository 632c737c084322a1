import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { Cancelled, createPace } from '../pace';
import { useServices } from '../services';
import type { AccountState } from './accountState';
import type { AccountActions } from './actions';

export function useAccount(): AccountState {
  return useStore(useServices().account.store);
}

/** False in a build with no backend, which shows nothing of accounts. */
export function useHasAccounts(): boolean {
  return useServices().account.actions !== null;
}

export function useAccountActions(): AccountActions {
  const { actions } = useServices().account;
  if (!actions) throw new Error('This build has no accounts: check useHasAccounts first.');
  return actions;
}

/** How many repetitions have their samples only in the cloud. Null while they are counted. */
export function useCloudOnlySampleCount(): number | null {
  const { logbook, faults } = useServices();
  const [count, setCount] = useState<number | null>(null);
  useEffect(() => {
    const leaving = new AbortController();
    const pace = createPace(leaving.signal);
    logbook.sync
      .cloudOnlySamples(async () => pace())
      .then(
        (repIds) => setCount(repIds.length),
        (error: unknown) => {
          if (!(error instanceof Cancelled)) faults.report(error, 'sync');
        },
      );
    return () => leaving.abort();
  }, [faults, logbook]);
  return count;
}
