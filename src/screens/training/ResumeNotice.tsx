import type { ReactElement } from 'react';

/** Offers to resume or finish a session that is still open. */
export function ResumeNotice(): ReactElement | null {
  return null;
}
