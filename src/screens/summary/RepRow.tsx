import { router } from 'expo-router';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Column, Icon, Row, Tappable, Txt } from '@/components/ui';
import { canRestore, discardReason } from '@/domain/discardReason';
import { formatLoss, formatVelocity } from '@/domain/format';
import { repTitle, type ReviewedRep } from '@/domain/setReview';
import { lossLevel } from '@/domain/velocityLoss';
import { useServices } from '@/state/services';
import { CORNER, SPACE, TAP_TARGET, useColours } from '@/theme';

export interface RepScale {
  lossLimitPct: number;
  /** The velocity that fills the bar. */
  fullBarMs: number;
}

const NUMBER_WIDTH = 20;
const LOSS_WIDTH = 36;

export function RepRow({
  item,
  lossLimitPct,
  fullBarMs,
}: RepScale & { item: ReviewedRep }): ReactElement {
  const { logbook } = useServices();
  const colours = useColours();
  const { fontScale } = useWindowDimensions();
  const numberWidth = NUMBER_WIDTH * fontScale;
  const { rep, count, velocityMs } = item;
  const title = repTitle(item);
  const velocity = formatVelocity(velocityMs);
  const level = lossLevel(count?.lossPct ?? 0, lossLimitPct);
  const remark = count ? rep.hasGap && 'Gap in the signal' : discardReason(rep);
  const spoken = [title, `${velocity} m/s`, count && `${formatLoss(count.lossPct)} loss`, remark];

  return (
    <View style={styles.row}>
      <Tappable
        aria-label={spoken.filter(Boolean).join(', ')}
        onPress={() => router.navigate(`/repetition/${rep.id}`)}
        style={styles.figures}
      >
        <Row gap="s">
          <Txt colour="muted" digits style={{ minWidth: numberWidth }}>
            {count?.number ?? '–'}
          </Txt>
          <Column grow style={[styles.bar, { backgroundColor: colours.track }]}>
            <View
              style={[
                styles.bar,
                { width: `${velocityMs < fullBarMs ? (velocityMs / fullBarMs) * 100 : 100}%` },
                { backgroundColor: colours[count ? level : 'muted'] },
                !count && styles.faint,
              ]}
            />
          </Column>
          <Txt
            type="strong"
            colour={count ? 'text' : 'muted'}
            digits
            style={!count && styles.struck}
          >
            {velocity}
          </Txt>
          <Txt
            colour={level === 'good' ? 'muted' : level}
            digits
            style={[styles.loss, { minWidth: LOSS_WIDTH * fontScale }]}
          >
            {count && formatLoss(count.lossPct)}
          </Txt>
        </Row>
        {remark ? (
          <Txt type="caption" colour="muted" style={{ marginLeft: numberWidth + SPACE.s }}>
            {remark}
          </Txt>
        ) : null}
      </Tappable>
      <Tappable
        aria-label={`${count ? 'Discard' : 'Restore'} ${title.toLowerCase()}`}
        disabled={!canRestore(rep)}
        onPress={() => logbook.reps.choose(rep.id, count ? 'discard' : 'keep')}
        style={styles.choice}
      >
        <Icon
          icon={count ? CircleMinus : Undo2}
          colour={count ? 'fieldEdge' : 'accent'}
          size={18}
        />
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  figures: { flex: 1, justifyContent: 'center', paddingVertical: SPACE.xs },
  bar: { height: 10, borderRadius: CORNER.round },
  faint: { opacity: 0.3 },
  struck: { textDecorationLine: 'line-through' },
  loss: { textAlign: 'right' },
  choice: { width: TAP_TARGET, alignItems: 'center', justifyContent: 'center' },
});
