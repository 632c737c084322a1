import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import ShieldX from 'lucide-react-native/icons/shield-x';
import Unplug from 'lucide-react-native/icons/unplug';
import type { Glyph } from '@/components/ui';
import type { LinkPhase, LinkState } from '@/state/link/linkState';

export const PHASE_NAMES: Record<LinkPhase, string> = {
  disconnected: 'Not connected',
  connecting: 'Connecting',
  failed: 'Not connected',
  connected: 'Connected',
  reconnecting: 'Reconnecting',
  lost: 'Connection lost',
};

/** Why there is no link, and what to do about it. */
export interface Obstacle {
  icon: Glyph;
  title: string;
  message: string;
  /** The remedy is in the system's settings. */
  inSettings?: boolean;
}

const RADIO_OBSTACLES: Record<NonNullable<LinkState['radio']>, Obstacle | null> = {
  on: null,
  off: {
    icon: BluetoothOff,
    title: 'Bluetooth is off',
    message: 'Turn it on so that Tautline can reach the encoder.',
    inSettings: true,
  },
  refused: {
    icon: ShieldX,
    title: 'Bluetooth permission is needed',
    message:
      'Allow Bluetooth for Tautline. Android calls it Nearby devices, or Location before version 12. It is used only to reach the encoder.',
    inSettings: true,
  },
  unsupported: {
    icon: BluetoothOff,
    title: 'Bluetooth is not available',
    message: 'Recording needs a phone or tablet with Bluetooth Low Energy.',
  },
};

const NO_ANSWER: Obstacle = {
  icon: Unplug,
  title: 'The encoder does not answer',
  message: 'Check that it is on, charged, close by, and not connected to another phone.',
};

const TROUBLE_OBSTACLES: Record<NonNullable<LinkState['trouble']>, Obstacle> = {
  unreachable: NO_ANSWER,
  dropped: NO_ANSWER,
  silent: {
    icon: Unplug,
    title: 'The encoder stopped sending',
    message: 'Switch it off and on, then try again.',
  },
  incompatible: {
    icon: Unplug,
    title: 'This device sends no positions',
    message: 'Check the Bluetooth identifiers on the Encoder screen against the maker’s.',
  },
  locationOff: {
    icon: MapPinOff,
    title: 'Location is off',
    message: 'Before version 12, Android finds Bluetooth devices only while Location is on.',
  },
  failed: {
    icon: BluetoothOff,
    title: 'Bluetooth reported a fault',
    message: 'Turn Bluetooth off and on, then try again.',
  },
};

export function obstacleOf({
  radio,
  trouble,
}: Pick<LinkState, 'radio' | 'trouble'>): Obstacle | null {
  return (radio && RADIO_OBSTACLES[radio]) ?? (trouble && TROUBLE_OBSTACLES[trouble]);
}
