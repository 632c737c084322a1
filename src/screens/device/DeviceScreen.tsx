import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Hash from 'lucide-react-native/icons/hash';
import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { CordCheck } from './CordCheck';
import { DeviceAction } from './DeviceAction';
import { DeviceCard } from './DeviceCard';
import { DeviceOptions } from './DeviceOptions';
import { LowBatteryNotice } from './LowBatteryNotice';
import { NearbyEncoders } from './NearbyEncoders';
import { ObstacleNotice } from './ObstacleNotice';
import { obstacleOf } from './linkWords';
import { Blank, Page } from '@/components/ui';
import { useLink } from '@/state/link/useLink';
import { useServices } from '@/state/services';

export function DeviceScreen(): ReactElement {
  const { link } = useServices();
  const { scanner } = link;
  const { phase, device, radio, trouble, batteryPct, overhead, enteredIds } = useLink();
  const scan = useStore(scanner.store);
  const hasIds = (enteredIds ?? link.builtInIds) !== null;
  const obstacle = obstacleOf({ radio, trouble: scan.trouble ?? trouble });
  const choosing = scan.phase !== 'idle';

  // The first scan waits for the button, so that the system's prompt follows an explanation.
  const freeToScan = radio === 'on' && device === null;
  useEffect(() => {
    if (freeToScan && scanner.store.getState().phase === 'idle') void scanner.start();
  }, [freeToScan, scanner]);
  useEffect(() => scanner.stop, [scanner]);

  return (
    // The key takes the page back to its top, where the list or the chosen encoder appears.
    <Page
      key={String(choosing)}
      title="Encoder"
      footer={<DeviceAction scan={scan} hasIds={hasIds} />}
    >
      {device && !choosing && <DeviceCard device={device} phase={phase} />}
      {obstacle && <ObstacleNotice {...obstacle} />}
      <LowBatteryNotice />
      {phase === 'connected' && <CordCheck key={String(overhead)} batteryPct={batteryPct} />}
      {!hasIds && (
        <Blank
          icon={Hash}
          title="No encoder identifiers yet"
          message="This copy of Tautline was built without them. Enter the two Bluetooth UUIDs from your encoder’s maker, then scan."
        />
      )}
      {hasIds && !device && !choosing && !obstacle && (
        <Blank
          icon={Bluetooth}
          title="Connect your encoder"
          message="Switch it on and keep it close. Your phone may ask for Bluetooth permission, which Tautline uses only to reach the encoder."
        />
      )}
      <NearbyEncoders scan={scan} onChoose={link.connect} />
      <DeviceOptions choosing={choosing} />
    </Page>
  );
}
