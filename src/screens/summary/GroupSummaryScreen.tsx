import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SessionCard } from '../history/SessionCard';
import { MissingScreen } from '../shell/MissingScreen';
import { StorageNotice } from '../shell/StorageNotice';
import { Button, Column, LIST_CONTENT, Page, Section, Spotlight } from '@/components/ui';
import { countOf, formatDay } from '@/domain/format';
import { totalReps } from '@/domain/sessionTotals';
import { headingOf } from '@/state/review/sessionHeading';
import { useLogbook } from '@/state/useLogbook';
import { SPACE } from '@/theme';

interface GroupSummaryScreenProps {
  sessionIds: readonly string[];
  /** The whole rotation, those who lifted nothing included. If empty, the sessions' athletes. */
  athleteIds: readonly string[];
}

/** What a rotation of several athletes ends on. */
export function GroupSummaryScreen({
  sessionIds,
  athleteIds,
}: GroupSummaryScreenProps): ReactElement {
  const entries = useLogbook((logbook) =>
    [...new Set(sessionIds)].flatMap((id) => logbook.sessions.get(id) ?? []),
  );
  const first = entries[0]?.session;
  const heading = useLogbook((logbook) => first && headingOf(logbook, first));
  if (!first || !heading) return <MissingScreen what="session" />;

  const sessions = entries.map(({ session }) => session);
  const sets = entries.flatMap((entry) => entry.sets);
  const lifters = [...new Set(sessions.map(({ athleteId }) => athleteId))];
  const group = athleteIds.length > 0 ? athleteIds : lifters;
  return (
    <Page
      list
      title="Group summary"
      subtitle={`${formatDay(first.startedAt)} · ${heading.exerciseName}`}
      footer={
        <Button
          label="Next exercise"
          onPress={() => router.replace(`/session-setup?athleteIds=${group.join()}&next=exercise`)}
        />
      }
    >
      <FlashList
        data={entries}
        keyExtractor={({ session }) => session.id}
        contentContainerStyle={LIST_CONTENT}
        ListHeaderComponent={
          <Column gap="m" style={styles.header}>
            <StorageNotice />
            <Spotlight
              label="Repetitions"
              value={String(totalReps(sets))}
              detail={`${countOf(sets.length, 'set')} by ${countOf(lifters.length, 'athlete')}`}
            />
            <Button
              small
              kind="soft"
              icon={Share}
              label="Export CSV"
              onPress={() =>
                router.navigate(`/export?sessionIds=${sessions.map(({ id }) => id).join()}`)
              }
            />
            <Section label="Athletes" />
          </Column>
        }
        renderItem={({ item }) => (
          <View style={styles.row}>
            <SessionCard entry={item} lead="athlete" />
          </View>
        )}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACE.s },
  row: { paddingBottom: SPACE.m },
});
