import { createScriptedEncoder, SCRIPTED } from '../../../dev/encoder/scriptedEncoder';
import { createMemoryLogbook } from '../../../dev/storage/memoryLogbook';
import { twoPhones } from '../../../test/sync/trainedPhone';
import { createEncoderLink } from '../link/encoderLink';
import { createChannel } from '@/ports/channel';

const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

function launch(logbook = createMemoryLogbook(), encoder = createScriptedEncoder()) {
  const foreground = createChannel<[boolean]>();
  const reported = [];
  const wake = jest.spyOn(encoder, 'wake');
  const link = createEncoderLink({
    transport: encoder,
    logbook,
    phone: { onForeground: foreground.on },
    faults: { report: (error) => reported.push(error.trouble) },
  });
  const onBreak = jest.fn();
  link.onBreak(onBreak);
  const state = link.store.getState;
  return { link, encoder, logbook, foreground, reported, wake, onBreak, state };
}

async function connected() {
  const app = launch();
  app.link.connect(SCRIPTED);
  await pass();
  return app;
}

it('leaves the radio alone until the user asks for an encoder', async () => {
  const { wake, foreground, link } = launch();
  foreground.emit(true);
  link.resume();
  await pass(60_000);
  expect(wake).not.toHaveBeenCalled();
});

it('lists an encoder once however often it advertises, and stops after ten seconds', async () => {
  const { link, encoder } = launch();
  await link.scanner.start();
  encoder.setInRange(true);
  await pass(10_000);
  expect(link.scanner.store.getState()).toMatchObject({
    phase: 'done',
    nearby: [{ name: SCRIPTED.name, rssiDbm: SCRIPTED.rssiDbm }],
  });
  expect(jest.getTimerCount()).toBe(0);
});

it('remembers the encoder, and connects to it at the next launch with no prompt', async () => {
  const { state, wake } = launch((await connected()).logbook);
  expect(state().device).toMatchObject({ name: SCRIPTED.name, firmware: '1.4.2' });
  await pass();
  expect(state()).toMatchObject({ phase: 'connected', batteryPct: 87 });
  expect(wake.mock.calls).toEqual([[false]]);
});

it('does not undo a chosen disconnect, now or at the next launch', async () => {
  const { link, encoder, logbook, foreground, state, reported, onBreak } = await connected();
  link.disconnect();
  foreground.emit(true);
  encoder.setRadio(false);
  encoder.setRadio(true);
  const next = launch(logbook);
  await pass(60_000);
  expect([state().phase, next.state().phase]).toEqual(['disconnected', 'disconnected']);
  expect(onBreak).toHaveBeenCalledTimes(1);
  expect(reported).toEqual([]);
});

it('keeps the encoder out of sync, since its id means nothing to another phone', async () => {
  const { logbook, other, cloud, meet } = await twoPhones();
  cloud.takeCounts();
  launch(logbook).link.connect(SCRIPTED);
  await pass();
  await meet();
  expect(cloud.takeCounts().writes).toBe(0);
  expect(launch(logbook).state().device.id).toBe(SCRIPTED.id);
  expect(launch(other.logbook).state().device).toBeNull();
});

it('knows no encoder after forgetting it', async () => {
  const { link, logbook, state } = await connected();
  link.forget();
  expect([state().device, launch(logbook).state().device]).toEqual([null, null]);
});

it('keeps the old encoder when a new one never answers', async () => {
  const { link, logbook, state } = await connected();
  link.connect({ id: 'absent', name: 'Absent encoder' });
  await pass(15_000);
  expect(state()).toMatchObject({ phase: 'failed', trouble: 'unreachable' });
  expect(launch(logbook).state().device.id).toBe(SCRIPTED.id);
});

it('tries for 30 seconds after a drop, and then waits for Retry', async () => {
  const { link, encoder, state, reported, onBreak } = await connected();
  encoder.setInRange(false);
  expect(onBreak).toHaveBeenCalledTimes(1);
  await pass(29_999);
  expect(state().phase).toBe('reconnecting');
  await pass(1);
  expect(state().phase).toBe('lost');
  expect(jest.getTimerCount()).toBe(0);

  encoder.setInRange(true);
  link.retry();
  await pass();
  expect(state().phase).toBe('connected');
  expect(reported).toEqual(['dropped']);
});

it('takes two seconds of silence for a drop', async () => {
  const { encoder, state, reported } = await connected();
  encoder.mute();
  await pass(1500);
  expect(state().phase).toBe('connected');
  await pass(500);
  expect(state().phase).toBe('reconnecting');
  await pass(500);
  expect([state().phase, reported]).toEqual(['connected', ['silent']]);
});

it.each([
  ['the app returns to the front', ({ foreground }) => foreground.emit(true)],
  ['Bluetooth comes back', ({ encoder }) => [false, true].forEach(encoder.setRadio)],
  ['the next set begins', ({ link }) => link.resume()],
])('picks a lost link up again when %s', async (_, happen) => {
  const app = await connected();
  app.encoder.setInRange(false);
  await pass(120_000);
  app.encoder.setInRange(true);
  happen(app);
  await pass();
  expect(app.state().phase).toBe('connected');
});

it('is never connected to a device whose notifications are not whole frames', async () => {
  const encoder = createScriptedEncoder();
  const { onFrame } = encoder;
  encoder.onFrame = (listener) => onFrame((bytes) => listener(bytes.subarray(1)));
  const { link, state } = launch(createMemoryLogbook(), encoder);
  link.connect(SCRIPTED);
  await pass(15_000);
  expect(state()).toMatchObject({ phase: 'failed', trouble: 'incompatible', remembered: null });
});

it('needs identifiers from the user in a build that has none, and keeps them', async () => {
  const bare = { ...createScriptedEncoder(), builtInIds: null };
  const { link, logbook, state, wake } = launch(createMemoryLogbook(), bare);
  await link.scanner.start();
  expect(wake).not.toHaveBeenCalled();
  link.enterIds(SCRIPTED.ids);
  link.connect(SCRIPTED);
  await pass();
  expect(state().phase).toBe('connected');
  expect(launch(logbook).state().enteredIds).toEqual(SCRIPTED.ids);
});

it('breaks the stream and turns its direction for an overhead mount', async () => {
  const { link, logbook, onBreak } = await connected();
  const onFrame = jest.fn();
  link.onFrame(onFrame);
  link.setOverhead(true);
  await pass(30);
  expect(onBreak).toHaveBeenCalledTimes(1);
  expect(onFrame).toHaveBeenCalledWith(expect.any(Uint8Array), -1);
  expect(launch(logbook).state().overhead).toBe(true);
});
