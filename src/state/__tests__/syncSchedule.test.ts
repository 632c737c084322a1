import { createPhone, createServer, namesIn, pass, signedInPhone } from './support/accountRig';

let server;
beforeEach(() => {
  jest.useFakeTimers();
  server = createServer();
});
afterEach(() => jest.useRealTimers());

test('signed out, nothing is asked of the server', async () => {
  const phone = createPhone(server);
  phone.record('Sample A');
  phone.goOnline();
  phone.setInFront(true);
  await pass(600);
  expect(phone.line.requests).toEqual([]);
});

test('a change is sent within seconds, and another open phone has it within a minute', async () => {
  const [phone, other] = [await signedInPhone(server), await signedInPhone(server)];
  phone.record('Sample A');
  await pass(3);
  expect(namesIn(server, 'first')).toEqual(['Sample A']);
  await pass(60);
  expect(other.names()).toEqual(['Sample A']);
});

test('a sync with nothing new makes few reads and no writes, and redraws nothing', async () => {
  const phone = await signedInPhone(server);
  phone.record('Sample A');
  await pass(10);
  server.cloudOf('first').takeCounts();
  const revision = phone.logbook.revision();
  await pass(60);
  expect(server.cloudOf('first').takeCounts()).toEqual({ reads: 5, writes: 0 });
  expect(phone.logbook.revision()).toBe(revision);
});

test('during a set nothing is sent, and afterwards everything is', async () => {
  const phone = await signedInPhone(server);
  phone.line.requests.length = 0;
  phone.holdSync(true);
  phone.record('Sample A');
  phone.goOnline();
  for (let repetition = 0; repetition < 10; repetition++) {
    await pass(60);
    phone.holdSync(true);
  }
  expect(phone.line.requests).toEqual([]);

  phone.holdSync(false);
  await pass(1);
  expect(phone.logbook.sync.pendingCount()).toBe(0);
});

test('offline, tries grow rarer, and a connection brings one at once', async () => {
  const phone = await signedInPhone(server);
  const tries = [];
  const offline = phone.goOffline();
  phone.line.failWith = () => tries.push(Date.now() / 1000) && offline();
  phone.record('Sample A');
  await pass(1000);
  const waits = tries.slice(1).map((time, place) => Math.round(time - tries[place]));
  expect(waits).toEqual([5, 10, 20, 40, 80, 160, 300, 300]);
  expect(phone.state().outcome).toBe('unreachable');

  phone.goOnline();
  await pass(0.1);
  expect(namesIn(server, 'first')).toEqual(['Sample A']);
  expect(phone.faults.report).not.toHaveBeenCalled();
});

test('leaving the app sends what is pending, and then nothing happens until it is back', async () => {
  const phone = await signedInPhone(server);
  phone.record('Sample A');
  phone.setInFront(false);
  await pass(0.1);
  expect(namesIn(server, 'first')).toEqual(['Sample A']);

  phone.line.requests.length = 0;
  await pass(600);
  expect(phone.line.requests).toEqual([]);
  phone.setInFront(true);
  await pass(0.1);
  expect(phone.line.requests).toContain('changes');
});

test('a refused change is shown, and Retry sends it once the rules allow', async () => {
  const phone = await signedInPhone(server);
  server.cloudOf('first').refuse(({ collection }) => collection === 'reps');
  phone.record('Sample A');
  await pass(1000);
  expect(phone.state().outcome).toEqual({ refused: 1, unreadable: 0 });
  expect(phone.line.requests.filter((name) => name === 'isClosed').length).toBeLessThan(12);

  server.cloudOf('first').refuse(() => false);
  phone.syncNow();
  await pass(0.1);
  expect(phone.state().outcome).toEqual({ refused: 0, unreadable: 0 });
});

test('an error that is no outage is reported, and sync recovers from it', async () => {
  const phone = await signedInPhone(server);
  const error = new Error('The query needs an index.');
  phone.line.failWith = () => error;
  phone.record('Sample A');
  await pass(3);
  expect(phone.state()).toMatchObject({ syncing: false, outcome: 'unexpected' });
  expect(phone.faults.report).toHaveBeenCalledWith(error, 'sync');

  phone.line.failWith = () => false;
  await pass(5);
  expect(namesIn(server, 'first')).toEqual(['Sample A']);
});

test('turning on "sync raw" sends earlier samples, which another phone fetches on demand', async () => {
  const [phone, other] = [await signedInPhone(server), await signedInPhone(server)];
  const repId = phone.record('Sample A');
  await pass(70);
  expect(await other.fetchTraces([repId])).toBe('done');
  expect(other.logbook.reps.trace(repId)).toBeNull();

  phone.logbook.settings.update({ syncRaw: true });
  await pass(3);
  expect(server.cloudOf('first').chunks.size).toBe(1);
  await pass(60);

  other.goOffline();
  expect(await other.fetchTraces([repId])).toBe('unreachable');
  other.goOnline();
  await other.signOut();
  expect(await other.fetchTraces([repId])).toBe('signedOut');
  await other.signIn('first');
  expect(await other.fetchTraces([repId])).toBe('done');
  expect(other.logbook.reps.trace(repId)).toEqual(phone.logbook.reps.trace(repId));
});
