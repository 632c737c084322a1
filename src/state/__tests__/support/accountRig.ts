import { createMemoryCloud } from '../../../../dev/cloud/memoryCloud';
import { createMemoryLogbook } from '../../../../dev/storage/memoryLogbook';
import { seedLogbook } from '../../../../dev/storage/seed';
import { BackendError } from '@/ports/backend';
import { createChannel } from '@/ports/channel';
import { createAccount } from '@/state/account/account';

export const PASSWORD = 'right password';

export const pass = (seconds: number) => jest.advanceTimersByTimeAsync(seconds * 1000);

/** The accounts that several phones share. An account's id is its email. */
export function createServer() {
  const clouds = new Map<string, ReturnType<typeof createMemoryCloud>>();
  return {
    cloudOf: (id) => clouds.get(id) ?? clouds.set(id, createMemoryCloud(id)).get(id),
    /** Calls to the callable so far. The third finishes a deletion. */
    deletionCalls: 0,
  };
}

export function createPhone(server, { logbook = createMemoryLogbook(), stored = null } = {}) {
  const [users, online, foreground] = [createChannel(), createChannel(), createChannel()];
  const line = { requests: [] as string[], failWith: (_request: string): Error | false => false };
  const over = (calls) =>
    Object.fromEntries(
      Object.entries(calls).map(([name, call]) => [
        name,
        async (...args) => {
          line.requests.push(name);
          const error = line.failWith(name);
          if (error) throw error;
          return call(...args);
        },
      ]),
    );

  const accounts = {
    onUser: users.on,
    signOut: async () => users.emit(null),
    ...over({
      signIn: (email) => users.emit({ id: email, email }),
      isClosed: (id) => id === 'first' && server.deletionCalls > 0,
      deleteSome: () => ({ removed: 10, done: ++server.deletionCalls >= 3 }),
      confirmPassword(password) {
        if (password !== PASSWORD) throw new BackendError('wrongPassword');
      },
    }),
  };
  const cloudOf = (uid) => {
    const { changes, find, commit, chunk } = server.cloudOf(uid);
    return { uid, ...over({ changes, find, commit, chunk }) };
  };

  const faults = { report: jest.fn() };
  const account = createAccount({
    backend: { accounts, cloudOf, network: { onOnline: online.on } },
    phone: { onForeground: foreground.on, stayAwake: () => () => {} },
    logbook,
    faults,
  });
  users.emit(stored && { id: stored, email: stored });

  return {
    ...account,
    ...account.actions,
    logbook,
    line,
    faults,
    state: account.store.getState,
    setInFront: foreground.emit,
    goOffline: () => (line.failWith = () => new BackendError('unreachable')),
    goOnline() {
      line.failWith = () => false;
      online.emit();
    },
    names: () => logbook.athletes.list().map(({ name }) => name),
    /** Stores a session of one repetition, and returns that repetition's id. */
    record(athlete) {
      const sessions = [{ athlete, exercise: 'Squat', sets: [{ loadKg: 60, mpvs: [0.8] }] }];
      return seedLogbook(logbook, { sessions, traces: true }).sessions[0].sets[0].reps[0];
    },
  };
}

export async function signedInPhone(server) {
  const phone = createPhone(server, { stored: 'first' });
  await pass(1);
  return phone;
}

export const namesIn = (server, id) =>
  server
    .cloudOf(id)
    .documents('athletes')
    .map(({ name }) => name)
    .sort();
