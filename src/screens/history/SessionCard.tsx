import { router } from 'expo-router';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, IconChip, Initials, Panel, Row, Tag, Txt, useNarrow } from '@/components/ui';
import { countOf, formatDay, formatTimeOfDay, formatVelocity } from '@/domain/format';
import type { SessionWithSets } from '@/domain/records';
import { totalsOf, type SessionTotals } from '@/domain/sessionTotals';
import { formatMass, fromKg, type MassUnit } from '@/domain/units';
import { headingOf } from '@/state/review/sessionHeading';
import { useLogbook } from '@/state/useLogbook';
import { useSettings } from '@/state/useSettings';
import { TAP_TARGET } from '@/theme';

interface SessionCardProps {
  entry: SessionWithSets;
  /** The title: "day" suits a list of one athlete's sessions. */
  lead: 'athlete' | 'day';
}

function formatLoads({ lightestKg, heaviestKg }: SessionTotals, unit: MassUnit): string {
  const from = lightestKg < heaviestKg ? `${fromKg(lightestKg, unit, 1)}–` : '';
  return from + formatMass(heaviestKg, unit);
}

/** One session as a list row that opens its summary. */
export function SessionCard({ entry: { session, sets }, lead }: SessionCardProps): ReactElement {
  const { massUnit } = useSettings();
  const { athleteName, exerciseName, headline } = useLogbook((logbook) =>
    headingOf(logbook, session),
  );
  const narrow = useNarrow();
  const totals = totalsOf(sets, headline);
  const facts = [
    countOf(sets.length, 'set'),
    countOf(totals?.repCount ?? 0, 'rep'),
    ...(totals ? [formatLoads(totals, massUnit)] : []),
    ...(session.mode === 'lab' ? ['Lab'] : []),
  ];

  return (
    <Panel testID="session" onPress={() => router.navigate(`/session/${session.id}`)}>
      <Row>
        {!narrow && lead === 'athlete' && <Initials name={athleteName} />}
        {!narrow && lead === 'day' && <IconChip icon={Dumbbell} size={TAP_TARGET} />}
        <Column grow>
          <Txt type="cardTitle" numberOfLines={2}>
            {lead === 'athlete' ? athleteName : formatDay(session.startedAt)}
          </Txt>
          <Txt type="caption" colour="muted" numberOfLines={2}>
            {formatTimeOfDay(session.startedAt)} · {exerciseName}
          </Txt>
        </Column>
        {totals && (
          <Column style={styles.best}>
            <Txt type="cardTitle" digits>
              {formatVelocity(totals.bestVelocityMs)}
            </Txt>
            <Txt type="caption" colour="muted">
              m/s best
            </Txt>
          </Column>
        )}
      </Row>
      <Row wrap gap="xs">
        {session.state === 'active' && <Tag label="Not finished" />}
        {facts.map((fact, place) => (
          <Tag key={place} label={fact} ink="muted" ground="page" />
        ))}
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  best: { alignItems: 'flex-end' },
});
