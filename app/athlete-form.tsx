import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AthleteFormScreen } from '@/screens/roster/AthleteFormScreen';

export default function AthleteFormRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return <AthleteFormScreen id={id} />;
}
