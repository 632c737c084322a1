import { router } from 'expo-router';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { BlockCard } from './BlockCard';
import { AccentPanel, Column, Icon, Tappable, Txt } from '@/components/ui';
import { countRecentlyActive, TRAINED_WITHIN_DAYS } from '@/domain/roster/activity';
import type { ListedAthlete } from '@/state/useLogbook';
import { useNow } from '@/state/useNow';
import { CORNER, SPACE, useColours } from '@/theme';

/** How many of a squad are training. Someone who trains alone sees their own weeks instead. */
export function SquadCard({ members }: { members: ListedAthlete[] }): ReactElement | null {
  const { onFillWash } = useColours();
  const now = useNow();
  const [first, second] = members;
  if (!first) return null;
  if (!second) return <BlockCard athleteId={first.id} />;
  return (
    <AccentPanel testID="squad card" style={styles.card}>
      <Column grow accessible>
        <Txt type="capitals" colour="onFillMuted">{`Last ${TRAINED_WITHIN_DAYS} days`}</Txt>
        <Txt type="title" colour="onFill" digits>
          {`${countRecentlyActive(members, now)} `}
          <Txt
            type="cardTitle"
            colour="onFillMuted"
            style={styles.words}
          >{`of ${members.length} trained`}</Txt>
        </Txt>
      </Column>
      <Tappable
        aria-label="Squad ranking"
        onPress={() => router.navigate('/ranking')}
        style={[styles.ranking, { backgroundColor: onFillWash }]}
      >
        <Icon icon={Trophy} colour="onFill" />
        <Txt type="caption" colour="onFill" maxFontSizeMultiplier={1.3}>
          Ranking
        </Txt>
      </Tappable>
    </AccentPanel>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACE.l, paddingLeft: SPACE.gutter },
  words: { letterSpacing: 0 },
  ranking: { alignItems: 'center', gap: 2, padding: SPACE.m, borderRadius: CORNER.control },
});
