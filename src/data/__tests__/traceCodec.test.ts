import fc from 'fast-check';
import { decodeTrace, encodeTrace } from '../store/traceCodec';

const traces = fc
  .array(fc.tuple(fc.integer(), fc.integer()), { maxLength: 70, size: 'max' })
  .map((samples) => ({
    tMs: Int32Array.from(samples, ([ms]) => ms),
    posUm: Int32Array.from(samples, ([, um]) => um),
  }));

test('any samples, of any size, come back exactly', () => {
  fc.assert(
    fc.property(traces, fc.nat(31), ({ tMs, posUm }, shift) => {
      const trace = { tMs, posUm: posUm.map((um) => um >> shift) };
      expect(decodeTrace(encodeTrace(trace))).toEqual(trace);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('bytes that are cut short, padded or of another format are no trace', () => {
  const coded = encodeTrace({
    tMs: Int32Array.of(0, 10, 21),
    posUm: Int32Array.of(5, -900, 70_000),
  });
  for (let length = 0; length < coded.length; length++)
    expect(decodeTrace(coded.slice(0, length))).toBeNull();
  expect(decodeTrace(Uint8Array.of(...coded, 0))).toBeNull();
  expect(decodeTrace(Uint8Array.of(2, ...coded.slice(1)))).toBeNull();
  expect(decodeTrace(Uint8Array.of(1, 255, 255, 255, 255))).toBeNull();
});
