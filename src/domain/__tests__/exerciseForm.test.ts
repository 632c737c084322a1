import { liftsStartingWith } from '../commonLifts';
import { exerciseFormSchema, exerciseValues, followName } from '../exerciseForm';
import type { Exercise } from '../records';

const stored = (name: string, more: Partial<Exercise> = {}) =>
  ({
    id: name,
    name,
    mvtMs: 0.3,
    includeBodyMass: false,
    headline: 'propulsive',
    retired: false,
    ...more,
  }) as Exercise;
const BLANK = exerciseValues(null);
const PRESS = stored('Développé');
const JUMP = stored('Jump', {
  retired: true,
  mvtMs: 0.455,
  includeBodyMass: true,
  headline: 'peak',
});

const problemWith = (name: string, edited: Exercise | null, exercises = [PRESS, JUMP]) =>
  exerciseFormSchema(exercises, edited).safeParse({ ...BLANK, name }).error?.issues[0].message;

test.each([
  ['ben', ['Bench press']],
  ['Back SQ', ['Full squat', 'Half squat']],
  ['press', ['Bench press', 'Leg press']],
  ['bench pull', []],
])('typing "%s" suggests %j', (typed, names) => {
  expect(liftsStartingWith(typed).map(({ name }) => name)).toEqual(names);
});

test.each([
  ['Bench press', '0.16'],
  ['Paused benchpress', '0.16'],
  ['Full squat', '0.30'],
  ['HALF-SQUAT', '0.33'],
  ['Leg press', '0.21'],
  ['Deadlift', '0.30'],
])('%s fills in a threshold of %s', (name, threshold) => {
  expect(followName(followName(BLANK, 'Leg press', []), name, []).mvtMs).toBe(threshold);
});

test('a threshold that was typed stays when the name changes', () => {
  expect(followName({ ...BLANK, mvtMs: '0,12' }, 'Bench press', []).mvtMs).toBe('0,12');
});

test('a retired exercise’s name brings back all its values', () => {
  expect(followName(BLANK, 'jump', [JUMP])).toEqual({
    name: 'jump',
    mvtMs: '0.455',
    includeBodyMass: true,
    headline: 'peak',
  });
  expect(problemWith('jump', null)).toBeUndefined();
});

test('a name in use is refused, however it is spelt', () => {
  expect(problemWith(' DEVELOPPE ', null)).toBe('You already have an exercise called Développé.');
  expect(problemWith('Jump', PRESS)).toMatch(/^Past sessions use this name/);
});

test('two exercises that got the same name on different phones can still be edited', () => {
  expect(problemWith(PRESS.name, PRESS, [PRESS, { ...PRESS, id: 'twin' }])).toBeUndefined();
});
