import { PermissionsAndroid } from 'react-native';
import { SCRIPTED } from '../../dev/encoder/scriptedEncoder';
import { openGym } from '../../dev/gym';
import { pause, repetition, sample, sequence, toFrames } from '../../dev/lifts';
import { nativeError } from './support/fakeBlePlx';
import { bleRig, listenTo, pass } from './support/rigs';

async function connect({ transport }: ReturnType<typeof bleRig>) {
  const heard = listenTo(transport);
  await transport.wake(true);
  const hangUp = transport.connect(SCRIPTED.id, SCRIPTED.ids);
  await pass();
  return { heard, hangUp };
}

it.each([
  [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
  [30, ['android.permission.ACCESS_FINE_LOCATION']],
])('Android API level %i is asked for %j, and only when the user asks', async (level, needed) => {
  const { transport } = bleRig('android', level);
  expect(await transport.wake(false)).toBe('refused');
  expect(PermissionsAndroid.requestMultiple).not.toHaveBeenCalled();
  expect(await transport.wake(true)).toBe('on');
  expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledWith(needed);
});

it('the manager, and with it the iOS prompt, waits until the radio is needed', async () => {
  const { transport, native } = bleRig('ios');
  listenTo(transport);
  await pass();
  expect(native.calls.createClient).not.toHaveBeenCalled();
  await transport.wake(true);
  expect(native.calls.createClient).toHaveBeenCalledTimes(1);
});

it('the Unknown and Resetting states of iOS are waited out, not taken for off', async () => {
  const { transport, native } = bleRig('ios');
  const heard = listenTo(transport);
  const woken = jest.fn();
  native.setState('Unknown');
  void transport.wake(true).then(woken);
  await pass(20_000);
  native.setState('Resetting');
  await pass();
  expect(woken).not.toHaveBeenCalled();
  native.setState('PoweredOn');
  await pass();
  expect(woken).toHaveBeenCalledWith('on');
  expect(heard.radios).toEqual(['on']);
});

it('every connection discovers the services and asks for a large MTU and high priority', async () => {
  const rig = bleRig('android');
  await connect(rig);
  rig.encoder.drop();
  await pass();
  const { heard } = await connect(rig);
  expect(heard.frames).not.toEqual([]);
  const twice = (value: number) => Array(2).fill([SCRIPTED.id, value, expect.any(String)]);
  expect(rig.native.calls.requestMTUForDevice.mock.calls).toEqual(twice(247));
  expect(rig.native.calls.requestConnectionPriorityForDevice.mock.calls).toEqual(twice(1));
});

it('a refused MTU is reported, and the frames still come', async () => {
  const rig = bleRig('android');
  rig.native.calls.requestMTUForDevice.mockRejectedValue(nativeError(206));
  const { heard } = await connect(rig);
  expect(heard.frames).not.toEqual([]);
  expect(rig.faults.report.mock.calls).toMatchObject([[{ code: 'failed/206/none' }, 'bluetooth']]);
});

it.each(['ios', 'android'] as const)(
  'on %s the cancellation that follows a removed monitor is no fault',
  async (system) => {
    const rig = bleRig(system);
    const { heard, hangUp } = await connect(rig);
    hangUp();
    await pass();
    expect(heard.ends).toEqual([]);
    expect(rig.faults.report).not.toHaveBeenCalled();
  },
);

it('notifications that come late, in bursts, swapped or never still give the repetition', async () => {
  const rig = bleRig('android');
  await connect(rig);
  rig.encoder.mute();
  const gym = openGym();
  gym.begin();
  rig.transport.onFrame(gym.feed);

  const lift = sequence(pause(0.5), repetition({ mpvMs: 0.7, distanceM: 0.5 }), pause(0.5));
  const frames = toFrames(sample(lift));
  for (let sent = 0; sent < frames.length / 16; sent += 1) {
    const place = sent % 6 < 2 ? sent ^ 1 : sent;
    if (sent % 11 !== 4) rig.native.notifyFrames(frames.subarray(place * 16, place * 16 + 16));
    if (sent % 25 === 0) await pass(500);
  }
  await pass();
  expect(gym.training.store.getState().live.reps).toMatchObject([
    { meanPropVelMs: expect.closeTo(0.7, 2), distanceM: expect.closeTo(0.5, 2) },
  ]);
});

it('no null argument reaches iOS in a scan, a connection or a monitor', async () => {
  const rig = bleRig('ios');
  rig.transport.scan(SCRIPTED.ids, jest.fn(), jest.fn())();
  await connect(rig);
  const { startDeviceScan, connectToDevice, monitorCharacteristicForDevice } = rig.native.calls;
  const given = [startDeviceScan, connectToDevice, monitorCharacteristicForDevice].flatMap((call) =>
    call.mock.calls.flat(),
  );
  expect(given).toEqual(Array(2 + 2 + 4 + 4).fill(expect.anything()));
});

it('a scan that Android refuses because Location is off says so, and stops', async () => {
  const { transport, native, heldOpen } = bleRig('android', 29);
  const failed = jest.fn();
  transport.scan(SCRIPTED.ids, jest.fn(), failed);
  native.send('ScanEvent', [nativeError(601).message, null]);
  await pass();
  expect(failed.mock.calls).toMatchObject([[{ trouble: 'locationOff' }]]);
  expect(heldOpen()).toBe(0);
});
