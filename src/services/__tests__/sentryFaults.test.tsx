import { EncoderError } from '@/ports/encoder';

// The SDK starts intervals as it loads, and they would keep the test process alive.
global.setInterval = jest.fn();
const Sentry = jest.requireActual('@sentry/react-native');
const { createSentryFaults } = jest.requireActual('../sentry/sentryFaults');

const NAME = 'Zoë Plantedname';
const NOTE = 'Plantednote about a knee\n    at Plantedplace (plantedroom:10:30)';
const EMAIL = 'plantedmail@example.com';
const SAMPLES = [31415926, 27182818];

/** Takes the place of the network: nothing in this file leaves the process. */
const network = jest.fn();
const sent = () => network.mock.calls.map(([, { body }]) => String(body));
const events = () => sent().map((envelope) => JSON.parse(envelope.split('\n')[2]));
const start = () => createSentryFaults('https://key@sentry.invalid/1', '1.2.3');

beforeEach(() => {
  global.fetch = network.mockReset().mockResolvedValue({ status: 200, headers: new Map() });
  ErrorUtils.setGlobalHandler(() => {});
  for (const level of ['log', 'warn', 'error']) jest.spyOn(console, level).mockImplementation();
});
afterEach(() => jest.restoreAllMocks());

it('starts nothing and sends nothing without a DSN', () => {
  createSentryFaults(null, '1.2.3').report(new Error('Disk full'), 'storage');
  expect(Sentry.getClient()).toBeUndefined();
  expect(network).not.toHaveBeenCalled();
});

it('sends each error with the app version, and none of what a user typed or lifted', async () => {
  const faults = start();
  console.log('Saving', NAME, SAMPLES);
  Sentry.addBreadcrumb({ category: 'navigation', data: { to: `/history?search=${NAME}` } });
  Sentry.setUser({ email: EMAIL });
  Sentry.setTag('route', `/athlete/${NAME}`);
  Sentry.setContext('route', { params: { name: NAME } });
  Sentry.getCurrentScope().setTransactionName(`/athlete/${NAME}`);

  function drawAthlete() {
    return new TypeError(`Cannot read property '${NAME}' of undefined`);
  }
  await ErrorUtils.getGlobalHandler()(drawAthlete(), false);
  const thrown = [
    new EncoderError('dropped', 'dropped/201/8'),
    new Error(`Could not write file:///cache/${NAME}.csv`, { cause: new Error(EMAIL) }),
    new Error(`Invalid record\n${NOTE}\n${EMAIL}\n${EMAIL}/inbox:${SAMPLES.join(':')}\n${SAMPLES}`),
    Object.assign(new Error('Sign-in failed'), { name: NAME, customData: { email: EMAIL } }),
    { name: NAME, notes: NOTE, message: EMAIL, posUm: SAMPLES },
    NAME,
  ];
  thrown.forEach((error) => faults.report(error, 'bluetooth'));
  await Sentry.flush();

  expect(sent()).toHaveLength(1 + thrown.length);
  expect(sent().join()).not.toMatch(/planted|Zoë|example\.com|31415926|27182818/i);
  const unhandled = events().find(({ tags }) => tags.area === 'unhandled');
  expect(unhandled.release).toBe('tautline@1.2.3');
  expect(unhandled.exception.values).toMatchObject([
    { type: 'TypeError', value: 'Cannot read property … of undefined' },
  ]);
  expect(unhandled.exception.values[0].stacktrace.frames.at(-1)).toMatchObject({
    function: 'drawAthlete',
    filename: expect.any(String),
    lineno: expect.any(Number),
  });
  expect(events().find(({ tags }) => tags.code === 'dropped/201/8')).toMatchObject({
    tags: { area: 'bluetooth' },
    exception: {
      values: [{ type: 'EncoderError', value: 'The connection to the encoder ended.' }],
    },
  });
});

it('drops a report without a word when there is no network', async () => {
  network.mockRejectedValue(new TypeError('Network request failed'));
  start().report(new Error('Disk full'), 'storage');
  await Sentry.flush();
  expect(network).toHaveBeenCalledTimes(1);
  expect(console.warn).not.toHaveBeenCalled();
  expect(console.error).not.toHaveBeenCalled();
});
