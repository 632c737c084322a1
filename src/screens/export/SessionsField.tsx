import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { Button, LIST_CONTENT, PickerField, Section, Sheet, TickRow, Txt } from '@/components/ui';
import { countOf, formatDay, formatTimeOfDay } from '@/domain/format';
import type { SessionWithSets } from '@/domain/records';
import { toggleAll } from '@/domain/roster/groups';
import { lazyRows } from '@/state/review/historyRows';
import { headingOf } from '@/state/review/sessionHeading';
import { useLogbook } from '@/state/useLogbook';

const PAGE_SIZE = 20;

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

function SessionTicks({ athleteId, chosen, onChange }: SessionsFieldProps): ReactElement {
  const [wanted, setWanted] = useState(PAGE_SIZE);
  const firstRows = useLogbook((logbook) => lazyRows(logbook.sessions.scan({ athleteId })));
  const rows = firstRows(wanted);
  return (
    <FlatList
      data={rows}
      extraData={chosen}
      keyExtractor={({ entry }) => entry.session.id}
      windowSize={5}
      contentContainerStyle={LIST_CONTENT}
      onEndReached={() => setWanted(rows.length + PAGE_SIZE)}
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
  );
}

interface SessionTickProps {
  entry: SessionWithSets;
  on: boolean;
  onChange: () => void;
}

function SessionTick({ entry: { session, sets }, ...tick }: SessionTickProps): ReactElement {
  const { athleteName, exerciseName } = useLogbook((logbook) => headingOf(logbook, session));
  const reps = countOf(
    sets.reduce((count, set) => count + set.repCount, 0),
    'rep',
  );
  return (
    <TickRow
      title={athleteName}
      detail={`${formatTimeOfDay(session.startedAt)} · ${exerciseName} · ${reps}`}
      {...tick}
    />
  );
}
