import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Panel, Row, Txt } from '@/components/ui';
import { formatDay } from '@/domain/format';
import type { Ranked, Unranked } from '@/domain/strength/ranking';
import { CORNER, SPACE, useColours } from '@/theme';

export interface ScoreFormat {
  format: (score: number) => string;
  unit: string;
}

interface RankingRowProps {
  entry: Ranked | Unranked;
  topScore: number;
  scores: ScoreFormat;
  onPress: () => void;
}

const NEEDS: Record<Unranked['needs'], string> = {
  estimate: 'Not ranked: needs a firmer 1RM estimate',
  bodyMass: 'Not ranked: needs a body mass',
};
const PODIUM = 3;

export function RankingRow({ entry, topScore, scores, onPress }: RankingRowProps): ReactElement {
  const { fill, accent, track } = useColours();
  const ranked = 'place' in entry;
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
            {ranked ? formatDay(entry.estimate.at) : NEEDS[entry.needs]}
          </Txt>
        </Column>
        {ranked && (
          <Txt type="subheading" digits>
            {scores.format(entry.score)}
            <Txt type="caption" colour="muted">{` ${scores.unit}`}</Txt>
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
