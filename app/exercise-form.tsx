import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ExerciseFormScreen } from '@/screens/exercises/ExerciseFormScreen';

export default function ExerciseFormRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return <ExerciseFormScreen key={id} id={id} />;
}
