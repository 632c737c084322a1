import type { Unsubscribe } from './subscription';

export type SettingsPage = 'app' | 'bluetooth' | 'location';

export interface Phone {
  appVersion: string;
  /** A random UUID. */
  randomId(): string;
  /** iOS lets an app open only its own page. */
  openSystemSettings(page: SettingsPage): void;
  /** Keeps the screen on until the returned function is called. */
  stayAwake(): Unsubscribe;
  /** Reports the app coming to the front (true) or being locked or left (false). */
  onForeground(listener: (inFront: boolean) => void): Unsubscribe;
}
