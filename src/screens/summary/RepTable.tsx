import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RepRow, type RepScale } from './RepRow';
import { Column, Row, Txt } from '@/components/ui';
import { HEADLINES } from '@/domain/headline';
import type { Exercise } from '@/domain/records';
import type { ReviewedRep } from '@/domain/setReview';
import { SPACE, TAP_TARGET, useColours } from '@/theme';

interface RepTableProps extends RepScale {
  reviewed: readonly ReviewedRep[];
  headline: Exercise['headline'];
}

export function RepTable({ reviewed, headline, ...scale }: RepTableProps): ReactElement {
  const { border } = useColours();
  return (
    <View style={[styles.table, { borderColor: border }]}>
      <View style={styles.rows}>
        <Row aria-hidden style={styles.head}>
          <Column grow>
            <Txt type="caption" colour="muted">
              {HEADLINES[headline].short} velocity (m/s)
            </Txt>
          </Column>
          <Txt type="caption" colour="muted">
            Loss
          </Txt>
        </Row>
        {reviewed.map((item, place) => (
          // Keyed by place, so that a recycled card keeps its rows.
          <RepRow key={place} item={item} {...scale} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  table: { borderTopWidth: 1, paddingTop: SPACE.m, marginBottom: -SPACE.s },
  rows: { marginRight: -SPACE.s },
  head: { paddingRight: TAP_TARGET },
});
