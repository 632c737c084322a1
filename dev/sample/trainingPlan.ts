import { PLATE_STEP } from '@/domain/units';
import type { Draw } from '../lifts';
import type { SeedPlan } from '../storage/seed';
import { LIFTS, type LiftKey, type SampleAthlete } from './squad';

export const WEEKS = 12;
const LOSS_LIMIT_PCT = 20;

/** A set: its share of the maximum, and the most repetitions that it may have. */
type Prescription = [share: number, reps: number];

const TESTING_WEEKS = [0, 4, 8, 11];
const TESTING_DAY: Prescription[] = [
  [0.4, 3],
  [0.55, 3],
  [0.68, 2],
  [0.8, 2],
  [0.9, 1],
  [0.74, 7],
];

function trainingDay(week: number): Prescription[] {
  const share = 0.73 + 0.03 * (week % 4);
  return [
    [0.4, 2],
    [0.55, 2],
    [share, 4],
    [share, 4],
    [share, 6],
  ];
}

type PlannedSession = NonNullable<SeedPlan['sessions']>[number];

/** What an athlete lifts in one week's session: strength grows, form varies, and sets tire. */
export function planSession(
  athlete: SampleAthlete,
  lift: LiftKey,
  week: number,
  draw: Draw,
): PlannedSession {
  const { draft, velocitySpanMs } = LIFTS[lift];
  const firstKg = athlete.maximaKg[lift];
  const maximumKg = firstKg * (1 + athlete.gain * (week / (WEEKS - 1)) ** 0.85);
  const carriedKg = draft.includeBodyMass ? (athlete.draft.bodyMassKg ?? 0) : 0;
  const formMs = draw(-0.018, 0.018);
  const testing = TESTING_WEEKS.includes(week);

  const sets = (testing ? TESTING_DAY : trainingDay(week)).map(([share, reps]) => {
    // Warm-up loads stay the same all season, as they do in a gym.
    const wantedKg = share * (share < 0.6 ? firstKg : maximumKg);
    // Where the body is lifted too, the lightest set is the body alone.
    const addedKg = draft.includeBodyMass ? (wantedKg - 0.4 * firstKg) * 1.7 : wantedKg;
    const loadKg = Math.round(addedKg / PLATE_STEP.kg) * PLATE_STEP.kg;
    const reserve = (maximumKg - loadKg) / (maximumKg + carriedKg);
    const freshMs = draft.mvtMs + velocitySpanMs * reserve + formMs + draw(-0.016, 0.016);
    return { loadKg, mpvs: tire(freshMs, reps, draw) };
  });
  const notes = testing ? 'Testing day: five rising loads, then a back-off set.' : '';
  return {
    athlete: athlete.draft.name,
    exercise: draft.name,
    lossLimitPct: LOSS_LIMIT_PCT,
    notes,
    sets,
  };
}

/** Each repetition is a little slower, until the set is done or reaches the loss limit. */
function tire(freshMs: number, reps: number, draw: Draw): number[] {
  const velocitiesMs = [freshMs];
  let nowMs = freshMs;
  while (velocitiesMs.length < reps && nowMs > freshMs * (1 - LOSS_LIMIT_PCT / 100)) {
    nowMs -= draw(0.012, 0.042);
    velocitiesMs.push(nowMs);
  }
  return velocitiesMs;
}
