import { fromByteArray, toByteArray } from 'base64-js';
import { z } from 'zod';
import { SHELF } from './layout';
import type { Shelves } from './shelves';

/** Null removes the key. */
export type Value = string | Uint8Array | null;
export type Write = [shelf: string, key: string, value: Value];

const KEY = 'change';
/** MMKV keeps a file at its largest size until it is released, and this one opens at launch. */
const LARGE_CHANGE = 100_000;

const bytes = z.object({ base64: z.string() }).transform(({ base64 }) => toByteArray(base64));
const changeSchema = z.array(
  z.tuple([z.string(), z.string(), z.union([z.string(), z.null(), bytes])]),
);

function encode(change: readonly Write[]): string {
  return JSON.stringify(
    change.map(([shelf, key, value]) => [
      shelf,
      key,
      value === null || typeof value === 'string' ? value : { base64: fromByteArray(value) },
    ]),
  );
}

/** Notes the whole change under one key first, so that the next launch can finish it. */
export function writeChange(shelves: Shelves, change: readonly Write[]): void {
  const journal = shelves(SHELF.journal).file;
  const note = change.length > 1 ? encode(change) : '';
  if (note) journal.set(KEY, note);
  for (const [shelf, key, value] of change) {
    if (value === null) shelves(shelf).file.remove(key);
    else shelves(shelf).file.set(key, value);
  }
  if (note) journal.remove(KEY);
  if (note.length > LARGE_CHANGE) journal.release();
}

/** The change that was being written when the app was killed, if any. */
export function interruptedChange(shelves: Shelves): Write[] {
  const note = shelves(SHELF.journal).file.getText(KEY);
  return note === undefined ? [] : changeSchema.parse(JSON.parse(note));
}
