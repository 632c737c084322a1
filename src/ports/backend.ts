import type { AccountServer } from './account';
import type { Cloud } from './cloud';
import type { Network } from './network';

/** Everything that accounts and sync need. A server that is too slow counts as unreachable. */
export interface Backend {
  accounts: AccountServer;
  cloudOf(userId: string): Cloud;
  network: Network;
}

export type BackendProblem =
  | 'unreachable'
  | 'wrongPassword'
  | 'badEmail'
  | 'emailTaken'
  | 'weakPassword'
  | 'tooManyTries'
  | 'disabled';

/** A failure that is part of normal use. Any other error from a backend is a fault. */
export class BackendError extends Error {
  readonly problem: BackendProblem;

  constructor(problem: BackendProblem) {
    super(`The request failed: ${problem}`);
    this.problem = problem;
  }
}
