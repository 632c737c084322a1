import fc from 'fast-check';
import { curvesOf, FRAME_BYTES } from '..';
import { pause, seeded, steadyRise, toFrames } from '../../../dev/lifts';
import {
  always,
  anyEncoder,
  anyLift,
  between,
  expectSameLift,
  newTracker,
  recorded,
  type Row,
  rowsOf,
  squat,
  traceOf,
  track,
} from './support';

const anyJumpUm = fc
  .tuple(between(4.5, 9), fc.constantFrom(1, -1))
  .map(([digits, sign]) => sign * Math.round(10 ** digits));

/** Changes every row from a share of the way through. */
const from = (share: number, rows: Row[], change: (row: Row) => Row) =>
  traceOf(rows.map((row, at) => (at < share * rows.length ? row : change(row))));

test('figures do not depend on the origin of the clock or of the position', () => {
  const anyOriginMs = fc.oneof(
    fc.nat(2 ** 32 - 1),
    fc.nat(3000).map((ms) => 2 ** 32 - ms),
  );
  always(
    fc.property(anyLift, anyOriginMs, anyJumpUm, ({ trace, clean }, originMs, originUm) => {
      const moved = from(0, rowsOf(trace), ([tMs, posUm]) => [tMs + originMs, posUm + originUm]);
      expect(track(moved)).toEqual([{ ...clean, trace: expect.anything() }]);
    }),
  );
});

test('figures do not depend on how frames are grouped, or on cut notifications between them', () => {
  always(
    fc.property(anyLift, fc.nat(), ({ trace, clean }, seed) => {
      const draw = seeded(seed);
      const { tracker, found } = newTracker();
      const bytes = Uint8Array.from([0, ...toFrames(trace)]);
      for (let at = 1; at < bytes.length;) {
        tracker.feed(bytes.subarray(at, (at += FRAME_BYTES * Math.floor(draw(0, 31)))));
        tracker.feed(new Uint8Array(1 + 2 * Math.floor(draw(0, 10))).fill(0x7f));
      }
      expect(found).toEqual([clean]);
    }),
  );
});

test('repeated and swapped notifications change nothing', () => {
  always(
    fc.property(anyLift, fc.nat(), fc.constantFrom(1, 2, 4), ({ trace, clean }, seed, size) => {
      const draw = seeded(seed);
      const rows = rowsOf(trace);
      const arrived = rows.splice(0, 2);
      while (rows.length > 0) {
        const [one, two, luck] = [rows.splice(0, size), rows.splice(0, size), draw()];
        arrived.push(
          ...(luck < 0.05 ? [two, one] : luck < 0.1 ? [one, one, two] : [one, two]).flat(),
        );
      }
      expectSameLift(track(traceOf(arrived)), clean);
    }),
  );
});

test('one wild position or stamp changes nothing', () => {
  always(
    fc.property(
      anyLift,
      between(0, 0.99),
      anyJumpUm,
      fc.nat(1),
      ({ trace, clean }, share, jump, column) => {
        const rows = rowsOf(trace);
        rows[Math.floor(share * rows.length)][column] += jump;
        expectSameLift(track(traceOf(rows)), clean);
      },
    ),
  );
});

test('spikes that fall side by side change nothing', () => {
  const anySpikesUm = fc.array(fc.oneof(fc.constant(0), between(-1e5, -2e4), between(2e4, 1e6)), {
    maxLength: 3,
  });
  always(
    fc.property(anyLift, between(0.1, 0.9), anySpikesUm, ({ trace, clean }, share, spikesUm) => {
      const rows = rowsOf(trace);
      spikesUm.forEach((spikeUm, at) => (rows[Math.floor(share * rows.length) + at][1] += spikeUm));
      expectSameLift(track(traceOf(rows)), clean);
    }),
  );
});

test('a position that is re-zeroed, even during a lift, changes nothing', () => {
  always(
    fc.property(anyLift, between(0, 1), anyJumpUm, ({ trace, clean }, share, jumpUm) => {
      const zeroed = from(share, rowsOf(trace), ([tMs, posUm]) => [tMs, posUm + jumpUm]);
      expectSameLift(track(zeroed), clean);
    }),
  );
});

test('a resting bar makes no movement when its clock and its position jump together', () => {
  const anyLeapMs = fc.oneof(fc.integer(), fc.integer({ min: -600, max: 3000 }), fc.nat(100));
  always(
    fc.property(anyEncoder, anyLeapMs, between(0.1, 2), (encoder, leapMs, jumpM) => {
      const rows = rowsOf(recorded([pause(1)], encoder));
      expect(track(from(0.4, rows, ([tMs, posUm]) => [tMs + leapMs, posUm + jumpM * 1e6]))).toEqual(
        [],
      );
    }),
  );
});

test('a clock that restarts between lifts runs on', () => {
  const { feed, found } = newTracker();
  feed(recorded([squat()], { startUm: 900_000 }));
  feed(recorded([squat()]));
  expect(found[1].measures).toEqual(found[0].measures);
  expect(found[1].trace.tMs[0]).toBeGreaterThan(found[0].endMs);
});

test('a short gap is filled, and a long one is marked', () => {
  always(
    fc.property(anyLift, between(0.2, 0.4), ({ trace, answer, clean }, share) => {
      const fromMs = answer.startMs + share * answer.durationS * 1000;
      const without = (gapMs: number) =>
        track(traceOf(rowsOf(trace).filter(([tMs]) => tMs < fromMs || tMs > fromMs + gapMs)));
      expectSameLift(without(40), clean);
      expect(without(120)).toMatchObject([
        { hasGap: true, measures: { distanceM: expect.closeTo(answer.distanceM, 2) } },
      ]);
    }),
  );
});

test.each([
  ['start', 2500, 3800],
  ['end', 4200, 5500],
  ['start, in a long outage', 600, 3800],
  ['end, in a long outage', 4200, 7400],
])('a lift is marked when a gap hides its %s', (_, fromMs, toMs) => {
  const rise = steadyRise({ velocityMs: 0.5, distanceM: 0.5 });
  const rows = rowsOf(recorded([pause(3), rise, pause(3)]));
  expect(track(traceOf(rows.filter(([tMs]) => tMs < fromMs || tMs > toMs)))).toMatchObject([
    { hasGap: true },
  ]);
});

test('no mixture of damage makes a crash, or a figure or a curve that is not a number', () => {
  always(
    fc.property(anyLift, fc.nat(), between(0.001, 0.2), ({ trace }, seed, share) => {
      const draw = seeded(seed);
      const wild = (digits: number) => (draw() < share ? draw(-1, 1) * 10 ** draw(0, digits) : 0);
      const damaged = traceOf(
        rowsOf(trace).map(([tMs, posUm]) => [tMs + wild(5), posUm + wild(9)]),
      );
      const { tracker, feed } = newTracker();
      tracker.startCapture();
      feed(damaged);
      const numbers = [...track(damaged), tracker.stopCapture().movement ?? []]
        .flat()
        .flatMap((movement) => [
          ...Object.values({ ...movement.measures, ...movement.lowering }),
          ...curvesOf(movement.trace, movement).powerWPerKg,
        ]);
      expect(numbers.filter((value) => !Number.isFinite(value))).toEqual([]);
    }),
  );
});

test('a resting bar makes no movement, even when a quarter of its positions are wild', () => {
  always(
    fc.property(
      anyEncoder,
      fc.nat(),
      between(0.01, 0.25),
      between(3, 8),
      (encoder, seed, share, digits) => {
        const draw = seeded(seed);
        const wildUm = () => (draw() < share ? draw(-1, 1) * 10 ** digits : 0);
        expect(
          track(from(0.1, rowsOf(recorded([pause(3)], encoder)), ([tMs]) => [tMs, wildUm()])),
        ).toEqual([]);
      },
    ),
  );
});

test('random bytes make no movement, and the next lift is measured', () => {
  const draw = seeded(1);
  const { tracker, feed, found } = newTracker();
  tracker.feed(Uint8Array.from({ length: 5000 * FRAME_BYTES }, () => draw(0, 256)));
  feed(traceOf(Array.from({ length: 5000 }, (_, tick): Row => [tick * 10, draw(-2e9, 2e9)])));
  feed(traceOf(Array.from({ length: 5000 }, (_, tick): Row => [7, tick * 5000])));
  feed(recorded([pause(1), squat()]));
  expectSameLift(found, track(recorded([squat()]))[0]);
});
