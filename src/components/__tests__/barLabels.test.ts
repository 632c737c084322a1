import { isLabelled, LABEL_WIDTH } from '../charts/barLabels';

const labelled = (count, width) =>
  [...Array(count).keys()].filter((slot) => isLabelled(slot, count, width / count));

test('every bar of a set of ten shows its value on a phone', () => {
  expect(labelled(10, 350)).toHaveLength(10);
});

test.each([280, 350, 780])('at %d points, values never overlap and the newest shows', (width) => {
  for (let count = 6; count <= 100; count += 1) {
    const slots = labelled(count, width);
    const centres = slots
      .map((slot) => ((slot + 0.5) * width) / count)
      .map((centre) => Math.max(LABEL_WIDTH / 2, Math.min(width - LABEL_WIDTH / 2, centre)));
    const gaps = centres.slice(1).map((centre, at) => Math.round(centre - centres[at]));
    expect(Math.min(...gaps)).toBeGreaterThanOrEqual(LABEL_WIDTH);
    expect(slots.at(-1)).toBe(count - 1);
  }
});
