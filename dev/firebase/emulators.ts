import { execSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, mkdirSync, openSync, readFileSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { stripVTControlCharacters } from 'node:util';
import which from 'which';
import { PROJECT_ID, TEST_LOGIN, emulatorUrl } from './project';

const LOG = 'emulators.log';
const READY = 'emulators-ready';
/**
 * The CLI runs this once the emulators are up, and stops them when it ends. It ends when our pipe
 * to it closes, so not even killing this process leaves Java running.
 */
const WAIT_FOR_PARENT = `node -e "console.error('${READY}'); process.stdin.resume()"`;

const FOR_A_BUSY_MACHINE = {
  FUNCTIONS_DISCOVERY_TIMEOUT: '120',
  JAVA_TOOL_OPTIONS: '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC',
};

interface Emulators {
  stop(): Promise<void>;
}

/**
 * Starts the Auth, Firestore and Functions emulators, empty but for the test login. They stop when
 * this process ends, if not before. If they cannot start, the error says why in one line.
 */
export async function startEmulators(): Promise<Emulators> {
  if (!which.sync('firebase', { nothrow: true })) {
    throw new Error('The Firebase CLI (`firebase`) is not on the PATH.');
  }
  execSync('npm run -s build', { cwd: 'functions', stdio: 'inherit' });

  const log = openSync(LOG, 'w');
  const cli = spawn(
    'firebase',
    [
      'emulators:exec',
      '--only=auth,firestore,functions',
      `--project=${PROJECT_ID}`,
      WAIT_FOR_PARENT,
    ],
    {
      stdio: ['pipe', log, 'pipe'],
      detached: true,
      env: { ...process.env, ...offTheNetwork(), ...FOR_A_BUSY_MACHINE },
    },
  );
  closeSync(log);
  const ended = once(cli, 'exit');
  const started = await new Promise<boolean>((settle, fail) => {
    cli.stderr?.on('data', (text: Buffer) => text.includes(READY) && settle(true));
    ended.then(() => settle(false), fail);
  });
  if (!started) throw new Error(`The Firebase emulators did not start. ${loggedCause()}`);

  await createTestLogin();
  return {
    async stop() {
      cli.stdin?.end();
      await ended;
    },
  };
}

/** The CLI gets settings of its own: no login, no usage reports and no news to fetch. */
function offTheNetwork(): Record<string, string> {
  const settings = resolve('functions/node_modules/.cache/firebase-cli');
  mkdirSync(`${settings}/configstore`, { recursive: true });
  writeFileSync(
    `${settings}/configstore/firebase-tools.json`,
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );
  return {
    XDG_CONFIG_HOME: settings,
    METADATA_SERVER_DETECTION: 'none',
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
  };
}

function loggedCause(): string {
  const logged = stripVTControlCharacters(readFileSync(LOG, 'utf8'));
  return /^Error: (.+)$/m.exec(logged)?.[1] ?? `See ${LOG}.`;
}

async function createTestLogin(): Promise<void> {
  const response = await fetch(
    `${emulatorUrl('auth')}/identitytoolkit.googleapis.com/v1/accounts:signUp?key=${PROJECT_ID}`,
    {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(TEST_LOGIN),
    },
  );
  if (!response.ok) throw new Error(`The test login was refused with status ${response.status}.`);
}
