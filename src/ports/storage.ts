/** One storage file. A write that fails, as on a full disk, throws. */
export interface KeyValueStore {
  getText(key: string): string | undefined;
  getBytes(key: string): Uint8Array | undefined;
  set(key: string, value: string | Uint8Array): void;
  remove(key: string): void;
  keys(): string[];
  clear(): void;
  /** Gives back the file's memory. The store opens again on its next use. */
  release(): void;
}

export interface Storage {
  open(name: string): KeyValueStore;
}
