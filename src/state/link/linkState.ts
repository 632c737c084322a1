import { z } from 'zod';
import { deviceSchema, encoderIdsSchema, type Device } from '@/domain/encoder';
import type { Radio, Trouble } from '@/ports/encoder';

export type { SettingsPage } from '@/ports/phone';

/**
 * - `disconnected`: no link is wanted. The user ended it, or has not chosen an encoder.
 * - `connecting`, and `failed` if that comes to nothing.
 * - `connected`: frames are arriving.
 * - `reconnecting` after a drop, and `lost` if that comes to nothing.
 */
export type LinkPhase =
  'disconnected' | 'connecting' | 'failed' | 'connected' | 'reconnecting' | 'lost';

export function isSeeking(phase: LinkPhase): boolean {
  return phase === 'connecting' || phase === 'reconnecting';
}

/** What the link keeps between launches. It belongs to this phone, and is never synced. */
export const linkMemorySchema = z.object({
  remembered: deviceSchema.nullable().default(null),
  /** False once the user has disconnected, which leaves the encoder free for another phone. */
  autoConnect: z.boolean().default(false),
  enteredIds: encoderIdsSchema.nullable().default(null),
  overhead: z.boolean().default(false),
});

export type LinkMemory = z.infer<typeof linkMemorySchema>;

export interface LinkState extends LinkMemory {
  phase: LinkPhase;
  /** The encoder that `phase` is about. It is remembered once it has sent a frame. */
  device: Device | null;
  /** Null until the radio is first needed. */
  radio: Radio | null;
  /** Why the phase is `failed` or `lost`. */
  trouble: Trouble | null;
  batteryPct: number | null;
}
