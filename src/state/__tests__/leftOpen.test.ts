import { createMemoryLogbook } from '../../../dev/storage/memoryLogbook';
import { createMemoryStorage } from '../../../dev/storage/memoryStorage';
import { openTestGym, squat } from './lifting';

const HOUR_MS = 3_600_000;

beforeEach(() => jest.useFakeTimers({ now: new Date('2026-03-02T10:00:00Z') }));

/** One repetition is lifted, and the phone is put away in the middle of the set. */
function leaveOpenFor(hours) {
  const storage = createMemoryStorage();
  const launch = () => openTestGym({ logbook: createMemoryLogbook({ storage }) });
  const gym = launch();
  gym.begin({ loadKg: 70 });
  gym.lift(squat(1));
  const { recordedAt } = gym.state().live.reps[0];
  gym.setInFront(false);
  jest.advanceTimersByTime(hours * HOUR_MS);
  return { gym, launch, recordedAt };
}

const stored = ({ logbook }) =>
  [...logbook.sessions.scan()].map(({ session, sets }) => [
    session.startedAt.slice(0, 10),
    session.endedAt.slice(0, 10),
    ...sets.map(({ repCount, loadKg }) => `${repCount} × ${loadKg}`),
  ]);

test.each([
  ['resumed after a launch', ({ launch }) => launch(), (gym) => gym.training.resume()],
  ['still on the screen', ({ gym }) => gym, (gym) => gym.setInFront(true)],
])('yesterday’s workout, %s, goes on in a session of today', (_, open, comeBack) => {
  const gym = open(leaveOpenFor(24));
  comeBack(gym);
  gym.lift(squat(0.7), squat(0.7));
  expect(gym.training.finish()).toHaveLength(1);
  expect(gym.played).not.toContain('long');
  expect(stored(gym)).toEqual([
    ['2026-03-03', '2026-03-03', '2 × 70'],
    ['2026-03-02', '2026-03-02', '1 × 70'],
  ]);
});

test('a session that is finished a day late ends at its last lift', () => {
  const { gym, recordedAt } = leaveOpenFor(24);
  const [id] = gym.training.finish();
  expect(gym.logbook.sessions.get(id).session.endedAt).toBe(recordedAt);
});

test('a break of an hour stays within the session', () => {
  const { gym } = leaveOpenFor(1);
  gym.setInFront(true);
  gym.lift(squat(1));
  gym.training.finish();
  expect(stored(gym)).toEqual([['2026-03-02', '2026-03-02', '2 × 70']]);
});

test('a Lab capture left running overnight is not stored as a lift of today', () => {
  const gym = openTestGym();
  gym.begin({ mode: 'lab', loadKg: 70 });
  gym.training.startCapture();
  gym.lift(squat(1));
  gym.setInFront(false);
  jest.advanceTimersByTime(24 * HOUR_MS);
  gym.setInFront(true);

  gym.training.startSet(gym.state().workout.lifters[0].athleteId);
  gym.training.finish();
  expect(stored(gym)).toEqual([]);
});
