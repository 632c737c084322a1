import { callFor } from '../training/repCue';

const TARGETS = { lossLimitPct: 20, targetReps: null, zone: null, headline: 'propulsive' };

const rep = (mpv, more = {}) => ({
  meanPropVelMs: mpv,
  meanVelMs: mpv - 0.05,
  peakVelMs: mpv + 0.5,
  strayReason: null,
  userChoice: null,
  ...more,
});
const call = (reps, targets = {}, settled = reps.map(() => true)) =>
  callFor(reps, settled, { ...TARGETS, ...targets });
const cueAfter = (mpvs, targets) =>
  call(
    mpvs.map((mpv) => rep(mpv)),
    targets,
  ).cue;

test.each([
  [[1], 'single'],
  [[1, 0.86], 'single'],
  [[1, 0.85], 'double'],
  [[1, 0.806], 'double'],
  [[1, 0.805], 'long'],
  [[1, 0.8], 'long'],
  [[1, 0.7, 0.6], 'long'],
  [[1, 0.7, 1.01], 'single'],
])('with a limit of 20%%, %j ends with the %s cue', (mpvs, cue) => {
  expect(cueAfter(mpvs)).toBe(cue);
});

test('a new best gets the single beep even when the limit is only 5 points away', () => {
  expect(cueAfter([0.9, 1], { lossLimitPct: 5 })).toBe('single');
  expect(cueAfter([1, 0.99], { lossLimitPct: 5 })).toBe('double');
});

test('there is no stop tone while the movement or the best might be a stray', () => {
  const reps = [rep(1), rep(0.5)];
  expect(call(reps, {}, [false, true]).cue).toBe('single');
  expect(call(reps, {}, [true, false]).cue).toBe('single');
  expect(call([rep(1, { userChoice: 'keep' }), rep(0.5)], {}, [false, true]).cue).toBe('long');
});

test('a doubtful best does not silence a loss among the certain repetitions', () => {
  expect(call([rep(1.2), rep(1), rep(0.74)], {}, [false, true, true]).cue).toBe('long');
  expect(call([rep(1.2), rep(1), rep(0.9)], {}, [false, true, true]).cue).toBe('single');
});

test('a stray gets the plain beep, is not spoken, and is never the best', () => {
  const stray = { strayReason: 'short' };
  expect(call([rep(1), rep(0.3, stray)], { targetReps: 1 })).toEqual({
    cue: 'single',
    reachedTarget: false,
    velocityMs: null,
  });
  expect(call([rep(1.5, stray), rep(1)]).cue).toBe('single');
});

test('the zone is judged on the headline velocity as shown, and gives way to the loss cues', () => {
  const zone = { minMs: 0.75, maxMs: 1 };
  expect(cueAfter([0.746], { zone })).toBe('single');
  expect(cueAfter([0.744], { zone })).toBe('low');
  expect(cueAfter([0.744], { zone, headline: 'peak' })).toBe('single');
  expect(cueAfter([0.85, 0.71], { zone })).toBe('double');
});

test('the target is reached by the counted repetition that makes it up, and only by that one', () => {
  const reached = (reps) => call(reps, { targetReps: 2 }).reachedTarget;
  expect(reached([rep(1, { userChoice: 'discard' }), rep(1)])).toBe(false);
  expect(reached([rep(1), rep(1)])).toBe(true);
  expect(reached([rep(1), rep(1), rep(1)])).toBe(false);
});
