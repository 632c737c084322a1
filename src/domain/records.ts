import { z } from 'zod';

/** Every bound on what people enter. Forms, imports, stored records and cloud rules share them. */
export const LIMITS = {
  nameLength: { min: 1, max: 60 },
  notesLength: { min: 0, max: 4000 },
  groupCount: { min: 0, max: 20 },
  bodyMassKg: { min: 20, max: 250 },
  birthYear: { min: 1900, max: 2100 },
  mvtMs: { min: 0.1, max: 1 },
  loadKg: { min: 0, max: 500 },
  lossLimitPct: { min: 5, max: 60 },
  targetReps: { min: 1, max: 100 },
  restSec: { min: 5, max: 3600 },
  zoneMs: { min: 0.1, max: 5 },
  autoEndSec: { min: 3, max: 60 },
} as const;

export interface Bounds {
  min: number;
  max: number;
}

const within = ({ min, max }: Bounds): z.ZodNumber => z.number().min(min).max(max);
const id = z.string().regex(/^[\w-]{1,64}$/);
const instant = z.iso.datetime({ precision: 3 });
const name = z.string().min(LIMITS.nameLength.min).max(LIMITS.nameLength.max);
const notes = z.string().max(LIMITS.notesLength.max);
const stamp = { id, updatedAt: instant, deleted: z.boolean() };

export const athleteSchema = z.object({
  ...stamp,
  name,
  /** Null until someone enters it: it is asked for when an exercise or a ranking needs it. */
  bodyMassKg: within(LIMITS.bodyMassKg).nullable(),
  birthYear: within(LIMITS.birthYear).int().nullable(),
  notes,
  groups: z.array(name).max(LIMITS.groupCount.max),
  archived: z.boolean(),
  createdAt: instant,
});

export const exerciseSchema = z.object({
  ...stamp,
  name,
  mvtMs: within(LIMITS.mvtMs),
  includeBodyMass: z.boolean(),
  /** The velocity shown large and compared with the zone. Loss always uses the propulsive one. */
  headline: z.enum(['propulsive', 'mean', 'peak']),
  /** Removed from the list, but kept so that its sessions stay readable. */
  retired: z.boolean(),
  createdAt: instant,
});

const zoneSchema = z.object({ minMs: within(LIMITS.zoneMs), maxMs: within(LIMITS.zoneMs) });

export const sessionSchema = z.object({
  ...stamp,
  athleteId: id,
  exerciseId: id,
  startedAt: instant,
  endedAt: instant.nullable(),
  mode: z.enum(['auto', 'lab']),
  lossLimitPct: within(LIMITS.lossLimitPct),
  restSec: within(LIMITS.restSec).int(),
  zone: zoneSchema.nullable(),
  notes,
  state: z.enum(['active', 'finished']),
});

export const liftSetSchema = z.object({
  ...stamp,
  sessionId: id,
  /** Place in the session, from 1. */
  index: z.int().min(1),
  loadKg: within(LIMITS.loadKg),
  /** The athlete's mass on the day, and whether it moved with the load. */
  bodyMassKg: within(LIMITS.bodyMassKg).nullable(),
  includeBodyMass: z.boolean(),
  targetReps: within(LIMITS.targetReps).int().nullable(),
  startedAt: instant,
  endedAt: instant.nullable(),
  methodVersion: z.int().min(1),
  sampleRateHz: z.number().min(0),

  // The rest follows from the fields above and the counted repetitions: see deriveSet.
  movingMassKg: z.number().min(0),
  repCount: z.int().min(0),
  bestMpvMs: z.number(),
  meanMpvMs: z.number(),
  bestMeanVelMs: z.number(),
  bestPeakVelMs: z.number(),
  peakPowerW: z.number(),
  /** Median distance. */
  rangeM: z.number(),
  /** Loss of the last counted repetition. */
  lossPct: z.number(),
  stoppedByLimit: z.boolean(),
});

const repetitionSchema = z.object({
  ...stamp,
  setId: id,
  /** Place in the set, from 1, discarded repetitions included. */
  index: z.int().min(1),
  recordedAt: instant,
  /** The concentric phase, on the clock of the repetition's samples. */
  startMs: z.number(),
  endMs: z.number(),
  meanVelMs: z.number(),
  meanPropVelMs: z.number(),
  peakVelMs: z.number(),
  peakAccelMs2: z.number(),
  distanceM: z.number(),
  durationS: z.number(),
  propulsiveDurationS: z.number(),
  meanPowerWPerKg: z.number(),
  peakPowerWPerKg: z.number(),
  meanForceNPerKg: z.number(),
  lowering: z
    .object({
      distanceM: z.number(),
      durationS: z.number(),
      meanVelMs: z.number(),
      pauseS: z.number(),
    })
    .nullable(),
  hasGap: z.boolean(),
  /** The app's judgement. "still" is a Lab capture in which the bar never rose. */
  strayReason: z.enum(['short', 'long', 'still']).nullable(),
  /** The user's judgement, which outranks the app's. */
  userChoice: z.enum(['keep', 'discard']).nullable(),

  // The rest follows from the fields above and the set's moving mass: see deriveSet.
  discarded: z.boolean(),
  meanPowerW: z.number(),
  peakPowerW: z.number(),
  meanForceN: z.number(),
});

/** Settings belong to one phone and are never synced. */
export const settingsSchema = z.object({
  audioOn: z.boolean().default(true),
  volume: z.number().min(0).max(1).default(1),
  defaultRestSec: within(LIMITS.restSec).int().default(120),
  massUnit: z.enum(['kg', 'lb']).default('kg'),
  autoEndSet: z.boolean().default(false),
  autoEndSec: within(LIMITS.autoEndSec).int().default(10),
  speakVelocity: z.boolean().default(false),
  csvDialect: z.enum(['comma', 'semicolon']).default('comma'),
  syncRaw: z.boolean().default(false),
  userId: z.string().nullable().default(null),
});

export type Athlete = z.infer<typeof athleteSchema>;
export type Exercise = z.infer<typeof exerciseSchema>;
export type Zone = z.infer<typeof zoneSchema>;
export type Session = z.infer<typeof sessionSchema>;
export type LiftSet = z.infer<typeof liftSetSchema>;
export type Repetition = z.infer<typeof repetitionSchema>;
export type Settings = z.infer<typeof settingsSchema>;

export interface SessionWithSets {
  session: Session;
  sets: LiftSet[];
}

export interface SetWithReps {
  set: LiftSet;
  reps: Repetition[];
}

export type { Trace } from '@/kinematics/types';

/** The kinds of record, under the names that they have in storage and in the cloud. */
export interface RecordOf {
  athletes: Athlete;
  exercises: Exercise;
  sessions: Session;
  sets: LiftSet;
  reps: Repetition;
}

export type Kind = keyof RecordOf;

export const RECORD_SCHEMAS: { [K in Kind]: z.ZodType<RecordOf[K]> } = {
  athletes: athleteSchema,
  exercises: exerciseSchema,
  sessions: sessionSchema,
  sets: liftSetSchema,
  reps: repetitionSchema,
};
