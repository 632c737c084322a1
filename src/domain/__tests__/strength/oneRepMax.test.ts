import fc from 'fast-check';
import { gaussian, seeded } from '../../../../dev/lifts/random';
import { daysAgo, history, pair, STRAIGHT, type Lifted } from './sessions';
import { loadTable } from '@/domain/strength/loadTable';
import {
  estimateOneRepMax,
  isSound,
  shownEstimate,
  type Estimate,
} from '@/domain/strength/oneRepMax';
import { pointsOf } from '@/domain/strength/points';
import { defaultChoice } from '@/domain/strength/recent';
import { toKg } from '@/domain/units';

const BENCH = pair([40, 50, 60, 70, 80], [1.13, 0.95, 0.78, 0.62, 0.46]);

function estimate(sets: Lifted[], { mvtMs = 0.3, liftedKg = 0, bodyMassKg = 0 } = {}) {
  const points = sets.map(([loadKg, velocityMs], at) => ({
    setId: String(at),
    loadKg,
    movingMassKg: loadKg + bodyMassKg,
    velocityMs: velocityMs!,
  }));
  return estimateOneRepMax(points, mvtMs, liftedKg) as Estimate;
}

describe('the estimate', () => {
  it('is 96 kg for 40, 60 and 80 kg at 1.0, 0.75 and 0.5 m/s', () => {
    const { kg, line, doubts } = estimate(STRAIGHT);
    expect(kg).toBeCloseTo(96, 9);
    expect(line.rSquared).toBeCloseTo(1, 9);
    expect(doubts).toEqual([]);
  });

  it('is 97.6 kg for the published bench profile, with the true 100 kg inside its range', () => {
    const { kg, range, doubts } = estimate(BENCH, { mvtMs: 0.16 });
    expect(kg).toBeCloseTo(97.6, 1);
    expect(range).toEqual({ lowKg: expect.closeTo(95.13, 1), highKg: expect.closeTo(100.03, 1) });
    expect(doubts).toEqual([]);
  });

  it.each([4, 5, 7, 15])(
    'has a range that holds a new lift 95 times in 100, from %i sets',
    (count) => {
      const draw = seeded(count);
      const loadFor = (mpv: number) => 120 - 80 * mpv + 2 * gaussian(draw);
      const mpvs = Array.from({ length: count }, (_, at) => 1.1 - (0.6 * at) / (count - 1));
      const held = Array.from({ length: 4000 }).filter(() => {
        const { range } = estimate(pair(mpvs.map(loadFor), mpvs));
        const maximumKg = loadFor(0.3);
        return range!.lowKg <= maximumKg && maximumKg <= range!.highKg;
      });
      expect(Math.abs(held.length / 4000 - 0.95)).toBeLessThan(0.01);
    },
  );

  it('has a wide range from three scattered sets, and never an empty one from three in line', () => {
    const scattered = estimate(pair([40, 60, 80], [1, 0.77, 0.5]));
    expect(scattered.range!.highKg - scattered.kg).toBeCloseTo(28.71, 1);
    expect(estimate(STRAIGHT).range!.highKg).toBeCloseTo(98.7, 1);
  });

  it('has no range from two loads, however many sets they have', () => {
    const twoLoads = estimate(pair([40, 40, 80, 80], [1, 0.98, 0.5, 0.52]));
    expect(twoLoads).toMatchObject({ range: null, doubts: ['fewLoads'] });
  });

  it('is shown to half a kilogram or a whole pound', () => {
    expect([shownEstimate(97.58, 'kg'), shownEstimate(97.58, 'lb')]).toEqual([97.5, 215]);
  });

  it('is a reason or a finite load for any sets, and without doubt only near the heaviest', () => {
    const set = fc.tuple(
      fc.integer({ min: 0, max: 40 }).map((plates) => plates * 5),
      fc.integer({ min: 5, max: 200 }).map((hundredths) => hundredths / 100),
    );
    const holds = fc.property(fc.array(set, { maxLength: 4 }), (sets) => {
      const found = estimate(sets);
      if (typeof found === 'string') return true;
      const { kg, range, line, doubts } = found;
      const near = kg > line.heaviestKg - 0.5 && kg < line.heaviestKg * 1.5;
      const inRange = !range || (range.lowKg <= kg && kg <= range.highKg);
      return Number.isFinite(kg) && kg > 0 && inRange && (near || doubts.length > 0);
    });
    fc.assert(holds, { seed: 7, numRuns: 2000 });
  });
});

it.each([
  ['noSets', []],
  ['oneLoad', pair([60, 60], [0.8, 0.7])],
  ['oneLoad', pair([toKg(135, 'lb'), 61.2], [0.7, 0.8])],
  ['notFalling', pair([40, 60, 80], [0.5, 0.6, 0.7])],
  ['notFalling', pair([40, 60, 80], [0.7, 0.7, 0.7])],
  ['belowZero', pair([10, 20, 30], [0.25, 0.23, 0.21])],
])('gives the reason %s in place of an estimate for %j', (reason, sets) => {
  expect(estimate(sets)).toBe(reason);
});

describe('confidence', () => {
  it.each([
    ['poorFit', pair([40, 50, 60, 70, 80], [1.1, 0.6, 0.9, 0.7, 0.45])],
    ['farBeyond', pair([20, 30, 40], [1.25, 1.125, 1])],
    ['closeLoads', pair([78, 79, 80], [0.52, 0.51, 0.5])],
  ])('is low for the reason %s', (doubt, sets) => {
    expect(estimate(sets).doubts).toEqual([doubt]);
    expect(isSound(estimate(sets))).toBe(false);
  });

  it('is low for a 1 kg estimate that three loads fit perfectly', () => {
    const absurd = estimate(pair([21, 41, 61], [0.28, 0.26, 0.24]));
    expect(absurd.kg).toBeCloseTo(1);
    expect(absurd.doubts).toEqual(['belowLifted']);
    expect(isSound(absurd)).toBe(false);
  });

  it('is low below a load lifted in another session, though the line stays sound', () => {
    const outdone = estimate(STRAIGHT, { liftedKg: 100 });
    expect(outdone.doubts).toEqual(['belowLifted']);
    expect(isSound(outdone)).toBe(true);
    expect(estimate(STRAIGHT, { liftedKg: 96 }).doubts).toEqual([]);
  });

  it('counts the body in judging how far a pull-up estimate reaches, but not in the estimate', () => {
    const pullUp = estimate(pair([0, 10, 20], [0.9, 0.75, 0.6]), { bodyMassKg: 80 });
    expect(pullUp).toMatchObject({ kg: expect.closeTo(40), doubts: [] });
  });
});

describe('the sessions chosen at first', () => {
  const chosen = (byDaysAgo: Record<number, Lifted[]>) =>
    defaultChoice(history(byDaysAgo)).map(({ session }) => session.startedAt);
  const single: Lifted[] = [[60, 0.7]];

  it('are the latest with three loads alone', () => {
    expect(chosen({ 1: single, 5: STRAIGHT, 9: BENCH })).toEqual([daysAgo(5)]);
  });

  it('are the last four weeks of training when those hold none, however long ago', () => {
    expect(chosen({ 400: single, 427: single, 429: STRAIGHT })).toEqual([400, 427].map(daysAgo));
  });

  it('give each set’s best repetition, and nothing for a set whose repetitions were discarded', () => {
    const { session, sets } = history({ 0: [[40, 0.9, 1, 0.8], ...single] })[0]!;
    const emptied = { session, sets: [sets[0]!, { ...sets[1]!, repCount: 0, bestMpvMs: 0 }] };
    expect(pointsOf([emptied])).toMatchObject([{ loadKg: 40, velocityMs: 1 }]);
  });
});

describe('the load table', () => {
  it('reads each share of the estimate off the line, and marks those over 110% of the record', () => {
    const rows = loadTable(estimate(STRAIGHT), 80)!;
    expect(rows.find(({ percent }) => percent === 50)).toMatchObject({
      loadKg: expect.closeTo(48),
      velocityMs: expect.closeTo(0.9),
    });
    expect(rows.filter(({ untested }) => untested).map(({ percent }) => percent)).toEqual([
      100, 95,
    ]);
  });

  it('is withheld for two loads', () => {
    expect(loadTable(estimate(STRAIGHT.slice(1)), 80)).toBeNull();
  });
});
