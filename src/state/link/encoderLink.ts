import type { Logbook } from '@/data/api';
import type { EncoderTransport } from '@/ports/encoder';
import type { FaultReporter } from '@/ports/faults';
import type { Phone } from '@/ports/phone';
import type { Unsubscribe } from '@/ports/subscription';

/** What recording needs of the link. */
export interface FrameSource {
  /** `direction` is -1 for an encoder mounted overhead. */
  onFrame(listener: (bytes: Uint8Array, direction: 1 | -1) => void): Unsubscribe;
  /** The stream has ended or changed direction: what follows does not continue it. */
  onBreak(listener: () => void): Unsubscribe;
}

export type EncoderLink = FrameSource;

export function createEncoderLink({
  transport,
}: {
  transport: EncoderTransport;
  logbook: Logbook;
  phone: Phone;
  faults: FaultReporter;
}): EncoderLink {
  return {
    onFrame: (listener) => transport.onFrame((bytes) => listener(bytes, 1)),
    onBreak: () => () => {},
  };
}
