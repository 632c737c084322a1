import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import {
  athleteFormSchema,
  athleteFormValues,
  type AthleteFormValues,
  type Profile,
} from '@/domain/roster/athleteForm';
import { useSettings } from '@/state/useSettings';

export type AthleteForm = UseFormReturn<AthleteFormValues, unknown, Profile>;

export function useAthleteForm(athlete: Profile | null, knownGroups: string[] = []): AthleteForm {
  const { massUnit: unit } = useSettings();
  const thisYear = new Date().getFullYear();
  return useForm({
    defaultValues: athleteFormValues(athlete, unit),
    resolver: zodResolver(athleteFormSchema(athlete, { unit, thisYear, knownGroups })),
  });
}
