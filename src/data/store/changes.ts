import { createChannel } from '@/ports/channel';
import type { Unsubscribe } from '@/ports/subscription';

export interface Changes {
  subscribe(listener: () => void): Unsubscribe;
  revision(): number;
  announce(): void;
  /** For writes made while reading, which may be part of a React render. */
  quietly(work: () => void): void;
}

export function createChanges(): Changes {
  const channel = createChannel<[]>();
  let revision = 0;
  let quiet = false;

  return {
    subscribe: channel.on,
    revision: () => revision,
    announce() {
      if (quiet) return;
      revision += 1;
      channel.emit();
    },
    quietly(work) {
      quiet = true;
      try {
        work();
      } finally {
        quiet = false;
      }
    },
  };
}
