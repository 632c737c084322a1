import { ScanMode, State, type BleManager, type Device } from 'react-native-ble-plx';
import { hasAndroidPermission } from './androidPermission';
import { openBleConnection } from './bleConnection';
import { toEncoderError } from './bleErrors';
import type { EncoderIds } from '@/domain/encoder';
import { createChannel } from '@/ports/channel';
import type { EncoderError, EncoderTransport, Radio, Sighting } from '@/ports/encoder';
import type { FaultReporter } from '@/ports/faults';

/** The other states pass. iOS starts in Unknown, and stays there while its prompt is showing. */
const RADIOS: Partial<Record<State, Radio>> = {
  [State.PoweredOn]: 'on',
  [State.PoweredOff]: 'off',
  [State.Unauthorized]: 'refused',
  [State.Unsupported]: 'unsupported',
};

/** What iOS gives when it has no reading. */
const UNKNOWN_RSSI = 127;

function toSighting({ id, localName, name, rssi }: Device): Sighting {
  return { id, name: localName || name || null, rssiDbm: rssi === UNKNOWN_RSSI ? null : rssi };
}

interface BleParts {
  /** Called when the radio is first needed, because making a manager shows the iOS prompt. */
  createManager(): BleManager;
  builtInIds: EncoderIds | null;
  faults: FaultReporter;
}

export function createBleTransport({
  createManager,
  builtInIds,
  faults,
}: BleParts): EncoderTransport {
  const radios = createChannel<[Radio]>();
  const frames = createChannel<[Uint8Array]>();
  const batteries = createChannel<[number]>();
  const firmwares = createChannel<[string]>();
  const ends = createChannel<[EncoderError]>();
  let started: BleManager | undefined;
  let lastClose = Promise.resolve();

  function manager(): BleManager {
    if (!started) {
      started = createManager();
      started.onStateChange((state) => RADIOS[state] && radios.emit(RADIOS[state]));
    }
    return started;
  }

  function settledRadio(): Promise<Radio> {
    return new Promise((resolve) => {
      const watch = manager().onStateChange((state) => {
        if (!RADIOS[state]) return;
        watch.remove();
        resolve(RADIOS[state]);
      }, true);
    });
  }

  /** A missing service, a cancelled call and a link that is already down are no faults. */
  function onSetback(cause: unknown): void {
    const error = toEncoderError(cause);
    if (error.trouble === 'failed') faults.report(error, 'bluetooth');
  }

  return {
    builtInIds,
    wake: async (ask) => ((await hasAndroidPermission(ask)) ? settledRadio() : 'refused'),
    onRadio: radios.on,
    onFrame: frames.on,
    onBattery: batteries.on,
    onFirmware: firmwares.on,
    onDisconnect: ends.on,

    scan({ serviceUuid }, onSighting, onFailure) {
      let scanning = true;
      const stop = (): void => {
        if (scanning) manager().stopDeviceScan().catch(onSetback);
        scanning = false;
      };
      const fail = (error: unknown): void => {
        if (!scanning) return;
        stop();
        onFailure(toEncoderError(error));
      };
      manager()
        .startDeviceScan(
          [serviceUuid],
          { allowDuplicates: true, scanMode: ScanMode.LowLatency },
          (error, device) => (device ? onSighting(toSighting(device)) : fail(error)),
        )
        .catch(fail);
      return stop;
    },

    connect(deviceId, ids) {
      let open = true;
      const hangUp = (): void => {
        if (open) lastClose = close();
        open = false;
      };
      const close = openBleConnection({
        manager: manager(),
        deviceId,
        ids,
        after: lastClose,
        onFrame: frames.emit,
        onBattery: batteries.emit,
        onFirmware: firmwares.emit,
        onEnd(error) {
          hangUp();
          ends.emit(error);
        },
        onSetback,
      });
      return hangUp;
    },
  };
}
