import { once } from 'node:events';
import { startEmulators } from './firebase/emulators';
import { TEST_LOGIN } from './firebase/project';
import { runExpo } from './web/expo';

/** Starts the Firebase emulators if it can. Returns the settings that tell the app how it went. */
async function startSignIn(): Promise<Record<string, string>> {
  try {
    console.log('Starting the Firebase emulators…');
    await startEmulators();
    console.log(`Test login: ${TEST_LOGIN.email} / ${TEST_LOGIN.password}`);
    return {};
  } catch (error) {
    console.log(`Sign-in is off. ${error instanceof Error ? error.message : error}`);
    return { EXPO_PUBLIC_EMULATORS: 'off' };
  }
}

async function run(): Promise<void> {
  const [status] = await once(
    runExpo(['start', '--web', '--localhost'], await startSignIn()),
    'exit',
  );
  process.exit(status);
}

void run();
