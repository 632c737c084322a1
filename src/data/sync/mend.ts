import { PARENTS_FIRST } from '../store/kinds';
import { absorb } from './absorb';
import { inSlices, type CloudJob } from './job';

/** Replaces what was found damaged on the phone with the cloud's copy, where there is one. */
export async function mend(job: CloudJob): Promise<void> {
  const { store, cloud } = job;
  const { damage, records, samples } = store;
  const places = damage.newTo('sync');
  const idsOf = (wanted: string): string[] =>
    places
      .map((place) => place.split('/'))
      .flatMap(([, kind, id]) => (kind === wanted && id) || []);

  for (const kind of PARENTS_FIRST) {
    const found = idsOf(kind).length > 0 ? await cloud.find(kind, idsOf(kind)) : [];
    await inSlices(job, found, (slice) => absorb(store, kind, slice));
  }
  for (const id of idsOf('samples')) {
    // They are fetched again when they are needed.
    if (records.entry('reps', id)?.sampleBytes) samples.set(id, null);
  }
  damage.seenBy('sync', places);
}
