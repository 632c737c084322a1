import { pause } from '../../../dev/lifts';
import { openTestGym, squat } from './lifting';
import { withoutLifter } from '@/domain/training/workout';

beforeEach(() => jest.useFakeTimers({ now: new Date('2026-03-02T23:59:50Z') }));

/** A has lifted a set, and B is next. The day turns during the workout. */
function afterFirstSet() {
  const gym = openTestGym();
  const ids = {
    A: gym.addAthlete('A', 60),
    B: gym.addAthlete('B', 70),
    C: gym.addAthlete('C', 90),
  };
  gym.begin({ athleteIds: Object.values(ids) });
  gym.training.setLoad(ids.C, 100);
  gym.lift(squat(0.9), squat(0.9));
  gym.training.endSet();

  const setsOf = (name) =>
    [...gym.logbook.sessions.scan({ athleteId: ids[name] })].flatMap(({ sets }) => sets);
  const queue = () =>
    gym
      .state()
      .workout.lifters.map(({ athleteId }) => gym.logbook.athletes.get(athleteId).name)
      .join('');
  const claim = (name) =>
    gym.training.claim(gym.state().workout.unclaimedSetIds[0], ids[name] ?? null);
  return { gym, ids, setsOf, queue, claim };
}

test('an uncalled set takes the load, body mass and samples of whoever claims it', () => {
  const { gym, setsOf, queue, claim } = afterFirstSet();
  gym.lift(squat(0.6), squat(0.6));
  claim('C');
  expect(queue()).toBe('CBA');
  expect(setsOf('B')).toEqual([]);
  expect(setsOf('C')).toMatchObject([{ loadKg: 100, bodyMassKg: 90, repCount: 2 }]);
  expect(gym.state().live.reps.map(({ id }) => gym.logbook.reps.trace(id))).not.toContain(null);
});

test('two uncalled lifters in a row make two sets, each asked about', () => {
  const { gym, setsOf, queue, claim } = afterFirstSet();
  gym.lift(squat(0.6), squat(0.6), pause(20), squat(0.8), squat(0.8), squat(0.8), pause(20));
  claim('C');
  claim('B');
  expect(
    ['A', 'B', 'C'].map((name) => setsOf(name).map((set) => [set.index, set.repCount])),
  ).toEqual([[[1, 2]], [[1, 3]], [[1, 2]]]);
  expect(queue()).toBe('ACB');
  expect(gym.training.finish()).toHaveLength(3);
});

test('whoever was next still gets one session after an uncalled set proved to be nobody’s', () => {
  const { gym, ids, setsOf, claim } = afterFirstSet();
  gym.lift(squat(0.6));
  claim(null);
  gym.training.startSet(ids.B);
  gym.lift(squat(0.7), squat(0.7));
  expect(setsOf('B')).toMatchObject([{ index: 1, repCount: 2 }]);
  expect(gym.training.finish()).toHaveLength(2);
});

test('one who leaves keeps their session, which is finished with the others', () => {
  const { gym, ids, queue } = afterFirstSet();
  gym.training.change((workout) => withoutLifter(workout, ids.A));
  expect(queue()).toBe('BC');
  const [id] = gym.training.finish();
  expect(gym.logbook.sessions.get(id).session).toMatchObject({
    athleteId: ids.A,
    state: 'finished',
  });
});

test('a deleted athlete leaves the queue, and the workout ends with its last one', () => {
  const { gym, ids, queue } = afterFirstSet();
  gym.training.startSet(ids.B);
  gym.logbook.athletes.remove(ids.B);
  expect(queue()).toBe('CA');
  expect(gym.state().workout.set).toBeNull();
  gym.logbook.athletes.remove(ids.A);
  gym.logbook.athletes.remove(ids.C);
  expect(gym.state().workout).toBeNull();
});

test('a set in which nothing counted leaves its lifter next, with no rest to wait for', () => {
  const { gym, ids, queue } = afterFirstSet();
  gym.training.startSet(ids.B);
  gym.training.endSet();
  expect(queue()).toBe('BCA');

  gym.training.startSet(ids.B);
  gym.lift(squat(0.7));
  gym.training.choose(gym.state().live.reps[0].id, 'discard');
  gym.training.endSet();
  expect(gym.state().workout.lifters[0]).toMatchObject({ athleteId: ids.B, restingSince: null });
});

test('a Lab capture goes with its deleted lifter, and is not stored for the next', () => {
  const gym = openTestGym();
  const [first, second] = [gym.addAthlete('A'), gym.addAthlete('B')];
  gym.begin({ athleteIds: [first, second], mode: 'lab' });
  gym.training.startCapture();
  gym.lift(squat(0.9));
  gym.logbook.athletes.remove(first);

  gym.training.startSet(second);
  gym.training.endSet();
  expect([...gym.logbook.sessions.scan()]).toHaveLength(0);
});
