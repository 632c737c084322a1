import assert from 'node:assert/strict';
import { seeded } from '../../dev/lifts';
import { actionsOn } from './actions';
import { assertConsistent, assertSame, type Contents } from './consistency';
import { Ledger } from './ledger';
import { traceOf } from './lifts';
import { atOnce, DAY_MS, Phone } from './phone';
import { PARENTS_FIRST } from '@/data/store/kinds';
import type { Cloud, CloudDocument } from '@/ports/cloud';

type Action = keyof ReturnType<typeof actionsOn>;

const OPENING: Action[] = ['addAthlete', 'addAthlete', 'addExercise', 'startSession', 'liftMore'];
const ODDS: Record<Action, number> = {
  addAthlete: 1,
  addExercise: 1,
  startSession: 3,
  liftMore: 5,
  switchRaw: 1,
  rename: 1,
  writeNotes: 2,
  correctLoad: 3,
  choose: 3,
  split: 2,
  move: 4,
  removeSet: 2,
  removeSession: 1,
  removeAthlete: 1,
  removeExercise: 1,
};
const ACTIONS = Object.entries(ODDS).flatMap(([name, odds]) =>
  Array<Action>(odds).fill(name as Action),
);
/** A run that pauses here has its first commit on the way. */
const CALLS_TO_PULL = 5;
const MARKER_FIELDS = ['deleted', 'format', 'id', 'moves', 'revision', 'sampleBytes', 'updatedAt'];

/** The cloud holds what the phones show and bare markers. Returns the markers' ids. */
async function checkCloud(cloud: Cloud, contents: Contents) {
  const marked: string[] = [];
  for (const kind of PARENTS_FIRST) {
    const { documents } = await cloud.changes(kind, null, 1000);
    const stored = documents.map(({ data }) => data as CloudDocument);
    const idsOf = (records: { id: string }[]) => records.map(({ id }) => id).sort();
    assertSame(idsOf(stored.filter(({ deleted }) => !deleted)), idsOf(contents[kind]));
    for (const marker of stored.filter(({ deleted }) => deleted)) {
      assertSame(Object.keys(marker).sort(), MARKER_FIELDS);
      if (kind === 'reps') assert.equal(await cloud.chunk(`${marker.id}_0`), null);
      marked.push(marker.id);
    }
  }
  return marked;
}

async function checkEnding(phones: Phone[], cloud: Cloud, ledger: Ledger) {
  for (const phone of phones) {
    while (phone.isSyncing) await phone.step();
    phone.logbook.settings.update({ syncRaw: true });
  }
  // To send, to answer what the others sent, and to hear the answers.
  for (let round = 0; round < 3; round++) {
    for (const phone of phones) assertSame(await phone.sync(), { refused: 0, unreadable: 0 });
  }
  const newcomer = new Phone('z', cloud);
  await newcomer.sync();
  const contents = assertConsistent(newcomer.logbook);
  ledger.check(contents);

  const marked = await checkCloud(cloud, contents);
  for (const { logbook, storage, faults } of phones) {
    assertSame(assertConsistent(logbook), contents);
    assertSame([logbook.sync.pendingCount(), faults.map(String)], [0, []]);
    const keys = [...storage.files.values()].flatMap((file) => [...file.keys()]).join();
    assertSame(
      marked.filter((id) => keys.includes(id)),
      [],
    );
  }

  const kept = contents.reps.map(({ id }) => id).filter((id) => !ledger.deleted.has(id));
  await newcomer.logbook.sync.fetchSamples(cloud, kept, atOnce);
  for (const id of kept) assertSame(newcomer.logbook.reps.trace(id), traceOf(id));
}

/**
 * Three phones with clocks a day apart record, edit and delete, while their syncs interleave call
 * by call, fail, lose answers and are killed. Throws unless all ends well. `cloud` starts empty.
 */
export async function simulate(
  seed: number,
  { cloud, steps = 24 }: { cloud: Cloud; steps?: number },
) {
  const draw = seeded(seed);
  const below = (limit: number) => Math.floor(draw(0, limit));
  const phones = ['p', 'q', 'r'].map((name, at) => new Phone(name, cloud, (at - 1) * DAY_MS));
  const ledger = new Ledger();
  const story: string[] = [];

  function act(phone: Phone, action: Action, killed = false) {
    actionsOn(phone, ledger, draw, (work) => {
      if (killed) phone.storage.dieAfter(below(8));
      work();
      phone.idle();
      if (killed) phone.relaunch();
      phone.idle();
    })[action]();
  }

  async function syncAWhile(phone: Phone, killed: boolean) {
    if (killed) phone.storage.dieAfter(below(30));
    let calls = [60, CALLS_TO_PULL, 1 + below(9)][below(3)]!;
    do {
      const chance = draw();
      await phone.step(chance < 0.02 ? 'outage' : chance < 0.06 ? 'lostAnswer' : 'answered');
    } while (--calls > 0 && phone.isSyncing);
    if (phone.isSyncing && draw() < 0.3) await phone.step('cutShort');
    if (killed) phone.relaunch();
  }

  try {
    const first = phones[below(3)]!;
    for (const action of OPENING) act(first, action);
    for (const phone of new Set([first, ...phones])) await phone.sync();

    for (let step = 0, phone = first; step < steps; step++) {
      if (draw() < 0.6) phone = phones[below(3)]!;
      const killed = draw() < 0.1;
      const action = draw() < 0.5 ? ACTIONS[below(ACTIONS.length)] : undefined;
      story.push(`${phone.name} ${action ?? 'sync'}${killed ? ' (killed)' : ''}`);
      if (action) act(phone, action, killed);
      else await syncAWhile(phone, killed);
    }
    await checkEnding(phones, cloud, ledger);
  } catch (cause) {
    throw new Error(`Seed ${seed}: ${String(cause)}\nAfter: ${story.join(', ')}`, { cause });
  }
}
