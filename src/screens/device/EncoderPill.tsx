import { router } from 'expo-router';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothConnected from 'lucide-react-native/icons/bluetooth-connected';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { PHASE_NAMES } from './linkWords';
import { Icon, Tappable, Txt, type Glyph } from '@/components/ui';
import { isBatteryLow } from '@/domain/encoder';
import type { LinkPhase } from '@/state/link/linkState';
import { useLink } from '@/state/link/useLink';
import { CORNER, SPACE, useColours, type ColourRole } from '@/theme';

/** Under this width, in points of ordinary text, the pill leaves its word out. */
const ROOM_FOR_A_WORD = 360;

const FACES: Record<LinkPhase, { icon: Glyph; word: string }> = {
  disconnected: { icon: Bluetooth, word: 'Connect' },
  failed: { icon: Bluetooth, word: 'Connect' },
  connecting: { icon: BluetoothSearching, word: 'Linking' },
  reconnecting: { icon: BluetoothSearching, word: 'Linking' },
  connected: { icon: BluetoothConnected, word: 'Ready' },
  lost: { icon: BluetoothOff, word: 'Lost' },
};

const TONES = {
  down: { ink: 'muted', ground: 'card', edge: 'border' },
  up: { ink: 'accent', ground: 'wash', edge: 'accent' },
  low: { ink: 'danger', ground: 'dangerWash', edge: 'danger' },
} satisfies Record<string, Record<string, ColourRole>>;

/** The link's state, at the right of each tab's title. It leads to the Encoder screen. */
export function EncoderPill(): ReactElement {
  const colours = useColours();
  const { width, fontScale } = useWindowDimensions();
  const { phase, batteryPct } = useLink();
  const low = isBatteryLow(batteryPct);
  const { icon, word } = low ? { icon: BatteryLow, word: `${batteryPct}%` } : FACES[phase];
  const { ink, ground, edge } = TONES[low ? 'low' : phase === 'connected' ? 'up' : 'down'];
  return (
    <Tappable
      aria-label={`Encoder: ${PHASE_NAMES[phase]}${low ? `, battery ${word}` : ''}`}
      onPress={() => router.navigate('/device')}
      style={[styles.pill, { backgroundColor: colours[ground], borderColor: colours[edge] }]}
    >
      <Icon icon={icon} size={18} colour={ink} />
      {width / fontScale >= ROOM_FOR_A_WORD && (
        <Txt type="caption" colour={ink} digits>
          {word}
        </Txt>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.m,
    borderRadius: CORNER.round,
    borderWidth: 1,
  },
});
