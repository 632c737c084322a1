import type { Unsubscribe } from './subscription';

export interface Network {
  /** Reports that the phone has a connection. It may do so twice for one change. */
  onOnline(listener: () => void): Unsubscribe;
}
