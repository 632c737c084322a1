import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RepetitionScreen } from '@/screens/repetition/RepetitionScreen';

export default function RepetitionRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RepetitionScreen repId={id} />;
}
