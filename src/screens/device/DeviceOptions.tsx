import { router } from 'expo-router';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import Clock from 'lucide-react-native/icons/clock';
import Cpu from 'lucide-react-native/icons/cpu';
import Hash from 'lucide-react-native/icons/hash';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import { ItemRow, RowGroup, SwitchRow, useAsk } from '@/components/ui';
import { formatDayAndTime } from '@/domain/format';
import { useLink } from '@/state/link/useLink';
import { useServices } from '@/state/services';

/** `choosing` is true while the list of nearby encoders is shown. */
export function DeviceOptions({ choosing }: { choosing: boolean }): ReactElement {
  const { link } = useServices();
  const ask = useAsk();
  const { device, remembered, phase, overhead, enteredIds } = useLink();
  const builtIn = link.builtInIds ? 'Built in' : 'None';

  async function forget(): Promise<void> {
    const sure = await ask({
      title: 'Forget this encoder?',
      message: 'Tautline will stop connecting to it. Your sessions are kept.',
      yes: 'Forget',
      danger: true,
    });
    if (sure) link.forget();
  }

  function chooseAnother(): void {
    link.disconnect();
    void link.scanner.start();
  }

  return (
    <>
      <RowGroup label="Setup">
        <SwitchRow
          icon={ArrowDownUp}
          title="Mounted overhead"
          detail="The cord shortens as the bar rises"
          on={overhead}
          onChange={link.setOverhead}
        />
        <ItemRow
          icon={Hash}
          title="Bluetooth identifiers"
          detail={enteredIds ? 'Entered on this phone' : builtIn}
          onPress={() => router.navigate('/device-identifiers')}
        />
      </RowGroup>
      {device && !choosing && (
        <RowGroup label="This encoder">
          {device.lastConnectedAt && (
            <ItemRow icon={Cpu} title="Firmware" value={device.firmware || 'Not reported'} />
          )}
          {device.lastConnectedAt && phase !== 'connected' && (
            <ItemRow
              icon={Clock}
              title="Last connected"
              value={formatDayAndTime(device.lastConnectedAt)}
            />
          )}
          <ItemRow icon={BluetoothSearching} title="Use another encoder" onPress={chooseAnother} />
          {device.id === remembered?.id && (
            <ItemRow
              danger
              icon={Unlink}
              title="Forget this encoder"
              trailing={null}
              onPress={forget}
            />
          )}
        </RowGroup>
      )}
    </>
  );
}
