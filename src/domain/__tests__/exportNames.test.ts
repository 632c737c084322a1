import { assert, property, string } from 'fast-check';
import { exportFileName } from '../csv/fileName';

const NOON = new Date(2026, 2, 14, 12).toISOString();
const nameFor = (who: string) => exportFileName(who, NOON, NOON, 'samples');

test.each([
  ['Tést  Áthlete', 'test-athlete'],
  ['../A/B: "C"?', 'a-b-c'],
  ['测试 选手', '测试-选手'],
  ['🏋️ ***', 'athlete'],
])('%s is called %s in a file name', (who, slug) => {
  expect(nameFor(who)).toBe(`tautline_${slug}_2026-03-14_samples.csv`);
});

test('any name makes a file name that every file system takes', () => {
  assert(
    property(string({ unit: 'binary', maxLength: 60, size: 'max' }), (who) => {
      expect(nameFor(who)).toMatch(/^tautline_[\p{L}\p{M}\p{N}-]+_2026-03-14_samples\.csv$/u);
      expect(Buffer.byteLength(nameFor(who).normalize('NFD'))).toBeLessThan(240);
    }),
    { seed: 2 },
  );
});
