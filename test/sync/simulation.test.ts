import { createMemoryCloud } from '../../dev/cloud/memoryCloud';
import { simulate } from './simulate';

const RUNS = 1000;
const BLOCK = 100;
const blocks = Array.from({ length: RUNS / BLOCK }, (_, at) => [at * BLOCK + 1, (at + 1) * BLOCK]);

test.each(blocks)('three phones converge and lose nothing, seeds %i to %i', async (first, last) => {
  for (let seed = first; seed <= last; seed++) {
    await expect(simulate(seed, { cloud: createMemoryCloud() })).resolves.toBeUndefined();
  }
});
