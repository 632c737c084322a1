import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Notice, Row, RowGroup, Section, Txt } from '@/components/ui';
import { formatVelocity } from '@/domain/format';
import { loadTable, type LoadRow } from '@/domain/strength/loadTable';
import { MOST_JUMP_PCT } from '@/domain/strength/nextLoad';
import { shownEstimate } from '@/domain/strength/oneRepMax';
import { formatMass, type MassUnit } from '@/domain/units';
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
          <Row aria-hidden style={styles.row}>
            {['%1RM', `Load (${massUnit})`, 'Propulsive (m/s)'].map((heading, place) => (
              <Txt
                key={heading}
                type="caption"
                colour="muted"
                style={place ? styles.figure : styles.percent}
              >
                {heading}
              </Txt>
            ))}
          </Row>
          {rows.map((row) => (
            <TableRow key={row.percent} row={row} unit={massUnit} />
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

function TableRow({ row, unit }: { row: LoadRow; unit: MassUnit }): ReactElement {
  const { percent, untested } = row;
  const load = shownEstimate(row.loadKg, unit).toFixed(unit === 'kg' ? 1 : 0);
  const velocity = formatVelocity(row.velocityMs);
  return (
    <Row
      accessible
      role="group"
      aria-label={`${percent}%: ${load} ${unit} at ${velocity} m/s${untested ? ', not advised yet' : ''}`}
      style={styles.row}
    >
      <Txt
        type="strong"
        colour={untested ? 'muted' : 'accent'}
        digits
        style={styles.percent}
      >{`${percent}%`}</Txt>
      <Txt type="strong" colour={untested ? 'muted' : 'text'} digits style={styles.figure}>
        {untested ? `* ${load}` : load}
      </Txt>
      <Txt colour={untested ? 'muted' : 'text'} digits style={styles.figure}>
        {velocity}
      </Txt>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10 },
  percent: { flex: 3 },
  figure: { flex: 4, textAlign: 'right' },
  note: { marginHorizontal: SPACE.xs },
});
