import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactElement } from 'react';
import { PreviewRows } from './PreviewRows';
import {
  Button,
  Column,
  Page,
  Panel,
  Segmented,
  showToast,
  Spotlight,
  SquareButton,
  Txt,
} from '@/components/ui';
import { countOf } from '@/domain/format';
import { createGroupSpeller } from '@/domain/roster/groups';
import {
  markDuplicates,
  type BareUnit,
  type Candidate,
  type ListReading,
} from '@/domain/roster/import';
import { useServices } from '@/state/services';

interface ImportPreviewProps {
  source: string;
  reading: ListReading;
  onUnit: (unit: BareUnit) => void;
  onChangeList: () => void;
  onAdded: () => void;
}

const UNITS: { value: BareUnit | null; label: string }[] = [
  { value: 'kg', label: 'kg' },
  { value: 'lb', label: 'lb' },
  { value: 'none', label: 'Leave out' },
];

export function ImportPreview({
  source,
  reading,
  onUnit,
  onChangeList,
  onAdded,
}: ImportPreviewProps): ReactElement {
  const { athletes } = useServices().logbook;
  const [existing] = useState(() => athletes.list());
  const [ticks, setTicks] = useState<Record<number, boolean>>({});
  const [added, setAdded] = useState(false);
  const { problems, bareMasses } = reading;
  const candidates = markDuplicates(reading.athletes, existing);
  const isTicked = ({ row, duplicate }: Candidate): boolean => ticks[row] ?? !duplicate;
  const chosen = candidates.filter(isTicked);
  const duplicates = candidates.filter(({ duplicate }) => duplicate).length;
  const findings = [
    problems.length > 0 && countOf(problems.length, 'problem'),
    duplicates > 0 && countOf(duplicates, 'likely duplicate'),
  ].filter(Boolean);

  const add = (): void => {
    const spell = createGroupSpeller(existing.flatMap(({ groups }) => groups));
    athletes.addMany(chosen.map(({ profile }) => ({ ...profile, groups: spell(profile.groups) })));
    setAdded(true);
    showToast(`Added ${countOf(chosen.length, 'athlete')}.`);
    onAdded();
  };

  return (
    <Page
      list
      title="Check the list"
      subtitle={source}
      actions={<SquareButton icon={RotateCcw} label="Change the list" onPress={onChangeList} />}
      footer={
        <Button
          label={chosen.length > 0 ? `Add ${countOf(chosen.length, 'athlete')}` : 'Add athletes'}
          disabled={added || chosen.length === 0}
          onPress={add}
        />
      }
    >
      <PreviewRows
        reading={reading}
        candidates={candidates}
        isTicked={isTicked}
        onTick={(row, on) => setTicks({ ...ticks, [row]: on })}
      >
        <Column gap="m">
          {bareMasses?.unit !== null && (
            <Spotlight
              testID="import count"
              label="Ready to add"
              value={String(chosen.length)}
              unit={chosen.length === 1 ? 'athlete' : 'athletes'}
              detail={findings.join(' · ') || 'No problems found'}
            />
          )}
          {bareMasses && (
            <Panel>
              <Column>
                <Txt type="strong">{`Is ${bareMasses.example} a body mass in kg or lb?`}</Txt>
                <Txt type="caption" colour="muted">
                  The list does not say. Your answer holds for its whole column.
                </Txt>
              </Column>
              <Segmented
                label="Unit of body mass"
                options={UNITS}
                value={bareMasses.unit}
                onChange={(unit) => unit && onUnit(unit)}
              />
            </Panel>
          )}
        </Column>
      </PreviewRows>
    </Page>
  );
}
