import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { SetupScreen } from '@/screens/setup/SetupScreen';

export default function SessionSetupRoute(): ReactElement {
  const { athleteIds, next } = useLocalSearchParams<{ athleteIds?: string; next?: string }>();
  return (
    <SetupScreen athleteIds={athleteIds?.split(',') ?? []} nextExercise={next === 'exercise'} />
  );
}
