import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sized } from '../sized';
import { Column, Panel, Txt } from '@/components/ui';
import { formatLoss } from '@/domain/format';
import type { LiveView } from '@/domain/training/liveView';
import type { Plan } from '@/domain/training/workout';
import { SPACE, useColours, type ColourRole } from '@/theme';

interface SetTallyProps {
  newest: LiveView['newest'];
  plan: Plan;
  /** The limit has been reached at some point of the set. */
  flagged: boolean;
  scale: number;
}

export function SetTally({ newest, plan, flagged, scale }: SetTallyProps): ReactElement {
  const { border } = useColours();
  return (
    <Panel style={[styles.glass, { borderColor: border, paddingVertical: SPACE.m * scale }]}>
      <Count
        label="Reps"
        value={String(newest?.number ?? 0)}
        outOf={plan.targetReps?.toString()}
        colour="text"
        scale={scale}
      />
      <View style={[styles.rule, { backgroundColor: border }]} />
      <Count
        label={flagged ? 'Loss · limit hit' : 'Loss'}
        testID="Loss"
        value={formatLoss(newest?.lossPct ?? 0)}
        outOf={formatLoss(plan.lossLimitPct)}
        colour={newest?.level ?? 'text'}
        scale={scale}
      />
    </Panel>
  );
}

interface CountProps {
  label: string;
  testID?: string;
  value: string;
  outOf: string | undefined;
  colour: ColourRole;
  scale: number;
}

function Count({ label, testID = label, value, outOf, colour, scale }: CountProps): ReactElement {
  return (
    <Column grow accessible>
      <Txt
        type="capitals"
        colour="muted"
        centred
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
        style={scale > 1 && sized(12 * scale)}
      >
        {label}
      </Txt>
      <View style={styles.count}>
        <Txt
          type="display"
          testID={`live: ${testID}`}
          colour={colour}
          digits
          style={sized(44 * scale)}
        >
          {value}
        </Txt>
        {outOf && (
          <Txt
            colour="muted"
            maxFontSizeMultiplier={1}
            style={sized(18 * scale)}
          >{`/ ${outOf}`}</Txt>
        )}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  glass: { flexDirection: 'row', gap: 0, paddingHorizontal: 0, borderWidth: 1 },
  rule: { width: 1 },
  count: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'center', gap: SPACE.xs },
});
