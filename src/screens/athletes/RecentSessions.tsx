import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, Section } from '@/components/ui';
import { latestSessions } from '@/domain/roster/activity';
import { SessionCard } from '@/screens/history/SessionCard';
import { useLogbook } from '@/state/useLogbook';

export function RecentSessions({ athleteId }: { athleteId: string }): ReactElement | null {
  const latest = useLogbook((logbook) => latestSessions(logbook.sessions.scan({ athleteId })));
  if (latest.length === 0) return null;
  return (
    <Section label="Recent sessions">
      {latest.map((entry) => (
        <SessionCard key={entry.session.id} entry={entry} lead="day" />
      ))}
      <Button
        small
        kind="soft"
        label="All sessions"
        onPress={() => router.dismissTo(`/history?athleteId=${athleteId}`)}
      />
    </Section>
  );
}
