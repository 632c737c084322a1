import { RANGE_PRESETS, withEnd } from '../dayRange';

const march = (day: number) => new Date(2026, 2, day);

test('seven days are today and the six before it', () => {
  expect(RANGE_PRESETS['7 days'](march(31))).toEqual({ first: march(25), last: march(31) });
});

test('a range never runs backwards', () => {
  const range = { first: march(10), last: march(20) };
  expect(withEnd(range, 'first', march(15))).toEqual({ first: march(15), last: march(20) });
  expect(withEnd(range, 'first', march(25))).toEqual({ first: march(25), last: march(25) });
  expect(withEnd(range, 'last', march(5))).toEqual({ first: march(5), last: march(5) });
  expect(withEnd({ first: null, last: null }, 'last', march(5))).toEqual({
    first: null,
    last: march(5),
  });
});
