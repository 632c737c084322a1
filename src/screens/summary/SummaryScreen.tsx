import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { MissingScreen } from '../shell/MissingScreen';
import { SessionSummary } from './SessionSummary';
import { goBack } from '@/components/ui';
import { useLogbook } from '@/state/useLogbook';

export function SummaryScreen({ sessionId }: { sessionId: string }): ReactElement | null {
  const entry = useLogbook((logbook) => logbook.sessions.get(sessionId));
  // Set when a correction made here removed the session: the screen leaves with no "not found".
  const [gone, setGone] = useState<{ movedToId?: string } | null>(null);

  useEffect(() => {
    if (gone?.movedToId) router.replace(`/session/${gone.movedToId}`);
    else if (gone) goBack();
  }, [gone]);

  if (gone) return null;
  if (!entry) return <MissingScreen what="session" />;
  return <SessionSummary entry={entry} onGone={(movedToId) => setGone({ movedToId })} />;
}
