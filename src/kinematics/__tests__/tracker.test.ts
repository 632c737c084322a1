import fc from 'fast-check';
import { curvesOf, LAB_CAPTURE_LIMIT_MS } from '..';
import { pause, repetition, sample, steadyRise, stroke, toFrames } from '../../../dev/lifts';
import {
  always,
  anyEncoder,
  anyLift,
  between,
  newTracker,
  recorded,
  rowsOf,
  squat,
  traceOf,
  track,
} from './support';

describe('a stored trace', () => {
  const stalled = [stroke(-0.5, 1), stroke(0.2, 0.8), pause(0.4), stroke(0.3, 0.8)];
  const paused = [stroke(-0.5, 1), pause(6), repetition({ mpvMs: 0.5, distanceM: 0.5 })];

  test('gives the same figures again', () => {
    always(
      fc.property(anyLift, ({ clean: { trace, measures, lowering } }) => {
        expect(track(trace)).toMatchObject([{ measures, lowering, hasGap: false }]);
      }),
    );
  });

  test("gives them again when a set's traces are joined", () => {
    always(
      fc.property(anyEncoder, between(0, 3), (encoder, waitS) => {
        const set = track(recorded([squat(0.9), ...paused, pause(waitS), ...stalled], encoder));
        const stored = set.filter((_, at) => !set[at + 1]?.extendsPrevious);
        const again = track(traceOf(stored.flatMap(({ trace }) => rowsOf(trace))));
        expect(again).toMatchObject(
          set.map(({ measures, lowering }) => ({ measures, lowering, hasGap: false })),
        );
      }),
    );
  });

  test('leaves out a long wait', () => {
    const [{ trace, lowering }] = track(recorded([pause(20), ...paused]));
    expect(lowering?.pauseS).toBeCloseTo(6, 0);
    expect(trace.tMs.length).toBeLessThan(250);
  });

  test('draws curves whose peaks are the stored ones', () => {
    const awkward = fc.constantFrom(stalled, paused, [
      steadyRise({ velocityMs: 0.5, distanceM: 0.5 }),
    ]);
    const anyMovement = fc.oneof(
      anyLift.map(({ clean }) => clean),
      fc.tuple(awkward, anyEncoder).map((given) => track(recorded(...given)).at(-1)!),
    );
    always(
      fc.property(anyMovement, ({ trace, measures, lowering, ...phase }) => {
        const { timeS, positionM, velocityMs, accelMs2, powerWPerKg } = curvesOf(trace, phase);
        const peak = (curve: Float64Array) =>
          Math.max(
            0,
            ...curve.filter((_, at) => timeS[at] >= 0 && timeS[at] <= measures.durationS),
          );
        expect(peak(velocityMs)).toBe(measures.peakVelMs);
        expect(peak(accelMs2)).toBe(measures.peakAccelMs2);
        expect(peak(powerWPerKg)).toBe(measures.peakPowerWPerKg);
        expect(peak(positionM)).toBeCloseTo(measures.distanceM, 2);
        expect(positionM[0]).toBeCloseTo(lowering?.distanceM ?? 0, 2);
        expect(Math.min(...positionM)).toBeGreaterThan(-0.01);
        expect(Math.max(...accelMs2.map(Math.abs))).toBeLessThan(40);
      }),
    );
  });

  test('with too few samples draws nothing', () => {
    for (const trace of [
      traceOf([]),
      traceOf([
        [0, 0],
        [10, 5],
      ]),
    ]) {
      expect(curvesOf(trace, { startMs: 0, endMs: 0 }).timeS).toHaveLength(0);
    }
  });
});

describe('a Lab capture', () => {
  function capture(...given: Parameters<typeof recorded>) {
    const { tracker, feed, found } = newTracker();
    const fed = recorded(...given);
    tracker.startCapture();
    feed(fed);
    expect(found).toEqual([]);
    return { fed, ...tracker.stopCapture() };
  }

  test('keeps every sample, and measures the largest rise however long the wait', () => {
    const { fed, trace, movement } = capture([
      squat(0.9, 0.2),
      squat(),
      pause(90),
      squat(0.9, 0.3),
    ]);
    expect(trace).toEqual(fed);
    expect(movement).toMatchObject({
      measures: { meanPropVelMs: expect.closeTo(0.5, 2) },
      lowering: { distanceM: expect.closeTo(0.5, 2) },
    });
  });

  test.each([
    [0.03, 0.3],
    [0.7, 0.1],
  ])('does not filter out %f m at %f m/s', (distanceM, velocityMs) => {
    const { movement } = capture([steadyRise({ velocityMs, distanceM })]);
    expect(movement?.measures.distanceM).toBeCloseTo(distanceM, 2.5);
    expect(movement?.measures.meanVelMs).toBeCloseTo(velocityMs, 2);
  });

  test('has no movement when the bar never rose', () => {
    expect(
      capture([stroke(-0.4, 1)], { rateHz: 1000, stepUm: 1000, noiseUm: 200 }).movement,
    ).toBeNull();
    expect(newTracker().tracker.stopCapture()).toEqual({ trace: traceOf([]), movement: null });
  });

  test('stops growing at its limit', () => {
    const { trace, movement } = capture([squat(), pause(LAB_CAPTURE_LIMIT_MS / 1000 + 100)]);
    expect([trace.tMs[0], trace.tMs.at(-1)]).toEqual([0, LAB_CAPTURE_LIMIT_MS]);
    expect(movement).not.toBeNull();
  });
});

test('a lift that the link drops in is lost whole, and the next one is measured', () => {
  const rows = rowsOf(recorded([squat(0.3), squat(0.7)]));
  always(
    fc.property(fc.integer({ min: 170, max: 300 }), fc.boolean(), (at, restarts) => {
      const { tracker, feed, found } = newTracker();
      const [zeroMs, zeroUm] = restarts ? rows[at] : [0, 0];
      feed(traceOf(rows.slice(0, at)));
      tracker.interrupt();
      feed(traceOf(rows.slice(at).map(([tMs, posUm]) => [tMs - zeroMs, posUm - zeroUm])));
      expect(found).toMatchObject([{ measures: { meanPropVelMs: expect.closeTo(0.7, 2) } }]);
    }),
  );
});

test.each([100, 2000])('a lift that begins with the very first frame at %i Hz counts', (rateHz) => {
  const { tracker, feed, found } = newTracker();
  tracker.interrupt();
  feed(
    traceOf(
      rowsOf(recorded([steadyRise({ velocityMs: 0.5, distanceM: 0.5 })], { rateHz })).slice(
        rateHz / 2,
      ),
    ),
  );
  expect(found).toMatchObject([
    {
      hasGap: false,
      measures: { meanVelMs: expect.closeTo(0.5, 2), distanceM: expect.closeTo(0.5, 2) },
    },
  ]);
});

test('an encoder that hangs from above is turned over', () => {
  const { tracker, found } = newTracker();
  tracker.feed(toFrames(recorded([stroke(-0.5, 1)])), -1);
  expect(found).toHaveLength(1);
  expect(tracker.positionM).toBe(0.5);
});

test.each([30, 100, 120, 300, 1000])(
  'the rate of %i Hz is known although frames are lost',
  (rateHz) => {
    const { tracker, feed } = newTracker();
    expect(tracker.sampleRateHz).toBe(0);
    feed(recorded([stroke(0.5, 1)], { rateHz, lossShare: 0.03 }));
    expect(Math.round(tracker.sampleRateHz)).toBe(rateHz);
  },
);

test('stillness counts from the last movement, and not through an outage or a dropped link', () => {
  const { tracker, feed } = newTracker();
  feed(recorded([squat(), pause(4)], { stepUm: 1000, noiseUm: 500 }));
  expect(tracker.stillForMs / 1000).toBeCloseTo(5.8, 0);
  feed(sample(pause(1), { startMs: 60_000 }));
  expect(tracker.stillForMs / 1000).toBeCloseTo(1, 1);
  tracker.interrupt();
  expect(tracker.stillForMs).toBe(0);
});
