import { createMemoryLogbook } from '../../../dev/storage/memoryLogbook';
import { seedLogbook } from '../../../dev/storage/seed';
import { lazyRows } from '../review/historyRows';
import { findRep } from '../review/repInSession';
import { totalsOf } from '@/domain/sessionTotals';
import { meanVelocity, repTitle, reviewReps, splitPoints } from '@/domain/setReview';

const WHO = { athlete: 'Test Athlete', exercise: 'Squat' };

function recorded() {
  const logbook = createMemoryLogbook();
  const sets = [
    { loadKg: 40, mpvs: [1.5, 1, 0.8], discarded: [0] },
    { loadKg: 60, mpvs: [0.7, 0.6] },
    { loadKg: 200, mpvs: [2], discarded: [0] },
  ];
  const [session] = seedLogbook(logbook, { sessions: [{ ...WHO, sets }] }).sessions;
  return { logbook, session: session!, reps: logbook.sets.get(session!.sets[0]!.id)!.reps };
}

describe('reviewing a session', () => {
  it('leaves discarded movements out of every total, number and mean', () => {
    const { logbook, session, reps } = recorded();
    expect(totalsOf(logbook.sessions.get(session.id)!.sets, 'propulsive')).toMatchObject({
      repCount: 4,
      bestVelocityMs: 1,
      lightestKg: 40,
      heaviestKg: 60,
    });
    const reviewed = reviewReps(reps, 'propulsive');
    expect(reviewed.map(repTitle)).toEqual(['Movement 1', 'Repetition 1', 'Repetition 2']);
    expect(meanVelocity(reviewed)).toBeCloseTo(0.9);
  });

  it('shows the velocity that the exercise headlines', () => {
    const { logbook, session, reps } = recorded();
    const { id, peakVelMs } = reps[1]!;
    const entry = logbook.sessions.get(session.id)!;
    logbook.exercises.update(entry.session.exerciseId, { headline: 'peak' });
    expect(findRep(logbook, id)!.velocityMs).toBe(peakVelMs);
    expect(totalsOf(entry.sets, 'peak')!.bestVelocityMs).toBe(peakVelMs);
  });

  it('steps through every movement across sets, and stops at both ends', () => {
    const { logbook, session } = recorded();
    const ids = session.sets.flatMap(({ reps }) => reps);
    const found = ids.map((id) => findRep(logbook, id)!);
    expect(found.map(({ nextId }) => nextId)).toEqual([...ids.slice(1), undefined]);
    expect(found.map(({ previousId }) => previousId)).toEqual([undefined, ...ids.slice(0, -1)]);
  });

  it('suggests splitting a set after its longest wait', () => {
    const reps = recorded().reps.map((rep, place) => ({
      ...rep,
      recordedAt: new Date([0, 3000, 95_000][place]!).toISOString(),
    }));
    expect(splitPoints(reviewReps(reps, 'propulsive'))).toMatchObject([
      { waitS: 3, likeliest: false },
      { waitS: 92, likeliest: true },
    ]);
  });
});

describe('the rows of History', () => {
  it('start a day at local midnight, and read no session early or twice', () => {
    const logbook = createMemoryLogbook();
    const starts = ['2024-03-01T23:50', '2024-03-02T00:10', '2024-03-02T23:00'];
    const sets = [{ loadKg: 40, mpvs: [1] }];
    seedLogbook(logbook, { sessions: starts.map((startedAt) => ({ ...WHO, startedAt, sets })) });
    const scan = logbook.sessions.scan();
    const next = jest.fn(() => scan.next());
    const firstRows = lazyRows({ next });

    expect(firstRows(2)).toHaveLength(2);
    expect(next).toHaveBeenCalledTimes(2);
    expect(firstRows(3).map(({ opensDay }) => opensDay)).toEqual([true, false, true]);
    expect(next).toHaveBeenCalledTimes(3);
    expect(firstRows(50)).toHaveLength(3);
  });
});
