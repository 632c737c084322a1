import { fromByteArray } from 'base64-js';
import type { Damage } from './damage';
import type { Disk } from './disk';
import { dayShelf } from './layout';
import { decodeTrace } from './traceCodec';
import type { Trace } from '@/domain/records';

const PREFIX = 'samples/';

/** Each repetition's coded samples, on the same shelf as the repetition. */
export interface Samples {
  get(repId: string): Uint8Array | undefined;
  set(repId: string, coded: Uint8Array | null): void;
  /** Removes a damaged copy too. */
  purge(repId: string): void;
  trace(repId: string): Trace | null;
  repIds(shelf: string): string[];
}

export function createSamples(disk: Disk, damage: Damage): Samples {
  const get: Samples['get'] = (repId) => disk.bytes(dayShelf(repId), PREFIX + repId);
  return {
    get,
    set: (repId, coded) => disk.write(dayShelf(repId), PREFIX + repId, coded),
    purge(repId) {
      disk.write(dayShelf(repId), PREFIX + repId, null);
      damage.forget(dayShelf(repId), PREFIX + repId);
    },
    trace(repId) {
      const coded = get(repId);
      if (!coded) return null;
      const trace = decodeTrace(coded);
      if (!trace)
        damage.setAside(dayShelf(repId), PREFIX + repId, fromByteArray(coded), 'no trace');
      return trace;
    },
    repIds: (shelf) => disk.keys(shelf, PREFIX),
  };
}
