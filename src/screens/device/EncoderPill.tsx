import { router } from 'expo-router';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { PHASES } from './linkWords';
import { Icon, Tappable, Txt } from '@/components/ui';
import { isBatteryLow } from '@/domain/encoder';
import { useLink } from '@/state/link/useLink';
import { CORNER, SPACE, useColours, type ColourRole } from '@/theme';

/** Under this width, in points of ordinary text, the pill leaves its word out. */
const ROOM_FOR_A_WORD = 360;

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
  const { icon, short } = low ? { icon: BatteryLow, short: `${batteryPct}%` } : PHASES[phase];
  const { ink, ground, edge } = TONES[low ? 'low' : phase === 'connected' ? 'up' : 'down'];
  return (
    <Tappable
      aria-label={`Encoder: ${PHASES[phase].name}${low ? `, battery ${short}` : ''}`}
      onPress={() => router.navigate('/device')}
      style={[styles.pill, { backgroundColor: colours[ground], borderColor: colours[edge] }]}
    >
      <Icon icon={icon} size={18} colour={ink} />
      {width / fontScale >= ROOM_FOR_A_WORD && (
        <Txt type="caption" colour={ink} digits>
          {short}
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
