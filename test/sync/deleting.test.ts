import { seedLogbook } from '../../dev/storage/seed';
import { addSession, MEETINGS, storedText, twoPhones } from './trainedPhone';

const idsOf = (records: { id: string }[]) => records.map(({ id }) => id);

test('a delete leaves bare markers in the cloud, and nothing on either phone', async () => {
  const { cloud, phone, logbook, other, meet, a, reps } = await twoPhones({ traces: true });
  logbook.settings.update({ syncRaw: true });
  await meet();
  expect(cloud.chunks.size).toBe(5);
  other.logbook.athletes.remove(a);
  expect((await meet()).sessions).toEqual([]);

  const left = (['sessions', 'sets', 'reps'] as const).flatMap(cloud.documents);
  expect(left.map((marker) => [marker.deleted, Object.keys(marker).length])).toEqual(
    Array(8).fill([true, 7]),
  );
  expect(JSON.stringify(cloud.documents('athletes'))).not.toContain('Sample A');
  expect(cloud.chunks.size).toBe(0);
  for (const text of ['Sample A', a, ...reps]) {
    expect((storedText(phone) + storedText(other)).replace(/cursor.*\n.*/g, '')).not.toContain(
      text,
    );
  }
});

test.each([0, 1, 3, 5, 6, 8])(
  'a delete after %i calls of a run covers just what the phone then held',
  async (calls) => {
    const { phone, logbook, other, meet, a, b } = await twoPhones();
    const later = addSession(other, '2026-01-25T10:00:00Z');
    await other.sync();
    logbook.athletes.update(b, { notes: 'Something to send' });
    for (let call = 0; call < calls; call++) await phone.step();
    const seen = logbook.sessions.get(later.id) !== null;
    logbook.athletes.remove(a);
    do {
      await phone.step();
      await other.sync();
    } while (phone.isSyncing);
    const { athletes, sessions } = await meet();
    expect([idsOf(athletes), idsOf(sessions)]).toEqual(seen ? [[b], []] : [[a, b], [later.id]]);
  },
);

describe.each(MEETINGS)(
  'the other clock is $skewMs ms out, and it syncs first: $otherFirst',
  (meeting) => {
    test('edits on a phone that was offline bring no deleted session back', async () => {
      const { logbook, other, meet, a, session, set, reps } = await twoPhones({}, meeting);
      logbook.athletes.remove(a);
      other.logbook.sessions.saveNotes(session, 'Late note');
      other.logbook.sets.correct(set, { loadKg: 25 });
      other.logbook.reps.choose(reps[0], 'discard');
      other.logbook.sets.split(set, reps[1]);
      expect(await meet()).toMatchObject({ athletes: [{ name: 'Sample B' }], sessions: [] });
    });

    test('a session that the delete had not seen survives, with its athlete and nothing else', async () => {
      const { logbook, other, meet, a } = await twoPhones({}, meeting);
      const unseen = addSession(other, '2025-06-01T10:00:00Z');
      logbook.athletes.remove(a);
      const { athletes, sessions, reps } = await meet();
      expect(athletes[0]).toMatchObject({ id: a, name: 'Sample A', bodyMassKg: 80 });
      expect([idsOf(sessions), idsOf(reps)]).toEqual([[unseen.id], unseen.sets[0].reps]);
    });

    test('an unseen session brings a deleted exercise back as retired', async () => {
      const { logbook, other, meet, bench } = await twoPhones({}, meeting);
      addSession(other, '2026-01-25T10:00:00Z', 'Sample B', 'Bench');
      logbook.exercises.remove(bench);
      expect((await meet()).sessions).toHaveLength(2);
      expect(logbook.exercises.get(bench)).toMatchObject({ name: 'Bench', retired: true });
    });

    test('a set moved to another athlete is out of the reach of the first one’s delete', async () => {
      const { logbook, other, meet, a, b, pullUp, set, reps } = await twoPhones({}, meeting);
      other.logbook.sets.move(set, { athleteId: b, exerciseId: pullUp });
      logbook.athletes.remove(a);
      const contents = await meet();
      expect([idsOf(contents.athletes), idsOf(contents.reps)]).toEqual([[b], reps]);
    });

    test.each([false, true])(
      'a repetition lifted after its athlete’s delete is kept (heard of: %s)',
      async (heard) => {
        const { logbook, other, meet, b } = await twoPhones({}, meeting);
        const sets = [{ loadKg: 40, mpvs: [1] }];
        const plan = {
          sessions: [{ athlete: 'Sample B', exercise: 'Bench', unfinished: true, sets }],
        };
        const [begun] = seedLogbook(other.logbook, plan).sessions;
        await meet();
        const { session } = other.logbook.sessions.get(begun.id)!;
        const { set, reps } = other.logbook.sets.get(begun.sets[0].id)!;

        logbook.athletes.remove(b);
        if (heard) await meet();
        const id = other.logbook.recording.newId(session.startedAt);
        other.logbook.recording.saveReps(session, set, [...reps, { ...reps[0], id }], new Map());
        await meet();
        expect(idsOf(logbook.sets.get(set.id)!.reps)).toEqual([id]);
        expect(logbook.sessions.get(session.id)!.sets).toHaveLength(1);
        expect(logbook.athletes.get(b)!.name).toBe('Sample B');
        expect(idsOf(other.logbook.sessions.unfinished())).toEqual([session.id]);
      },
    );
  },
);
