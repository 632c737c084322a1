import type { Athlete, SessionWithSets } from '../records';
import { blockStart, countRecentlyActive, latestSessions, totalBlock } from '../roster/activity';
import { athleteFormSchema, athleteFormValues } from '../roster/athleteForm';
import { groupsOf } from '../roster/groups';
import { markDuplicates, readRoster } from '../roster/import';
import { viewRoster } from '../roster/view';
import { toggleAll } from '../toggleAll';

const athlete = (id: string, groups: string[], archived = false) =>
  ({ id, groups, archived }) as Athlete;
const SQUAD = [
  athlete('a', ['U18', 'U9']),
  athlete('b', ['U18']),
  athlete('c', ['U18', 'Left'], true),
];

describe('groups', () => {
  test('are listed in natural order with their members', () => {
    expect(groupsOf(SQUAD.slice(0, 2))).toEqual([
      { name: 'U9', athleteIds: ['a'] },
      { name: 'U18', athleteIds: ['a', 'b'] },
    ]);
  });

  test('one tap ticks the rest of a group, and another unticks it', () => {
    expect(toggleAll(['x', 'b'], ['a', 'b'])).toEqual(['x', 'b', 'a']);
    expect(toggleAll(['x', 'b', 'a'], ['a', 'b'])).toEqual(['x']);
  });

  test('archived athletes show under their own filter alone', () => {
    expect(viewRoster(SQUAD, { group: 'U18' }).members).toEqual(SQUAD.slice(0, 2));
    expect(viewRoster(SQUAD, 'archived')).toMatchObject({
      members: [SQUAD[2]],
      groups: ['U9', 'U18'],
    });
  });

  test('a filter that nobody is left in gives way to everyone', () => {
    expect(viewRoster(SQUAD, { group: 'Left' })).toMatchObject({
      filter: 'all',
      members: SQUAD.slice(0, 2),
    });
  });
});

describe('the athlete form', () => {
  const submit = (typed: object, athlete = null) =>
    athleteFormSchema(athlete, { unit: 'lb', thisYear: 2027, knownGroups: ['U18'] }).safeParse({
      ...athleteFormValues(athlete, 'lb'),
      ...typed,
    });

  test.each([20, 80, 250])('keeps %d kg exactly when it is saved in pounds', (bodyMassKg) => {
    expect(submit({ notes: 'Edited' }, { name: 'Ann', bodyMassKg }).data.bodyMassKg).toBe(
      bodyMassKg,
    );
  });

  test('needs a name alone', () => {
    expect(submit({ name: ' Ann ' }).data).toEqual({
      name: 'Ann',
      bodyMassKg: null,
      birthYear: null,
      groups: [],
      notes: '',
    });
  });

  test('stores kilograms, and joins a typed group to the one that exists', () => {
    expect(submit({ name: 'Ann', bodyMass: '220,5', newGroup: 'u18' }).data).toMatchObject({
      bodyMassKg: expect.closeTo(100, 1),
      groups: ['U18'],
    });
  });

  test('names each field that is wrong', () => {
    const { error } = submit({ bodyMass: '30', birthYear: '2028' });
    expect(error?.issues.map(({ path }) => path[0])).toEqual(['name', 'bodyMass', 'birthYear']);
  });
});

describe('likely duplicates', () => {
  const listed = (rows: string) =>
    readRoster(`Name;Born\n${rows}`, { thisYear: 2027, ownUnit: 'kg' }).athletes;
  const EXISTING = [
    { name: 'Zoë Sample', birthYear: 1998 },
    { name: 'P1 Test', birthYear: null },
    { name: 'Ana García Test', birthYear: null },
  ];

  test.each([
    ['Zoë Sample', 'Already in Tautline'],
    ['SAMPLE, Zoe;1998', 'Like Zoë Sample, already in Tautline'],
    ['Z. Sample', 'Like Zoë Sample, already in Tautline'],
    ['Zoey Ann Sample', 'Like Zoë Sample, already in Tautline'],
    ['Zoë Sample;2004', undefined],
    ['Zara Sample', undefined],
    ['P12 Test', undefined],
    ['Ana Pérez Test', undefined],
  ])('%s is marked: %s', (row, duplicate) => {
    expect(markDuplicates(listed(row), EXISTING).map((marked) => marked.duplicate)).toEqual([
      duplicate,
    ]);
  });

  test('importing twice adds nobody twice', () => {
    const rows = listed('Ann Sample;2001\nann sample\nAnn Sample;2003\n样本\n+++');
    const first = markDuplicates(rows, []);
    expect(first[1]?.duplicate).toBe('Same name as row 2');
    const added = first.filter(({ duplicate }) => !duplicate).map(({ profile }) => profile);
    expect(added).toHaveLength(4);
    expect(markDuplicates(rows, added).filter(({ duplicate }) => !duplicate)).toEqual([]);
  });
});

describe('activity', () => {
  const local = (month: number, day: number, hour = 0) =>
    new Date(2026, month - 1, day, hour).toISOString();
  const WEDNESDAY = Date.parse(local(6, 17, 12));
  const session = (startedAt: string, ...reps: number[]) =>
    ({ session: { startedAt }, sets: reps.map((repCount) => ({ repCount })) }) as SessionWithSets;

  test('the last seven days are today and the six before', () => {
    const last = [local(6, 11), local(6, 10, 23), null].map((lastSessionAt) => ({ lastSessionAt }));
    expect(countRecentlyActive(last, WEDNESDAY)).toBe(1);
  });

  test('twelve weeks start on a Monday, and a session dated ahead counts in the last', () => {
    const start = blockStart(WEDNESDAY);
    expect(start).toBe(local(3, 30));
    const entries = [session(local(7, 1), 1), session(local(6, 14, 23), 5, 4), session(start, 3)];
    expect(totalBlock(entries, start)).toEqual({
      sessions: 3,
      sets: 4,
      reps: 13,
      repsByWeek: [3, 0, 0, 0, 0, 0, 0, 0, 0, 0, 9, 1],
    });
  });

  test('the latest sessions are taken without reading the rest', () => {
    function* endless() {
      for (;;) yield session(local(6, 1));
    }
    expect(latestSessions(endless())).toHaveLength(3);
  });
});
