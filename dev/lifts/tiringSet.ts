import { type Motion, pause, sequence, stroke } from './motion';
import { seeded } from './random';
import { repetition } from './repetition';

/** A squat's load–velocity line: the velocity with no load, and at the one-repetition maximum. */
const UNLOADED_MS = 1.45;
const MAXIMUM_MS = 0.3;
/** The share of its first velocity that a set has lost by its last repetition. */
const FATIGUE = 0.26;
const RACK_HEIGHT_M = 0.13;

interface SetPlan {
  loadKg: number;
  oneRepMaxKg?: number;
  reps?: number;
  seed: number;
}

/** A set of squats that slows as it goes, with the bar unracked before it and reracked after. */
export function tiringSet({ loadKg, oneRepMaxKg = 140, reps = 6, seed }: SetPlan): Motion {
  const draw = seeded(seed);
  const freshMs = UNLOADED_MS - (UNLOADED_MS - MAXIMUM_MS) * Math.min(1, loadKg / oneRepMaxKg);
  const rangeM = draw(0.52, 0.6);
  const lifts = Array.from({ length: reps }, (_, place) => {
    const tiredness = FATIGUE * (place / Math.max(1, reps - 1)) ** 1.3;
    const mpvMs = freshMs * (1 - tiredness) * draw(0.985, 1.015);
    const lift = repetition({ mpvMs, distanceM: rangeM * draw(0.97, 1.03), lowerFirst: true });
    return sequence(lift, pause(draw(0.5, 0.9)));
  });
  return sequence(
    pause(0.4),
    stroke(RACK_HEIGHT_M, draw(0.5, 0.7)),
    pause(draw(0.8, 1.2)),
    ...lifts,
    stroke(0.03, 0.3),
    stroke(-RACK_HEIGHT_M - 0.03, 0.6),
    pause(0.4),
  );
}
