import { createMemoryLogbook } from '../../../dev/storage/memoryLogbook';
import { createMemoryStorage } from '../../../dev/storage/memoryStorage';
import { seedLogbook, type SeedPlan } from '../../../dev/storage/seed';
import { readAdvice } from '../strength/advice';
import { readBests, readNewRecord } from '../strength/bests';
import { readProfile } from '../strength/profile';
import { readProgress } from '../strength/progress';
import { readContenders } from '../strength/ranking';
import { readTrained } from '../strength/subject';
import { pair, planned, STRAIGHT } from '@/domain/__tests__/strength/sessions';
import { heaviestOf } from '@/domain/strength/bests';

function phoneWith(sessions: SeedPlan['sessions'], athletes: SeedPlan['athletes'] = []) {
  const storage = createMemoryStorage();
  const logbook = createMemoryLogbook({ storage });
  const ids = seedLogbook(logbook, { athletes, sessions });
  const subject = { athleteId: ids.athletes['Test Athlete']!, exerciseId: ids.exercises.Squat! };
  return { storage, logbook, ids, subject };
}

/** Newest first. */
const weekly = (weeks: number, exercise = 'Squat', endedDaysAgo = 0) =>
  Array.from({ length: weeks }, (_, week) =>
    planned(endedDaysAgo + week * 7, STRAIGHT, undefined, exercise),
  );

it('opens on the exercise that was trained last', () => {
  const { logbook, subject } = phoneWith([planned(1, STRAIGHT), ...weekly(1, 'Bench', 2)]);
  const { exercises, shown } = readTrained(logbook, { athleteId: subject.athleteId });
  expect([exercises.map(({ name }) => name), shown?.name]).toEqual([['Bench', 'Squat'], 'Squat']);
});

describe('the profile', () => {
  it('lists sessions back to the chosen one, and says that there are older ones', () => {
    const singles = [1, 2, 3, 4].map((days) => planned(days, [[60, 0.7]]));
    const { logbook, subject } = phoneWith([...singles, ...weekly(2, 'Squat', 5)]);
    const { sessions, hasOlder } = readProfile(logbook, subject);
    expect(sessions.map(({ on }) => on)).toEqual([false, false, false, false, true]);
    expect(hasOlder).toBe(true);
  });

  it('doubts an estimate below a load lifted long ago', () => {
    const { logbook, subject } = phoneWith([planned(0, STRAIGHT), planned(700, [[100, 0.3]])]);
    expect(readProfile(logbook, subject).estimate).toMatchObject({ doubts: ['belowLifted'] });
  });
});

describe('advice', () => {
  const readinessAfter = (profile: ReturnType<typeof planned>) => {
    const { logbook, subject, ids } = phoneWith([planned(0, [[60, 0.6]]), profile]);
    return readAdvice(logbook, subject, ids.sessions[0]!.id, null)?.readiness;
  };

  it('uses a profile of the last twelve weeks, and none that is older', () => {
    expect(readinessAfter(planned(80, STRAIGHT))).toMatchObject({ level: 'slower' });
    expect(readinessAfter(planned(90, STRAIGHT))).toBe('fewLoads');
  });

  it('does not compare today with an earlier session of today', () => {
    const startedAt = new Date(2026, 5, 30, 0, 30).toISOString();
    expect(readinessAfter({ ...planned(0, STRAIGHT), startedAt })).toBe('firstDay');
  });
});

describe('records of a long history', () => {
  it('follow a correction and a deletion, also after another exercise was read', () => {
    const { logbook, subject, ids } = phoneWith([...weekly(20), ...weekly(20, 'Bench', 300)]);
    const heaviestKg = () => heaviestOf(readBests(logbook, subject))?.loadKg;
    expect(heaviestKg()).toBe(80);
    readBests(logbook, { ...subject, exerciseId: ids.exercises.Bench! });

    logbook.sets.correct(ids.sessions[15]!.sets[2]!.id, { loadKg: 90 });
    expect(heaviestKg()).toBe(90);
    logbook.sessions.remove(ids.sessions[15]!.id);
    expect(heaviestKg()).toBe(80);
  });

  it('follow a change of headline velocity', () => {
    const { logbook, subject } = phoneWith(weekly(20));
    expect(readBests(logbook, subject)).toEqual(readBests(logbook, subject));
    logbook.exercises.update(subject.exerciseId, { headline: 'peak' });
    expect(heaviestOf(readBests(logbook, subject))?.velocityMs).toBeCloseTo(0.8);
  });

  it('take no more reads after three years than after half a year', () => {
    const keysRead = (weeks: number) => {
      const { storage, logbook, subject, ids } = phoneWith(weekly(weeks));
      readBests(logbook, subject);
      const relaunched = createMemoryLogbook({ storage });
      storage.takeCounts();
      readProfile(relaunched, subject);
      readProgress(relaunched, subject);
      readContenders(relaunched, subject.exerciseId);
      readNewRecord(relaunched, subject, relaunched.sessions.get(ids.sessions[0]!.id)!.sets[0]!);
      return storage.takeCounts().keysRead;
    };
    expect(keysRead(156)).toBe(keysRead(26));
  });
});

it('ranks by the latest sound estimate, without archived athletes or those long gone', () => {
  const { logbook, subject } = phoneWith(
    [
      planned(0, pair([20, 30, 40], [1.4, 1.35, 1.3])),
      planned(50, STRAIGHT),
      planned(3, STRAIGHT, 'Test Leaver'),
      planned(4, [[60, 0.7]], 'Test Beginner'),
      planned(200, STRAIGHT, 'Test Veteran'),
    ],
    [{ name: 'Test Leaver', archived: true }],
  );
  expect(readContenders(logbook, subject.exerciseId)).toMatchObject({
    hasOlder: true,
    contenders: [
      { athlete: { name: 'Test Athlete' }, result: { value: expect.closeTo(96) } },
      { athlete: { name: 'Test Beginner' }, result: null },
    ],
  });
  expect(readContenders(logbook, subject.exerciseId, 52).contenders).toHaveLength(3);
});
