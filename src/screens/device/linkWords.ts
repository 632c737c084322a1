import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothConnected from 'lucide-react-native/icons/bluetooth-connected';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import ShieldX from 'lucide-react-native/icons/shield-x';
import Unplug from 'lucide-react-native/icons/unplug';
import type { Glyph } from '@/components/ui';
import type { LinkPhase, LinkState, SettingsPage } from '@/state/link/linkState';

/** `short` fits the pill. */
export const PHASES: Record<LinkPhase, { icon: Glyph; name: string; short: string }> = {
  disconnected: { icon: Bluetooth, name: 'Not connected', short: 'Connect' },
  connecting: { icon: BluetoothSearching, name: 'Connecting', short: 'Connecting' },
  failed: { icon: Bluetooth, name: 'Not connected', short: 'Connect' },
  connected: { icon: BluetoothConnected, name: 'Connected', short: 'Ready' },
  reconnecting: { icon: BluetoothSearching, name: 'Reconnecting', short: 'Connecting' },
  lost: { icon: BluetoothOff, name: 'Connection lost', short: 'Lost' },
};

/** Why there is no link, and what to do about it. */
export interface Obstacle {
  icon: Glyph;
  title: string;
  message: string;
  /** Where in the system's settings the remedy is. */
  settings?: SettingsPage;
}

const RADIO_OBSTACLES: Record<NonNullable<LinkState['radio']>, Obstacle | null> = {
  on: null,
  off: {
    icon: BluetoothOff,
    title: 'Bluetooth is off',
    message: 'Turn it on so that Tautline can reach the encoder.',
    settings: 'bluetooth',
  },
  refused: {
    icon: ShieldX,
    title: 'Bluetooth permission is needed',
    message:
      'Allow Bluetooth for Tautline. Android calls it Nearby devices, or Location before version 12. It is used only to reach the encoder.',
    settings: 'app',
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
    message: 'Check the Bluetooth identifiers against those from the encoder’s maker.',
  },
  locationOff: {
    icon: MapPinOff,
    title: 'Location is off',
    message: 'Before version 12, Android finds Bluetooth devices only while Location is on.',
    settings: 'location',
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
