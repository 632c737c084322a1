import { seeded } from '../../dev/lifts';
import { atOnce } from './phone';
import { twoPhones } from './trainedPhone';

test('samples go only while "sync raw" is on, earlier ones included, and are fetched on demand', async () => {
  const { cloud, logbook, other, meet, reps } = await twoPhones({ traces: true });
  const { sync } = other.logbook;
  expect([cloud.chunks.size, sync.samplesPlace(reps[0])]).toEqual([0, 'nowhere']);

  logbook.settings.update({ syncRaw: true });
  other.logbook.reps.choose(reps[0], 'discard');
  expect((await meet()).reps[0].discarded).toBe(true);
  expect([other.logbook.reps.trace(reps[0]), sync.samplesPlace(reps[0])]).toEqual([null, 'cloud']);
  expect(await sync.cloudOnlySamples(atOnce)).toHaveLength(5);

  await sync.fetchSamples(cloud, [reps[0]], atOnce);
  expect(other.logbook.reps.trace(reps[0])!.posUm).toEqual(logbook.reps.trace(reps[0])!.posUm);
  expect(await sync.cloudOnlySamples(atOnce)).toHaveLength(4);
  expect(sync.pendingCount()).toBe(0);
});

test('a long capture travels in chunks, and one saved while "sync raw" was off follows later', async () => {
  const { cloud, logbook, other, meet, session, set, reps } = await twoPhones();
  const draw = seeded(1);
  const tMs = Int32Array.from({ length: 50_000 }, (_, at) => at);
  const trace = { tMs, posUm: tMs.map(() => draw(0, 2000)) };
  const saveTrace = (id: string) =>
    logbook.recording.saveReps(
      logbook.sessions.get(session)!.session,
      logbook.sets.get(set)!.set,
      [],
      new Map([[id, trace]]),
    );

  logbook.settings.update({ syncRaw: true });
  await meet();
  saveTrace(reps[0]);
  await meet();
  expect(cloud.chunks.size).toBe(2);
  logbook.settings.update({ syncRaw: false });
  saveTrace(reps[1]);
  await meet();
  expect(cloud.chunks.size).toBe(2);
  logbook.settings.update({ syncRaw: true });
  await meet();

  await other.logbook.sync.fetchSamples(cloud, reps, atOnce);
  expect(other.logbook.reps.trace(reps[1])!.posUm.join()).toBe(trace.posUm.join());
});

test('samples deleted since the last pull are skipped', async () => {
  const { cloud, phone, logbook, other, meet, set, reps } = await twoPhones({ traces: true });
  logbook.settings.update({ syncRaw: true });
  await meet();
  logbook.sets.remove(set);
  await phone.sync();
  await other.logbook.sync.fetchSamples(cloud, reps, atOnce);
  expect([other.logbook.reps.trace(reps[0]), other.faults]).toEqual([null, []]);
});
