import { createMemoryCloud } from '../../dev/cloud/memoryCloud';
import { seedLogbook, type SeedPlan } from '../../dev/storage/seed';
import { assertConsistent, assertSame } from './consistency';
import { DAY_MS, Phone } from './phone';

const PLAN = {
  athletes: [
    { name: 'Sample A', bodyMassKg: 80 },
    { name: 'Sample B', bodyMassKg: 60 },
  ],
  exercises: [{ name: 'Pull-up', includeBodyMass: true }, { name: 'Bench' }],
  sessions: [
    {
      athlete: 'Sample A',
      exercise: 'Pull-up',
      startedAt: '2026-01-20T10:00:00Z',
      sets: [
        { loadKg: 20, mpvs: [1, 0.9, 0.75] },
        { loadKg: 30, mpvs: [0.8, 0.7] },
      ],
    },
  ],
} satisfies SeedPlan;

/** A phone with the plan's one session, and the ids of its parts. */
export function trainedPhone(more: Partial<SeedPlan> = {}) {
  const cloud = createMemoryCloud();
  const phone = new Phone('p', cloud);
  const { athletes, exercises, sessions } = seedLogbook(phone.logbook, { ...PLAN, ...more });
  return {
    cloud,
    phone,
    logbook: phone.logbook,
    a: athletes['Sample A'],
    b: athletes['Sample B'],
    pullUp: exercises['Pull-up'],
    bench: exercises.Bench,
    session: sessions[0].id,
    set: sessions[0].sets[0].id,
    otherSet: sessions[0].sets[1]?.id,
    reps: sessions[0].sets[0].reps,
  };
}

export function addSession(
  phone: Phone,
  startedAt: string,
  athlete = 'Sample A',
  exercise = 'Pull-up',
) {
  const sets = [{ loadKg: 50, mpvs: [0.6, 0.5] }];
  return seedLogbook(phone.logbook, { sessions: [{ athlete, exercise, startedAt, sets }] })
    .sessions[0];
}

/** Every key and text on the phone. */
export const storedText = ({ storage }: Phone) =>
  [...storage.files.values()].flatMap((file) => [...file].flat()).join('\n');

/** How a second phone's clock stands, and which of the two syncs first. */
export const MEETINGS = [DAY_MS, -DAY_MS].flatMap((skewMs) =>
  [true, false].map((otherFirst) => ({ skewMs, otherFirst })),
);

/** That phone and another, in step. `meet` syncs them, checks that they agree, and returns what they show. */
export async function twoPhones(
  more: Partial<SeedPlan> = {},
  { skewMs = 0, otherFirst = false } = {},
) {
  const trained = trainedPhone(more);
  const [phone, other] = [trained.phone, new Phone('q', trained.cloud, skewMs)];
  await phone.sync();
  await other.sync();

  async function meet() {
    for (const next of otherFirst ? [other, phone, other] : [phone, other, phone])
      await next.sync();
    const contents = assertConsistent(phone.logbook);
    assertSame(assertConsistent(other.logbook), contents);
    return contents;
  }
  return { ...trained, other, meet };
}
