import { createStore, type StoreApi } from 'zustand/vanilla';
import { SIGNED_OUT, type AccountNeeds, type AccountState } from './accountState';
import { createActions, type AccountActions } from './actions';
import { createSyncing } from './syncing';
import type { Backend } from '@/ports/backend';

export interface Account {
  store: StoreApi<AccountState>;
  /** Null in a build with no backend. */
  actions: AccountActions | null;
  /** While held, as during a set, sync does no work. A hold lapses unless it is renewed. */
  holdSync(held: boolean): void;
  /**
   * Brings these repetitions' samples from the cloud into the logbook. After "done", samples that
   * are still missing were never synced.
   */
  fetchTraces(repIds: readonly string[]): Promise<'done' | 'unreachable' | 'signedOut'>;
}

type Needs = Omit<AccountNeeds, 'backend' | 'store'> & { backend: Backend | null };

export function createAccount({ backend, ...local }: Needs): Account {
  const store = createStore(() => SIGNED_OUT);
  if (!backend) {
    return { store, actions: null, holdSync: () => {}, fetchTraces: async () => 'done' };
  }

  const needs = { ...local, backend, store };
  const syncing = createSyncing(needs);
  const actions = createActions(needs, syncing);
  return {
    store,
    actions,
    holdSync: syncing.hold,
    async fetchTraces(repIds) {
      const wanted = repIds.filter((id) => local.logbook.sync.samplesPlace(id) === 'cloud');
      if (wanted.length === 0) return 'done';
      if (store.getState().stage !== 'signedIn') return 'signedOut';
      return (await actions.downloadSamples(wanted)) ? 'unreachable' : 'done';
    },
  };
}
