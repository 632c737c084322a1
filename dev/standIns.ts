import type { Services } from '@/state/services';
import { createBrowserFiles } from './browser/browserFiles';
import { createBrowserPhone, type BrowserPhone } from './browser/browserPhone';
import { createLoggedCues } from './browser/loggedCues';
import { createScriptedEncoder } from './encoder/scriptedEncoder';
import { createEmulatorBackend } from './firebase/emulatorBackend';
import { openBrowserStorage } from './storage/browserStorage';
import type { seedLogbook, SeedPlan } from './storage/seed';

interface StandIns extends BrowserPhone {
  storage: Awaited<ReturnType<typeof openBrowserStorage>>;
  encoder: ReturnType<typeof createScriptedEncoder>;
  cues: ReturnType<typeof createLoggedCues>;
  files: ReturnType<typeof createBrowserFiles>;
  backend: ReturnType<typeof createEmulatorBackend>;
}

/** What the control panel and the browser tests drive. */
export interface DevHandle extends StandIns {
  services: Services;
  seed(plan: SeedPlan): ReturnType<typeof seedLogbook>;
  loadSample(): Promise<void>;
}

declare global {
  interface Window {
    tautline: DevHandle;
    /** Set by the scale benchmark before the app loads. */
    presetStorage?: Promise<StandIns['storage']>;
  }
}

export async function buildStandIns(): Promise<StandIns> {
  const browserPhone = createBrowserPhone();
  return {
    ...browserPhone,
    storage: await (window.presetStorage ?? openBrowserStorage()),
    encoder: createScriptedEncoder(),
    cues: createLoggedCues(browserPhone.faults),
    files: createBrowserFiles(),
    backend: createEmulatorBackend(),
  };
}
