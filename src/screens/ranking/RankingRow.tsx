import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Ranking } from './useRanking';
import { Column, Panel, Row, Txt } from '@/components/ui';
import { formatDay } from '@/domain/format';
import type { Ranked, Unranked } from '@/domain/strength/ranking';
import { CORNER, SPACE, useColours } from '@/theme';

interface RankingRowProps {
  entry: Ranked | Unranked;
  ranking: Ranking;
  onPress: () => void;
}

const NEEDS: Record<Unranked['needs'], string> = {
  power: 'Not ranked: needs a repetition with a moving mass',
  oneRepMax: 'Not ranked: needs a firmer 1RM estimate',
  bodyMass: 'Not ranked: needs a body mass',
};
const PODIUM = 3;

export function RankingRow({ entry, ranking, onPress }: RankingRowProps): ReactElement {
  const { fill, accent, track } = useColours();
  const ranked = 'place' in entry;
  const topScore = ranking.ranked[0]?.score || 1;
  const podium = ranked && entry.place <= PODIUM;
  return (
    <Panel testID="ranking row" onPress={onPress} style={styles.card}>
      <Row>
        <View style={[styles.place, { backgroundColor: podium ? fill : track }]}>
          <Txt type="strong" colour={podium ? 'onFill' : 'text'} digits>
            {ranked ? entry.place : '–'}
          </Txt>
        </View>
        <Column grow>
          <Txt type="strong" numberOfLines={2}>
            {entry.athlete.name}
          </Txt>
          <Txt type="caption" colour="muted">
            {ranked ? formatDay(entry.result.at) : NEEDS[entry.needs]}
          </Txt>
        </Column>
        {ranked && (
          <Txt type="subheading" digits>
            {ranking.formatScore(entry.score)}
            <Txt type="caption" colour="muted">{` ${ranking.scoreUnit}`}</Txt>
          </Txt>
        )}
      </Row>
      {ranked && (
        <View style={[styles.bar, { backgroundColor: track }]}>
          <View
            style={[
              styles.bar,
              { width: `${(entry.score / topScore) * 100}%`, backgroundColor: accent },
            ]}
          />
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SPACE.m },
  place: {
    minWidth: 36,
    minHeight: 36,
    paddingHorizontal: SPACE.xs,
    borderRadius: CORNER.chip,
    alignItems: 'center',
    justifyContent: 'center',
  },
  bar: { height: 6, borderRadius: CORNER.round },
});
