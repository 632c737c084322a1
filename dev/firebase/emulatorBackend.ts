import type { Backend } from '@/ports/backend';
import { createServers } from '@/services/firebase/servers';
import { createNetwork } from '@/services/network';
import { browserLocalPersistence } from 'firebase/auth';
import { connectToEmulators } from './clients';

/** The real Firebase adapters, pointed at the emulators. Null when they could not be started. */
export function createEmulatorBackend(): Backend | null {
  if (process.env.EXPO_PUBLIC_EMULATORS === 'off') return null;
  const servers = createServers(
    connectToEmulators('browser', { persistence: browserLocalPersistence }),
  );
  return { ...servers, network: createNetwork() };
}
