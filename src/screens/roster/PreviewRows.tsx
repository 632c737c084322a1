import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { Column, ItemRow, LIST_CONTENT, Panel, Section, TickRow, Txt } from '@/components/ui';
import type { Candidate, ListReading } from '@/domain/roster/import';
import { formatMass, type MassUnit } from '@/domain/units';
import { useSettings } from '@/state/useSettings';
import { SPACE } from '@/theme';

interface PreviewRowsProps {
  reading: ListReading;
  candidates: Candidate[];
  isTicked: (candidate: Candidate) => boolean;
  onTick: (row: number, on: boolean) => void;
  /** Scrolls above the rows. */
  children: ReactElement;
}

type Line = Candidate | ListReading['problems'][number] | string;

function describe({ row, profile, duplicate }: Candidate, unit: MassUnit): string {
  if (duplicate) return `Row ${row} · ${duplicate}`;
  const { bodyMassKg, birthYear, groups } = profile;
  return [bodyMassKg && formatMass(bodyMassKg, unit), birthYear && `Born ${birthYear}`, ...groups]
    .filter(Boolean)
    .join(' · ');
}

/** Every row of a list, under what will become of it. */
export function PreviewRows({
  reading,
  candidates,
  isTicked,
  onTick,
  children,
}: PreviewRowsProps): ReactElement {
  const { massUnit } = useSettings();
  const sections: { key: string; data: Line[] }[] = [
    { key: 'Could not be read', data: reading.problems },
    { key: 'Likely duplicates', data: candidates.filter(({ duplicate }) => duplicate) },
    { key: 'New athletes', data: candidates.filter(({ duplicate }) => !duplicate) },
    { key: 'Left out', data: reading.leftOut },
  ];
  return (
    <SectionList
      sections={sections.filter(({ data }) => data.length > 0)}
      stickySectionHeadersEnabled={false}
      windowSize={5}
      contentContainerStyle={LIST_CONTENT}
      ListHeaderComponent={children}
      renderSectionHeader={({ section }) => (
        <Column style={styles.heading}>
          <Section label={section.key} />
        </Column>
      )}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <Txt type="caption" colour="muted" style={styles.leftOut}>
            {item}
          </Txt>
        ) : (
          <Panel style={styles.row}>
            {'profile' in item ? (
              <TickRow
                title={item.profile.name}
                detail={describe(item, massUnit)}
                on={isTicked(item)}
                onChange={(on) => onTick(item.row, on)}
              />
            ) : (
              <ItemRow danger icon={TriangleAlert} title={item.where} detail={item.message} />
            )}
          </Panel>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: SPACE.l },
  row: { marginTop: SPACE.s, paddingVertical: 0 },
  leftOut: { marginTop: SPACE.xs, marginHorizontal: SPACE.xs },
});
