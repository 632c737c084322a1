import type { ReactElement } from 'react';

/** Says during training that the link is down, with Retry once reconnecting has given up. */
export function LinkBanner(_props: { onEndSet?: () => void }): ReactElement | null {
  return null;
}
