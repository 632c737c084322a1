import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import type { ReactElement } from 'react';
import { ConnectPrompt } from './ConnectPrompt';
import { obstacleOf } from './linkWords';
import { Button, Notice } from '@/components/ui';
import { useLink } from '@/state/link/useLink';
import { useServices } from '@/state/services';

/** Says during training that the link is down, with Retry once reconnecting has given up. */
export function LinkBanner({ onEndSet }: { onEndSet?: () => void }): ReactElement | null {
  const { link } = useServices();
  const state = useLink();
  const obstacle = obstacleOf(state);
  const cause = obstacle ? `${obstacle.title}. ` : '';

  if (state.phase === 'connected') return null;
  if (state.phase === 'reconnecting') {
    return (
      <Notice
        problem
        icon={BluetoothSearching}
        title="Encoder disconnected"
        message={`${cause}Reconnecting… Finished reps are kept.`}
      />
    );
  }
  if (state.phase !== 'lost') return <ConnectPrompt />;
  return (
    <Notice
      problem
      icon={BluetoothOff}
      title="Could not reconnect"
      message={`${cause}Finished reps are kept.`}
    >
      <Button small grow label="Retry" onPress={link.retry} />
      {onEndSet && <Button small grow kind="plain" label="End set" onPress={onEndSet} />}
    </Notice>
  );
}
