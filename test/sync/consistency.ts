import assert from 'node:assert/strict';
import type { Logbook } from '@/data/api';
import { deriveSet } from '@/domain/deriveSet';

/** Comparing text first is much quicker, and the simulation compares a great deal. */
export function assertSame(actual: unknown, expected: unknown) {
  const [a, b] = [JSON.stringify(actual), JSON.stringify(expected)];
  if (a !== b) assert.deepEqual(JSON.parse(a), JSON.parse(b));
}

/** Everything that the screens could show. */
export function contentsOf(logbook: Logbook) {
  const found = [...logbook.sessions.scan()];
  const sets = found.flatMap((entry) => entry.sets);
  return {
    athletes: logbook.athletes.list(),
    exercises: logbook.exercises.list(),
    sessions: found.map(({ session }) => session),
    sets,
    reps: sets.flatMap(({ id }) => logbook.sets.get(id)!.reps),
  };
}

export type Contents = ReturnType<typeof contentsOf>;

/** Every figure follows from its facts, and every index agrees with the records. */
export function assertConsistent(logbook: Logbook): Contents {
  const contents = contentsOf(logbook);
  const scan = (filter: object) =>
    [...logbook.sessions.scan(filter)].map(({ session }) => session.id);

  for (const session of contents.sessions) {
    logbook.sessions.get(session.id)!.sets.forEach((set, place) => {
      const stored = logbook.sets.get(set.id)!;
      assert.equal(set.index, place + 1);
      assert.ok(stored.reps.length > 0, `The set ${set.id} is empty.`);
      const derived = deriveSet(set, stored.reps, session.lossLimitPct);
      assertSame([stored.set, stored.reps], [derived.set, derived.reps]);
    });
  }
  for (const { id, lastSessionAt } of contents.athletes) {
    const theirs = contents.sessions.filter(({ athleteId }) => athleteId === id);
    assertSame(
      scan({ athleteId: id }),
      theirs.map((session) => session.id),
    );
    assert.equal(lastSessionAt, theirs[0]?.startedAt ?? null);
    assertSame(
      logbook.athletes.exerciseIds(id).sort(),
      [...new Set(theirs.map(({ exerciseId }) => exerciseId))].sort(),
    );
  }
  for (const { id } of contents.exercises) {
    const its = contents.sessions.filter(({ exerciseId }) => exerciseId === id);
    assertSame(
      scan({ exerciseId: id }),
      its.map((session) => session.id),
    );
  }
  return contents;
}
