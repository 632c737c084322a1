import type { Unsubscribe } from './subscription';

/** The two ends of one kind of event. */
export interface Channel<Args extends unknown[]> {
  on(listener: (...args: Args) => void): Unsubscribe;
  emit(...args: Args): void;
}

export function createChannel<Args extends unknown[] = []>(): Channel<Args> {
  const listeners = new Set<(...args: Args) => void>();
  return {
    on(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (...args) => [...listeners].forEach((listener) => listener(...args)),
  };
}
