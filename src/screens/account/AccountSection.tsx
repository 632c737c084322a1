import type { ReactElement } from 'react';

/** The account and sync rows of Settings. */
export function AccountSection(): ReactElement | null {
  return null;
}
