import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { AthleteFields } from './AthleteFields';
import { useAthleteForm } from './useAthleteForm';
import { Button, ChoiceList, Pill, PillStrip, Row, Sheet } from '@/components/ui';
import { countOf } from '@/domain/format';
import { groupsOf } from '@/domain/roster/groups';
import { toggleAll } from '@/domain/toggleAll';
import { useServices } from '@/state/services';
import { useLogbook } from '@/state/useLogbook';

interface AthleteSheetProps {
  chosen: readonly string[];
  /** Athletes who are not offered, such as those who are training already. */
  hidden?: readonly string[];
  /** Gives the athletes in the order in which they were ticked. */
  onDone: (athleteIds: string[]) => void;
  onClose: () => void;
}

/** Picks one athlete or several, by name or by group. */
export function AthleteSheet({ chosen, hidden, onDone, onClose }: AthleteSheetProps): ReactElement {
  const [ticked, setTicked] = useState([...chosen]);
  const [adding, setAdding] = useState(false);
  const offered = useLogbook((logbook) => logbook.athletes.list()).filter(
    ({ id, archived }) => (!archived || chosen.includes(id)) && !hidden?.includes(id),
  );
  const groups = groupsOf(offered);
  const choices = offered.map(({ id, name, groups }) => ({ id, name, detail: groups.join(' · ') }));
  const isTicked = new Set(ticked);
  const toggle = (ids: string[]): void => setTicked(toggleAll(ticked, ids));

  if (adding) {
    const backToList = (): void => setAdding(false);
    return (
      <Sheet title="New athlete" onClose={backToList}>
        <NewAthlete onAdded={(id) => toggle([id])} onLeave={backToList} />
      </Sheet>
    );
  }
  return (
    <Sheet
      list
      title={ticked.length > 0 ? `${countOf(ticked.length, 'athlete')} chosen` : 'Who is lifting?'}
      onClose={onClose}
      footer={<Button label="Done" onPress={() => onDone(ticked)} />}
    >
      <ChoiceList
        many
        choices={choices}
        chosen={ticked}
        onPress={(id) => toggle([id])}
        emptyMessage={hidden?.length ? 'Everyone is in this session.' : 'No athletes yet.'}
      >
        <PillStrip>
          <Pill icon={Plus} label="New athlete" onPress={() => setAdding(true)} />
          {groups.map(({ name, athleteIds }) => (
            <Pill
              key={name}
              label={name}
              on={athleteIds.every((id) => isTicked.has(id))}
              onPress={() => toggle(athleteIds)}
            />
          ))}
        </PillStrip>
      </ChoiceList>
    </Sheet>
  );
}

interface NewAthleteProps {
  onAdded: (id: string) => void;
  onLeave: () => void;
}

function NewAthlete({ onAdded, onLeave }: NewAthleteProps): ReactElement {
  const { logbook } = useServices();
  const { control, handleSubmit } = useAthleteForm(null);
  const { isSubmitting } = useFormState({ control });
  const add = handleSubmit((profile) => {
    onAdded(logbook.athletes.add(profile).id);
    onLeave();
  });
  return (
    <>
      <AthleteFields control={control} autoFocus />
      <Row gap="s">
        <Button grow kind="plain" label="Cancel" onPress={onLeave} />
        <Button grow label="Add" disabled={isSubmitting} onPress={add} />
      </Row>
    </>
  );
}
