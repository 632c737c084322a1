import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import SearchX from 'lucide-react-native/icons/search-x';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { EncoderPill } from '../device/EncoderPill';
import { FilterPill } from './FilterPill';
import { SessionList } from './SessionList';
import { Blank, Button, Page, Row, SquareButton } from '@/components/ui';
import { hasSessions } from '@/state/lookups';
import { useLogbook } from '@/state/useLogbook';
import { SPACE } from '@/theme';

export type HistoryFilter = { athleteId?: string; exerciseId?: string };

const setFilter = (change: HistoryFilter): void => router.setParams(change);

export function HistoryScreen({ athleteId, exerciseId }: HistoryFilter): ReactElement {
  // A filter lapses when its athlete or exercise is deleted.
  const { athlete, exercise, anySession } = useLogbook((logbook) => ({
    athlete: athleteId ? logbook.athletes.get(athleteId) : null,
    exercise: exerciseId ? logbook.exercises.get(exerciseId) : null,
    anySession: hasSessions(logbook),
  }));

  const filter = { athleteId: athlete?.id, exerciseId: exercise?.id };

  if (!anySession) {
    return (
      <Page tab title="History" actions={<EncoderPill />}>
        <Blank
          icon={CalendarDays}
          title="No sessions yet"
          message="Each session you record is kept here, with every set and repetition."
        >
          <Button label="Start a session" onPress={() => router.navigate('/session-setup')} />
        </Blank>
      </Page>
    );
  }

  return (
    <Page
      tab
      list
      title="History"
      actions={
        <>
          <SquareButton
            icon={Share}
            label="Export"
            onPress={() => router.navigate({ pathname: '/export', params: filter })}
          />
          <EncoderPill />
        </>
      }
    >
      <Row wrap gap="s" style={styles.filters}>
        <FilterPill
          of="athletes"
          chosenId={athleteId}
          onChange={(id) => setFilter({ athleteId: id })}
        />
        <FilterPill
          of="exercises"
          chosenId={exerciseId}
          onChange={(id) => setFilter({ exerciseId: id })}
        />
      </Row>
      <SessionList
        key={`${athlete?.id} ${exercise?.id}`}
        {...filter}
        empty={
          <Blank
            icon={SearchX}
            title="No sessions match"
            message="Nothing has been recorded for this choice of athlete and exercise."
          >
            <Button
              kind="soft"
              label="Show all sessions"
              onPress={() => setFilter({ athleteId: undefined, exerciseId: undefined })}
            />
          </Blank>
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.s },
});
