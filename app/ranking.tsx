import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RankingScreen } from '@/screens/ranking/RankingScreen';

export default function RankingRoute(): ReactElement {
  const { exerciseId } = useLocalSearchParams<{ exerciseId?: string }>();
  return <RankingScreen exerciseId={exerciseId} />;
}
