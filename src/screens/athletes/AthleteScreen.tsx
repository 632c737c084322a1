import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ChartScatter from 'lucide-react-native/icons/chart-scatter';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { BlockCard } from './BlockCard';
import { ProfilePanel } from './ProfilePanel';
import { RecentSessions } from './RecentSessions';
import { StartButton } from './StartButton';
import { useAthleteActions } from './useAthleteActions';
import { Button, goBack, ItemRow, Page, Row, RowGroup, SquareButton } from '@/components/ui';
import type { Athlete } from '@/domain/records';
import { AthleteProgress } from '@/screens/progress/AthleteProgress';
import { MissingScreen } from '@/screens/shell/MissingScreen';
import { useLogbook } from '@/state/useLogbook';

export function AthleteScreen({ id }: { id: string }): ReactElement {
  // An athlete who is deleted here stays in view while the screen slides away.
  const [leaver, setLeaver] = useState<Athlete | null>(null);
  const athlete = useLogbook((logbook) => logbook.athletes.get(id)) ?? leaver;
  if (!athlete) return <MissingScreen what="athlete" />;
  const leave = (): void => {
    setLeaver(athlete);
    goBack();
  };
  return <AthleteDetail athlete={athlete} onDeleting={leave} />;
}

interface AthleteDetailProps {
  athlete: Athlete;
  onDeleting: () => void;
}

function AthleteDetail({ athlete, onDeleting }: AthleteDetailProps): ReactElement {
  const { id, name, archived } = athlete;
  const { toggleArchived, askToDelete } = useAthleteActions(athlete);
  return (
    <Page
      title={name}
      subtitle={archived ? 'Archived' : undefined}
      actions={
        <SquareButton
          icon={Pencil}
          label="Edit athlete"
          onPress={() => router.navigate(`/athlete-form?id=${id}`)}
        />
      }
      footer={
        archived ? (
          <Button icon={ArchiveRestore} label="Restore athlete" onPress={toggleArchived} />
        ) : (
          <StartButton athletes={[athlete]} />
        )
      }
    >
      <BlockCard athleteId={id} />
      <ProfilePanel athlete={athlete} />
      <Row>
        <Button
          grow
          small
          kind="soft"
          icon={ChartScatter}
          label="1RM"
          onPress={() => router.navigate(`/one-rep-max?athleteId=${id}`)}
        />
        <Button
          grow
          small
          kind="soft"
          icon={Share}
          label="Export"
          onPress={() => router.navigate(`/export?athleteId=${id}`)}
        />
      </Row>
      <AthleteProgress athleteId={id} />
      <RecentSessions athleteId={id} />
      <RowGroup label="Manage">
        {!archived && (
          <ItemRow
            icon={Archive}
            title="Archive athlete"
            detail="Leaves the lists, and keeps every session."
            trailing={null}
            onPress={toggleArchived}
          />
        )}
        <ItemRow
          danger
          icon={Trash}
          title="Delete athlete"
          trailing={null}
          onPress={() => askToDelete(onDeleting)}
        />
      </RowGroup>
    </Page>
  );
}
