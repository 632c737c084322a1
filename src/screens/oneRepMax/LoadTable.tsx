import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Notice, Row, RowGroup, Section, Txt } from '@/components/ui';
import { formatVelocity } from '@/domain/format';
import { loadTable } from '@/domain/strength/loadTable';
import { MOST_JUMP_PCT } from '@/domain/strength/nextLoad';
import { shownEstimate } from '@/domain/strength/oneRepMax';
import { formatMass } from '@/domain/units';
import type { Profile } from '@/state/strength/profile';
import { useSettings } from '@/state/useSettings';
import { SPACE } from '@/theme';

/** Load and velocity by %1RM. */
export function LoadTable({ profile }: { profile: Profile }): ReactElement {
  const { massUnit } = useSettings();
  const { estimate, heaviest } = profile;
  const liftedKg = heaviest?.loadKg ?? 0;
  const rows = typeof estimate === 'string' ? null : loadTable(estimate, liftedKg);

  return (
    <Section label="Load and velocity by %1RM">
      {rows ? (
        <RowGroup>
          {rows.map(({ percent, loadKg, velocityMs, untested }) => (
            <Row key={percent} accessible testID={`${percent}% of 1RM`} style={styles.row}>
              <Txt
                type="strong"
                colour={untested ? 'muted' : 'accent'}
                digits
                style={styles.percent}
              >
                {`${percent}%${untested ? ' *' : ''}`}
              </Txt>
              <Txt type="strong" colour={untested ? 'muted' : 'text'} digits style={styles.figure}>
                {`${shownEstimate(loadKg, massUnit).toFixed(massUnit === 'kg' ? 1 : 0)} ${massUnit}`}
              </Txt>
              <Txt colour="muted" digits style={styles.figure}>
                {`${formatVelocity(velocityMs)} m/s`}
              </Txt>
            </Row>
          ))}
        </RowGroup>
      ) : (
        <Notice
          title="Needs a firmer estimate"
          message="Lift three or more loads, from light to about 80% of the maximum, each as fast as possible."
        />
      )}
      {rows?.some(({ untested }) => untested) && (
        <Txt type="caption" colour="muted" style={styles.note}>
          {`* Not advised yet: more than ${MOST_JUMP_PCT}% over the heaviest load on record, ${formatMass(liftedKg, massUnit)}.`}
        </Txt>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10 },
  percent: { flex: 2 },
  figure: { flex: 3, textAlign: 'right' },
  note: { marginHorizontal: SPACE.xs },
});
