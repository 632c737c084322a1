import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AthleteScreen } from '@/screens/athletes/AthleteScreen';

export default function AthleteRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <AthleteScreen id={id} />;
}
