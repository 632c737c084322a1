import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SessionCard } from './SessionCard';
import { LIST_CONTENT, Section } from '@/components/ui';
import { formatDay } from '@/domain/format';
import { useHistoryRows } from '@/state/review/useHistoryRows';
import { useNow } from '@/state/useNow';
import { SPACE } from '@/theme';

interface SessionListProps {
  athleteId?: string;
  exerciseId?: string;
  empty: ReactElement;
}

/** Sessions under their days, newest first. Older ones are read as the list is scrolled. */
export function SessionList({ athleteId, exerciseId, empty }: SessionListProps): ReactElement {
  const now = useNow();
  const { rows, readMore } = useHistoryRows(athleteId, exerciseId);

  return (
    <FlashList
      data={rows}
      keyExtractor={({ entry }) => entry.session.id}
      // A new session must come into view at the top, not wait above the old first row.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={LIST_CONTENT}
      ListEmptyComponent={empty}
      onEndReachedThreshold={1}
      onEndReached={readMore}
      renderItem={({ item: { entry, opensDay } }) => (
        <View style={styles.row}>
          <Section label={opensDay ? formatDay(entry.session.startedAt, new Date(now)) : undefined}>
            <SessionCard entry={entry} lead="athlete" />
          </Section>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: SPACE.m },
});
