import {
  assert,
  asyncProperty,
  array,
  boolean,
  constantFrom,
  double,
  integer,
  oneof,
  record,
  string,
  subarray,
} from 'fast-check';
import { createMemoryLogbook } from '../../../dev/storage/memoryLogbook';
import { seedLogbook } from '../../../dev/storage/seed';
import { exporterFor, numberIn } from './exporting';
import { formatLoss } from '@/domain/format';
import { toKg } from '@/domain/units';
import { LIFT_VARIABLES, LOWERING_VARIABLES } from '@/domain/variables';
import { countReps } from '@/domain/velocityLoss';

const VARIABLES = [...LIFT_VARIABLES, ...LOWERING_VARIABLES];
const HEADER_BY_LABEL: Record<string, string> = {
  'Mean velocity': 'mean_velocity_m_s',
  'Mean propulsive velocity': 'mean_propulsive_velocity_m_s',
  'Peak velocity': 'peak_velocity_m_s',
  'Mean power': 'mean_power_W',
  'Peak power': 'peak_power_W',
  'Mean force': 'mean_force_N',
  'Peak acceleration': 'peak_acceleration_m_s2',
  Distance: 'distance_m',
  Duration: 'duration_s',
  'Propulsive duration': 'propulsive_duration_s',
  'Lowering duration': 'lowering_duration_s',
  'Mean lowering velocity': 'lowering_mean_velocity_m_s',
  'Pause before the lift': 'pause_before_lift_s',
};

const anyText = string({
  unit: oneof(
    constantFrom(...',;"\'\n\r\t =+-@1é李'),
    string({ unit: 'grapheme-composite', minLength: 1, maxLength: 1 }),
  ),
  minLength: 1,
  maxLength: 12,
});
const anySet = record({
  loadKg: integer({ min: 0, max: 1000 }).map((pounds) => toKg(pounds, 'lb')),
  mpvs: array(double({ min: 0.15, max: 2, noNaN: true }), { minLength: 1, maxLength: 4 }),
  discarded: subarray([1, 2, 3]),
});
const anySession = record({
  athlete: anyText,
  exercise: anyText,
  notes: anyText,
  sets: array(anySet, { minLength: 1, maxLength: 2 }),
});
const anyChoices = record({
  dialect: constantFrom('comma', 'semicolon'),
  withDiscarded: boolean(),
});

function expectText(cell: string, typed: string) {
  expect(cell.trimStart()).not.toMatch(/^[=+\-@]/);
  expect(/^\p{L}/u.test(typed) ? [typed] : [typed, `'${typed}`]).toContain(cell);
}

test('a CSV parser finds what the screens show, in both dialects and whatever was typed', async () => {
  await assert(
    asyncProperty(
      array(anySession, { minLength: 1, maxLength: 3 }),
      anyChoices,
      async (sessions, choices) => {
        const logbook = createMemoryLogbook();
        const seeded = seedLogbook(logbook, { sessions });
        const { rows } = await exporterFor(logbook).run(choices);
        const shown = seeded.sessions.flatMap(({ sets }, place) =>
          sets.flatMap(({ id }) => {
            const { set, reps } = logbook.sets.get(id)!;
            return reps
              .filter((rep) => choices.withDiscarded || !rep.discarded)
              .map((rep) => ({
                typed: sessions[place],
                set,
                rep,
                counted: countReps(reps).find((one) => one.rep === rep),
              }));
          }),
        );

        expect(rows.map((row) => row.repetition_id)).toEqual(shown.map(({ rep }) => rep.id));
        shown.forEach(({ typed, set, rep, counted }, place) => {
          const row = rows[place];
          const read = (header: string) => numberIn(row[header], choices.dialect);
          expectText(row.athlete, typed.athlete);
          expectText(row.exercise, typed.exercise);
          expectText(row.session_notes, typed.notes);
          expect(row).toMatchObject({
            session_id: set.sessionId,
            set_id: set.id,
            recorded_at: rep.recordedAt,
            set: String(set.index),
            repetition: String(counted?.number ?? ''),
            discarded: counted ? '0' : '1',
            discard_reason: counted ? '' : 'user',
          });
          expect(Math.abs(read('load_kg') - set.loadKg)).toBeLessThan(0.001);
          const unlike = VARIABLES.filter(({ label, decimals, read: of }) => {
            const onScreen = of(rep)?.toFixed(decimals);
            const header = HEADER_BY_LABEL[label];
            if (!onScreen) return row[header] !== '';
            return !(Math.abs(read(header) - Number(onScreen)) <= 0.500001 * 10 ** -decimals);
          });
          expect(unlike).toEqual([]);
          if (!counted) expect(row.velocity_loss_pct).toBe('');
          else
            expect(
              Math.abs(read('velocity_loss_pct') - parseInt(formatLoss(counted.lossPct))),
            ).toBeLessThanOrEqual(0.5);
        });
      },
    ),
    { seed: 5, numRuns: 50 },
  );
});
