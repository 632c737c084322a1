import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { idsIn } from '@/screens/shell/idsIn';
import { GroupSummaryScreen } from '@/screens/summary/GroupSummaryScreen';

export default function GroupSummaryRoute(): ReactElement {
  const { sessionIds, athleteIds } = useLocalSearchParams<{
    sessionIds?: string;
    athleteIds?: string;
  }>();
  return <GroupSummaryScreen sessionIds={idsIn(sessionIds)} athleteIds={idsIn(athleteIds)} />;
}
