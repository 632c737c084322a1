import { openGym } from '../../../dev/gym';
import { pause, repetition, sample, sequence, toFrames } from '../../../dev/lifts';

export const squat = (mpvMs) => repetition({ mpvMs, distanceM: 0.5, lowerFirst: true });

/** A gym whose encoder goes on from where it was, while Jest's fake clock keeps step. */
export function openTestGym(options?) {
  const gym = openGym(options);
  const next = { startMs: 0, startUm: 0 };

  const lift = (...motions) => {
    const { tMs, posUm } = sample(
      sequence(pause(0.6), ...motions.flatMap((motion) => [motion, pause(0.6)])),
      next,
    );
    const frames = toFrames({ tMs, posUm });
    for (let at = 0; at < frames.length; at += 8) {
      jest.advanceTimersByTime(10);
      gym.feed(frames.subarray(at, at + 8));
    }
    Object.assign(next, { startMs: tMs.at(-1) + 10, startUm: posUm.at(-1) });
  };

  const addAthlete = (name, bodyMassKg = 80) =>
    gym.logbook.athletes.add({ name, bodyMassKg, birthYear: null, notes: '', groups: [] }).id;

  return Object.assign(gym, { lift, addAthlete, state: gym.training.store.getState });
}
