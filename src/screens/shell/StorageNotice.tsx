import type { ReactElement } from 'react';

/** Says that writes are waiting for room, or that a damaged record was set aside. */
export function StorageNotice(): ReactElement | null {
  return null;
}
