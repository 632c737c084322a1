/** The local notification that marks the end of rest while the app is not in front. */
export interface RestAlarm {
  /** Asks for leave to notify, if the user has not been asked yet. */
  prepare(): void;
  /** Replaces any alarm that is set. `atMs` is a wall-clock time. */
  set(atMs: number, message: string): void;
  clear(): void;
}
