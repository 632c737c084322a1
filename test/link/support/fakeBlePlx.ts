import { DeviceEventEmitter, NativeModules } from 'react-native';
import { createReel } from '../../../dev/encoder/reel';
import { SCRIPTED, type EncoderControls } from '../../../dev/encoder/scriptedEncoder';

// The library takes its native module as it loads, so this file is imported before it.
NativeModules.BlePlx = {};

const CODES = { cancelled: 2, off: 102, disconnected: 201, notConnected: 205, notFound: 404 };
const BATTERY = '0000180f-0000-1000-8000-00805f9b34fb/00002a19-0000-1000-8000-00805f9b34fb';
const FIRMWARE = '0000180a-0000-1000-8000-00805f9b34fb/00002a26-0000-1000-8000-00805f9b34fb';
const FRAMES = `${SCRIPTED.ids.serviceUuid}/${SCRIPTED.ids.framesUuid}`;
const DEVICE = { id: SCRIPTED.id, name: null, localName: SCRIPTED.name, rssi: SCRIPTED.rssiDbm };

export const nativeError = (errorCode: number) => new Error(JSON.stringify({ errorCode }));
const overTheAir = () => new Promise((resolve) => setTimeout(resolve, 20));
const base64 = (bytes: Uint8Array | string) => Buffer.from(bytes).toString('base64');
const send = (event: string, body: unknown) =>
  void Promise.resolve().then(() => DeviceEventEmitter.emit(event, body));

/**
 * Stands in for the native half of react-native-ble-plx, with one encoder in reach; the library's
 * JavaScript runs unchanged on top. It follows BleModule.java in the library, and BleModule.swift
 * in MultiPlatformBleAdapter.
 */
export function installFakeBlePlx(system: 'ios' | 'android') {
  const reel = createReel();
  const monitors = new Map<string, { address: string; reject(error: Error): void }>();
  const world = {
    state: 'PoweredOn',
    inRange: true,
    battery: SCRIPTED.batteryPct as number | null,
  };
  let scanningFor: string[] = [];
  let dialling: { id: string; resolve(device: object): void; reject(error: Error): void } | null;
  let connection: { discovered: boolean } | null = null;

  function notify(address: string, bytes: Uint8Array) {
    for (const [id, monitor] of monitors) {
      if (monitor.address === address) send('ReadEvent', [null, { value: base64(bytes) }, id]);
    }
  }

  function drop() {
    if (!connection) return;
    connection = null;
    reel.sendTo(null);
    for (const [id, { reject }] of monitors) {
      // iOS tells a monitor twice: the cause as an event, and then a cancellation.
      if (system === 'ios') send('ReadEvent', [nativeError(CODES.disconnected).message, null, id]);
      reject(nativeError(system === 'ios' ? CODES.cancelled : CODES.disconnected));
    }
    monitors.clear();
    // Neither system says why, so a drop looks like a chosen disconnect.
    send('DisconnectionEvent', [null, DEVICE]);
  }

  function refuseDialling(code: number) {
    dialling?.reject(nativeError(code));
    if (dialling && system === 'android') send('DisconnectionEvent', [null, DEVICE]);
    dialling = null;
  }

  function settle() {
    if (world.state !== 'PoweredOn') refuseDialling(CODES.off);
    if (world.state !== 'PoweredOn' || !world.inRange) return drop();
    if (connection) return;
    if (scanningFor.includes(SCRIPTED.ids.serviceUuid)) send('ScanEvent', [null, DEVICE]);
    if (dialling?.id !== SCRIPTED.id) return;
    connection = { discovered: false };
    dialling.resolve(DEVICE);
    dialling = null;
  }

  function need(address?: string) {
    if (!connection) throw nativeError(CODES.notConnected);
    const offered = world.battery === null ? [FRAMES] : [FRAMES, BATTERY, FIRMWARE];
    if (address && !(connection.discovered && offered.includes(address))) {
      throw nativeError(CODES.notFound);
    }
    return connection;
  }

  const exchange = () => overTheAir().then(() => need() && DEVICE);

  const calls = {
    createClient: jest.fn(),
    state: async () => world.state,
    startDeviceScan: jest.fn((services: string[]) => {
      scanningFor = services;
      void overTheAir().then(settle);
    }),
    stopDeviceScan: () => void (scanningFor = []),
    isDeviceConnected: async () => connection !== null,
    connectToDevice: jest.fn(
      (id: string) =>
        new Promise((resolve, reject) => {
          refuseDialling(CODES.cancelled);
          if (connection) return resolve(DEVICE);
          dialling = { id, resolve, reject };
          void overTheAir().then(settle);
        }),
    ),
    async cancelDeviceConnection() {
      if (connection)
        return overTheAir()
          .then(drop)
          .then(() => DEVICE);
      const wasDialling = Boolean(dialling);
      refuseDialling(CODES.cancelled);
      if (system === 'android' && wasDialling) return DEVICE;
      throw nativeError(system === 'ios' ? CODES.cancelled : CODES.notConnected);
    },
    requestMTUForDevice: jest.fn(exchange),
    requestConnectionPriorityForDevice: jest.fn(exchange),
    async discoverAllServicesAndCharacteristicsForDevice() {
      await overTheAir();
      need().discovered = true;
      return DEVICE;
    },
    servicesForDevice: async () => need() && [{ uuid: SCRIPTED.ids.serviceUuid }],
    async readCharacteristicForDevice(_: string, service: string, characteristic: string) {
      const address = `${service}/${characteristic}`;
      await overTheAir();
      need(address);
      const padded = `${SCRIPTED.firmware}\0\0`;
      return { value: base64(address === BATTERY ? Uint8Array.of(world.battery!) : padded) };
    },
    monitorCharacteristicForDevice: jest.fn(
      (_: string, service: string, characteristic: string, id: string) =>
        new Promise((_resolve, reject) => {
          const address = `${service}/${characteristic}`;
          need(address);
          monitors.set(id, { address, reject });
          if (address === FRAMES) reel.sendTo((bytes) => notify(FRAMES, bytes));
        }),
    ),
    async cancelTransaction(id: string) {
      await overTheAir();
      monitors.get(id)?.reject(nativeError(CODES.cancelled));
      monitors.delete(id);
    },
  };
  const events = ['ScanEvent', 'ReadEvent', 'StateChangeEvent', 'DisconnectionEvent'];
  events.forEach((event) => DeviceEventEmitter.removeAllListeners(event));
  Object.assign(NativeModules.BlePlx, calls, ...events.map((event) => ({ [event]: event })), {
    addListener: () => {},
    removeListeners: () => {},
    destroyClient: () => {},
  });

  function setState(state: string) {
    world.state = state;
    send('StateChangeEvent', state);
    settle();
  }

  const controls: EncoderControls = {
    play: reel.play,
    stop: reel.stop,
    setRate: reel.setRate,
    setRadio: (on) => setState(on ? 'PoweredOn' : 'PoweredOff'),
    setPermission: (granted) => setState(granted ? 'PoweredOn' : 'Unauthorized'),
    setInRange(inRange) {
      world.inRange = inRange;
      settle();
    },
    setBattery(percent) {
      world.battery = percent;
      if (percent !== null) notify(BATTERY, Uint8Array.of(percent));
    },
    drop,
    mute: () => reel.sendTo(null),
    restart() {
      drop();
      reel.zero();
    },
  };

  return {
    calls,
    controls,
    setState,
    send,
    notifyFrames: (bytes: Uint8Array) => notify(FRAMES, bytes),
    /** Everything held open, the library's event listeners included. The state listener stays. */
    heldOpen: () =>
      events.reduce((sum, event) => sum + DeviceEventEmitter.listenerCount(event), -1) +
      [connection, dialling, ...scanningFor, ...monitors].filter(Boolean).length,
  };
}
