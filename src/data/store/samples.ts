import type { Disk } from './disk';
import { dayShelf } from './layout';

const PREFIX = 'samples/';

/** Each repetition's coded samples, on the same shelf as the repetition. */
export interface Samples {
  get(repId: string): Uint8Array | undefined;
  set(repId: string, coded: Uint8Array | null): void;
  repIds(shelf: string): string[];
}

export function createSamples(disk: Disk): Samples {
  return {
    get: (repId) => disk.bytes(dayShelf(repId), PREFIX + repId),
    set: (repId, coded) => disk.write(dayShelf(repId), PREFIX + repId, coded),
    repIds: (shelf) => disk.keys(shelf, PREFIX),
  };
}
