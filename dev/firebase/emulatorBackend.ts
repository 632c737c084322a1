import type { Backend } from '@/ports/backend';

/** The real Firebase adapters, pointed at the emulators. Null when they were not started. */
export function createEmulatorBackend(): Backend | null {
  return null;
}
