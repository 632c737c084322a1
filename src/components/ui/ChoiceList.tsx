import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { SearchField } from './Field';
import { Column } from './Flex';
import { TickRow } from './ItemRow';
import { LIST_CONTENT } from './Page';
import { Txt } from './Txt';
import { searchByName } from '@/domain/search';
import { SPACE } from '@/theme';

export interface Choice {
  id: string;
  name: string;
  /** A second line, in a list. */
  detail?: string;
}

interface ChoiceListProps {
  choices: readonly Choice[];
  chosen: readonly string[];
  onPress: (id: string) => void;
  /** Several can be ticked. */
  many?: boolean;
  /** Shown when there are no choices at all. */
  emptyMessage?: string;
  /** Controls above the list. */
  children?: ReactNode;
}

const SEARCH_FROM = 8;

/** Named things to pick from, for a `Sheet` with `list`. A long one can be searched. */
export function ChoiceList({
  choices,
  chosen,
  onPress,
  many,
  emptyMessage,
  children,
}: ChoiceListProps): ReactElement {
  const [query, setQuery] = useState('');
  return (
    <>
      <Column gap="m" style={styles.controls}>
        {choices.length >= SEARCH_FROM && (
          <SearchField label="Search" value={query} onChangeText={setQuery} />
        )}
        {children}
      </Column>
      <FlatList
        data={searchByName(choices, query)}
        extraData={chosen}
        keyboardShouldPersistTaps="handled"
        windowSize={5}
        contentContainerStyle={LIST_CONTENT}
        ListEmptyComponent={
          <Txt colour="muted" centred style={styles.empty}>
            {query ? 'Nothing matches that search.' : emptyMessage}
          </Txt>
        }
        renderItem={({ item }) => (
          <TickRow
            role={many ? 'checkbox' : 'radio'}
            title={item.name}
            detail={item.detail}
            on={chosen.includes(item.id)}
            onChange={() => onPress(item.id)}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACE.gutter },
  empty: { paddingVertical: SPACE.l },
});
