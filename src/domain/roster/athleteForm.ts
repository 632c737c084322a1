import { z } from 'zod';
import {
  bodyMassField,
  nameField,
  notesField,
  numberField,
  optionalField,
  unlessUntouched,
} from '../fields';
import { LIMITS, type Athlete } from '../records';
import { fromKg, type MassUnit } from '../units';
import { createGroupSpeller } from './groups';

/** What people enter about an athlete. */
export type Profile = Pick<Athlete, 'name' | 'bodyMassKg' | 'birthYear' | 'groups' | 'notes'>;

export interface AthleteFormValues {
  name: string;
  bodyMass: string;
  birthYear: string;
  groups: string[];
  /** A group's name that is typed but not yet added. Saving adds it. */
  newGroup: string;
  notes: string;
}

export function athleteFormValues(athlete: Profile | null, unit: MassUnit): AthleteFormValues {
  return {
    name: athlete?.name ?? '',
    bodyMass: athlete?.bodyMassKg ? String(fromKg(athlete.bodyMassKg, unit)) : '',
    birthYear: String(athlete?.birthYear ?? ''),
    groups: athlete?.groups ?? [],
    newGroup: '',
    notes: athlete?.notes ?? '',
  };
}

interface FormSetting {
  unit: MassUnit;
  thisYear: number;
  knownGroups: readonly string[];
}

export function athleteFormSchema(
  athlete: Profile | null,
  { unit, thisYear, knownGroups }: FormSetting,
): z.ZodType<Profile, AthleteFormValues> {
  return z
    .object({
      name: nameField,
      bodyMass: unlessUntouched(
        optionalField(bodyMassField(unit)),
        athleteFormValues(athlete, unit).bodyMass,
        athlete?.bodyMassKg ?? null,
      ),
      birthYear: optionalField(
        numberField({ min: LIMITS.birthYear.min, max: thisYear, whole: true }),
      ),
      groups: z.array(z.string()),
      newGroup: optionalField(nameField),
      notes: notesField,
    })
    .transform(({ bodyMass, groups, newGroup, ...rest }) => ({
      ...rest,
      bodyMassKg: bodyMass,
      groups: createGroupSpeller(knownGroups)(newGroup ? [...groups, newGroup] : groups),
    }))
    .refine(({ groups }) => groups.length <= LIMITS.groupCount.max, {
      path: ['newGroup'],
      error: `An athlete can be in at most ${LIMITS.groupCount.max} groups.`,
    });
}
