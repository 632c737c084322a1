import fc from 'fast-check';
import { ENCODERS, errorsOn } from '../../../dev/bench/accuracy/errors';
import { isMiss } from '../../../dev/bench/report';
import {
  answerOf,
  pause,
  repetition,
  seeded,
  sequence,
  steadyRise,
  stroke,
} from '../../../dev/lifts';
import { always, anyEncoder, between, recorded, type Row, squat, traceOf, track } from './support';

const halfSine = (share: number) => (1 - Math.cos(Math.PI * share)) / 2;

test.each(Object.entries(ENCODERS))('every variable is within its budget at %s', (_, encoder) => {
  expect(errorsOn(encoder, 30).filter(isMiss)).toEqual([]);
});

test.each([101, 144, 333, 640, 990, 1001, 1024, 1500])('%i Hz works with no setting', (rateHz) => {
  expect(errorsOn({ rateHz, stepUm: 100 }, 12).filter(isMiss)).toEqual([]);
});

describe.each([{ rateHz: 100 }, { rateHz: 200 }, { rateHz: 1000 }, { rateHz: 1000, stepUm: 1000 }])(
  'at constant speed on %j',
  (encoder) => {
    test('a dead start and stop are timed exactly, wherever they fall between samples', () => {
      const speeds = fc.constantFrom(0.5, 0.79, 0.9, 1);
      always(
        fc.property(speeds, between(0, 0.01), (velocityMs, delayS) => {
          const rise = steadyRise({ velocityMs, distanceM: 0.5 });
          const [{ measures }] = track(recorded([pause(delayS), rise], encoder));
          expect(measures.meanVelMs).toBeCloseTo(velocityMs, 2.5);
          expect(measures.meanPropVelMs).toBe(measures.meanVelMs);
          expect(measures.distanceM).toBeCloseTo(0.5, 2.5);
          expect(measures.meanPowerWPerKg / 9.81).toBeCloseTo(velocityMs, 2.5);
          expect(measures.peakVelMs).toBeCloseTo(velocityMs, 1.5);
        }),
      );
    });

    test('a bar that reverses at full speed is timed exactly', () => {
      const [up, down] = [0.5, -0.5].map((distanceM) => stroke(distanceM, 0.625, (share) => share));
      const [{ measures }] = track(recorded([down, up, down], encoder));
      expect(measures.meanPropVelMs).toBeCloseTo(0.8, 2.5);
    });
  },
);

test('a lift that brakes to a standstill with no rebound ends on time', () => {
  always(
    fc.property(between(0.6, 1.2), anyEncoder, (durationS, encoder) => {
      const rise = stroke(0.5, durationS, halfSine);
      const [{ measures }] = track(recorded([rise], encoder));
      expect(measures.meanVelMs).toBeCloseTo(answerOf(rise).meanVelMs, 1.7);
      expect(measures.propulsiveDurationS).toBe(measures.durationS);
    }),
  );
});

test('a bar that creeps at lockout has stopped', () => {
  always(
    fc.property(between(0.003, 0.018), anyEncoder, (creepMs, encoder) => {
      const rise = stroke(0.5, 1.2, halfSine);
      const creep = steadyRise({ velocityMs: creepMs, distanceM: creepMs });
      const [{ measures }] = track(recorded([rise, creep], encoder));
      expect(measures.meanVelMs).toBeCloseTo(answerOf(rise).meanVelMs, 1.5);
    }),
  );
});

test('jitter and coarse steps do not fake a braking phase', () => {
  const motion = sequence(pause(0.5), squat(0.6));
  always(
    fc.property(fc.nat(), fc.constantFrom(4, 10, 22), (seed, periodMs) => {
      const draw = seeded(seed);
      const rows = Array.from({ length: (motion.durationS * 1000) / periodMs }, (_, tick): Row => {
        const takenS = ((tick + draw(0, 0.4)) * periodMs) / 1000;
        return [
          (tick + draw(0, 0.4)) * periodMs,
          Math.round(motion.positionAt(takenS) * 500) * 2000,
        ];
      });
      const [{ measures }, ...others] = track(traceOf(rows));
      expect(others).toEqual([]);
      expect(measures.meanPropVelMs).toBe(measures.meanVelMs);
    }),
  );
});

test('stamps that jitter about a steady sampler cost no accuracy', () => {
  const encoders = fc.constantFrom([100, 3], [300, 1]);
  always(
    fc.property(fc.nat(), encoders, (seed, [rateHz, jitterMs]) => {
      const draw = seeded(seed);
      const trace = recorded([squat(0.85)], { rateHz, stepUm: 100 });
      const tMs = trace.tMs.map((_, tick) => (tick * 1000) / rateHz + draw(0, 2 * jitterMs));
      const { meanPropVelMs, peakVelMs } = track(trace)[0].measures;
      expect(track({ ...trace, tMs })[0].measures).toMatchObject({
        meanPropVelMs: expect.closeTo(meanPropVelMs, 2),
        peakVelMs: expect.closeTo(peakVelMs, 2),
      });
    }),
  );
});

test.each([20, 30, 45, 60])('a noisy recording at %i Hz still counts right', (rateHz) => {
  const speeds = [0.8, 0.5, 0.25];
  const found = track(
    recorded(
      speeds.map((mpvMs) => squat(mpvMs)),
      { rateHz, stepUm: 1700, noiseUm: 300 },
    ),
  );
  expect(found.map(({ measures }) => measures.meanVelMs)).toEqual(
    speeds.map((mpvMs) => expect.closeTo(mpvMs, 1)),
  );
  expect(found.some(({ hasGap }) => hasGap)).toBe(false);
});

test('the lowering and the pause after it are measured', () => {
  always(
    fc.property(between(0.7, 3), between(0.2, 6), anyEncoder, (durationS, pauseS, encoder) => {
      const lift = repetition({ mpvMs: 0.6, distanceM: 0.5 });
      const down = answerOf(stroke(0.5, durationS, halfSine));
      const motions = [stroke(-0.5, durationS, halfSine), pause(pauseS), lift];
      expect(track(recorded(motions, encoder))[0].lowering).toEqual({
        distanceM: expect.closeTo(down.distanceM, 2.3),
        durationS: expect.closeTo(down.durationS, 1),
        meanVelMs: expect.closeTo(down.meanVelMs, 1.5),
        pauseS: expect.closeTo(pauseS + answerOf(lift).startMs / 1000, 1),
      });
    }),
  );
});

test('a lift from the floor, long after the bar was put down or after a bounce, has no lowering', () => {
  const lift = repetition({ mpvMs: 0.6, distanceM: 0.5 });
  const found = track(
    recorded([
      lift,
      pause(1),
      stroke(-0.5, 1),
      pause(15),
      lift,
      pause(1),
      stroke(-0.15, 0.2),
      pause(2),
      lift,
    ]),
  );
  expect(found.map(({ lowering }) => lowering)).toEqual([null, null, null]);
});

test('a lowering that hesitates halfway is one lowering', () => {
  const half = stroke(-0.25, 0.7);
  const lift = repetition({ mpvMs: 0.6, distanceM: 0.5 });
  const [{ lowering }] = track(recorded([half, pause(1), half, lift]));
  expect(lowering).toMatchObject({
    distanceM: expect.closeTo(0.5, 2),
    durationS: expect.closeTo(2.35, 1),
  });
});
