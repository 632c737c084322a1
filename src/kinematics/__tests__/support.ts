import fc from 'fast-check';
import { type Movement, MovementTracker, type Trace } from '..';
import {
  type EncoderOptions,
  type Motion,
  pause,
  randomLift,
  repetition,
  sample,
  sequence,
  toFrames,
} from '../../../dev/lifts';

export type Row = [tMs: number, posUm: number];

export const rowsOf = ({ tMs, posUm }: Trace) =>
  Array.from(tMs, (stamp, at): Row => [stamp, posUm[at]]);

export const traceOf = (rows: Row[]): Trace => ({
  tMs: Int32Array.from(rows, ([stamp]) => stamp),
  posUm: Int32Array.from(rows, ([, position]) => position),
});

export function newTracker() {
  const found: Movement[] = [];
  const tracker = new MovementTracker((movement) => found.push(movement));
  return { tracker, found, feed: (trace: Trace) => tracker.feed(toFrames(trace)) };
}

export function track(trace: Trace, usualRangeM: number | null = null) {
  const { tracker, found, feed } = newTracker();
  tracker.usualRangeM = usualRangeM;
  feed(trace);
  return found;
}

/** The samples of these motions, with the bar at rest before and after. */
export const recorded = (motions: Motion[], encoder?: EncoderOptions) =>
  sample(sequence(pause(0.5), ...motions, pause(0.5)), encoder);

export const squat = (mpvMs = 0.5, distanceM = 0.5) =>
  sequence(repetition({ mpvMs, distanceM, lowerFirst: true }), pause(1));

export const anyEncoder = fc.constantFrom<EncoderOptions>(
  { rateHz: 100, stepUm: 50, noiseUm: 15 },
  { rateHz: 120, stepUm: 100, noiseUm: 15 },
  { rateHz: 300, stepUm: 100, noiseUm: 15 },
  { rateHz: 1000, stepUm: 1000, noiseUm: 15 },
  { rateHz: 2000, stepUm: 100, noiseUm: 15 },
);

/** Any lift on any encoder: its samples, its exact answer, and what the tracker makes of it. */
export const anyLift = fc.tuple(fc.nat(), anyEncoder).map(([seed, encoder]) => {
  const { motion, answer } = randomLift(seed);
  const trace = sample(motion, { ...encoder, seed });
  const label = () => `lift ${seed} at ${encoder.rateHz} Hz`;
  return { trace, answer, clean: track(trace)[0], [fc.toStringMethod]: label };
});

export const between = (min: number, max: number) =>
  fc.noBias(fc.nat(1000)).map((step) => min + ((max - min) * step) / 1000);

export const always = (property: fc.IProperty<any>) =>
  fc.assert(property, { seed: 1, numRuns: 25 });

/** One movement, with the same figures as the clean one to within what a coach could see. */
export function expectSameLift(found: Movement[], { measures }: Movement) {
  expect(found).toHaveLength(1);
  expect(found[0]).toMatchObject({
    hasGap: false,
    measures: {
      meanVelMs: expect.closeTo(measures.meanVelMs, 1.7),
      peakVelMs: expect.closeTo(measures.peakVelMs, 1.4),
      distanceM: expect.closeTo(measures.distanceM, 2),
    },
  });
}
