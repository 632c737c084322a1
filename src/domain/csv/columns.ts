import type { Athlete, Exercise, LiftSet, Repetition, Session } from '../records';
import { LIFT_VARIABLES, LOWERING_VARIABLES } from '../variables';

/** A repetition with all that its row says about it. */
export interface RepRow {
  athlete: Athlete;
  exercise: Exercise;
  session: Session;
  /** The session's day in the phone's time zone. */
  day: string;
  set: LiftSet;
  rep: Repetition;
  /** Missing for a discarded repetition. */
  counted?: { number: number; lossPct: number };
}

export type Cell = string | number | boolean | null | undefined;

export interface Column {
  header: string;
  read(row: RepRow): Cell;
  /** The most that a number is written with. */
  decimals: number;
}

const column = (header: string, read: Column['read'], decimals = 0): Column => ({
  header,
  read,
  decimals,
});

const VARIABLES = [...LIFT_VARIABLES, ...LOWERING_VARIABLES];
/** Spelt out, because people's scripts depend on them and a label on screen may change. */
const VARIABLE_HEADERS: Record<(typeof VARIABLES)[number]['key'], string> = {
  meanVelMs: 'mean_velocity_m_s',
  meanPropVelMs: 'mean_propulsive_velocity_m_s',
  peakVelMs: 'peak_velocity_m_s',
  meanPowerW: 'mean_power_W',
  peakPowerW: 'peak_power_W',
  meanForceN: 'mean_force_N',
  peakAccelMs2: 'peak_acceleration_m_s2',
  distanceM: 'distance_m',
  durationS: 'duration_s',
  propulsiveDurationS: 'propulsive_duration_s',
  'lowering.durationS': 'lowering_duration_s',
  'lowering.meanVelMs': 'lowering_mean_velocity_m_s',
  'lowering.pauseS': 'pause_before_lift_s',
};
/** More than the screens show, so that rounding adds no error to an analysis. */
const EXTRA_DECIMALS = 2;
const MASS_DECIMALS = 3;

const WHAT_WAS_LIFTED = [
  column('athlete', ({ athlete }) => athlete.name),
  column('exercise', ({ exercise }) => exercise.name),
  column('date', ({ day }) => day),
  column('recorded_at', ({ rep }) => rep.recordedAt),
  column('set', ({ set }) => set.index),
  column('repetition', ({ counted }) => counted?.number),
  column('load_kg', ({ set }) => set.loadKg, MASS_DECIMALS),
  column('moving_mass_kg', ({ set }) => set.movingMassKg, MASS_DECIMALS),
];

const HOW_IT_WAS_MEASURED = [
  column('discarded', ({ rep }) => rep.discarded),
  column('has_gap', ({ rep }) => rep.hasGap),
  column('mode', ({ session }) => session.mode),
  column('sample_rate_Hz', ({ set }) => set.sampleRateHz, 1),
  column('method_version', ({ set }) => set.methodVersion),
  column('athlete_id', ({ athlete }) => athlete.id),
  column('exercise_id', ({ exercise }) => exercise.id),
  column('session_id', ({ session }) => session.id),
  column('set_id', ({ set }) => set.id),
  column('repetition_id', ({ rep }) => rep.id),
];

function discardCode({ rep }: RepRow): Cell {
  if (!rep.discarded) return null;
  return rep.userChoice === 'discard' ? 'user' : rep.strayReason;
}

export const REPETITION_COLUMNS: readonly Column[] = [
  ...WHAT_WAS_LIFTED,
  ...VARIABLES.map(({ key, read, decimals }) =>
    column(
      VARIABLE_HEADERS[key],
      ({ rep }) => (rep.strayReason === 'still' ? null : read(rep)),
      decimals + EXTRA_DECIMALS,
    ),
  ),
  column('velocity_loss_pct', ({ counted }) => counted?.lossPct, EXTRA_DECIMALS),
  column('loss_limit_pct', ({ session }) => session.lossLimitPct, EXTRA_DECIMALS),
  column('set_reached_limit', ({ set }) => set.stoppedByLimit),
  column('body_mass_kg', ({ set }) => set.bodyMassKg, MASS_DECIMALS),
  column('session_notes', ({ session }) => session.notes),
  column('discard_reason', discardCode),
  ...HOW_IT_WAS_MEASURED,
];

/** A sample's row is its own three cells, then these about its repetition. */
export const SAMPLE_HEADERS = ['time_s', 'position_m', 'concentric'];
export const SAMPLE_CONTEXT_COLUMNS: readonly Column[] = [
  ...WHAT_WAS_LIFTED,
  ...HOW_IT_WAS_MEASURED,
];
