import { router } from 'expo-router';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { BlockCard } from './BlockCard';
import { CardLink } from './CardLink';
import { Spotlight } from '@/components/ui';
import { countRecentlyActive, RECENT_DAYS } from '@/domain/roster/activity';
import type { ListedAthlete } from '@/state/useLogbook';
import { useNow } from '@/state/useNow';

/** How many of a squad are training. Someone who trains alone sees their own weeks instead. */
export function SquadCard({ members }: { members: ListedAthlete[] }): ReactElement | null {
  const now = useNow(60_000);
  const [first, second] = members;
  if (!first) return null;
  if (!second) return <BlockCard athleteId={first.id} />;
  return (
    <Spotlight
      testID="squad card"
      label={`Last ${RECENT_DAYS} days`}
      value={String(countRecentlyActive(members, now))}
      unit={`of ${members.length} trained`}
    >
      <CardLink icon={Trophy} label="Squad ranking" onPress={() => router.push('/ranking')} />
    </Spotlight>
  );
}
