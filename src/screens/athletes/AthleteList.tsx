import { router } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SwipeListView } from 'react-native-swipe-list-view';
import { AthleteRow } from './AthleteRow';
import { SWIPE_WIDTH, SwipeActions } from './SwipeActions';
import { LIST_CONTENT } from '@/components/ui';
import type { ListedAthlete } from '@/state/useLogbook';
import { SPACE } from '@/theme';

interface AthleteListProps {
  athletes: readonly ListedAthlete[];
  header: ReactElement | null;
  empty: ReactElement;
}

/** A finger wanders a few points in a tap, which must not count as a swipe. */
const SWIPE_FROM = 10;

/** Rows that open an athlete, and swipe aside to archive or delete. */
export function AthleteList({ athletes, header, empty }: AthleteListProps): ReactElement {
  // Only the swiped row has buttons under it, so a screen reader meets none that cannot be seen.
  const [swipedId, setSwipedId] = useState<string | null>(null);
  // With a mouse, the drag that swipes a row ends in a press on it.
  const dragged = useRef(false);

  return (
    <SwipeListView
      data={athletes}
      extraData={swipedId}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      windowSize={5}
      swipeRowStyle={styles.row}
      disableRightSwipe
      disableHiddenLayoutCalculation
      closeOnRowBeginSwipe
      closeOnRowPress={false}
      directionalDistanceChangeThreshold={SWIPE_FROM}
      rightOpenValue={-SWIPE_WIDTH}
      swipeToOpenPercent={25}
      swipeGestureBegan={(id) => {
        dragged.current = true;
        setSwipedId(id);
      }}
      onRowOpen={setSwipedId}
      onRowDidClose={(id) => setSwipedId((open) => (open === id ? null : open))}
      renderItem={({ item }, rows) => (
        <AthleteRow
          athlete={item}
          onPressIn={() => {
            dragged.current = false;
          }}
          onPress={() => {
            if (item.id !== swipedId) router.navigate(`/athlete/${item.id}`);
            else if (!dragged.current) rows[item.id]?.closeRow();
          }}
        />
      )}
      renderHiddenItem={({ item }, rows) =>
        item.id === swipedId ? (
          <SwipeActions athlete={item} onChosen={() => rows[item.id]?.closeRow()} />
        ) : (
          <View />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { ...LIST_CONTENT, flexGrow: 1, paddingBottom: SPACE.xs },
  row: { marginBottom: SPACE.s },
});
