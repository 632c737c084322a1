import { differenceInDays, format } from 'date-fns';

/** A date within a sentence. The year is left out while it cannot be mistaken. */
export function formatDate(instant: string): string {
  return format(instant, differenceInDays(Date.now(), instant) < 300 ? 'd MMM' : 'd MMM yyyy');
}

export const signOf = (change: number): string => (change < 0 ? '−' : '+');
