// npm run -s replay -- --load KG FILE…: records each t_ms,pos_um file as one set, without a screen.
import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { LIMITS } from '@/domain/records';
import { FRAME_BYTES, MovementTracker, type Trace } from '@/kinematics';
import { mean } from 'simple-statistics';
import { openGym } from './gym';
import { pause, sample, toFrames } from './lifts';
import { parseTrace } from './lifts/traceFile';

const USAGE = 'Usage: npm run -s replay -- --load KG FILE…';
const REP_CUES = ['single', 'double', 'long'];
const PRINTED = [
  ...['file', 'startMs', 'endMs', 'cue', 'cuedAtMs', 'discarded', 'strayReason', 'hasGap'],
  ...['meanVelMs', 'meanPropVelMs', 'peakVelMs', 'meanPowerW', 'peakPowerW', 'meanForceN'],
  ...['peakAccelMs2', 'distanceM', 'durationS', 'propulsiveDurationS'],
];
/** A longer step between two rows is a gap or a restart, and says nothing of the rate. */
const LONGEST_PERIOD_MS = 200;

/** The last position, held for one second at the file's own rate. */
function holdAfter({ tMs, posUm }: Trace): Trace {
  const steps = Array.from(tMs.subarray(1), (stamp, row) => (stamp - tMs[row]!) | 0).filter(
    (stepMs) => Math.abs(stepMs) <= LONGEST_PERIOD_MS,
  );
  const periodMs = (steps.length > 0 && Math.max(0, mean(steps))) || LONGEST_PERIOD_MS;
  const from = { startMs: tMs.at(-1)! + periodMs, startUm: posUm.at(-1)! };
  return sample(pause(1), { rateHz: 1000 / periodMs, ...from });
}

function replay(file: string, loadKg: number): string[] {
  const trace = parseTrace(readFileSync(file, 'utf8'));
  const gym = openGym();
  gym.begin({ loadKg });
  // A second tracker tells the time as the recorder's does, across wraps and restarts.
  const clock = new MovementTracker(() => {});
  const cues = new Map<string, { cue: string; cuedAtMs: number }>();
  for (const bytes of [trace, holdAfter(trace)].map(toFrames)) {
    for (let at = 0; at < bytes.length; at += FRAME_BYTES) {
      const frame = bytes.subarray(at, at + FRAME_BYTES);
      clock.feed(frame);
      gym.feed(frame);
      const cue = gym.played.splice(0).find((played) => REP_CUES.includes(played));
      const rep = cue && gym.training.store.getState().live?.reps.at(-1);
      if (rep) cues.set(rep.id, { cue, cuedAtMs: clock.nowMs });
    }
  }
  gym.training.endSet();
  return gym.training
    .finish()
    .flatMap((sessionId) => gym.logbook.sessions.get(sessionId)?.sets ?? [])
    .flatMap((set) => gym.logbook.sets.get(set.id)?.reps ?? [])
    .map((rep) =>
      JSON.stringify({ file, ...rep, cue: null, cuedAtMs: null, ...cues.get(rep.id) }, PRINTED),
    );
}

function main(): void {
  const options = { load: { type: 'string' } } as const;
  const { values, positionals: files } = parseArgs({ options, allowPositionals: true });
  if (!values.load || files.length === 0) throw new Error(USAGE);
  const loadKg = Number(values.load);
  const { min, max } = LIMITS.loadKg;
  if (!(loadKg >= min && loadKg <= max)) throw new Error(`The load must be ${min} to ${max} kg.`);
  for (const file of files) {
    try {
      replay(file, loadKg).forEach((line) => console.log(line));
    } catch (cause) {
      throw new Error(`${file}: ${(cause as Error).message}`, { cause });
    }
  }
}

try {
  main();
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
