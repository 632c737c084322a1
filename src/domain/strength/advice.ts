import type { Exercise, SessionWithSets, Zone } from '../records';
import type { MassUnit } from '../units';
import { loadAt, type Line } from './line';
import { nextLoad, type NextLoad } from './nextLoad';
import { pointsOf } from './points';
import { judgeReadiness, trustedLine, type Lack, type Readiness } from './readiness';

export type NoReadiness = Lack | 'firstDay' | 'noSetToCompare';
export type NoNextLoad = Lack | 'noZone' | 'zoneTooFast';

export interface Advice {
  readiness: Readiness | NoReadiness;
  next: NextLoad | NoNextLoad;
}

interface AdviceFacts {
  exercise: Pick<Exercise, 'headline' | 'mvtMs' | 'includeBodyMass'>;
  /** Both are newest first. */
  today: readonly SessionWithSets[];
  earlierDays: readonly SessionWithSets[];
  zone: Zone | null;
  /** The heaviest load on record, today's included. */
  liftedKg: number;
  unit: MassUnit;
}

/** Today's sets make the line only where earlier days give none. */
function bestLine(facts: AdviceFacts, velocity: Exercise['headline']): Line | Lack {
  const usual = trustedLine(facts.earlierDays, velocity);
  if (typeof usual !== 'string') return usual;
  return trustedLine([...facts.today, ...facts.earlierDays], velocity);
}

function adviseLoad(facts: AdviceFacts, propulsive: Line): Advice['next'] {
  const { exercise, zone, liftedKg, unit } = facts;
  if (!zone) return 'noZone';
  const line = bestLine(facts, exercise.headline);
  if (typeof line === 'string') return line;
  const today = pointsOf([...facts.today].reverse(), exercise.headline);
  const maximumKg = Math.max(
    loadAt(propulsive, exercise.mvtMs),
    propulsive.heaviestKg,
    ...today.map(({ loadKg }) => loadKg),
  );
  const { includeBodyMass } = exercise;
  return (
    nextLoad({ line, today, zone, liftedKg, maximumKg, includeBodyMass, unit }) ?? 'zoneTooFast'
  );
}

/** Today is never compared with a line that its own sets helped to make. */
export function advise(facts: AdviceFacts): Advice {
  const line = bestLine(facts, 'propulsive');
  if (typeof line === 'string') return { readiness: line, next: line };
  const next = adviseLoad(facts, line);
  const usual = trustedLine(facts.earlierDays, 'propulsive');
  if (typeof usual === 'string') return { readiness: 'firstDay', next };
  return { readiness: judgeReadiness(usual, pointsOf(facts.today)) ?? 'noSetToCompare', next };
}
