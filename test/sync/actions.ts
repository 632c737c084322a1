import assert from 'node:assert/strict';
import type { Draw } from '../../dev/lifts';
import { contentsOf } from './consistency';
import type { Ledger } from './ledger';
import { newRep, newSession, newSet, traceOf } from './lifts';
import type { Phone } from './phone';
import type { SessionFacts } from '@/data/api';
import type { SetFacts } from '@/domain/deriveSet';

/**
 * What a coach can do on one phone. `attempt` may kill the app part of the way through, so each
 * action looks afterwards at what became of it before it tells the ledger.
 */
export function actionsOn(
  phone: Phone,
  ledger: Ledger,
  draw: Draw,
  attempt: (work: () => void) => void,
) {
  const pick = <T>(items: readonly T[]): T | undefined => items[Math.floor(draw(0, items.length))];
  const number = () => Math.floor(draw(20, 200));
  const before = phone.logbook;
  const seen = contentsOf(before);
  const [athlete, exercise, set] = [pick(seen.athletes), pick(seen.exercises), pick(seen.sets)];
  const session = seen.sessions.find(({ id }) => id === set?.sessionId);
  const reps = seen.reps.filter(({ setId }) => setId === set?.id);
  const rep = pick(reps);

  function noteEdit<T extends { id: string; updatedAt: string }>(
    was: T,
    now: T,
    field: keyof T & string,
  ) {
    if (now.updatedAt !== was.updatedAt) ledger.edited(now, field);
  }

  function lift(into: SessionFacts, open?: SetFacts) {
    const { saveReps } = before.recording;
    const facts = open ?? newSet(phone, into, number());
    ledger.openSets.add(facts.id);
    const lifted = Array.from({ length: open ? 1 : 2 }, () => newRep(phone, facts, number() / 128));
    attempt(() => {
      saveReps(into, facts, lifted, new Map(lifted.map(({ id }) => [id, traceOf(id)])));
      if (draw() < 0.7) before.recording.endSet(facts.id, phone.time());
      if (draw() < 0.4) before.recording.finishSession(into.id, phone.time());
    });
    for (const { id } of lifted)
      if (phone.logbook.reps.get(id)) ledger.recorded(id, into.athleteId);
  }

  /** Returns the repetitions that went, including any that sync had not yet made visible. */
  function remove(work: () => void, isTarget: (setId: string, session: SessionFacts) => boolean) {
    const held = [...ledger.reps].flatMap((id) => before.reps.get(id) ?? []);
    const places = new Map(
      held.map(({ id, setId }) => [id, before.sets.get(setId)?.set.sessionId]),
    );
    attempt(work);
    const gone = held.filter(({ id }) => !phone.logbook.reps.get(id));
    for (const { id, setId } of gone) {
      const home = seen.sessions.find((one) => one.id === places.get(id));
      assert.ok(!home || isTarget(setId, home), `A delete also took ${id}.`);
      ledger.removed(id, places.get(id));
      [setId, places.get(id)!].forEach((parent) => ledger.contest(parent));
    }
    return gone.map(({ id }) => id);
  }

  return {
    addAthlete() {
      let id = '';
      const draft = { name: `Sample ${number()}`, bodyMassKg: number(), birthYear: null };
      attempt(() => ({ id } = before.athletes.add({ ...draft, notes: '', groups: [] })));
      if (phone.logbook.athletes.get(id)) ledger.athletes.add(id);
    },
    addExercise() {
      const draft = { name: `Lift ${number()}`, mvtMs: 0.3, includeBodyMass: draw() < 0.5 };
      attempt(() => before.exercises.add({ ...draft, headline: 'propulsive' }));
    },
    startSession() {
      if (!athlete || !exercise) return;
      const lossLimitPct = pick([10, 40])!;
      lift(newSession(phone, { athleteId: athlete.id, exerciseId: exercise.id, lossLimitPct }));
    },
    liftMore() {
      const into = pick(before.sessions.unfinished());
      if (!into) return;
      assert.ok(into.id.includes(phone.name), 'A phone offers to resume another phone’s session.');
      const isOpen = ({ id, sessionId, endedAt }: SetFacts) =>
        sessionId === into.id && !endedAt && ledger.openSets.has(id);
      lift(into, seen.sets.find(isOpen));
    },
    rename() {
      if (!athlete) return;
      attempt(() => before.athletes.update(athlete.id, { name: `Sample ${number()}` }));
      noteEdit(athlete, { ...athlete, ...phone.logbook.athletes.get(athlete.id) }, 'name');
    },
    writeNotes() {
      if (!session) return;
      attempt(() => before.sessions.saveNotes(session.id, `Note ${number()}`));
      noteEdit(session, phone.logbook.sessions.get(session.id)!.session, 'notes');
    },
    correctLoad() {
      if (!set) return;
      attempt(() => before.sets.correct(set.id, { loadKg: number() }));
      noteEdit(set, phone.logbook.sets.get(set.id)!.set, 'loadKg');
    },
    choose() {
      if (!rep) return;
      attempt(() => before.reps.choose(rep.id, rep.discarded ? 'keep' : 'discard'));
      noteEdit(rep, phone.logbook.reps.get(rep.id)!, 'userChoice');
    },
    split() {
      if (!set || reps.length < 2) return;
      const { id } = reps.at(-1)!;
      attempt(() => before.sets.split(set.id, id));
      const { setId } = phone.logbook.reps.get(id)!;
      if (setId !== set.id) ledger.split(id, setId);
    },
    move() {
      if (!set || !session || !athlete || !exercise) return;
      if (!set.endedAt && session.state === 'active') return;
      attempt(() => before.sets.move(set.id, { athleteId: athlete.id, exerciseId: exercise.id }));
      const now = phone.logbook.sets.get(set.id)!.set;
      if (now.sessionId === session.id) return;
      noteEdit(set, now, 'loadKg');
      ledger.openSets.delete(set.id);
      [session.id, now.sessionId].forEach((id) => ledger.contest(id));
      ledger.moved(now, reps, athlete.id);
    },
    removeSet() {
      if (set)
        remove(
          () => before.sets.remove(set.id),
          (setId) => setId === set.id,
        );
    },
    removeSession() {
      if (session)
        remove(
          () => before.sessions.remove(session.id),
          (_, { id }) => id === session.id,
        );
    },
    removeAthlete() {
      if (!athlete) return;
      const gone = remove(
        () => before.athletes.remove(athlete.id),
        (_, home) => home.athleteId === athlete.id,
      );
      if (!phone.logbook.athletes.get(athlete.id)) ledger.removedAthlete(athlete.id, gone);
    },
    removeExercise() {
      if (exercise)
        remove(
          () => before.exercises.remove(exercise.id),
          () => false,
        );
    },
    switchRaw: () =>
      attempt(() => before.settings.update({ syncRaw: !before.settings.get().syncRaw })),
  };
}
