import type { Repetition } from './records';

type Judged = Pick<Repetition, 'strayReason' | 'userChoice'>;

const STRAY_REASONS = {
  short: 'Far shorter than usual',
  long: 'Far longer than usual',
  still: 'The bar did not rise',
} satisfies Record<NonNullable<Judged['strayReason']>, string>;

/** Why a discarded movement does not count. */
export function discardReason({ strayReason, userChoice }: Judged): string {
  return strayReason && userChoice !== 'discard' ? STRAY_REASONS[strayReason] : 'Discarded by hand';
}

/** A capture in which the bar never rose has no figures to count. */
export function canRestore({ strayReason }: Judged): boolean {
  return strayReason !== 'still';
}
