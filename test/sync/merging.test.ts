import { seedLogbook } from '../../dev/storage/seed';
import { MEETINGS, twoPhones } from './trainedPhone';

describe.each(MEETINGS)(
  'the other clock is $skewMs ms out, and it syncs first: $otherFirst',
  (meeting) => {
    test('a load corrected on one phone and a discard on another give the right figures everywhere', async () => {
      const { cloud, logbook, other, meet, set, reps } = await twoPhones({}, meeting);
      logbook.sets.correct(set, { loadKg: 70 });
      other.logbook.reps.choose(reps[0], 'discard');
      const { sets, reps: merged } = await meet();
      expect(sets[0]).toMatchObject({
        loadKg: 70,
        repCount: 2,
        bestMpvMs: 0.9,
        stoppedByLimit: false,
      });
      expect(merged[0]).toMatchObject({ discarded: true, meanForceN: 150 * 9.81 });
      expect(cloud.documents('sets').find(({ id }) => id === set)).toMatchObject(sets[0]);
      expect(cloud.documents('reps').find(({ id }) => id === reps[0])).toMatchObject(merged[0]);
    });

    test('of two edits to one record, the later updatedAt wins', async () => {
      const { logbook, other, meet, a } = await twoPhones({}, meeting);
      logbook.athletes.update(a, { notes: 'here' });
      other.logbook.athletes.update(a, { notes: 'there' });
      expect((await meet()).athletes[0].notes).toBe(meeting.skewMs > 0 ? 'there' : 'here');
    });

    test('an edit outranks the version that it edited', async () => {
      const { logbook, other, meet, session } = await twoPhones({}, meeting);
      other.logbook.sessions.saveNotes(session, 'first');
      expect((await meet()).sessions[0].notes).toBe('first');
      logbook.sessions.saveNotes(session, 'second');
      expect((await meet()).sessions[0].notes).toBe('second');
    });

    test('a split and a discard both stand', async () => {
      const { logbook, other, meet, set, reps } = await twoPhones({}, meeting);
      logbook.sets.split(set, reps[1]);
      other.logbook.reps.choose(reps[2], 'discard');
      const { sets } = await meet();
      expect(logbook.sets.get(sets[1].id)!.reps).toMatchObject([
        { id: reps[1], discarded: false },
        { id: reps[2], discarded: true },
      ]);
    });

    test('a move takes the whole set, whatever another phone did to it', async () => {
      const { logbook, other, meet, b, pullUp, set, reps } = await twoPhones({}, meeting);
      const sessionId = logbook.sets.move(set, { athleteId: b, exerciseId: pullUp });
      other.logbook.sets.correct(set, { loadKg: 25 });
      other.logbook.reps.choose(reps[0], 'discard');
      other.logbook.sets.split(set, reps[2]);
      expect((await meet()).sets).toHaveLength(2);
      expect(logbook.sets.get(set)!.set).toMatchObject({ sessionId, bodyMassKg: 60, repCount: 2 });
    });

    test('only the recording phone resumes a session or clears it away, and notes outlive its end', async () => {
      const { logbook, other, meet } = await twoPhones({}, meeting);
      const planned = {
        athlete: 'Sample B',
        exercise: 'Bench',
        unfinished: true,
        sets: [{ loadKg: 40, mpvs: [1] }],
      };
      const [noted, emptied] = seedLogbook(logbook, { sessions: [planned, planned] }).sessions;
      await meet();
      expect(other.logbook.sessions.unfinished()).toEqual([]);

      other.logbook.sessions.saveNotes(noted.id, 'Watch the knees');
      other.logbook.sets.remove(emptied.sets[0].id);
      await other.sync();
      expect(await other.cloud.find('sessions', [emptied.id])).toMatchObject([
        { data: { deleted: false } },
      ]);
      logbook.recording.finishSession(noted.id, new Date().toISOString());
      const { sessions } = await meet();
      expect(sessions.find(({ id }) => id === noted.id)).toMatchObject({
        notes: 'Watch the knees',
        state: 'finished',
      });
      expect(await other.cloud.find('sessions', [emptied.id])).toMatchObject([
        { data: { deleted: true } },
      ]);
    });
  },
);
