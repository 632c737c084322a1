import { type Answer, answerOf } from './answers';
import { humanRise } from './humanRise';
import { type Motion, pause, sequence, stroke, together } from './motion';
import { seeded } from './random';

const REST_S = 0.3;
/** In a touch-and-go lift the drive begins this long before the lowering has died away. */
const OVERLAP_S = 0.15;

/** A lowering and a lift, from a grind at 0.2 m/s to a throw at 1.3, with its exact answer. */
export function randomLift(seed: number): { motion: Motion; answer: Answer } {
  const draw = seeded(seed);
  const distanceM = draw(0.35, 0.7);
  const velocityMs = draw(0.2, 1.3);
  const rise = humanRise({
    distanceM,
    durationS: distanceM / velocityMs,
    lateness: draw(0.9, 1.5),
    sticking: Math.max(0, 0.8 - velocityMs) * draw(0.5, 1.1),
  });
  const lowering = sequence(pause(REST_S), stroke(-distanceM, draw(0.7, 1.3)));
  const waitS = draw() < 0.5 ? -OVERLAP_S : draw(0.1, 0.5);
  const motion = together(
    lowering,
    sequence(pause(lowering.durationS + waitS), rise, pause(REST_S)),
  );
  return { motion, answer: answerOf(motion) };
}
