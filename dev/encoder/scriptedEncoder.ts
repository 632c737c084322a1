import type { EncoderTransport } from '@/ports/encoder';

export type ScriptedEncoder = EncoderTransport;

export function createScriptedEncoder(): ScriptedEncoder {
  return { onFrame: () => () => {} };
}
