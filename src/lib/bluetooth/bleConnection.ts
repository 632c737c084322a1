import { toByteArray } from 'base64-js';
import {
  ConnectionPriority,
  fullUUID,
  type BleManager,
  type Characteristic,
  type Subscription,
} from 'react-native-ble-plx';
import { toEncoderError } from './bleErrors';
import type { EncoderIds } from '@/domain/encoder';
import { EncoderError } from '@/ports/encoder';

type Address = readonly [service: string, characteristic: string];
type Receiver = (bytes: Uint8Array) => void;

const BATTERY_LEVEL: Address = [fullUUID('180f'), fullUUID('2a19')];
const FIRMWARE_REVISION: Address = [fullUUID('180a'), fullUUID('2a26')];
/** Fills one radio packet, with room for 30 frames. */
const MTU = 247;

interface ConnectionPlan {
  manager: BleManager;
  deviceId: string;
  ids: EncoderIds;
  /** The end of the connection before, whose last events would otherwise be taken for this one's. */
  after: Promise<void>;
  onFrame: Receiver;
  onBattery(percent: number): void;
  onFirmware(revision: string): void;
  /** The connection is of no more use, and should be closed. */
  onEnd(error: EncoderError): void;
  /** Something failed that the frames do not depend on. */
  onSetback(error: unknown): void;
}

/** Opens one connection. The returned function closes it, and settles when the system has. */
export function openBleConnection(plan: ConnectionPlan): () => Promise<void> {
  const { manager, deviceId, ids, onSetback } = plan;
  const subscriptions: Subscription[] = [];
  let closed = false;

  const cancel = (): Promise<unknown> => manager.cancelDeviceConnection(deviceId).catch(onSetback);

  // Removing a monitor calls it with a cancellation, and values can still follow. Hence `closed`.
  function end(error: EncoderError): void {
    if (!closed) plan.onEnd(error);
  }

  function deliver(characteristic: Characteristic | null, receive: Receiver): void {
    if (!closed && characteristic?.value) receive(toByteArray(characteristic.value));
  }

  function monitor(address: Address, receive: Receiver, onError: (error: unknown) => void): void {
    subscriptions.push(
      manager.monitorCharacteristicForDevice(deviceId, ...address, (error, characteristic) =>
        error ? onError(error) : deliver(characteristic, receive),
      ),
    );
  }

  function read(address: Address, receive: Receiver): void {
    manager
      .readCharacteristicForDevice(deviceId, ...address)
      .then((characteristic) => deliver(characteristic, receive), onSetback);
  }

  const fail = (error: unknown): void => end(toEncoderError(error));

  const receiveBattery: Receiver = ([percent]) => {
    if (percent !== undefined && percent <= 100) plan.onBattery(percent);
  };

  const receiveFirmware: Receiver = (bytes) =>
    plan.onFirmware(new TextDecoder().decode(bytes).replace(/\0/g, '').trim());

  async function open(): Promise<void> {
    const steps = [
      () => plan.after,
      // On Android the library makes another call first, so a cancel can come too early to count.
      () => manager.connectToDevice(deviceId, {}).then(() => closed && cancel()),
      // iOS settles the MTU and the priority by itself, and the library ignores both there.
      () => manager.requestMTUForDevice(deviceId, MTU).catch(onSetback),
      () => manager.discoverAllServicesAndCharacteristicsForDevice(deviceId),
      () =>
        manager
          .requestConnectionPriorityForDevice(deviceId, ConnectionPriority.High)
          .catch(onSetback),
    ];
    for (const step of steps) {
      await step();
      if (closed) return;
    }
    subscriptions.push(
      manager.onDeviceDisconnected(deviceId, () => end(new EncoderError('dropped'))),
    );
    monitor([ids.serviceUuid, ids.framesUuid], plan.onFrame, fail);
    read(FIRMWARE_REVISION, receiveFirmware);
    read(BATTERY_LEVEL, receiveBattery);
    monitor(BATTERY_LEVEL, receiveBattery, onSetback);
  }

  open().catch(fail);
  return async () => {
    closed = true;
    subscriptions.forEach((subscription) => subscription.remove());
    await cancel();
  };
}
