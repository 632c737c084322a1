import type { ReactElement } from 'react';

/** The link's state, at the right of each tab's title. It leads to the Encoder screen. */
export function EncoderPill(): ReactElement | null {
  return null;
}
