import type { Logbook } from '@/data/api';
import type { Backend } from '@/ports/backend';
import type { FaultReporter } from '@/ports/faults';
import type { Phone } from '@/ports/phone';

export interface Account {
  /** While held, as during a set, sync does no work. */
  holdSync(held: boolean): void;
  /**
   * Brings these repetitions' samples from the cloud into the logbook. After "done", samples that
   * are still missing were never synced.
   */
  fetchTraces(repIds: readonly string[]): Promise<'done' | 'unreachable' | 'signedOut'>;
}

export function createAccount(_needs: {
  backend: Backend | null;
  logbook: Logbook;
  phone: Phone;
  faults: FaultReporter;
}): Account {
  return { holdSync: () => {}, fetchTraces: async () => 'signedOut' };
}
