import { addDays, startOfDay, subDays } from 'date-fns';

/** Whole days in the phone's time zone, both ends included. A null end is open. */
export interface DayRange {
  first: Date | null;
  last: Date | null;
}

const pastDays =
  (count: number) =>
  (today: Date): DayRange => ({ first: subDays(today, count - 1), last: today });

export const RANGE_PRESETS = {
  Today: pastDays(1),
  '7 days': pastDays(7),
  '30 days': pastDays(30),
  'All time': (): DayRange => ({ first: null, last: null }),
};

export function sameRange(a: DayRange, b: DayRange): boolean {
  return a.first?.getTime() === b.first?.getTime() && a.last?.getTime() === b.last?.getTime();
}

/** Moves one end. The other comes along if it is passed, so a range never runs backwards. */
export function withEnd(range: DayRange, end: keyof DayRange, day: Date): DayRange {
  const { first, last }: DayRange = { ...range, [end]: day };
  return first && last && first > last ? { first: day, last: day } : { first, last };
}

/** The ISO times at which the range begins, and before which it ends. */
export function instantsOf({ first, last }: DayRange): { from?: string; to?: string } {
  return {
    from: first ? startOfDay(first).toISOString() : undefined,
    to: last ? startOfDay(addDays(last, 1)).toISOString() : undefined,
  };
}
