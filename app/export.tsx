import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ExportScreen } from '@/screens/export/ExportScreen';
import { idsIn } from '@/screens/shell/idsIn';

export default function ExportRoute(): ReactElement {
  const { sessionIds, athleteId, exerciseId } = useLocalSearchParams<{
    sessionIds?: string;
    athleteId?: string;
    exerciseId?: string;
  }>();
  return (
    <ExportScreen sessionIds={idsIn(sessionIds)} athleteId={athleteId} exerciseId={exerciseId} />
  );
}
