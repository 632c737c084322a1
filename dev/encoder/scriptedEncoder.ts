import type { EncoderIds } from '@/domain/encoder';
import { createChannel } from '@/ports/channel';
import { EncoderError, type EncoderTransport, type Radio, type Trouble } from '@/ports/encoder';
import { createReel, type Reel } from './reel';

export const SCRIPTED = {
  id: 'scripted',
  name: 'Scripted encoder',
  rssiDbm: -54,
  firmware: '1.4.2',
  batteryPct: 87,
  ids: {
    serviceUuid: '00000000-0000-4000-8000-000000000001',
    framesUuid: '00000000-0000-4000-8000-000000000002',
  },
};

/** What can happen to an encoder, and to the phone's radio. */
export interface EncoderControls extends Pick<Reel, 'play' | 'stop' | 'setRate'> {
  setRadio(on: boolean): void;
  setPermission(granted: boolean): void;
  /** Null for an encoder with neither the battery nor the device information service. */
  setBattery(percent: number | null): void;
  /** Out of range, the link drops and stays down. */
  setInRange(inRange: boolean): void;
  /** Drops the link once. The encoder takes the next connection. */
  drop(): void;
  /** Stops the frames of this connection, and leaves it up. */
  mute(): void;
  /** Switches the encoder off and on: the link drops, and its clock and position start again. */
  restart(): void;
}

export type ScriptedEncoder = EncoderTransport & EncoderControls;

export function createScriptedEncoder(): ScriptedEncoder {
  const reel = createReel();
  const radios = createChannel<[Radio]>();
  const frames = createChannel<[Uint8Array]>();
  const batteries = createChannel<[number]>();
  const firmwares = createChannel<[string]>();
  const ends = createChannel<[EncoderError]>();
  const world = { radioOn: true, granted: true, inRange: true };
  let batteryPct: number | null = SCRIPTED.batteryPct;
  let call: { deviceId: string; ids: EncoderIds; up: boolean } | null = null;
  let advertise: (() => void) | null = null;

  const radio = (): Radio => (world.granted ? (world.radioOn ? 'on' : 'off') : 'refused');

  function hangUp(): void {
    call = null;
    reel.sendTo(null);
  }

  function fail(trouble: Trouble): void {
    hangUp();
    ends.emit(new EncoderError(trouble));
  }

  function drop(): void {
    if (call?.up) fail('dropped');
  }

  /** Brings the scan and the connection into line with the world. */
  function settle(): void {
    const heard = radio() === 'on' && world.inRange;
    if (!heard) drop();
    if (heard && !call?.up) advertise?.();
    if (!call || call.up) return;
    if (radio() !== 'on') return fail('unreachable');
    if (!heard || call.deviceId !== SCRIPTED.id) return;
    const { serviceUuid, framesUuid } = SCRIPTED.ids;
    if (call.ids.serviceUuid !== serviceUuid || call.ids.framesUuid !== framesUuid) {
      return fail('incompatible');
    }
    call.up = true;
    reel.sendTo(frames.emit);
    if (batteryPct === null) return;
    batteries.emit(batteryPct);
    firmwares.emit(SCRIPTED.firmware);
  }

  function change(next: Partial<typeof world>): void {
    const before = radio();
    Object.assign(world, next);
    if (radio() !== before) radios.emit(radio());
    settle();
  }

  return {
    builtInIds: SCRIPTED.ids,
    wake: async () => radio(),
    onRadio: radios.on,
    onFrame: frames.on,
    onBattery: batteries.on,
    onFirmware: firmwares.on,
    onDisconnect: ends.on,
    scan({ serviceUuid }, onSighting) {
      const { id, name, rssiDbm, ids } = SCRIPTED;
      advertise = serviceUuid === ids.serviceUuid ? () => onSighting({ id, name, rssiDbm }) : null;
      void Promise.resolve().then(settle);
      return () => void (advertise = null);
    },
    connect(deviceId, ids) {
      const mine = (call = { deviceId, ids, up: false });
      void Promise.resolve().then(settle);
      return () => {
        if (call === mine) hangUp();
      };
    },

    play: reel.play,
    stop: reel.stop,
    setRate: reel.setRate,
    setRadio: (radioOn) => change({ radioOn }),
    setPermission: (granted) => change({ granted }),
    setInRange: (inRange) => change({ inRange }),
    setBattery(percent) {
      batteryPct = percent;
      if (call?.up && percent !== null) batteries.emit(percent);
    },
    drop,
    mute: () => reel.sendTo(null),
    restart() {
      drop();
      reel.zero();
    },
  };
}
