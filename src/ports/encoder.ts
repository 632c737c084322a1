import type { Unsubscribe } from './subscription';

export interface EncoderTransport {
  /** Each notification's bytes: one or more 8-byte frames. */
  onFrame(listener: (bytes: Uint8Array) => void): Unsubscribe;
}
