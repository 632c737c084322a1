import { PermissionsAndroid, Platform } from 'react-native';
import { createScriptedEncoder, SCRIPTED } from '../../../dev/encoder/scriptedEncoder';
import { installFakeBlePlx } from './fakeBlePlx';
import { createBleTransport } from '@/lib/bluetooth/bleTransport';
import type { EncoderTransport } from '@/ports/encoder';

const { BleManager } = jest.requireActual('react-native-ble-plx');

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick'] }));
afterEach(async () => {
  await BleManager.sharedInstance?.destroy();
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

export const pass = (ms = 200) => jest.advanceTimersByTimeAsync(ms);

/** Android's permission prompt, answered by a user who agrees unless told otherwise. */
function fakeAndroid(apiLevel: number) {
  const granted = new Set<string>();
  const user = { agrees: true };
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  jest.spyOn(PermissionsAndroid, 'check').mockImplementation(async (name) => granted.has(name));
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockImplementation(async (names) => {
    if (user.agrees) names.forEach((name) => granted.add(name));
    return Object.fromEntries(names.map((name) => [name, user.agrees ? 'granted' : 'denied']));
  });
  return { setPermission: (agrees: boolean) => void (user.agrees = agrees) };
}

/** The real adapter and the real library, over a fake native module. */
export function bleRig(system: 'ios' | 'android', apiLevel = 34) {
  const native = installFakeBlePlx(system);
  const faults = { report: jest.fn() };
  const transport = createBleTransport({
    createManager: () => new BleManager(),
    builtInIds: SCRIPTED.ids,
    faults,
  });
  const encoder = { ...native.controls, ...(system === 'android' && fakeAndroid(apiLevel)) };
  return { transport, encoder, native, faults, heldOpen: native.heldOpen };
}

function scriptedRig() {
  const encoder = createScriptedEncoder();
  return { transport: encoder, encoder, heldOpen: () => 0 };
}

export const RIGS = [
  { name: 'the scripted encoder', build: scriptedRig },
  { name: 'Bluetooth on iOS', build: () => bleRig('ios') },
  { name: 'Bluetooth on Android', build: () => bleRig('android') },
];

/** Collects all that a transport reports. */
export function listenTo(transport: EncoderTransport) {
  const heard = { frames: [], batteries: [], firmwares: [], ends: [], radios: [] };
  transport.onFrame((bytes) => heard.frames.push(bytes));
  transport.onBattery((percent) => heard.batteries.push(percent));
  transport.onFirmware((revision) => heard.firmwares.push(revision));
  transport.onDisconnect((error) => heard.ends.push(error.trouble));
  transport.onRadio((radio) => heard.radios.push(radio));
  return heard;
}
