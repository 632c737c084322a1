import { z } from 'zod';
import { createPace, unlessCancelled } from '../pace';
import { problemOf, type AccountNeeds } from './accountState';
import { removeAccount } from './deletion';
import { createHold } from './hold';
import { startSchedule } from './schedule';
import type { Pace } from '@/data/sync/api';
import type { Cloud } from '@/ports/cloud';

export interface Syncing {
  /** Keeps the phone and this user's cloud in step until `stop`. */
  start(userId: string): void;
  stop(): void;
  /** Syncs even if a set is open. */
  now(): void;
  hold(held: boolean): void;
}

const lastSyncSchema = z.object({ userId: z.string(), at: z.string() });

export function createSyncing(needs: AccountNeeds): Syncing {
  const { backend, logbook, phone, faults, store } = needs;
  const lastSync = logbook.memo('lastSync', lastSyncSchema);
  let current: { ending: AbortController; now(): void } | null = null;
  const hold = createHold(phone);

  async function syncOnce(cloud: Cloud, pace: Pace): Promise<boolean> {
    await pace();
    store.setState({ syncing: true });
    await logbook.sync.join(cloud.uid, pace);
    // The emptied cloud of a deleted account would otherwise pass for one with nothing new.
    if (await backend.accounts.isClosed(cloud.uid)) {
      await removeAccount(needs, cloud.uid, pace);
      return true;
    }

    const before = store.getState().syncedAt;
    const revision = logbook.revision();
    const outcome = await logbook.sync.run(cloud, pace);
    await pace();
    const at = new Date().toISOString();
    // A write makes the open screen read again, which a sync with nothing new should not cause.
    if (!before || logbook.revision() !== revision) lastSync.set({ userId: cloud.uid, at });
    store.setState({ syncing: false, outcome, syncedAt: at });
    const stuck = outcome.refused + outcome.unreadable > 0 && logbook.sync.pendingCount() > 0;
    return !stuck;
  }

  function stop(): void {
    current?.ending.abort();
    current = null;
  }

  function start(userId: string): void {
    stop();
    const ending = new AbortController();
    const { signal } = ending;
    const cloud = backend.cloudOf(userId);
    const yieldToScreen = createPace(signal);

    async function pace(): Promise<void> {
      await yieldToScreen();
      for (let held; (held = hold.whenReleased());) await unlessCancelled(held, signal);
    }

    const attempt = (): Promise<boolean> =>
      syncOnce(cloud, pace).catch((error: unknown) => {
        if (!signal.aborted) {
          store.setState({ syncing: false, deletion: null, outcome: problemOf(error, faults) });
        }
        return false;
      });

    const last = lastSync.get();
    const syncedAt = last?.userId === userId ? last.at : null;
    store.setState({ syncing: false, outcome: null, syncedAt });
    const now = startSchedule({ logbook, phone, network: backend.network, signal, attempt });
    current = { ending, now };
  }

  return {
    start,
    stop,
    now() {
      hold.set(false);
      current?.now();
    },
    hold: hold.set,
  };
}
