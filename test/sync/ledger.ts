import assert from 'node:assert/strict';
import type { Contents } from './consistency';
import type { LiftSet } from '@/domain/records';

/** What the people did, and from that alone, what the phones must end up with. */
export class Ledger {
  readonly athletes = new Set<string>();
  readonly reps = new Set<string>();
  /** Sets that their recorder may still add to. */
  readonly openSets = new Set<string>();
  /** For each deleted record, the sessions that a deleted repetition was seen in. */
  readonly deleted = new Map<string, (string | undefined)[]>();
  /** Each set and repetition's moves, as the set stood after each. */
  private readonly moves = new Map<string, LiftSet[]>();
  /** The repetition of each set that a split made. Its delete is also that set's. */
  private readonly splitOff = new Map<string, string>();
  /** Records whose fate the rules leave to the order of events. */
  private readonly contested = new Set<string>();
  private readonly edits = new Map<
    string,
    { updatedAt: string; field: string; value: unknown }[]
  >();
  /** Each repetition that was ever put under an athlete, until a delete of that athlete covers it. */
  private readonly unseenUnder = new Map<string, string[]>();

  recorded(repId: string, athleteId: string) {
    this.reps.add(repId);
    append(this.unseenUnder, athleteId, repId);
  }

  moved(set: LiftSet, reps: { id: string }[], athleteId: string) {
    for (const { id } of [set, ...reps]) append(this.moves, id, set);
    this.contest(athleteId);
  }

  split(repId: string, setId: string) {
    this.splitOff.set(setId, repId);
    this.contest(repId);
  }

  edited<T extends { id: string; updatedAt: string }>(record: T, field: keyof T & string) {
    append(this.edits, record.id, { updatedAt: record.updatedAt, field, value: record[field] });
  }

  removed(id: string, seenIn?: string) {
    append(this.deleted, id, seenIn);
  }

  removedAthlete(id: string, covered: string[]) {
    this.removed(id);
    // A second delete may race with the return that the first one led to.
    if (this.deleted.get(id)!.length > 1) return;
    this.unseenUnder.set(
      id,
      (this.unseenUnder.get(id) ?? []).filter((rep) => !covered.includes(rep)),
    );
  }

  contest(id: string) {
    this.contested.add(id);
  }

  check({ athletes, sessions, sets, reps }: Contents) {
    const present = new Set([...athletes, ...reps].map(({ id }) => id));
    const expectPresent = (id: string, expected: boolean) =>
      assert.equal(present.has(id), expected, `${id} was ${expected ? 'lost' : 'brought back'}.`);

    const isMovedOnce = (id: string) => this.moves.get(id)!.length === 1;
    for (const { id } of reps) assert.ok(this.reps.has(id), `Nobody recorded ${id}.`);
    for (const id of this.reps) {
      const [deletedIn, movedTo] = [this.deleted.get(id), this.moves.get(id)];
      if (!deletedIn || !movedTo) expectPresent(id, !deletedIn);
      else if ([id, movedTo[0]!.id].every(isMovedOnce) && !this.contested.has(id)) {
        expectPresent(id, !deletedIn.includes(movedTo[0]!.sessionId));
      }
    }
    for (const id of this.athletes) {
      if (!this.deleted.has(id)) expectPresent(id, true);
      else if (!this.contested.has(id) && !this.edits.has(id) && !this.unseenUnder.get(id)?.length)
        expectPresent(id, false);
    }

    for (const record of [...athletes, ...sessions, ...sets, ...reps]) {
      const edits = this.edits.get(record.id);
      if (
        !edits ||
        this.deleted.has(this.splitOff.get(record.id) ?? record.id) ||
        this.contested.has(record.id)
      )
        continue;
      const latest = edits.filter((edit) =>
        edits.every((other) => other.updatedAt <= edit.updatedAt),
      );
      assert.ok(
        latest.some(({ field, value }) => record[field as keyof typeof record] === value),
        `${JSON.stringify(record)} has lost the latest of ${JSON.stringify(edits)}.`,
      );
    }
  }
}

function append<T>(lists: Map<string, T[]>, key: string, item: T) {
  lists.set(key, [...(lists.get(key) ?? []), item]);
}
