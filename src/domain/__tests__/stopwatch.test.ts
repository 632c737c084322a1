import {
  afterPress,
  AT_ZERO,
  formatHundredths,
  lapsOf,
  MOST_LAPS,
  readingMs,
  stopwatchSchema,
  type StopwatchPress,
} from '../stopwatch';

const pressed = (...presses: [StopwatchPress, number][]) =>
  presses.reduce((watch, [press, atMs]) => afterPress(watch, press, atMs), AT_ZERO);

test('paused time is not counted', () => {
  expect(readingMs(pressed(['start', 1000], ['pause', 4000]), 60_000)).toBe(3000);
  expect(readingMs(pressed(['start', 1000], ['pause', 4000], ['start', 50_000]), 60_000)).toBe(
    13_000,
  );
});

test('laps come newest first, add up to the total as shown, and mark their extremes', () => {
  expect(lapsOf(pressed(['start', 0], ['lap', 2009], ['lap', 3018], ['lap', 6027]))).toEqual([
    { number: 3, lapMs: 3010, splitMs: 6020, mark: 'Longest' },
    { number: 2, lapMs: 1010, splitMs: 3010, mark: 'Shortest' },
    { number: 1, lapMs: 2000, splitMs: 2000, mark: null },
  ]);
  expect(lapsOf(pressed(['start', 0], ['lap', 2000]))[0].mark).toBeNull();
});

test('a clock that is set back gives no negative time', () => {
  const watch = pressed(['start', 100_000], ['lap', 105_000], ['lap', 20_000]);
  expect(lapsOf(watch).map(({ lapMs }) => lapMs)).toEqual([0, 5000]);
  expect(readingMs(watch, 21_000)).toBe(5000);
});

test('laps stop at the most that can be stored', () => {
  const laps = Array.from({ length: MOST_LAPS + 1 }, (_, n): [StopwatchPress, number] => [
    'lap',
    n * 1000,
  ]);
  expect(stopwatchSchema.parse(pressed(['start', 0], ...laps)).splitsMs).toHaveLength(MOST_LAPS);
});

test('a reading is cut to hundredths, never rounded up', () => {
  expect([0, 59_999, 3_665_070].map(formatHundredths)).toEqual([
    '0:00.00',
    '0:59.99',
    '1:01:05.07',
  ]);
});
