import { signedInClient } from '../../dev/firebase/testClient';
import { simulate } from '../sync/simulate';

test.each([1, 2, 3])(
  'three phones converge through the real adapter and rules, seed %i',
  async (seed) => {
    const { cloud } = await signedInClient();
    await simulate(seed, { cloud });
  },
);
