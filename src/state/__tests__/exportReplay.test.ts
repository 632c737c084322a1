import { openGym } from '../../../dev/gym';
import {
  pause,
  repetition,
  sample,
  sequence,
  stroke,
  tiringSet,
  toFrames,
} from '../../../dev/lifts';
import { exporterFor, numberIn } from './exporting';
import type { Trace } from '@/domain/records';
import { LIFT_VARIABLES, LOWERING_VARIABLES } from '@/domain/variables';

function recordSet(mode: 'auto' | 'lab', ...traces: Trace[]) {
  const gym = openGym();
  gym.begin({ mode, loadKg: 80 });
  if (mode === 'lab') gym.training.startCapture();
  for (const trace of traces) gym.feed(toFrames(trace));
  if (mode === 'lab') gym.training.stopCapture();
  const { id } = gym.training.store.getState().live!.set;
  gym.training.endSet();
  gym.training.finish();
  return { logbook: gym.logbook, reps: gym.logbook.sets.get(id)?.reps ?? [] };
}

const rise = repetition({ mpvMs: 0.7, distanceM: 0.5 });
const SETS = {
  tiring: { mode: 'auto', count: 3, motion: tiringSet({ loadKg: 80, reps: 3, seed: 3 }) },
  paused: {
    mode: 'auto',
    count: 1,
    motion: sequence(pause(1), stroke(-0.5, 1), pause(2.5), rise, pause(1)),
  },
  'from the floor': { mode: 'auto', count: 1, motion: sequence(pause(3), rise, pause(1)) },
  captured: { mode: 'lab', count: 1, motion: sequence(pause(1), stroke(-0.5, 1), rise, pause(1)) },
} as const;

test.each([
  ['tiring', 'comma', { rateHz: 100 }],
  ['tiring', 'semicolon', { rateHz: 120, noiseUm: 50 }],
  ['tiring', 'comma', { rateHz: 100, lossShare: 0.03 }],
  ['tiring', 'comma', { rateHz: 300 }],
  ['tiring', 'semicolon', { rateHz: 1000, stepUm: 1000 }],
  ['paused', 'comma', { rateHz: 100 }],
  ['from the floor', 'comma', { rateHz: 2000 }],
  ['captured', 'comma', { rateHz: 200 }],
] as const)(
  'a raw export, replayed, gives the stored figures again (%s, %s, %j)',
  async (kind, dialect, encoder) => {
    const { mode, count, motion } = SETS[kind];
    const { logbook, reps } = recordSet(mode, sample(motion, { ...encoder, seed: 4 }));
    const { rows } = await exporterFor(logbook).run({ level: 'samples', dialect });
    const counted = reps.filter((rep) => !rep.discarded);
    expect(counted).toHaveLength(count);

    for (const stored of counted) {
      const own = rows.filter((row) => row.repetition_id === stored.id);
      const column = (header: string, scale: number) =>
        Int32Array.from(own, (row) => Math.round(numberIn(row[header], dialect) * scale));
      const trace = { tMs: column('time_s', 1e3), posUm: column('position_m', 1e6) };
      expect(trace).toEqual(logbook.reps.trace(stored.id));
      const lifting = own.filter((row) => row.concentric === '1');
      expect(
        numberIn(lifting.at(-1)!.position_m, dialect) - numberIn(lifting[0].position_m, dialect),
      ).toBeCloseTo(stored.distanceM, 2);

      const atRest = sample(pause(0.5), {
        rateHz: encoder.rateHz,
        startMs: trace.tMs.at(-1)! + 1000 / encoder.rateHz,
        startUm: trace.posUm.at(-1),
      });
      const replayed = recordSet(mode, trace, atRest).reps.at(-1)!;
      for (const { label, read, decimals } of [...LIFT_VARIABLES, ...LOWERING_VARIABLES]) {
        const figure = read(stored);
        expect([label, read(replayed)]).toEqual([
          label,
          figure === null ? null : expect.closeTo(figure, decimals + 1),
        ]);
      }
    }
  },
);
