import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { OneRepMaxScreen } from '@/screens/oneRepMax/OneRepMaxScreen';

export default function OneRepMaxRoute(): ReactElement {
  const { athleteId = '', exerciseId } = useLocalSearchParams<{
    athleteId?: string;
    exerciseId?: string;
  }>();
  return <OneRepMaxScreen athleteId={athleteId} exerciseId={exerciseId} />;
}
