import fc from 'fast-check';
import { judgeMovements, type Movement } from '..';
import {
  type EncoderOptions,
  type Motion,
  pause,
  repetition,
  sequence,
  steadyRise,
  stroke,
  tiringSet,
  toFrames,
} from '../../../dev/lifts';
import { always, anyEncoder, between, newTracker, recorded, squat, track } from './support';

/** What a set holds in the end: "rep" for each movement that counts, or why it does not. */
function counted(motions: Motion[], encoder?: EncoderOptions, historyM: number | null = null) {
  const kept: Movement[] = [];
  for (const movement of track(recorded(motions, encoder), historyM)) {
    if (movement.extendsPrevious) kept.pop();
    kept.push(movement);
  }
  const shapes = kept.map((movement) => ({
    ...movement,
    ...movement.measures,
    userChoice: null,
  }));
  return judgeMovements(shapes, historyM)
    .verdicts.map(({ stray }) => stray ?? 'rep')
    .join(' ');
}

const up = (distanceM: number, mpvMs = 0.5) => sequence(repetition({ mpvMs, distanceM }), pause(1));
const flightS = (heightM: number) => Math.sqrt((2 * heightM) / 9.81);
const fall = (heightM: number) => stroke(-heightM, flightS(heightM), (share) => share ** 2);
const bounce = (heightM: number) =>
  sequence(
    stroke(heightM, flightS(heightM), (share) => 1 - (1 - share) ** 2),
    fall(heightM),
  );

test.each([
  [0.099, 0.5, 0],
  [0.1, 0.5, 1],
  [0.14, 1, 0],
  [0.15, 1, 1],
  [0.5, 0.1, 1],
  [0.52, 0.1, 0],
  [9, 0.1, 0],
])('a rise of %f m at %f m/s makes %i movements', (distanceM, velocityMs, count) => {
  expect(track(recorded([steadyRise({ velocityMs, distanceM })]))).toHaveLength(count);
});

test('three full rises with no descent stay three, and a small one adds none', () => {
  always(
    fc.property(between(0.2, 1), between(0.15, 2), (velocityMs, pauseS) => {
      const rise = (distanceM: number) =>
        sequence(steadyRise({ velocityMs, distanceM }), pause(pauseS));
      expect(counted([0.5, 0.5, 0.5, 0.05].map(rise))).toBe('rep rep rep');
    }),
  );
});

test('an unrack and a rerack are strays, also around a single', () => {
  always(
    fc.property(between(0.11, 0.26), fc.integer({ min: 1, max: 3 }), (rackM, reps) => {
      const lifts = Array.from({ length: reps }, () => squat());
      expect(counted([up(rackM), ...lifts, up(rackM)])).toBe(`short ${'rep '.repeat(reps)}short`);
    }),
  );
});

test('a lifelike set counts its repetitions and not its unrack', () => {
  expect(counted([tiringSet({ loadKg: 100, reps: 4, seed: 1 })])).toBe('short rep rep rep rep');
});

test('the bounces of a dropped bar are strays, even when they outnumber the lifts', () => {
  always(
    fc.property(between(0.5, 0.65), anyEncoder, (share, encoder) => {
      const lift = sequence(
        up(0.6),
        fall(0.6),
        bounce(0.6 * share),
        bounce(0.6 * share ** 2),
        pause(1),
      );
      expect(counted([lift, lift], encoder)).toBe('rep short short rep short short');
    }),
  );
});

test('standing up after a jump is a stray', () => {
  always(
    fc.property(between(0.15, 0.48), between(0.45, 0.9), (landingM, landingS) => {
      const jump = sequence(
        stroke(-0.35, 0.6),
        stroke(0.65, 0.5),
        stroke(-0.3 - landingM, landingS),
        up(landingM),
      );
      expect(counted([jump, jump, jump])).toBe('rep short rep short rep short');
    }),
  );
});

test('lifting the bar into position is a stray', () => {
  expect(counted([up(1.15, 1.1), up(0.5), squat()])).toBe('long rep rep');
  expect(counted([up(0.6), up(0.13), squat(0.3, 0.13), squat(0.3, 0.13)])).toBe('long rep rep rep');
});

test('a tired, shallow repetition counts, and the rerack after it does not make up its range', () => {
  always(
    fc.property(between(0.25, 0.39), (shallowM) => {
      const set = [squat(), squat(), squat(0.4, shallowM), up(0.5 - shallowM, 0.3)];
      expect(counted(set, {}, 0.5)).toBe('rep rep rep short');
    }),
  );
});

describe('a grind that stalls', () => {
  const stalled = (firstM: number, stallS = 0.6, sagM = 0) =>
    sequence(stroke(firstM, 0.9), stroke(-sagM, stallS), stroke(0.5 - firstM + sagM, 0.9));

  test('takes in its last few centimetres after a long stall, but not a rerack', () => {
    const rise = (firstM, lastM) =>
      track(recorded([stroke(-0.55, 1), stroke(firstM, 1.8), pause(1.5), stroke(lastM, 0.5)])).at(
        -1,
      )?.measures.distanceM;
    expect(rise(0.48, 0.07)).toBeCloseTo(0.55, 2);
    expect(rise(0.5, 0.07)).toBeCloseTo(0.5, 2);
  });

  test('is one repetition where its parts make up the lowering', () => {
    always(
      fc.property(
        between(0.09, 0.4),
        between(0.1, 2.5),
        between(0, 0.02),
        anyEncoder,
        (firstM, stallS, sagM, encoder) => {
          const found = track(
            recorded([stroke(-0.5, 1), stalled(firstM + sagM, stallS, sagM)], encoder),
          );
          expect(found.filter(({ extendsPrevious }) => !extendsPrevious)).toHaveLength(1);
          expect(found.at(-1)).toMatchObject({
            measures: { distanceM: expect.closeTo(0.5, 1.7) },
            lowering: { distanceM: expect.closeTo(0.5, 2) },
          });
        },
      ),
    );
  });

  test('is one repetition where its parts make up the usual range, and is reported twice', () => {
    const found = track(recorded([stalled(0.2, 1.5)]), 0.5);
    expect(found.map(({ extendsPrevious }) => extendsPrevious)).toEqual([false, true]);
    expect(found[1].startMs).toBeCloseTo(found[0].startMs, -1);
  });

  test('just off the bottom or just under the top keeps its small part', () => {
    for (const parts of [
      [0.06, 0.49],
      [0.49, 0.06],
    ]) {
      const grind = parts.map((partM) => sequence(stroke(partM, 0.4 + 3 * partM), pause(0.6)));
      expect(track(recorded([stroke(-0.55, 1), ...grind])).at(-1)?.measures.distanceM).toBeCloseTo(
        0.55,
        2,
      );
    }
  });

  test('takes in no shrug after a full lift', () => {
    const found = track(recorded([squat(0.2), stroke(0.06, 0.5)]), 0.56);
    expect(found).toMatchObject([{ measures: { distanceM: expect.closeTo(0.5, 2) } }]);
  });

  test('twice, with no range to go by, is one repetition', () => {
    const part = sequence(stroke(0.17, 0.9), pause(0.6));
    expect(counted([part, part, part])).toBe('rep');
  });

  test('twice, and for long, is one repetition where three parts make up the lowering', () => {
    const part = sequence(stroke(0.17, 0.7), pause(1.1));
    expect(counted([stroke(-0.51, 1), part, part, part])).toBe('rep');
  });

  test('is not made of an unrack and a slow press, or of small nudges', () => {
    expect(counted([up(0.13, 0.2), up(0.45, 0.25), squat(0.25, 0.45)])).toBe('short rep rep');
    const nudge = sequence(stroke(0.05, 0.4), pause(0.4));
    for (const historyM of [null, 0.5])
      expect(counted([nudge, nudge, nudge], {}, historyM)).toBe('');
  });

  test('is not made of taking up the slack and the pull after it', () => {
    const pull = [stroke(-0.5, 1), pause(1), stroke(0.05, 0.4), pause(0.4), stroke(0.45, 1.6)];
    expect(track(recorded(pull))).toMatchObject([
      { measures: { distanceM: expect.closeTo(0.45, 2) } },
    ]);
  });

  test('is not joined across the start of a set', () => {
    const bytes = toFrames(recorded([stalled(0.25)]));
    const { tracker, found } = newTracker();
    tracker.usualRangeM = 0.5;
    tracker.feed(bytes.subarray(0, 170 * 8));
    tracker.beginSet();
    tracker.feed(bytes.subarray(170 * 8));
    expect(found.map(({ extendsPrevious }) => extendsPrevious)).toEqual([false, false]);
  });
});
