/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import { readdirSync } from 'node:fs';
import { act, configure, fireEventAsync, render, screen } from '@testing-library/react-native';
import { ExpoRoot, router } from 'expo-router';
import { createScriptedEncoder, SCRIPTED } from '../../dev/encoder/scriptedEncoder';
import { pause, repetition, sequence } from '../../dev/lifts';
import { createMemoryStorage } from '../../dev/storage/memoryStorage';
import { seedLogbook } from '../../dev/storage/seed';
import { buildServices } from '@/start/buildServices';
import { ServicesContext } from '@/state/services';

configure({ asyncUtilTimeout: 30_000 });

const nothing = () => {};

/** What Metro's `require.context` gives for app/. */
const routes = Object.assign((file) => jest.requireActual(`../../app/${file}`), {
  keys: () =>
    readdirSync('app', { recursive: true })
      .filter((file) => file.endsWith('.tsx'))
      .map((file) => `./${file}`),
});

function launch() {
  const encoder = createScriptedEncoder();
  const services = buildServices({
    encoder,
    storage: createMemoryStorage(),
    cues: { play: nothing, speak: nothing, tap: nothing },
    files: {},
    phone: {
      appVersion: '1.0.0',
      randomId: () => crypto.randomUUID(),
      stayAwake: () => nothing,
      onForeground: () => nothing,
    },
    restAlarm: { prepare: nothing, set: nothing, clear: nothing },
    faults: { report: jest.fn() },
    backend: null,
  });
  render(
    <ServicesContext value={services}>
      <ExpoRoot context={routes} location="/" />
    </ServicesContext>,
    { unstable_validateStringsRenderedWithinText: true },
  );
  return { ...services, encoder };
}

const press = async (name) =>
  fireEventAsync.press(await screen.findByRole('button', { name }), { nativeEvent: {} });

test('on React Native’s own components, a set is recorded and every screen opens', async () => {
  const { logbook, link, encoder, faults } = launch();
  expect(await screen.findByText('No athletes yet')).toBeOnTheScreen();

  const sets = [40, 60, 80].map((loadKg) => ({ loadKg, mpvs: [1.5 - loadKg / 80] }));
  let seeded;
  await act(async () => {
    seeded = seedLogbook(logbook, {
      sessions: [{ athlete: 'Test Athlete', exercise: 'Squat', sets }],
    });
    link.connect(SCRIPTED);
  });
  await press('Start session');
  await press('Start set');
  expect(await screen.findByText('Waiting for movement')).toBeOnTheScreen();

  const squat = repetition({ mpvMs: 0.8, distanceM: 0.5, lowerFirst: true });
  await act(() => encoder.play(sequence(pause(0.5), squat, pause(0.5)), { atOnce: true }));
  expect(screen.getByTestId('live: Velocity')).toHaveTextContent('0.80');
  await press('End set');
  await press('Finish session');
  await press(/^Repetition 1,/);
  expect(await screen.findByTestId('figure: Distance')).toHaveTextContent(/^0.[45]/);

  const athleteId = seeded.athletes['Test Athlete'];
  for (const [route, title] of Object.entries({
    [`/athlete/${athleteId}`]: 'Test Athlete',
    [`/one-rep-max?athleteId=${athleteId}`]: '1RM',
    '/athlete-form': /athlete/,
    '/roster-import': /^Import/,
    '/ranking': /anking/,
    '/export': 'Export',
    '/exercises': 'Exercises',
    '/exercise-form': /exercise/,
    '/device': 'Encoder',
    '/history': 'History',
    '/stopwatch': 'Stopwatch',
    '/settings': 'Settings',
  })) {
    await act(async () => router.navigate(route));
    expect(screen.getAllByRole('heading')[0]).toHaveTextContent(title);
  }
  await act(async () => link.disconnect());
  expect(faults.report).not.toHaveBeenCalled();
}, 240_000);
