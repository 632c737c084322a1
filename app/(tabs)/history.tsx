import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { HistoryScreen, type HistoryFilter } from '@/screens/history/HistoryScreen';

export default function HistoryRoute(): ReactElement {
  const { athleteId, exerciseId } = useLocalSearchParams<HistoryFilter>();
  return <HistoryScreen athleteId={athleteId} exerciseId={exerciseId} />;
}
