import { plausibleLift } from '../../../dev/storage/seedLifts';
import { deriveSet, type RepFacts, type SetFacts } from '../deriveSet';

const SET = { loadKg: 50, bodyMassKg: 80, includeBodyMass: false } as SetFacts;
const rep = (mpv: number, more: Partial<RepFacts> = {}) =>
  ({ ...plausibleLift(mpv), strayReason: null, userChoice: null, ...more }) as RepFacts;

test.each([
  [false, 80, 50],
  [true, 80, 130],
  [true, null, 50],
])(
  'with body mass counted: %s, and %s kg, force and power are for %i kg',
  (includeBodyMass, bodyMassKg, kg) => {
    const perKg = { meanForceNPerKg: 10, meanPowerWPerKg: 5, peakPowerWPerKg: 9 };
    const { set, reps } = deriveSet({ ...SET, includeBodyMass, bodyMassKg }, [rep(0.5, perKg)], 20);
    expect(set).toMatchObject({ movingMassKg: kg, peakPowerW: 9 * kg });
    expect(reps[0]).toMatchObject({ meanForceN: 10 * kg, meanPowerW: 5 * kg, peakPowerW: 9 * kg });
  },
);

test('1.00 then 0.80 m/s reaches a limit of 20%, and a later good repetition keeps the flag', () => {
  expect(deriveSet(SET, [rep(1), rep(0.81)], 20).set.stoppedByLimit).toBe(false);
  const { set } = deriveSet(SET, [rep(1), rep(0.8), rep(1.2)], 20);
  expect(set).toMatchObject({ stoppedByLimit: true, lossPct: 0, bestMpvMs: 1.2, meanMpvMs: 1 });
});

test('the user’s choice outranks the app’s, except for a capture with no lift', () => {
  const { set, reps } = deriveSet(
    SET,
    [
      rep(2, { strayReason: 'short' }),
      rep(1, { strayReason: 'long', userChoice: 'keep' }),
      rep(0.1, { userChoice: 'discard' }),
      rep(0.1, { strayReason: 'still', userChoice: 'keep' }),
    ],
    20,
  );
  expect(reps.map(({ index, discarded }) => [index, discarded])).toEqual([
    [1, true],
    [2, false],
    [3, true],
    [4, true],
  ]);
  expect(set).toMatchObject({ repCount: 1, bestMpvMs: 1, lossPct: 0, stoppedByLimit: false });
});

test('a set with nothing counted has zeros for figures', () => {
  const { set } = deriveSet(SET, [rep(1, { userChoice: 'discard' })], 20);
  expect(set).toMatchObject({ repCount: 0, bestMpvMs: 0, meanMpvMs: 0, rangeM: 0, lossPct: 0 });
});
