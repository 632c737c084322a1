import type { Logbook } from '@/data/api';
import type { Network } from '@/ports/network';
import type { Phone } from '@/ports/phone';

/** Lets a burst of edits travel together. */
const AFTER_CHANGE_MS = 2000;
/** How often an open app looks for other phones' changes. */
const IDLE_SYNC_EVERY_MS = 60_000;
const FIRST_RETRY_MS = 5000;
const LONGEST_RETRY_MS = 300_000;

interface ScheduleNeeds {
  logbook: Logbook;
  phone: Pick<Phone, 'onForeground'>;
  network: Network;
  /** Ends the schedule. */
  signal: AbortSignal;
  /** Syncs once, and tells whether everything that was due went through. */
  attempt(): Promise<boolean>;
}

/** Decides when to sync, beginning at once. Returns the way to ask for a sync now. */
export function startSchedule(needs: ScheduleNeeds): () => void {
  const { logbook, phone, network, signal, attempt } = needs;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let running = false;
  /** The shortest wait asked for since the last attempt began. */
  let askedMs = Infinity;
  let failures = 0;
  let inFront = true;

  function syncIn(waitMs: number): void {
    askedMs = Math.min(askedMs, waitMs);
    clearTimeout(timer);
    if (!running && !signal.aborted && askedMs < Infinity) timer = setTimeout(run, askedMs);
  }
  const syncNow = (): void => syncIn(0);

  function nextWaitMs(): number {
    if (failures > 0) return Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS);
    if (logbook.sync.pendingCount() > 0) return AFTER_CHANGE_MS;
    return inFront ? IDLE_SYNC_EVERY_MS : Infinity;
  }

  async function run(): Promise<void> {
    running = true;
    askedMs = Infinity;
    failures = (await attempt()) ? 0 : failures + 1;
    running = false;
    syncIn(nextWaitMs());
  }

  const look = () => ({
    pending: logbook.sync.pendingCount(),
    raw: logbook.settings.get().syncRaw,
  });
  let seen = look();
  const subscriptions = [
    logbook.subscribe(() => {
      const before = seen;
      seen = look();
      if (seen.pending > before.pending || (seen.raw && !before.raw)) syncIn(AFTER_CHANGE_MS);
    }),
    phone.onForeground((front) => {
      inFront = front;
      // Leaving the app gives it a few last seconds, often just after a session.
      if (front || seen.pending > 0) syncNow();
    }),
    network.onOnline(syncNow),
  ];
  signal.addEventListener('abort', () => {
    clearTimeout(timer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  });

  syncNow();
  return syncNow;
}
