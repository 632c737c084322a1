import { createPace } from '../pace';
import { problemOf, SIGNED_OUT, type AccountNeeds, type Problem } from './accountState';
import { downloadRest, removeAccount } from './deletion';
import type { Syncing } from './syncing';
import type { Pace } from '@/data/sync/api';
import type { User } from '@/ports/account';
import type { Cloud } from '@/ports/cloud';

/** Null when all went well. An action never rejects. */
type Outcome = Promise<Problem | null>;

export interface AccountActions {
  create(email: string, password: string): Outcome;
  signIn(email: string, password: string): Outcome;
  resetPassword(email: string): Outcome;
  signOut(): Outcome;
  syncNow(): void;
  /** Hands another account's records on this phone to the one that has signed in. */
  adoptRecords(): Outcome;
  erasePhone(): Outcome;
  downloadSamples(repIds: readonly string[]): Outcome;
  /** Downloads what the phone lacks, raw samples only if wanted, and then deletes the account. */
  deleteAccount(password: string, withSamples: boolean): Outcome;
}

/** Follows the sign-in from now on, and syncs whenever it allows. */
export function createActions(needs: AccountNeeds, syncing: Syncing): AccountActions {
  const { backend, logbook, phone, faults, store } = needs;
  const { accounts } = backend;
  const { settings, sync } = logbook;

  function resume(user: User): void {
    const choosing = sync.heldByAnother(user.id);
    store.setState({ ...SIGNED_OUT, user, stage: choosing ? 'choosing' : 'signedIn' });
    if (!choosing) syncing.start(user.id);
  }

  function whyEnded(): 'deleted' | 'expired' | null {
    return store.getState().ended ?? (settings.get().userId ? 'expired' : null);
  }

  if (settings.get().userId) store.setState({ stage: 'restoring' });
  accounts.onUser((user) => {
    syncing.stop();
    if (user) resume(user);
    else store.setState({ ...SIGNED_OUT, ended: whyEnded() });
    const userId = user?.id ?? null;
    if (settings.get().userId !== userId) settings.update({ userId });
  });

  async function attempt(work: (pace: Pace) => Promise<void>): Outcome {
    const yieldToScreen = createPace();
    try {
      await work(async () => yieldToScreen());
      return null;
    } catch (error) {
      return problemOf(error, faults);
    }
  }

  /** For long work on the whole logbook: sync rests, and the screen stays on. */
  async function attemptAlone(work: (pace: Pace) => Promise<void>): Outcome {
    syncing.stop();
    const allowSleep = phone.stayAwake();
    const problem = await attempt(work);
    allowSleep();
    const { user } = store.getState();
    if (user) resume(user);
    return problem;
  }

  function ownCloud(): Cloud {
    const { user } = store.getState();
    if (!user) throw new Error('Nobody is signed in.');
    return backend.cloudOf(user.id);
  }

  return {
    create: (email, password) => attempt(() => accounts.create(email, password)),
    signIn: (email, password) => attempt(() => accounts.signIn(email, password)),
    resetPassword: (email) => attempt(() => accounts.resetPassword(email)),
    signOut() {
      settings.update({ userId: null });
      return attempt(accounts.signOut);
    },
    syncNow: syncing.now,
    adoptRecords: () => attemptAlone(sync.forgetAccount),
    erasePhone: () => attemptAlone(sync.erasePhone),
    downloadSamples: (repIds) => attempt((pace) => sync.fetchSamples(ownCloud(), repIds, pace)),
    deleteAccount: (password, withSamples) =>
      attemptAlone(async (pace) => {
        store.setState({ deletion: { step: 'checking' } });
        const cloud = ownCloud();
        await accounts.confirmPassword(password);
        await downloadRest(needs, cloud, withSamples, pace);
        await removeAccount(needs, cloud.uid, pace);
      }),
  };
}
