import type { Unsubscribe } from '@/ports/subscription';

export interface Changes {
  subscribe(listener: () => void): Unsubscribe;
  revision(): number;
  announce(): void;
  /** Announces what `work` changes a moment later, since a read may be part of a React render. */
  deferred(work: () => void): void;
}

export function createChanges(): Changes {
  const listeners = new Set<() => void>();
  let revision = 0;
  let deferring = false;

  function announce(): void {
    if (deferring) return;
    revision += 1;
    [...listeners].forEach((listener) => listener());
  }

  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    revision: () => revision,
    announce,
    deferred(work) {
      deferring = true;
      try {
        work();
      } finally {
        deferring = false;
      }
      void Promise.resolve().then(announce);
    },
  };
}
