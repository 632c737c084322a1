import { SCRIPTED } from '../../dev/encoder/scriptedEncoder';
import { steadyRise } from '../../dev/lifts';
import { listenTo, pass, RIGS } from './support/rigs';

const OTHER_UUID = '0000ffe0-0000-1000-8000-00805f9b34fb';

describe.each(RIGS)('$name', ({ build }) => {
  async function start() {
    const rig = build();
    const heard = listenTo(rig.transport);
    await rig.transport.wake(true);
    const connect = async (ids = SCRIPTED.ids) => {
      const hangUp = rig.transport.connect(SCRIPTED.id, ids);
      await pass();
      return hangUp;
    };
    const expectNothingLeft = async () => {
      await pass();
      expect({ timers: jest.getTimerCount(), open: rig.heldOpen() }).toEqual({
        timers: 0,
        open: 0,
      });
    };
    return { ...rig, heard, connect, expectNothingLeft };
  }

  it('reports the radio going off and on', async () => {
    const { transport, encoder, heard } = await start();
    encoder.setRadio(false);
    expect(await transport.wake(false)).toBe('off');
    encoder.setRadio(true);
    expect(await transport.wake(false)).toBe('on');
    expect(heard.radios).toEqual(['off', 'on']);
  });

  it('reports a refused permission', async () => {
    const { transport, encoder } = build();
    encoder.setPermission(false);
    expect(await transport.wake(true)).toBe('refused');
  });

  it('finds an encoder with its name and signal, and only under its own service', async () => {
    const { transport, expectNothingLeft } = await start();
    const found = jest.fn();
    for (const serviceUuid of [OTHER_UUID, SCRIPTED.ids.serviceUuid]) {
      const stop = transport.scan({ ...SCRIPTED.ids, serviceUuid }, found, found);
      await pass();
      stop();
    }
    expect(found.mock.calls).toEqual([[{ id: SCRIPTED.id, name: SCRIPTED.name, rssiDbm: -54 }]]);
    await expectNothingLeft();
  });

  it('hands over every frame as it was sent, many to a notification', async () => {
    const { encoder, heard, connect } = await start();
    await connect();
    heard.frames.length = 0;
    await encoder.play(steadyRise({ velocityMs: 0.5, distanceM: 0.5 }), { atOnce: true });
    await pass(0);
    expect(heard.frames.map((bytes) => bytes.length / 8)).toEqual([30, 30, 30, 11]);
    const bytes = Buffer.concat(heard.frames);
    expect(bytes.readUInt32LE(800) - bytes.readUInt32LE(0)).toBe(1000);
    expect(bytes.readInt32LE(804)).toBe(500_000);
  });

  it('reads the firmware and follows the battery', async () => {
    const { encoder, heard, connect } = await start();
    await connect();
    encoder.setBattery(0);
    await pass();
    expect(heard).toMatchObject({ batteries: [87, 0], firmwares: ['1.4.2'] });
  });

  it('works with an encoder that has no battery or firmware service', async () => {
    const { encoder, heard, connect } = await start();
    encoder.setBattery(null);
    await connect();
    expect(heard).toMatchObject({ batteries: [], firmwares: [], ends: [] });
    expect(heard.frames).not.toEqual([]);
  });

  it('calls a device without the characteristic incompatible, and lets it go', async () => {
    const { heard, connect, expectNothingLeft } = await start();
    await connect({ ...SCRIPTED.ids, framesUuid: OTHER_UUID });
    expect(heard).toMatchObject({ frames: [], ends: ['incompatible'] });
    await expectNothingLeft();
  });

  it('reports a drop once, and connects again afterwards', async () => {
    const { encoder, heard, connect, expectNothingLeft } = await start();
    await connect();
    encoder.drop();
    await expectNothingLeft();
    heard.frames.length = 0;
    await connect();
    expect(heard.ends).toEqual(['dropped']);
    expect(heard.frames).not.toEqual([]);
  });

  it('ends the connection when the radio goes off, and refuses a new one', async () => {
    const { encoder, heard, connect } = await start();
    await connect();
    encoder.setRadio(false);
    await pass();
    await connect();
    expect(heard.ends).toEqual(['dropped', 'unreachable']);
  });

  it('reports nothing after a chosen disconnect, not even frames on their way', async () => {
    const { encoder, heard, connect, expectNothingLeft } = await start();
    (await connect())();
    heard.frames.length = 0;
    await encoder.play(steadyRise({ velocityMs: 1, distanceM: 0.5 }), { atOnce: true });
    await expectNothingLeft();
    expect(heard).toMatchObject({ frames: [], ends: [] });
  });

  it('connects again straight after a chosen disconnect', async () => {
    const { heard, connect } = await start();
    (await connect())();
    heard.frames.length = 0;
    await connect();
    expect(heard.ends).toEqual([]);
    expect(heard.frames).not.toEqual([]);
  });

  it('waits for an encoder that is out of range', async () => {
    const { encoder, heard, connect } = await start();
    encoder.setInRange(false);
    await connect();
    expect(heard).toMatchObject({ frames: [], ends: [] });
    encoder.setInRange(true);
    await pass();
    expect(heard.frames).not.toEqual([]);
  });

  it('holds nothing open, at whatever moment connecting is given up', async () => {
    const { transport, heard, expectNothingLeft } = await start();
    for (let moment = 0; moment < 30; moment += 1) {
      const hangUp = transport.connect(SCRIPTED.id, SCRIPTED.ids);
      // First between the promises of the opening calls, and then between their answers.
      if (moment < 20) for (let turn = 0; turn < moment; turn += 1) await Promise.resolve();
      else await pass((moment - 20) * 10);
      hangUp();
      await expectNothingLeft();
    }
    expect(heard.ends).toEqual([]);
  });
});
