/** A file being written. Each step throws if it fails. */
export interface FileDraft {
  append(text: string): void;
  /** Closes the file and opens the share sheet. */
  share(): Promise<void>;
  /** Removes whatever was written. */
  discard(): void;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  bytes(): Promise<Uint8Array>;
}

export interface Files {
  create(name: string): FileDraft;
  /** Lets the user choose a text file. Null if they cancel. */
  pick(): Promise<PickedFile | null>;
}
