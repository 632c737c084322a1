import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RankingHeader } from './RankingHeader';
import { RankingRow } from './RankingRow';
import { useRanking } from './useRanking';
import { Blank, Column, LIST_CONTENT } from '@/components/ui';
import type { Exercise } from '@/domain/records';
import { PeriodSwitch } from '@/screens/progress/PeriodSwitch';
import { SPACE } from '@/theme';

export function NobodyToRank(): ReactElement {
  return (
    <Blank
      icon={Trophy}
      title="Nobody to rank yet"
      message="Athletes are ranked by estimated 1RM. Record a session with three or more loads, from light to heavy."
    />
  );
}

interface RankingListProps {
  exercise: Exercise;
  /** Controls above the ranking's own. */
  children: ReactNode;
}

export function RankingList({ exercise, children }: RankingListProps): ReactElement {
  const ranking = useRanking(exercise);
  const open = (athleteId: string): void =>
    router.navigate(
      ranking.measure === 'power'
        ? `/athlete/${athleteId}`
        : `/one-rep-max?athleteId=${athleteId}&exerciseId=${exercise.id}`,
    );

  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      data={[...ranking.ranked, ...ranking.unranked]}
      // Rows keep their places when the order changes, so a screen reader meets them in order.
      keyExtractor={(_, place) => String(place)}
      contentContainerStyle={LIST_CONTENT}
      ListHeaderComponent={
        <Column gap="m">
          {children}
          <RankingHeader ranking={ranking} exercise={exercise} />
        </Column>
      }
      ListEmptyComponent={NobodyToRank}
      ListFooterComponent={
        <PeriodSwitch
          label="Trained within"
          weeks={ranking.weeks}
          hasOlder={ranking.hasOlder}
          onChange={(weeks) => ranking.choose({ weeks })}
        />
      }
      ListFooterComponentStyle={styles.footer}
      renderItem={({ item }) => (
        <RankingRow entry={item} ranking={ranking} onPress={() => open(item.athlete.id)} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: SPACE.l },
});
