import type { StoreApi } from 'zustand/vanilla';
import { StorageFull, type Logbook } from '@/data/api';
import type { SyncProblems } from '@/data/sync/api';
import type { User } from '@/ports/account';
import { BackendError, type Backend, type BackendProblem } from '@/ports/backend';
import type { FaultReporter } from '@/ports/faults';
import type { Phone } from '@/ports/phone';

export type Problem = BackendProblem | 'storageFull' | 'unexpected';

export type DeletionProgress =
  | { step: 'checking' }
  | { step: 'downloading'; done: number; total: number }
  | { step: 'removing'; done: number };

export interface AccountState {
  /**
   * "restoring": a stored sign-in is being read. "choosing": the phone holds another account's
   * records, and nothing syncs until the user has chosen what becomes of them.
   */
  stage: 'restoring' | 'signedOut' | 'choosing' | 'signedIn';
  user: User | null;
  /** Why the last sign-in ended, unless the user signed out. */
  ended: 'deleted' | 'expired' | null;
  deletion: DeletionProgress | null;
  syncing: boolean;
  /** How the latest sync ended. Null before the first. */
  outcome: SyncProblems | Problem | null;
  syncedAt: string | null;
}

export const SIGNED_OUT: AccountState = {
  stage: 'signedOut',
  user: null,
  ended: null,
  deletion: null,
  syncing: false,
  outcome: null,
  syncedAt: null,
};

export interface AccountNeeds {
  backend: Backend;
  logbook: Logbook;
  phone: Pick<Phone, 'onForeground' | 'stayAwake'>;
  faults: FaultReporter;
  store: StoreApi<AccountState>;
}

/** Names an error for the screens, and reports it if it is no part of normal use. */
export function problemOf(error: unknown, faults: FaultReporter): Problem {
  if (error instanceof BackendError) return error.problem;
  if (error instanceof StorageFull) return 'storageFull';
  faults.report(error, 'sync');
  return 'unexpected';
}
