import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { SummaryScreen } from '@/screens/summary/SummaryScreen';

export default function SessionRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <SummaryScreen key={id} sessionId={id} />;
}
