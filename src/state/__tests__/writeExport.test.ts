import { readFileSync } from 'node:fs';
import { createMemoryLogbook } from '../../../dev/storage/memoryLogbook';
import { seedLogbook, type SeedPlan } from '../../../dev/storage/seed';
import { Cancelled } from '../pace';
import { exporterFor } from './exporting';

const sessionOf = (athlete: string, startedAt: string, repCount = 2) => ({
  athlete,
  exercise: 'Squat',
  startedAt: new Date(startedAt).toISOString(),
  sets: [{ loadKg: 60, mpvs: Array<number>(repCount).fill(0.8) }],
});
const ONE = sessionOf('Test Athlete', '2026-03-14T10:00');
const MANY = [1, 2, 3, 4, 5].map((day) => sessionOf('Test Athlete', `2026-03-0${day}T10:00`, 60));

function setUp(plan: SeedPlan) {
  const logbook = createMemoryLogbook();
  return { logbook, seeded: seedLogbook(logbook, plan), ...exporterFor(logbook) };
}

test('a date range takes in the whole of its first and last day, oldest first', async () => {
  const times = ['2026-02-27T23:59', '2026-02-28T00:00', '2026-03-29T23:59', '2026-03-30T00:00'];
  const { run } = setUp({ sessions: times.map((time) => sessionOf('Test Athlete', time, 1)) });
  const { rows, file } = await run({
    scope: { days: { first: new Date(2026, 1, 28), last: new Date(2026, 2, 29) } },
  });
  expect(rows.map((row) => row.date)).toEqual(['2026-02-28', '2026-03-29']);
  expect(file?.name).toBe('tautline_test-athlete_2026-02-28_to_2026-03-29_repetitions.csv');
});

test('one athlete’s export holds nobody else', async () => {
  const { run, seeded } = setUp({ sessions: [ONE, sessionOf('Test Other', '2026-03-14T11:00')] });
  const { rows } = await run({
    scope: { athleteId: seeded.athletes['Test Other'], days: { first: null, last: null } },
  });
  expect(rows.map((row) => row.athlete)).toEqual(['Test Other', 'Test Other']);
  expect((await run()).file?.name).toBe('tautline_2-athletes_2026-03-14_repetitions.csv');
});

test('chosen sessions come once each and in time order, without any that are gone', async () => {
  const { run, seeded } = setUp({
    sessions: [
      sessionOf('Test A', '2026-01-01T10:00', 1),
      sessionOf('Test B', '2026-02-01T10:00', 1),
    ],
  });
  const [early, late] = seeded.sessions.map(({ id }) => id);
  const { rows } = await run({ scope: { sessionIds: [late, 'unknown', early, late] } });
  expect(rows.map((row) => row.session_id)).toEqual([early, late]);
});

test('the file tells Excel that it is UTF-8, quotes commas and keeps a formula as text', async () => {
  const { run } = setUp({
    sessions: [{ ...ONE, athlete: 'Tést, Áthlete', exercise: '=1+1', notes: '=A1\n+2' }],
  });
  const { text, rows } = await run();
  expect(text).toMatch(/^\uFEFFathlete,exercise,/);
  expect(text).toContain(`\r\n"Tést, Áthlete","'=1+1",2026-03-14,`);
  expect(rows[0].session_notes).toBe("'=A1\n+2");
});

test('a corrected load, the body mass and a gap all reach the file', async () => {
  const { run, seeded, logbook } = setUp({
    exercises: [{ name: 'Squat', includeBodyMass: true }],
    sessions: [ONE],
  });
  const { set, reps } = logbook.sets.get(seeded.sessions[0].sets[0].id)!;
  logbook.recording.saveReps(
    logbook.sessions.get(set.sessionId)!.session,
    set,
    [{ ...reps[1], hasGap: true, lowering: null }],
    new Map(),
  );
  logbook.sets.correct(set.id, { loadKg: 72.5 });
  const { rows } = await run();
  expect(rows[0]).toMatchObject({
    load_kg: '72.5',
    body_mass_kg: '80',
    moving_mass_kg: '152.5',
    has_gap: '0',
    sample_rate_Hz: '100',
    method_version: String(set.methodVersion),
  });
  expect(rows[1]).toMatchObject({ has_gap: '1', lowering_duration_s: '' });
});

test('a long export is written in pieces, and every row arrives once', async () => {
  const { pieces, rows, rowCount } = await setUp({ sessions: MANY }).run();
  expect(pieces.length).toBeGreaterThan(3);
  expect([rowCount, rows.length, new Set(rows.map((row) => row.repetition_id)).size]).toEqual([
    300, 300, 300,
  ]);
});

test('a failed write gives its reason and leaves no half file', async () => {
  const { run, beforeWrite, disk } = setUp({ sessions: MANY });
  beforeWrite.mockImplementation((written) => {
    if (written === 2) throw new Error('No space left');
  });
  await expect(run()).rejects.toThrow('No space left');
  expect(disk.size).toBe(0);
});

test('cancelling stops the writing and leaves no half file', async () => {
  const { run, beforeWrite, disk } = setUp({ sessions: MANY });
  const control = new AbortController();
  beforeWrite.mockImplementation((written) => written === 1 && control.abort());
  await expect(run({}, control.signal)).rejects.toThrow(Cancelled);
  expect(beforeWrite).toHaveBeenCalledTimes(2);
  expect(disk.size).toBe(0);
});

test('cancelling does not wait for a cloud that never answers', async () => {
  const { run, fetchTraces, disk } = setUp({ sessions: [ONE] });
  const control = new AbortController();
  fetchTraces.mockImplementation(() => new Promise(() => setTimeout(() => control.abort())));
  await expect(run({ level: 'samples' }, control.signal)).rejects.toThrow(Cancelled);
  expect(disk.size).toBe(0);
});

test('a raw export fetches only the samples that are not on the phone, and counts the rest', async () => {
  const { logbook, seeded } = setUp({
    traces: true,
    sessions: [sessionOf('Test Athlete', '2026-03-14T10:00', 3)],
  });
  const [here, inCloud, nowhere] = seeded.sessions[0].sets[0].reps;
  const onPhone = new Set([here]);
  const samplesPlace = (id: string) => (onPhone.has(id) ? 'phone' : 'cloud');
  const trace = (id: string) => (onPhone.has(id) ? logbook.reps.trace(id) : null);
  const { run, fetchTraces } = exporterFor({
    ...logbook,
    reps: { ...logbook.reps, trace },
    sync: { ...logbook.sync, samplesPlace },
  });
  fetchTraces.mockImplementation(async () => onPhone.add(inCloud) && 'done');

  const { rows, rowCount, withoutSamples } = await run({ level: 'samples' });
  expect(fetchTraces.mock.calls).toEqual([[[inCloud, nowhere]]]);
  expect([...new Set(rows.map((row) => row.repetition_id))]).toEqual([here, inCloud]);
  expect([rowCount, withoutSamples]).toEqual([rows.length, 1]);
});

test('a cloud that is out of reach is asked once, and no empty file is kept', async () => {
  const { run, fetchTraces, disk } = setUp({ sessions: MANY });
  fetchTraces.mockResolvedValue('unreachable');
  expect(await run({ level: 'samples' })).toMatchObject({
    file: null,
    withoutSamples: 300,
    cloud: 'unreachable',
  });
  expect(fetchTraces).toHaveBeenCalledTimes(1);
  expect(disk.size).toBe(0);
});

test('the manual describes every column, and no other', async () => {
  const { run } = setUp({ traces: true, sessions: [ONE] });
  const written = [...(await run()).headers!, ...(await run({ level: 'samples' })).headers!];
  const described = [...readFileSync('docs/csv.md', 'utf8').matchAll(/^\| `(\w+)`/gm)].map(
    ([, header]) => header,
  );
  expect(new Set(described)).toEqual(new Set(written));
});
