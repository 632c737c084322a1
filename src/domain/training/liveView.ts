import { HEADLINES } from '../headline';
import type { SetWithReps } from '../records';
import { countReps, lossAgainst, lossLevel, type LossLevel } from '../velocityLoss';
import { isUnderZone, type Targets } from './repCue';

export interface RepBar {
  id: string;
  velocityMs: number;
  /** Against the set's best. Null for a discarded repetition. */
  level: LossLevel | null;
}

export type SetStatus = 'waiting' | 'going' | 'underZone' | 'nearLimit' | 'atTarget' | 'atLimit';

/** What the Live set screen shows of the set in progress. Velocities are the headline ones. */
export interface LiveView {
  status: SetStatus;
  /** The last repetition that counts. */
  newest: {
    id: string;
    number: number;
    velocityMs: number;
    lossPct: number;
    level: LossLevel;
  } | null;
  bars: RepBar[];
  /** Null before the first repetition, and when the bars show another velocity than the loss uses. */
  limitMs: number | null;
}

function statusOf(newest: LiveView['newest'], { targetReps, zone }: Targets): SetStatus {
  if (!newest) return 'waiting';
  if (newest.level === 'limit') return 'atLimit';
  if (targetReps !== null && newest.number >= targetReps) return 'atTarget';
  if (newest.level === 'near') return 'nearLimit';
  return isUnderZone(newest.velocityMs, zone) ? 'underZone' : 'going';
}

export function liveViewOf(live: SetWithReps | null, targets: Targets): LiveView {
  const { headline, lossLimitPct } = targets;
  const velocity = HEADLINES[headline].ofRep;
  const reps = live?.reps ?? [];
  const best = live?.set.bestMpvMs ?? 0;
  const last = countReps(reps).at(-1);
  const newest = last
    ? {
        id: last.rep.id,
        number: last.number,
        velocityMs: last.rep[velocity],
        lossPct: last.lossPct,
        level: lossLevel(last.lossPct, lossLimitPct),
      }
    : null;
  return {
    status: statusOf(newest, targets),
    newest,
    bars: reps.map((rep) => ({
      id: rep.id,
      velocityMs: rep[velocity],
      level: rep.discarded ? null : lossLevel(lossAgainst(best, rep.meanPropVelMs), lossLimitPct),
    })),
    limitMs: newest && headline === 'propulsive' ? best * (1 - lossLimitPct / 100) : null,
  };
}
