import { router } from 'expo-router';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { ItemRow, RowGroup, useAsk } from '@/components/ui';
import { countOf } from '@/domain/format';
import type { SessionWithSets } from '@/domain/records';
import { useServices } from '@/state/services';

interface SessionActionsProps {
  entry: SessionWithSets;
  recording: boolean;
  onDeleted: () => void;
}

export function SessionActions({ entry, recording, onDeleted }: SessionActionsProps): ReactElement {
  const { logbook } = useServices();
  const ask = useAsk();
  const { id, athleteId, exerciseId } = entry.session;

  async function remove(): Promise<void> {
    const sure = await ask({
      title: 'Delete this session?',
      message: `This deletes ${countOf(entry.sets.length, 'set')} with every repetition, and the notes. It cannot be undone.`,
      yes: 'Delete',
      danger: true,
    });
    if (!sure) return;
    onDeleted();
    logbook.sessions.remove(id);
  }

  return (
    <RowGroup>
      <ItemRow
        icon={TrendingUp}
        title="1RM"
        detail="Estimate it from load and velocity"
        onPress={() =>
          router.navigate(`/one-rep-max?athleteId=${athleteId}&exerciseId=${exerciseId}`)
        }
      />
      <ItemRow
        danger
        icon={Trash2}
        title="Delete session"
        detail={recording ? 'Finish the session first' : undefined}
        disabled={recording}
        trailing={null}
        onPress={remove}
      />
    </RowGroup>
  );
}
