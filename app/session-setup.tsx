import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { SetupScreen } from '@/screens/setup/SetupScreen';
import { idsIn } from '@/screens/shell/idsIn';

export default function SessionSetupRoute(): ReactElement {
  const { athleteIds, next } = useLocalSearchParams<{ athleteIds?: string; next?: string }>();
  return <SetupScreen athleteIds={idsIn(athleteIds)} nextExercise={next === 'exercise'} />;
}
