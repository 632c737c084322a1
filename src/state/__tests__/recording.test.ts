import { pause, stroke } from '../../../dev/lifts';
import { createMemoryLogbook } from '../../../dev/storage/memoryLogbook';
import { createMemoryStorage } from '../../../dev/storage/memoryStorage';
import { openTestGym, squat } from './lifting';
import { LAB_CAPTURE_LIMIT_MS } from '@/kinematics';

beforeEach(() => jest.useFakeTimers({ now: new Date('2026-03-02T10:00:00Z') }));

const unrack = () => stroke(0.13, 0.3);

test('the cue is played before the repetition is saved', () => {
  const storedAtCue = [];
  const gym = openTestGym({
    cues: {
      play: () => storedAtCue.push([...gym.logbook.sessions.scan()][0]?.sets[0].repCount ?? 0),
    },
  });
  gym.begin();
  gym.lift(squat(1), squat(0.9));
  expect(storedAtCue).toEqual([0, 1]);
});

test('repetitions after the limit are still recorded, and the set stays flagged', () => {
  const gym = openTestGym();
  gym.begin();
  gym.lift(...[1, 0.84, 0.78, 0.9].map(squat));
  expect(gym.played).toEqual(['single', 'double', 'long', 'single']);
  expect(gym.state().live.set).toMatchObject({
    repCount: 4,
    stoppedByLimit: true,
    sampleRateHz: 100,
  });
});

test('a stray that the user restores stays restored when the set is judged again', () => {
  const gym = openTestGym();
  gym.begin();
  gym.lift(unrack(), squat(0.8), squat(0.8));
  const [stray] = gym.state().live.reps;
  expect(stray).toMatchObject({ discarded: true, strayReason: 'short' });

  gym.training.choose(stray.id, 'keep');
  gym.lift(squat(0.8));
  expect(gym.state().live.set.repCount).toBe(4);
});

test('with audio off nothing sounds, and each repetition still taps', () => {
  const tap = jest.fn();
  const gym = openTestGym({ cues: { tap } });
  gym.logbook.settings.update({ audioOn: false });
  gym.begin();
  gym.lift(squat(0.8));
  expect(gym.played).toEqual([]);
  expect(tap).toHaveBeenCalledTimes(1);
});

test('a load changed during a set applies to the whole set', () => {
  const gym = openTestGym();
  gym.begin({ loadKg: 50 });
  gym.lift(squat(0.8));
  const { workout, live } = gym.state();
  gym.training.setLoad(workout.lifters[0].athleteId, 100);
  gym.lift(squat(0.8));
  expect(gym.state().live.set.loadKg).toBe(100);
  expect(gym.state().live.reps[0].meanPowerW).toBeCloseTo(2 * live.reps[0].meanPowerW);
});

test('a repetition discarded from the summary leaves the set in progress too', () => {
  const gym = openTestGym();
  gym.begin();
  gym.lift(squat(0.8), squat(0.8));
  gym.logbook.reps.choose(gym.state().live.reps[0].id, 'discard');
  expect(gym.state().live.set.repCount).toBe(1);
});

test('empty sets and sessions are not kept', () => {
  const gym = openTestGym();
  gym.begin();
  gym.training.endSet();
  expect(gym.training.finish()).toEqual([]);
  expect([...gym.logbook.sessions.scan()]).toEqual([]);
});

test('after a kill nothing is recorded until the user resumes, and finishing dates the end at the last lift', () => {
  const storage = createMemoryStorage();
  const before = openTestGym({ logbook: createMemoryLogbook({ storage }) });
  before.begin();
  before.lift(squat(0.8));
  const { recordedAt } = before.state().live.reps[0];

  jest.advanceTimersByTime(86_400_000);
  const after = openTestGym({ logbook: createMemoryLogbook({ storage }) });
  after.lift(squat(0.8));
  const { session, sets } = after.logbook.sessions.get(after.training.finish()[0]);
  expect(session).toMatchObject({ state: 'finished', endedAt: recordedAt });
  expect(sets).toMatchObject([{ repCount: 1, endedAt: recordedAt }]);
});

describe('in Lab mode', () => {
  const capturing = () => {
    const gym = openTestGym();
    gym.begin({ mode: 'lab' });
    gym.lift(pause(0.1));
    gym.training.startCapture();
    return gym;
  };

  test('waiting does not dilute the means, and every sample is kept', () => {
    const gym = capturing();
    gym.lift(pause(5), unrack(), squat(0.7), pause(5));
    expect(gym.training.stopCapture()).toBeNull();
    const { reps } = gym.state().live;
    expect(reps).toMatchObject([{ meanPropVelMs: expect.closeTo(0.7, 2) }]);
    expect(gym.logbook.reps.trace(reps[0].id).tMs.length).toBeGreaterThan(1300);
  });

  test('a capture with no rise is stored as discarded', () => {
    const gym = capturing();
    gym.lift(pause(1));
    expect(gym.training.stopCapture()).toMatch(/did not rise/);
    expect(gym.state().live.reps).toMatchObject([{ discarded: true, strayReason: 'still' }]);
  });

  test('a dropped link discards the capture', () => {
    const gym = capturing();
    gym.breakLink();
    expect(gym.state()).toMatchObject({ capturing: false, live: null });
  });

  test('a forgotten capture stops by itself and keeps its lift', () => {
    const gym = capturing();
    gym.lift(squat(0.7), pause(LAB_CAPTURE_LIMIT_MS / 1000));
    expect(gym.state()).toMatchObject({ capturing: false, live: { set: { repCount: 1 } } });
  });
});

describe('during rest', () => {
  const resting = () => {
    const gym = openTestGym();
    gym.begin({ restSec: 60 });
    gym.training.endSet();
    return gym;
  };

  test('a notification stands in for the beeps while the app is away, and none sounds late', () => {
    const gym = resting();
    gym.setInFront(false);
    expect(gym.alarmAtMs).toBe(Date.now() + 60_000);
    jest.advanceTimersByTime(55_000);
    gym.setInFront(true);
    expect(gym.alarmAtMs).toBeNull();
    jest.advanceTimersByTime(5000);
    expect(gym.played).toEqual(['restOver']);
  });

  test('a set opened by mistake and ended empty leaves the rest clock running', () => {
    const gym = resting();
    const [before] = gym.state().workout.lifters;
    jest.advanceTimersByTime(20_000);
    gym.training.startSet(before.athleteId);
    gym.training.endSet();
    expect(gym.state().workout.lifters[0].restingSince).toBe(before.restingSince);
  });

  test('starting the next set calls off the beeps', () => {
    const gym = resting();
    gym.training.startSet(gym.state().workout.lifters[0].athleteId);
    jest.advanceTimersByTime(120_000);
    expect(gym.played).toEqual([]);
  });
});

describe('a set that may end by itself', () => {
  const lifting = (settings) => {
    const gym = openTestGym();
    gym.logbook.settings.update(settings);
    gym.begin();
    return gym;
  };

  test('stays open by default', () => {
    const gym = lifting({});
    gym.lift(squat(0.8), pause(30));
    expect(gym.state().workout.set).not.toBeNull();
  });

  test('waits for a real repetition, and its rest is timed from when the bar stopped', () => {
    const gym = lifting({ autoEndSet: true, autoEndSec: 5 });
    gym.lift(unrack(), pause(8));
    expect(gym.state().workout.set).not.toBeNull();
    gym.lift(squat(0.8));
    const stoppedAt = Date.now() - 600;
    gym.lift(pause(5));
    expect(gym.state().workout.set).toBeNull();
    expect(Math.abs(gym.state().workout.lifters[0].restingSince - stoppedAt)).toBeLessThan(500);
  });

  test('does not count the time that the link was down', () => {
    const gym = lifting({ autoEndSet: true, autoEndSec: 5 });
    gym.lift(squat(0.8), pause(3));
    gym.breakLink();
    jest.advanceTimersByTime(20_000);
    gym.lift(pause(1));
    expect(gym.state().workout.set).not.toBeNull();
  });
});
