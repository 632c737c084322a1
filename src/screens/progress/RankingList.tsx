import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { median } from 'simple-statistics';
import { ChoiceStrip } from './ChoiceStrip';
import { MissingMasses } from './MissingMasses';
import { PeriodSwitch } from './PeriodSwitch';
import { RankingRow, type ScoreFormat } from './RankingRow';
import { Blank, Column, LIST_CONTENT, Segmented, Spotlight } from '@/components/ui';
import { countOf } from '@/domain/format';
import type { Exercise } from '@/domain/records';
import { groupsOf } from '@/domain/roster/groups';
import { rank, type RankBy } from '@/domain/strength/ranking';
import { CURRENT_WEEKS } from '@/domain/strength/recent';
import { readContenders } from '@/state/strength/ranking';
import { useLogbook } from '@/state/useLogbook';
import { useSettings } from '@/state/useSettings';
import { SPACE } from '@/theme';

/** No group has an empty name. */
const EVERYONE = { id: '', name: 'Everyone' };
const PER_BODY_MASS = { kg: 'Per kilogram', lb: 'Per pound' };

export function NobodyToRank(): ReactElement {
  return (
    <Blank
      icon={Trophy}
      title="Nobody to rank yet"
      message="Athletes are ranked by estimated 1RM. Record a session with three or more loads, from light to heavy."
    />
  );
}

/** One exercise's ranking with its controls. The children stand above them. */
export function RankingList({
  exercise,
  children,
}: {
  exercise: Exercise;
  children: ReactNode;
}): ReactElement {
  const { massUnit } = useSettings();
  const [by, setBy] = useState<RankBy>('absolute');
  const [wantedGroup, setGroup] = useState(EVERYONE.id);
  const [weeks, setWeeks] = useState(CURRENT_WEEKS);
  const { contenders, hasOlder } = useLogbook((logbook) =>
    readContenders(logbook, exercise.id, weeks),
  );

  const groups = groupsOf(contenders.map(({ athlete }) => athlete)).map(({ name }) => ({
    id: name,
    name,
  }));
  const group = groups.find(({ id }) => id === wantedGroup) ?? EVERYONE;
  const members = contenders.filter(
    ({ athlete }) => !group.id || athlete.groups.includes(group.id),
  );
  const { ranked, unranked } = rank(members, by, massUnit);
  const massless = unranked.flatMap(({ needs, athlete }) =>
    needs === 'bodyMass' ? athlete.id : [],
  );
  const scores: ScoreFormat =
    by === 'absolute'
      ? { format: (score) => String(Number(score.toFixed(1))), unit: massUnit }
      : { format: (score) => score.toFixed(2), unit: `${massUnit}/${massUnit}` };

  return (
    <FlashList
      data={[...ranked, ...unranked]}
      keyExtractor={({ athlete }) => athlete.id}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={LIST_CONTENT}
      ListHeaderComponent={
        <Column gap="m">
          {children}
          {ranked.length > 0 && (
            <Spotlight
              label={`${group.id || 'Squad'} median 1RM`}
              value={scores.format(median(ranked.map(({ score }) => score)))}
              unit={scores.unit}
              detail={`${countOf(ranked.length, 'athlete')} by latest estimate${exercise.includeBodyMass ? ' of the external load' : ''}`}
            />
          )}
          <Segmented
            label="Rank by"
            options={[
              { value: 'absolute', label: 'Absolute' },
              { value: 'relative', label: PER_BODY_MASS[massUnit] },
            ]}
            value={by}
            onChange={setBy}
          />
          {groups.length > 0 && (
            <ChoiceStrip
              label="Group"
              choices={[EVERYONE, ...groups]}
              chosenId={group.id}
              onChoose={setGroup}
            />
          )}
          {massless.length > 0 && <MissingMasses athleteIds={massless} />}
        </Column>
      }
      ListEmptyComponent={NobodyToRank}
      ListFooterComponent={
        <PeriodSwitch
          label="Trained within"
          weeks={weeks}
          hasOlder={hasOlder}
          onChange={setWeeks}
        />
      }
      ListFooterComponentStyle={styles.footer}
      renderItem={({ item }) => (
        <RankingRow
          entry={item}
          topScore={ranked[0]?.score || 1}
          scores={scores}
          onPress={() =>
            router.push(`/one-rep-max?athleteId=${item.athlete.id}&exerciseId=${exercise.id}`)
          }
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: SPACE.l },
});
