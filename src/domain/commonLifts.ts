import { foldText } from './search';

export interface CommonLift {
  name: string;
  /** The published velocity of a one-repetition maximum. */
  mvtMs: number;
  source: string;
  /** Other words that people use in its name. */
  alsoCalled: string;
}

const BENCH_STUDY = 'González-Badillo and Sánchez-Medina 2010';
const LEG_STUDY = 'Conceição et al. 2016';

const COMMON_LIFTS: readonly CommonLift[] = [
  { name: 'Bench press', mvtMs: 0.16, source: BENCH_STUDY, alsoCalled: 'barbell flat chest' },
  { name: 'Full squat', mvtMs: 0.3, source: LEG_STUDY, alsoCalled: 'barbell back deep' },
  { name: 'Half squat', mvtMs: 0.33, source: LEG_STUDY, alsoCalled: 'barbell back' },
  { name: 'Leg press', mvtMs: 0.21, source: LEG_STUDY, alsoCalled: 'machine' },
];

function wordsOf(name: string): string[] {
  return foldText(name)
    .split(/[\s_-]+/)
    .filter(Boolean);
}

/** The lifts that a half-typed name could become. */
export function liftsStartingWith(typed: string): CommonLift[] {
  return COMMON_LIFTS.filter(({ name, alsoCalled }) => {
    const known = wordsOf(`${name} ${alsoCalled}`);
    return wordsOf(typed).every((start) => known.some((word) => word.startsWith(start)));
  });
}

/** The lift that a name such as "Paused bench-press" is a kind of. */
export function liftNamedIn(name: string): CommonLift | undefined {
  const joined = wordsOf(name).join('');
  return COMMON_LIFTS.find((lift) => joined.includes(wordsOf(lift.name).join('')));
}
