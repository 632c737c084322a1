import { plantDocuments } from '../../dev/firebase/admin';
import { signedInClient } from '../../dev/firebase/testClient';
import { createMemoryLogbook } from '../../dev/storage/memoryLogbook';
import { seedLogbook } from '../../dev/storage/seed';
import { atOnce } from '../sync/phone';
import { marker, markerWrite } from './support/writes';
import { CHUNK_BYTES, MOST_SAMPLE_BYTES, MOST_WRITES } from '@/ports/cloud';

const idsOf = (count: number) => Array.from({ length: count }, (_, n) => `rep${1000 + n}`);

test('paging misses nothing, in the largest commit or in one that follows it', async () => {
  const { cloud } = await signedInClient();
  const ids = idsOf(MOST_WRITES);
  expect(await cloud.commit(ids.map((id) => markerWrite(id)))).toBe('stored');
  expect(await cloud.commit([markerWrite('first-by-name')])).toBe('stored');

  const pulled = [];
  let page = { cursor: null, documents: [] };
  do {
    page = await cloud.changes('reps', page.cursor, 20);
    pulled.push(...page.documents);
  } while (page.cursor);
  expect(pulled).toEqual([...ids, 'first-by-name'].map((id) => ({ id, data: marker(id) })));
});

test('any number of documents can be found by id, and missing ones are left out', async () => {
  const { cloud } = await signedInClient();
  await cloud.commit(idsOf(35).map((id) => markerWrite(id)));
  expect((await cloud.find('reps', idsOf(70))).map(({ id }) => id)).toEqual(idsOf(35));
});

test('one stale write has its whole commit refused, even the largest', async () => {
  const { cloud } = await signedInClient();
  await cloud.commit([markerWrite('old')]);
  const fresh = idsOf(MOST_WRITES - 1);
  expect(await cloud.commit([...fresh, 'old'].map((id) => markerWrite(id)))).toBe('refused');
  expect(await cloud.find('reps', fresh)).toEqual([]);
});

test('the largest commit of samples comes back byte for byte, until it is removed', async () => {
  const { cloud } = await signedInClient();
  const bytes = Uint8Array.from({ length: CHUNK_BYTES }, (_, n) => n % 256);
  const chunks = Array.from({ length: MOST_SAMPLE_BYTES / CHUNK_BYTES }, (_, n) => ({
    collection: 'samples' as const,
    id: `one_${n}`,
    bytes,
  }));
  expect(await cloud.commit(chunks)).toBe('stored');
  expect(Buffer.compare(await cloud.chunk('one_0'), bytes)).toBe(0);

  await cloud.commit([{ ...chunks[0], bytes: null }]);
  expect(await cloud.chunk('one_0')).toBeNull();
});

test('a commit that a later one has overtaken is refused, so it cannot land behind a cursor', async () => {
  const { cloud } = await signedInClient();
  const timestampValue = new Date(Date.now() + 3_600_000).toISOString();
  await plantDocuments([`users/${cloud.uid}/sync/clock`], { syncedAt: { timestampValue } });
  expect(await cloud.commit([markerWrite('late')])).toBe('refused');
});

test('a malformed document is reported and left untouched, and the rest syncs', async () => {
  const { cloud } = await signedInClient();
  const timestampValue = '2026-03-02T10:00:00Z';
  await plantDocuments([`users/${cloud.uid}/athletes/bare`], { syncedAt: { timestampValue } });
  await plantDocuments([`users/${cloud.uid}/athletes/odd`], { syncedAt: { stringValue: 'now' } });
  const logbook = createMemoryLogbook({ faults: { report: () => {} } });
  seedLogbook(logbook, { athletes: [{ name: 'Sample' }] });

  expect(await logbook.sync.run(cloud, atOnce)).toEqual({ refused: 0, unreadable: 1 });
  expect(logbook.sync.pendingCount()).toBe(0);
  expect(await cloud.find('athletes', ['bare'])).toEqual([{ id: 'bare', data: {} }]);
});
