import { createMemoryLogbook } from '../../dev/storage/memoryLogbook';
import { createMemoryStorage } from '../../dev/storage/memoryStorage';
import type { Cloud, CloudWrite } from '@/ports/cloud';

export const atOnce = async () => {};
export const DAY_MS = 86_400_000;

/** "cutShort" stores half of a commit, as when an upload of many commits stops between two. */
type Fate = 'answered' | 'outage' | 'lostAnswer' | 'cutShort';
class Interruption extends Error {}

function firstHalf(writes: readonly CloudWrite[]) {
  const records = writes.filter(({ collection }) => collection !== 'samples');
  return writes.slice(0, writes.indexOf(records[records.length >> 1]!));
}

/** A phone whose sync can be stepped one cloud call at a time, and which can be killed. */
export class Phone {
  storage = createMemoryStorage();
  faults: unknown[] = [];
  private deferred: (() => void)[] = [];
  logbook = this.launch();
  private ids = 0;
  private ticks = 0;
  private waitingCall: ((fate: Fate) => void) | null = null;
  private onPause = { resolve: () => {}, reject: (_error: unknown) => {} };

  constructor(
    readonly name: string,
    public cloud: Cloud,
    /** How far its clock is from the others'. */
    public skewMs = 0,
  ) {}

  time() {
    return new Date(this.now()).toISOString();
  }

  now() {
    return Date.UTC(2026, 0, 31, 12) + this.skewMs + ++this.ticks;
  }

  sync() {
    return this.logbook.sync.run(this.cloud, atOnce);
  }

  /** Lets the next cloud call of a run meet its fate, starting a run if none is under way. */
  async step(fate: Fate = 'answered') {
    if (!this.waitingCall) await this.untilPause(() => this.startRun());
    const call = this.waitingCall;
    // A phone that can no longer write has been killed, and calls nobody.
    if (!call || this.logbook.health().unsavedWrites > 0) return;
    this.waitingCall = null;
    await this.untilPause(() => call(fate));
  }

  /** Lets background work run to its end. */
  idle() {
    while (this.deferred.length > 0) this.deferred.shift()!();
  }

  get isSyncing() {
    return this.waitingCall !== null;
  }

  /** Whatever was not stored is lost, and a run under way never goes on. */
  relaunch({ diskFull = false } = {}) {
    this.waitingCall = null;
    this.storage = createMemoryStorage(this.storage.files);
    this.storage.setDiskFull(diskFull);
    this.faults = [];
    this.deferred = [];
    this.logbook = this.launch();
  }

  private launch() {
    const { storage, faults, deferred } = this;
    return createMemoryLogbook({
      storage,
      randomId: () => `${this.name}${String(++this.ids).padStart(4, '0')}`,
      now: () => this.now(),
      defer: (work) => deferred.push(work),
      faults: { report: (error) => faults.push(error) },
    });
  }

  private untilPause(proceed: () => void) {
    return new Promise<void>((resolve, reject) => {
      this.onPause = { resolve, reject };
      proceed();
    });
  }

  private async gate<T>(call: (fate: Fate) => Promise<T>) {
    const fate = await new Promise<Fate>((resolve) => {
      this.waitingCall = resolve;
      this.onPause.resolve();
    });
    if (fate === 'answered') return call(fate);
    if (fate !== 'outage') await call(fate);
    throw new Interruption();
  }

  private startRun() {
    const { cloud } = this;
    const gated: Cloud = {
      uid: cloud.uid,
      changes: (...args) => this.gate(() => cloud.changes(...args)),
      find: (...args) => this.gate(() => cloud.find(...args)),
      commit: (writes) =>
        this.gate((fate) => cloud.commit(fate === 'cutShort' ? firstHalf(writes) : writes)),
      chunk: (...args) => this.gate(() => cloud.chunk(...args)),
    };
    this.logbook.sync.run(gated, atOnce).then(
      () => this.onPause.resolve(),
      (error) =>
        error instanceof Interruption ? this.onPause.resolve() : this.onPause.reject(error),
    );
  }
}
