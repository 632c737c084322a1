import type { Cloud } from '@/ports/cloud';

/**
 * Awaited before each small slice of work. It should yield to the event loop, and stay pending
 * while a set is being lifted. Rejecting stops the work, which loses nothing.
 */
export type Pace = () => Promise<void>;

export interface SyncProblems {
  /** Changes that the rules refused. They stay pending, and each run tries them again. */
  refused: number;
  /** Cloud documents that are malformed or of a newer format. They are left untouched. */
  unreadable: number;
}

export interface Sync {
  /**
   * A phone that belongs to no account becomes this one's, with all that it holds pending. Needs no
   * connection, and rejects when `heldByAnother`.
   */
  join(uid: string, pace: Pace): Promise<void>;
  /** Joins, pulls, merges and pushes. Rejects when the cloud does. Runs never overlap. */
  run(cloud: Cloud, pace: Pace): Promise<SyncProblems>;
  /** The first half of a run: brings everything down and sends nothing. */
  pull(cloud: Cloud, pace: Pace): Promise<void>;
  /** Records with a change that the cloud has not acknowledged. The logbook announces changes. */
  pendingCount(): number;

  /** The phone holds records of a different account. The user chooses one of the next two. */
  heldByAnother(uid: string): boolean;
  /** Keeps the records as no account's, so that the next run uploads them whole. */
  forgetAccount(pace: Pace): Promise<void>;
  /** Removes every record from the phone, and none from the cloud. Settings stay. */
  erasePhone(pace: Pace): Promise<void>;

  /** "nowhere" means that they were never synced from the phone that recorded them. */
  samplesPlace(repId: string): 'phone' | 'cloud' | 'nowhere';
  /** Stores the samples of those repetitions that have them only in the cloud. */
  fetchSamples(
    cloud: Cloud,
    repIds: readonly string[],
    pace: Pace,
    onProgress?: (done: number) => void,
  ): Promise<void>;
  /** The repetitions whose samples were only in the cloud at the last run. */
  cloudOnlySamples(pace: Pace): Promise<string[]>;
}
