import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ExportScreen } from '@/screens/export/ExportScreen';

export default function ExportRoute(): ReactElement {
  const { sessionIds, athleteId, exerciseId } = useLocalSearchParams<{
    sessionIds?: string;
    athleteId?: string;
    exerciseId?: string;
  }>();
  return (
    <ExportScreen
      sessionIds={sessionIds ? sessionIds.split(',') : []}
      athleteId={athleteId}
      exerciseId={exerciseId}
    />
  );
}
