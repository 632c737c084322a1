import fc from 'fast-check';
import { history, pair, STRAIGHT, type Lifted } from './sessions';
import { advise } from '@/domain/strength/advice';
import { fromKg, PLATE_STEP, toKg } from '@/domain/units';

const SQUAT = { headline: 'propulsive', mvtMs: 0.3, includeBodyMass: false } as const;
const PROFILE = history({ 7: STRAIGHT });
const around = (middleMs: number) => ({ minMs: middleMs - 0.05, maxMs: middleMs + 0.05 });

const after = (sets: Lifted[], facts: Partial<Parameters<typeof advise>[0]> = {}) =>
  advise({
    exercise: SQUAT,
    today: history({ 0: sets }),
    earlierDays: PROFILE,
    zone: around(0.65),
    liftedKg: 80,
    unit: 'kg',
    ...facts,
  });

describe('readiness', () => {
  it.each([
    [0.63, 'slower'],
    [0.64, 'normal'],
    [0.86, 'normal'],
    [0.87, 'faster'],
  ])('calls %f m/s %s where the line gives 0.75', (mpv, level) => {
    expect(after([[60, mpv]]).readiness).toMatchObject({
      level,
      differenceMs: expect.closeTo(mpv - 0.75),
    });
  });

  it('goes by the best repetition against the line, not by an easy warm-up', () => {
    expect(after(pair([40, 60], [0.8, 0.74])).readiness).toMatchObject({
      level: 'normal',
      loadKg: 60,
    });
  });

  it('still sees a slow day once today has three loads of its own', () => {
    const slowDay = pair([40, 60, 80], [0.85, 0.6, 0.35]);
    expect(after(slowDay).readiness).toMatchObject({ level: 'slower', differenceMs: -0.15 });
  });

  it('passes over a later session whose line is poor', () => {
    const earlierDays = history({ 2: pair([40, 60, 80], [0.7, 0.9, 0.6]), 7: STRAIGHT });
    expect(after([[60, 0.75]], { earlierDays }).readiness).toMatchObject({ differenceMs: 0 });
  });

  it('judges no load far outside the line', () => {
    expect(after([[5, 1.1]]).readiness).toBe('noSetToCompare');
  });

  it('is not judged on the first day, although today’s line gives a load', () => {
    expect(after(STRAIGHT, { earlierDays: [] })).toMatchObject({
      readiness: 'firstDay',
      next: { loadKg: 67.5 },
    });
  });
});

it.each([
  ['fewLoads', pair([40, 60], [1, 0.75])],
  ['closeLoads', pair([55, 60, 65], [0.81, 0.75, 0.69])],
  ['poorFit', pair([40, 60, 80], [0.7, 0.9, 0.6])],
])('gives no advice but the need %s', (need, sets) => {
  const earlierDays = history({ 7: sets });
  expect(after([[60, 0.75]], { earlierDays })).toEqual({ readiness: need, next: need });
});

describe('the next load', () => {
  it('aims at the middle of the zone, in plates of the user’s unit', () => {
    expect(after([[60, 0.75]]).next).toEqual({
      loadKg: 67.5,
      expectedMs: expect.closeTo(0.656, 3),
      heldBy: null,
    });
    expect(after([[60, 0.75]], { unit: 'lb' }).next).toMatchObject({ loadKg: toKg(150, 'lb') });
  });

  it('follows the latest set as the athlete tires', () => {
    expect(after(pair([60, 67.5], [0.75, 0.56])).next).toMatchObject({ loadKg: 60 });
  });

  it('is moved by a warm-up only when that is outside the daily noise', () => {
    expect(after([[40, 1.09]]).next).toMatchObject({ loadKg: 67.5 });
    expect(after([[40, 0.85]]).next).toMatchObject({ loadKg: 55 });
  });

  it('reads the zone in the exercise’s headline velocity', () => {
    // Seeded lifts peak at 1.6 times their propulsive velocity.
    const facts = { exercise: { ...SQUAT, headline: 'peak' as const }, zone: around(1) };
    expect(after([[60, 0.75]], facts).next).toMatchObject({ loadKg: 70 });
  });

  it('stops at 10% over the heaviest load on record', () => {
    const earlierDays = history({ 7: pair([30, 40, 50], [1.125, 1, 0.875]) });
    expect(after([[40, 1]], { earlierDays, liftedKg: 50 }).next).toMatchObject({
      loadKg: 55,
      heldBy: 'jump',
    });
  });

  it('stops at the estimated 1RM', () => {
    const facts = { zone: around(0.15), liftedKg: 120 };
    expect(after([[60, 0.75]], facts).next).toMatchObject({ loadKg: 95, heldBy: 'maximum' });
  });

  it('may be the body alone, but only where the body is lifted', () => {
    const facts = { zone: around(1.5) };
    const exercise = { ...SQUAT, includeBodyMass: true };
    expect(after([], { ...facts, exercise }).next).toMatchObject({ loadKg: 0 });
    expect(after([], facts).next).toMatchObject({ loadKg: 2.5 });
  });

  it('is not given without a zone, or for one that no load reaches', () => {
    expect(after([[60, 0.75]], { zone: null }).next).toBe('noZone');
    expect(after([[60, 0.75]], { zone: around(2) }).next).toBe('zoneTooFast');
  });

  it('is always whole plates and never more than 10% over the record', () => {
    const holds = fc.property(
      fc.integer({ min: 160, max: 200 }),
      fc.integer({ min: 15, max: 140 }),
      fc.integer({ min: 75, max: 200 }),
      fc.constantFrom('kg' as const, 'lb' as const),
      (halfKilos, zoneAt, liftedAt, unit) => {
        const liftedKg = halfKilos / 2;
        const { next } = after([[60, liftedAt / 100]], {
          zone: around(zoneAt / 100),
          liftedKg,
          unit,
        });
        if (typeof next === 'string') return false;
        return next.loadKg <= liftedKg * 1.1 && fromKg(next.loadKg, unit) % PLATE_STEP[unit] === 0;
      },
    );
    fc.assert(holds, { seed: 7, numRuns: 200 });
  });
});
