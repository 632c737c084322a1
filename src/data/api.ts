import type { z } from 'zod';
import type { Sync } from './sync/api';
import type { RepFacts, SetFacts } from '@/domain/deriveSet';
import type {
  Athlete,
  Exercise,
  LiftSet,
  Repetition,
  Session,
  SessionWithSets,
  Settings,
  SetWithReps,
  Trace,
} from '@/domain/records';
import type { Unsubscribe } from '@/ports/subscription';

export type AthleteDraft = Pick<Athlete, 'name' | 'bodyMassKg' | 'birthYear' | 'notes' | 'groups'>;
export type ListedAthlete = Athlete & { lastSessionAt: string | null };
export type ExerciseDraft = Pick<Exercise, 'name' | 'mvtMs' | 'includeBodyMass' | 'headline'>;
export type SessionFacts = Omit<Session, 'updatedAt' | 'deleted' | 'endedAt' | 'notes' | 'state'>;

export interface SessionFilter {
  athleteId?: string;
  exerciseId?: string;
  /** ISO times: sessions that started at or after `from`, and before `to`. */
  from?: string;
  to?: string;
}

/** A small value that belongs to this phone and is never synced. */
export interface Memo<T> {
  get(): T | null;
  set(value: T | null): void;
}

/** A value worked out from all of an athlete's sessions that began before an ISO time. */
export interface Digest<T> {
  before: string;
  value: T;
}

/** Stops work that cannot be left to wait in memory. The refused write has been reported already. */
export class StorageFull extends Error {
  constructor() {
    super('The phone’s storage is full.');
  }
}

interface StorageHealth {
  /** Writes that the disk refused. They are kept in memory, readable, and tried again. */
  unsavedWrites: number;
  /** Records that could not be read and were set aside. */
  damagedRecords: number;
}

/** All that is stored on the phone. Calls are synchronous, and reads leave out deleted records. */
export interface Logbook {
  /** Listeners are called once after each change, whether made here or by sync. */
  subscribe(listener: () => void): Unsubscribe;
  /** Grows with each change. */
  revision(): number;
  health(): StorageHealth;
  retryUnsaved(): void;
  /** Stops counting the records set aside so far. They stay stored. */
  acknowledgeDamage(): void;
  memo<T>(name: string, schema: z.ZodType<T>): Memo<T>;

  settings: {
    /** The same object until a setting changes. */
    get(): Settings;
    update(change: Partial<Settings>): void;
  };
  athletes: {
    /** By name, archived ones included. */
    list(): ListedAthlete[];
    get(id: string): Athlete | null;
    /** The exercises that they have sessions of. It reads no session. */
    exerciseIds(id: string): string[];
    add(draft: AthleteDraft): Athlete;
    addMany(drafts: readonly AthleteDraft[]): void;
    update(id: string, change: Partial<AthleteDraft & Pick<Athlete, 'archived'>>): void;
    /** Their sessions go from view at once, and from storage over the next moments. */
    remove(id: string): void;
  };
  exercises: {
    /** By name, retired ones included. */
    list(): Exercise[];
    get(id: string): Exercise | null;
    add(draft: ExerciseDraft): Exercise;
    update(id: string, change: Partial<ExerciseDraft & Pick<Exercise, 'retired'>>): void;
    /** One that has sessions is retired instead. */
    remove(id: string): void;
  };
  sessions: {
    get(id: string): SessionWithSets | null;
    /** Newest first, and lazy: stopping early leaves older months unread. */
    scan(filter?: SessionFilter): Generator<SessionWithSets, void>;
    /** Those who have such a session, the latest first. It reads no set. */
    athleteIds(filter: SessionFilter): string[];
    /** Sessions that this phone began and has not finished. */
    unfinished(): Session[];
    /** Null again once a session that it covers changes. Setting it announces no change. */
    digest<T>(athleteId: string, schema: z.ZodType<T>): Memo<Digest<T>>;
    saveNotes(id: string, notes: string): void;
    remove(id: string): void;
  };
  sets: {
    get(id: string): SetWithReps | null;
    correct(id: string, change: Partial<Pick<LiftSet, 'loadKg' | 'bodyMassKg'>>): void;
    /** The given repetition and those after it become a new set. */
    split(id: string, firstRepId: string): void;
    /** Returns the id of the session that now holds the set, or throws a message fit to show. */
    move(id: string, to: Pick<Session, 'athleteId' | 'exerciseId'>): string;
    /** A session left with no set goes too. */
    remove(id: string): void;
  };
  reps: {
    get(id: string): Repetition | null;
    /** Null when the samples are not on this phone. */
    trace(id: string): Trace | null;
    choose(id: string, choice: 'keep' | 'discard'): void;
  };
  recording: {
    /** An id for the session that starts at this time, or for one of its sets or repetitions. */
    newId(sessionStartedAt: string): string;
    /**
     * Stores new or changed repetitions of a set, and their samples by repetition id. The session
     * and the set are stored with their first repetition, so an empty one is never kept.
     */
    saveReps(
      session: SessionFacts,
      set: SetFacts,
      reps: readonly RepFacts[],
      traces: ReadonlyMap<string, Trace>,
    ): SetWithReps;
    /** These two do nothing for a set or session that was never stored. */
    endSet(id: string, endedAt: string): void;
    finishSession(id: string, endedAt: string): void;
  };
  sync: Sync;
}
