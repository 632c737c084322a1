import { spawn, type ChildProcess } from 'node:child_process';
import { cpSync } from 'node:fs';

/** Keeps Expo's command line from calling its servers: the browser build needs none of them. */
const OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs an Expo command on the dev project, with Skia's WebAssembly among its public files. */
export function runExpo(args: string[], env: Record<string, string> = {}): ChildProcess {
  cpSync(require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'), 'dev/public/canvaskit.wasm');
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args, 'dev'], {
    stdio: 'inherit',
    env: { ...process.env, ...OFFLINE, ...env },
  });
}
