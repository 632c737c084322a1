import type { AthleteDraft, ExerciseDraft } from '@/data/api';

interface SampleExercise {
  draft: ExerciseDraft;
  /** Its last session was this many days ago, and the others whole weeks before that. */
  daysAgo: number;
  /** Velocity gained between the maximum and no moving mass at all. */
  velocitySpanMs: number;
  rangeM: number;
  lowerFirst: boolean;
}

export const LIFTS = {
  pullUp: {
    draft: { name: 'Weighted pull-up', mvtMs: 0.22, includeBodyMass: true, headline: 'mean' },
    daysAgo: 4,
    velocitySpanMs: 1.9,
    rangeM: 0.54,
    lowerFirst: false,
  },
  bench: {
    draft: { name: 'Bench press', mvtMs: 0.16, includeBodyMass: false, headline: 'propulsive' },
    daysAgo: 2,
    velocitySpanMs: 1.58,
    rangeM: 0.44,
    lowerFirst: true,
  },
  squat: {
    draft: { name: 'Full squat', mvtMs: 0.3, includeBodyMass: false, headline: 'propulsive' },
    daysAgo: 0,
    velocitySpanMs: 1.6,
    rangeM: 0.62,
    lowerFirst: true,
  },
} satisfies Record<string, SampleExercise>;

export type LiftKey = keyof typeof LIFTS;

export interface SampleAthlete {
  draft: AthleteDraft;
  startHour: number;
  /** The true one-repetition maxima in the first week. */
  maximaKg: Record<LiftKey, number>;
  /** The share by which they grow over the twelve weeks. */
  gain: number;
}

const START_HOUR = { Sprinters: 9, Throwers: 16 };

function athlete(
  animal: string,
  group: keyof typeof START_HOUR,
  bodyMassKg: number | null,
  birthYear: number,
  maximaKg: Record<LiftKey, number>,
  gain: number,
): SampleAthlete {
  const draft = { name: `Sample ${animal}`, bodyMassKg, birthYear, notes: '', groups: [group] };
  return { draft, startHour: START_HOUR[group], maximaKg, gain };
}

/** One has no body mass, so that the screens that ask for it can be seen too. */
export const ATHLETES = [
  athlete('Bison', 'Throwers', 108, 1999, { squat: 172, bench: 134, pullUp: 36 }, 0.09),
  athlete('Cheetah', 'Sprinters', 74.5, 2002, { squat: 138, bench: 92, pullUp: 42 }, 0.1),
  athlete('Falcon', 'Sprinters', 81, 2000, { squat: 146, bench: 104, pullUp: 46 }, 0.07),
  athlete('Gazelle', 'Sprinters', 59, 2004, { squat: 94, bench: 56, pullUp: 22 }, 0.14),
  athlete('Kodiak', 'Throwers', 117, 1997, { squat: 196, bench: 152, pullUp: 34 }, 0.05),
  athlete('Lynx', 'Sprinters', 64, 2003, { squat: 108, bench: 64, pullUp: 27 }, 0.11),
  athlete('Moose', 'Throwers', 86, 2001, { squat: 128, bench: 86, pullUp: 26 }, 0.1),
  athlete('Rhino', 'Throwers', null, 2005, { squat: 142, bench: 108, pullUp: 30 }, 0.13),
];
