import { type z } from 'zod';
import { liftNamedIn } from './commonLifts';
import { nameField, numberField } from './fields';
import { formatVelocity } from './format';
import { exerciseSchema, LIMITS, type Exercise } from './records';
import { foldText } from './search';

export type ExerciseEntry = Pick<Exercise, 'name' | 'mvtMs' | 'includeBodyMass' | 'headline'>;
export type ExerciseValues = Omit<ExerciseEntry, 'mvtMs'> & { mvtMs: string };

const DEFAULTS: ExerciseEntry = {
  name: '',
  mvtMs: 0.3,
  includeBodyMass: false,
  headline: 'propulsive',
};

export function exerciseValues(exercise: ExerciseEntry | null): ExerciseValues {
  const { name, mvtMs, includeBodyMass, headline } = exercise ?? DEFAULTS;
  const short = formatVelocity(mvtMs);
  return {
    name,
    mvtMs: Number(short) === mvtMs ? short : String(mvtMs),
    includeBodyMass,
    headline,
  };
}

/** The exercise, retired or not, whose name differs only in case, accents or spacing. */
export function namesake(name: string, exercises: readonly Exercise[]): Exercise | undefined {
  const plain = (text: string): string => foldText(text).replace(/\s/g, '');
  return exercises.find((exercise) => plain(exercise.name) === plain(name));
}

function usualValues(name: string, exercises: readonly Exercise[]): ExerciseValues {
  const earlier = namesake(name, exercises);
  if (earlier?.retired) return exerciseValues(earlier);
  return exerciseValues({ ...DEFAULTS, mvtMs: liftNamedIn(name)?.mvtMs ?? DEFAULTS.mvtMs });
}

/**
 * A new exercise's values after its name changes. Those that the user has not changed follow the
 * name: a common lift's published threshold, or what a retired exercise had.
 */
export function followName(
  values: ExerciseValues,
  name: string,
  exercises: readonly Exercise[],
): ExerciseValues {
  const before = usualValues(values.name, exercises);
  const after = usualValues(name, exercises);
  const follow = <Key extends keyof ExerciseValues>(key: Key): ExerciseValues[Key] =>
    values[key] === before[key] ? after[key] : values[key];
  return {
    name,
    mvtMs: follow('mvtMs'),
    includeBodyMass: follow('includeBodyMass'),
    headline: follow('headline'),
  };
}

/** A new exercise may take a retired one's name, and so bring it back. */
export function exerciseFormSchema(
  exercises: readonly Exercise[],
  edited: Exercise | null,
): z.ZodType<ExerciseEntry, ExerciseValues> {
  const others = exercises.filter(({ id }) => id !== edited?.id);
  return exerciseSchema.pick({ includeBodyMass: true, headline: true }).extend({
    mvtMs: numberField({ ...LIMITS.mvtMs, unit: 'm/s' }),
    name: nameField.superRefine((name, context) => {
      // Two phones can each add the same name before they sync. Both must stay editable.
      const other = name === edited?.name ? undefined : namesake(name, others);
      if (other && !other.retired) {
        context.addIssue(`You already have an exercise called ${other.name}.`);
      } else if (other && edited) {
        context.addIssue('Past sessions use this name. Add it as a new exercise to bring it back.');
      }
    }),
  });
}
