import { answerOf } from './answers';
import { humanRise } from './humanRise';
import { type Motion, pause, sequence, stroke } from './motion';

/** A lift is given a shape that brakes well under or well over 9.81 m/s², never close to it. */
const GENTLE_BRAKING_MS2 = 8.5;
const GENTLE_LATENESS = 0.9;
const BRAKED_LATENESS = 1.6;

const LOWERING_VELOCITY_MS = 0.6;
const BOTTOM_PAUSE_S = 0.2;

/** The rise of this shape and distance whose mean propulsive velocity is `mpvMs`. */
function riseAt(mpvMs: number, distanceM: number, lateness: number): Motion {
  let durationS = distanceM / mpvMs;
  let rise = humanRise({ distanceM, durationS, lateness });
  for (let round = 0; round < 12; round += 1) {
    const ratio = answerOf(rise).meanPropVelMs / mpvMs;
    if (!(Math.abs(ratio - 1) > 1e-4)) break;
    durationS *= ratio;
    rise = humanRise({ distanceM, durationS, lateness });
  }
  return rise;
}

interface RepetitionPlan {
  mpvMs: number;
  distanceM: number;
  /** Lower the bar by the same distance first, as in a squat. */
  lowerFirst?: boolean;
}

/** One lift whose true mean propulsive velocity is the one asked for. It ends at the top. */
export function repetition({ mpvMs, distanceM, lowerFirst = false }: RepetitionPlan): Motion {
  const gentle = riseAt(mpvMs, distanceM, GENTLE_LATENESS);
  const rise =
    answerOf(gentle).brakingMs2 < GENTLE_BRAKING_MS2
      ? gentle
      : riseAt(mpvMs, distanceM, BRAKED_LATENESS);
  if (!lowerFirst) return rise;
  const lowering = stroke(-distanceM, distanceM / LOWERING_VELOCITY_MS);
  return sequence(lowering, pause(BOTTOM_PAUSE_S), rise);
}
