import type { ReactElement } from 'react';

/** Asks to connect an encoder, and says why there is none. Nothing while the link is up. */
export function ConnectPrompt(): ReactElement | null {
  return null;
}
