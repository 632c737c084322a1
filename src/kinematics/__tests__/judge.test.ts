import { judgeMovements, looksLikeRepetition } from '..';

const bare = (distanceM: number, userChoice: 'keep' | 'discard' | null = null) => ({
  distanceM,
  lowering: null,
  userChoice,
});
const round = (distanceM: number) => ({
  ...bare(distanceM),
  lowering: { distanceM, durationS: 1, meanVelMs: distanceM, pauseS: 0.1 },
});

/** Each verdict as a word, with a question mark while it is not settled. */
const judged = (...given: Parameters<typeof judgeMovements>) =>
  judgeMovements(...given)
    .verdicts.map(({ stray, settled }) => `${stray ?? 'rep'}${settled ? '' : '?'}`)
    .join(' ');

test.each([
  ['a lone movement counts, but is in doubt', [bare(0.15)], null, 'rep?'],
  ['two full lifts settle each other', [bare(0.5), bare(0.5)], null, 'rep rep'],
  ['two small ones may be an unrack and a step', [bare(0.12), round(0.12)], null, 'rep? rep?'],
  [
    'three small ones are a short exercise',
    [bare(0.12), round(0.12), round(0.12)],
    null,
    'rep rep rep',
  ],
  [
    'of two very different movements, the longer counts',
    [bare(1.2), round(0.5)],
    null,
    'rep? short?',
  ],
  [
    'a pick-up from the floor may count, but stays in doubt',
    [bare(0.6), round(0.5), round(0.5)],
    null,
    'rep? rep rep',
  ],
  [
    'two tugs do not outvote a deadlift',
    [bare(0.14), round(0.14), bare(0.41)],
    null,
    'short? short? rep?',
  ],
  ['a pick-up is in doubt beside one lift too', [bare(0.6), round(0.5)], null, 'rep? rep'],
  [
    'many bobs around a single stay in doubt',
    [0.11, 0.11, 0.4, 0.11, 0.11].map(round),
    null,
    'rep? rep? rep rep? rep?',
  ],
  ['history settles a first lift', [round(0.5)], 0.52, 'rep'],
  [
    'history spots an unrack and a rerack with no lift between',
    [bare(0.15), bare(0.14)],
    0.5,
    'short? short?',
  ],
  ['history tells a press from the clean before it', [bare(1.1), bare(0.5)], 0.5, 'long rep'],
  ['deliberate partials outrank history', [round(0.2), round(0.2), round(0.2)], 0.6, 'rep rep rep'],
  ['so do full lifts after a history of partials', [bare(0.5), bare(0.5)], 0.2, 'rep rep'],
  [
    'a history of partials does not make an unrack count',
    [bare(0.15), round(0.5)],
    0.15,
    'short? rep?',
  ],
  [
    'a set may mix full lifts and a run of partials',
    [round(0.5), round(0.2), round(0.2), round(0.2)],
    0.5,
    'rep rep rep rep',
  ],
  [
    'a doubtful movement counts, but never sounds the stop tone',
    [bare(0.35), round(0.5), round(0.5)],
    null,
    'rep? rep rep',
  ],
  [
    'a discarded movement has no say',
    [bare(0.9, 'discard'), bare(0.9, 'discard'), bare(0.4)],
    null,
    'long long rep?',
  ],
  [
    'a restored stray turns no repetition into one',
    [bare(1.1, 'keep'), bare(0.5), round(0.5)],
    null,
    'long rep rep',
  ],
])('%s', (_, movements, historyM, verdicts) => {
  expect(judged(movements, historyM)).toBe(verdicts);
});

test("the usual range is the history's until the set proves its own", () => {
  expect(judgeMovements([], 0.6).usualRangeM).toBe(0.6);
  expect(judgeMovements([bare(0.3)], 0.6).usualRangeM).toBe(0.6);
  expect(judgeMovements([bare(0.3)], null).usualRangeM).toBeNull();
  expect(judgeMovements([bare(0.3), round(0.3)], 0.6).usualRangeM).toBe(0.3);
});

test.each([
  ['a squat', round(0.5), 0.55, true],
  ['a first deadlift', bare(0.5), 0.55, true],
  ['a shallow squat', round(0.33), 0.55, true],
  ['a lift with no history', bare(0.5), null, true],
  ['a first shrug', bare(0.13), 0.13, true],
  ['an unrack', bare(0.15), 0.55, false],
  ['an unrack with no history', bare(0.15), null, false],
  ['one end lifted to change plates', round(0.2), 0.55, false],
  ['a bar carried up to the rack', bare(1.3), 0.55, false],
])('%s starts a set only if it is a repetition', (_, movement, usualM, starts) => {
  expect(looksLikeRepetition(movement, usualM)).toBe(starts);
});
