import { answerOf, repetition, sample, stroke, tiringSet } from '..';

test('the answers for a half sine are those that calculus gives', () => {
  const [radiusM, turnPerS] = [0.25, Math.PI / 0.4];
  const startTurn = Math.asin(0.05 / (radiusM * turnPerS));
  const brakingTurn = Math.acos(-9.81 / (radiusM * turnPerS ** 2));
  const meanUpTo = (turn: number) =>
    (radiusM * turnPerS * (Math.cos(startTurn) - Math.cos(turn))) / (turn - startTurn);

  expect(answerOf(stroke(0.5, 0.4, (share) => (1 - Math.cos(Math.PI * share)) / 2))).toMatchObject({
    meanVelMs: expect.closeTo(meanUpTo(Math.PI), 3.5),
    meanPropVelMs: expect.closeTo(meanUpTo(brakingTurn), 3.5),
    peakVelMs: expect.closeTo(radiusM * turnPerS, 4),
    peakAccelMs2: expect.closeTo(radiusM * turnPerS ** 2 * Math.cos(startTurn), 2),
  });
});

test.each([0.15, 0.5, 0.79, 1, 1.1, 1.6])(
  'a repetition at %f m/s is just that, and ends where it began',
  (mpvMs) => {
    const lift = repetition({ mpvMs, distanceM: 0.5, lowerFirst: true });
    expect(answerOf(lift).meanPropVelMs).toBeCloseTo(mpvMs, 3);
    expect(lift.positionAt(lift.durationS)).toBeCloseTo(0, 9);
  },
);

test('a seed decides the samples', () => {
  const samplesOf = (seed: number) =>
    sample(tiringSet({ loadKg: 80, reps: 2, seed }), { noiseUm: 50, seed });
  expect(samplesOf(1)).toEqual(samplesOf(1));
  expect(samplesOf(1)).not.toEqual(samplesOf(2));
});
