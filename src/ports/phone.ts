import type { Unsubscribe } from './subscription';

export interface Phone {
  appVersion: string;
  /** A random UUID. */
  randomId(): string;
  openSystemSettings(): void;
  /** Keeps the screen on until the returned function is called. */
  stayAwake(): Unsubscribe;
  /** Reports the app coming to the front (true) or being locked or left (false). */
  onForeground(listener: (inFront: boolean) => void): Unsubscribe;
}
