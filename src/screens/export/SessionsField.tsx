import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import {
  Button,
  LIST_CONTENT,
  Panel,
  PickerField,
  Row,
  Section,
  Sheet,
  TickRow,
  Txt,
} from '@/components/ui';
import { countOf, formatDay, formatTimeOfDay } from '@/domain/format';
import type { SessionWithSets } from '@/domain/records';
import { totalReps } from '@/domain/sessionTotals';
import { toggleAll } from '@/domain/toggleAll';
import { FilterPill } from '@/screens/history/FilterPill';
import { headingOf } from '@/state/review/sessionHeading';
import { useHistoryRows } from '@/state/review/useHistoryRows';
import { useLogbook } from '@/state/useLogbook';
import { SPACE } from '@/theme';

interface SessionsFieldProps {
  /** Whose sessions the list shows at first. */
  athleteId?: string;
  chosen: readonly string[];
  onChange: (sessionIds: string[]) => void;
}

export function SessionsField(props: SessionsFieldProps): ReactElement {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const summary =
    props.chosen.length > 0 ? `${countOf(props.chosen.length, 'session')} chosen` : undefined;
  return (
    <>
      <PickerField
        label="Sessions"
        value={summary}
        placeholder="Choose sessions"
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet
          list
          title={summary ?? 'Choose sessions'}
          onClose={close}
          footer={<Button label="Done" onPress={close} />}
        >
          <SessionTicks {...props} />
        </Sheet>
      )}
    </>
  );
}

function SessionTicks({ athleteId: firstId, chosen, onChange }: SessionsFieldProps): ReactElement {
  const [athleteId, setAthleteId] = useState(firstId);
  const { rows, readMore } = useHistoryRows(athleteId);
  return (
    <>
      <Row style={styles.filter}>
        <FilterPill of="athletes" chosenId={athleteId} onChange={setAthleteId} />
      </Row>
      <FlatList
        data={rows}
        extraData={chosen}
        keyExtractor={({ entry }) => entry.session.id}
        windowSize={5}
        contentContainerStyle={styles.list}
        onEndReached={readMore}
        ListEmptyComponent={<Txt colour="muted">This athlete has no sessions yet.</Txt>}
        renderItem={({ item: { entry, opensDay } }) => (
          <Section label={opensDay ? formatDay(entry.session.startedAt) : undefined}>
            <SessionTick
              entry={entry}
              on={chosen.includes(entry.session.id)}
              onChange={() => onChange(toggleAll(chosen, [entry.session.id]))}
            />
          </Section>
        )}
      />
    </>
  );
}

interface SessionTickProps {
  entry: SessionWithSets;
  on: boolean;
  onChange: () => void;
}

function SessionTick({ entry: { session, sets }, ...tick }: SessionTickProps): ReactElement {
  const { athleteName, exerciseName } = useLogbook((logbook) => headingOf(logbook, session));
  const reps = countOf(totalReps(sets), 'rep');
  return (
    <Panel style={styles.card}>
      <TickRow
        title={athleteName}
        detail={`${formatTimeOfDay(session.startedAt)} · ${exerciseName} · ${reps}`}
        {...tick}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.s },
  list: { ...LIST_CONTENT, gap: SPACE.s },
  card: { paddingVertical: 0 },
});
