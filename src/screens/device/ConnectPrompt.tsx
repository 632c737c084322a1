import { router } from 'expo-router';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import type { ReactElement } from 'react';
import { LowBatteryNotice } from './LowBatteryNotice';
import { obstacleOf, PHASES } from './linkWords';
import { Button, Notice } from '@/components/ui';
import { isSeeking, type LinkState } from '@/state/link/linkState';
import { useLink } from '@/state/link/useLink';

function reasonFor(state: LinkState): string {
  const { phase, device } = state;
  const obstacle = obstacleOf(state);
  if (obstacle) return `${obstacle.title}. ${obstacle.message}`;
  if (device && isSeeking(phase)) {
    return `${PHASES[phase].name} to ${device.name}…`;
  }
  return 'A session can start once an encoder is connected.';
}

/** Asks to connect an encoder, and says why there is none. Once connected, only a low battery. */
export function ConnectPrompt(): ReactElement | null {
  const state = useLink();
  if (state.phase === 'connected') return <LowBatteryNotice />;
  return (
    <Notice
      icon={obstacleOf(state)?.icon ?? Bluetooth}
      title="No encoder connected"
      message={reasonFor(state)}
    >
      <Button small grow label="Connect encoder" onPress={() => router.navigate('/device')} />
    </Notice>
  );
}
