import { daysAgo, history, pair, STRAIGHT, type Lifted } from './sessions';
import { brokenRecord, fastestAt, heaviestOf, NO_BESTS, withSets } from '@/domain/strength/bests';
import { rank, recentPower } from '@/domain/strength/ranking';
import { oneRepMaxTrend, usualLoad, velocityTrends } from '@/domain/strength/trends';

const dated = (days: number, value: number) => ({
  at: daysAgo(days),
  value: expect.closeTo(value),
});
const setsOn = (days: number, sets: Lifted[]) => history({ [days]: sets })[0]?.sets ?? [];

describe('the 1RM trend', () => {
  it('has a point for each session with a sound estimate, oldest first', () => {
    const sessions = history({
      21: STRAIGHT,
      14: pair([21, 41, 61], [0.28, 0.26, 0.24]),
      7: pair([45, 65, 85], [1, 0.75, 0.5]),
      2: [[60, 0.8]],
    });
    expect(oneRepMaxTrend(sessions, 0.3)).toEqual([dated(21, 96), dated(7, 101)]);
  });

  it('joins the sessions of someone who lifts one load a day', () => {
    const sessions = history({ 9: [[40, 1]], 6: [[60, 0.75]], 3: [[80, 0.5]] });
    expect(oneRepMaxTrend(sessions, 0.3)).toEqual([dated(3, 96)]);
  });
});

it('follows each session’s best velocity at the load that was lifted most often', () => {
  const sessions = history({ 7: STRAIGHT, 0: pair([40, 60, 60, 60], [1, 0.7, 0.8, 0.6]) });
  expect(usualLoad(velocityTrends(sessions, 'propulsive'))).toEqual({
    loadKg: 60,
    trend: [dated(7, 0.75), dated(0, 0.8)],
  });
});

describe('records', () => {
  const lastWeek = withSets(NO_BESTS, setsOn(7, STRAIGHT), 'propulsive');
  const brokenBy = (today: Lifted[], sessions = lastWeek) => {
    const sets = setsOn(0, today);
    return brokenRecord(sets.at(-1)!, { sessions, sets: sets.slice(0, -1) }, 'propulsive');
  };

  it('stay with the earlier set when a later one only reads the same', () => {
    const bests = withSets(lastWeek, setsOn(0, pair([40, 85], [1.004, 0.4])), 'propulsive');
    expect(fastestAt(bests, 40)).toMatchObject({ velocityMs: 1, at: daysAgo(7) });
    expect(heaviestOf(bests)).toMatchObject({ loadKg: 85 });
    expect(bests.power).toMatchObject({ loadKg: 60 });
  });

  it.each([
    [82.5, 0.4, 'load'],
    [80, 0.51, 'velocity'],
    [55, 0.9, 'power'],
    [80, 0.504, null],
    [70, 0.6, null],
  ])('are checked against %f kg at %f m/s, which breaks: %s', (loadKg, mpv, kind) => {
    expect(brokenBy([[loadKg, mpv]])).toBe(kind);
  });

  it('are not broken in a first session', () => {
    expect(brokenBy(STRAIGHT, NO_BESTS)).toBeNull();
  });

  it('are not broken a second time by a set that only matches today’s', () => {
    expect(brokenBy(pair([85, 85], [0.4, 0.45]))).toBeNull();
    expect(brokenBy(pair([80, 80], [0.55, 0.53]))).toBeNull();
  });
});

describe('the ranking', () => {
  const contender = (name: string, kg: number | null, bodyMassKg: number | null) => ({
    athlete: { id: name, name, bodyMassKg, groups: [] },
    result: kg === null ? null : { at: daysAgo(0), value: kg },
  });
  const squad = [
    contender('Light', 100, 60),
    contender('Untested', null, 70),
    contender('Heavy', 150.1, 100),
    contender('Unweighed', 149.9, null),
  ];
  const standings = (...how: ['absolute' | 'relative', 'kg' | 'lb', 'power'?]) => {
    const { ranked, unranked } = rank(squad, ...how);
    return [
      ...ranked.map(({ place, athlete, score }) => `${place} ${athlete.name} ${score}`),
      ...unranked.map(({ athlete, needs }) => `${athlete.name} needs ${needs}`),
    ];
  };

  it('gives estimates that read the same one place', () => {
    expect(standings('absolute', 'kg')).toEqual([
      '1 Heavy 150',
      '1 Unweighed 150',
      '3 Light 100',
      'Untested needs oneRepMax',
    ]);
  });

  it('takes the best peak power of four weeks, and gives it per unit of body mass', () => {
    const sessions = history({ 0: [[40, 1]], 20: [[50, 1]], 40: [[60, 1]] });
    expect(recentPower(sessions)).toEqual(dated(20, sessions[1]!.sets[0]!.peakPowerW));
    expect(standings('relative', 'kg', 'power')[0]).toBe('1 Light 1.7');
    expect(standings('relative', 'lb', 'power')[0]).toBe('1 Light 0.8');
  });

  it('divides by body mass in either unit, and invents none', () => {
    expect(standings('relative', 'lb')).toEqual([
      '1 Light 1.67',
      '2 Heavy 1.5',
      'Untested needs oneRepMax',
      'Unweighed needs bodyMass',
    ]);
  });
});
