import type { Logbook } from '@/data/api';
import type { Cue } from '@/domain/cues';
import { planWorkout, type Plan } from '@/domain/training/workout';
import { createChannel } from '@/ports/channel';
import type { CuePlayer } from '@/ports/cues';
import type { FrameSource } from '@/state/link/encoderLink';
import { Training } from '@/state/training/training';
import { createMemoryLogbook } from './storage/memoryLogbook';

interface GymOptions {
  logbook?: Logbook;
  /** A link to take frames from, in place of `feed`. */
  link?: FrameSource;
  cues?: Partial<CuePlayer>;
}

interface WorkoutOptions extends Partial<Plan> {
  /** By default, one new athlete. */
  athleteIds?: string[];
  loadKg?: number;
}

/** The app's recording without its screens, for the replay, the benchmarks and tests. */
export interface Gym {
  logbook: Logbook;
  training: Training;
  played: Cue[];
  /** When the end-of-rest notification is due. */
  alarmAtMs: number | null;
  /** Starts a workout, by default on a new exercise with the default settings. */
  begin(options?: WorkoutOptions): void;
  feed(bytes: Uint8Array): void;
  breakLink(): void;
  setInFront(inFront: boolean): void;
}

const DEFAULT_PLAN = {
  mode: 'auto',
  lossLimitPct: 20,
  restSec: 120,
  zone: null,
  targetReps: null,
} as const;

export function openGym({ logbook = createMemoryLogbook(), link, cues }: GymOptions = {}): Gym {
  const nothing = (): void => {};
  const frames = createChannel<[Uint8Array, 1 | -1]>();
  const breaks = createChannel();
  const foreground = createChannel<[boolean]>();

  const newAthlete = (): string =>
    logbook.athletes.add({
      name: 'Test Athlete',
      bodyMassKg: 80,
      birthYear: null,
      notes: '',
      groups: [],
    }).id;
  const newExercise = (): string =>
    logbook.exercises.add({
      name: 'Test Lift',
      mvtMs: 0.3,
      includeBodyMass: false,
      headline: 'propulsive',
    }).id;

  const gym: Gym = {
    logbook,
    played: [],
    alarmAtMs: null,
    training: new Training({
      logbook,
      link: link ?? { onFrame: frames.on, onBreak: breaks.on },
      phone: { onForeground: foreground.on },
      cues: { play: (cue) => gym.played.push(cue), speak: nothing, tap: nothing, ...cues },
      restAlarm: {
        prepare: nothing,
        set: (atMs) => (gym.alarmAtMs = atMs),
        clear: () => (gym.alarmAtMs = null),
      },
    }),
    begin({ athleteIds = [newAthlete()], exerciseId = newExercise(), loadKg = 50, ...plan } = {}) {
      const entrants = athleteIds.map((athleteId) => ({ athleteId, loadKg }));
      gym.training.begin(planWorkout({ ...DEFAULT_PLAN, ...plan, exerciseId }, entrants));
    },
    feed: (bytes) => frames.emit(bytes, 1),
    breakLink: breaks.emit,
    setInFront: foreground.emit,
  };
  return gym;
}
