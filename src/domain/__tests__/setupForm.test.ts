import { keepTyped, planText, setupSchema } from '../training/setupForm';

const BLANK = {
  ...planText(null, 120),
  exerciseId: 'squat',
  lifters: [{ athleteId: 'a', load: '50' }],
};
const problemsOf = (change) =>
  setupSchema('kg')
    .safeParse({ ...BLANK, ...change })
    .error.issues.map(({ path, message }) => `${path}: ${message}`);

test('the defaults are Automatic mode, a 20% limit, the default rest and no target', () => {
  expect(setupSchema('kg').parse(BLANK)).toEqual({
    entrants: [{ athleteId: 'a', loadKg: 50 }],
    plan: {
      exerciseId: 'squat',
      mode: 'auto',
      lossLimitPct: 20,
      restSec: 120,
      targetReps: null,
      zone: null,
    },
  });
});

test('a zone needs both ends, the slower one first', () => {
  expect(problemsOf({ zoneFrom: '0.5' })).toEqual(['zoneTo: Enter both ends of the zone.']);
  expect(problemsOf({ zoneFrom: '0.8', zoneTo: '0.5' })).toEqual([
    'zoneTo: Enter more than 0.8 m/s.',
  ]);
});

test('another athlete’s remembered choices never replace what the user has typed', () => {
  const typed = { ...BLANK, rest: '90', lifters: [{ athleteId: 'a', load: '55' }] };
  const lifters = [
    { athleteId: 'b', load: '80' },
    { athleteId: 'a', load: '40' },
  ];
  expect(keepTyped(typed, BLANK, { ...BLANK, rest: '180', lossLimit: '30', lifters })).toEqual({
    ...BLANK,
    rest: '90',
    lossLimit: '30',
    lifters: [lifters[0], typed.lifters[0]],
  });
});
