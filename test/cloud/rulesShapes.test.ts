/** @jest-environment-options {"customExportConditions": ["node"]} */
import { randomUUID } from 'node:crypto';
import { inspect } from 'node:util';
import { doc, setDoc, Timestamp } from 'firebase/firestore';
import { z } from 'zod';
import indexes from '../../firestore.indexes.json';
import {
  allowed,
  chunkDocument,
  liveDocument,
  markerDocument,
  RECORDS,
  setUpCallers,
} from './support/rules';
import { RECORD_SCHEMAS } from '@/domain/records';
import { CHUNK_BYTES, MOST_SAMPLE_BYTES } from '@/ports/cloud';

const callers = setUpCallers();
const KINDS = Object.keys(RECORD_SCHEMAS);

const accepted = (folder, id, data) =>
  allowed(setDoc(doc(callers.owner, 'users', callers.uid, folder, id), data));

/** Values on both sides of each bound that a field's JSON Schema states, and of another type. */
function valuesToTry(field, valid): unknown[] {
  if (field.anyOf) return valuesToTry(field.anyOf[0], valid);
  if (field.enum) return [...field.enum, 'other'];
  switch (field.type) {
    case 'boolean':
      return [!valid, 'true'];
    case 'integer':
    case 'number': {
      const step = field.type === 'integer' ? 1 : 0.001;
      const edges = [field.minimum - step, field.minimum, field.maximum, field.maximum + step];
      const stated = edges.filter((edge) => Math.abs(edge) < Number.MAX_SAFE_INTEGER);
      return [...stated, (stated[1] ?? -1e6) + 0.5, NaN, '30'];
    }
    case 'string': {
      if (!field.maxLength) return [`${valid}/`, `/${valid}`, 'x'.repeat(65), 1];
      const longest = ['x', '🏋'].map((letter) => letter.repeat(field.maxLength));
      return ['', ...longest, `${longest[0]}x`, { text: 'x' }];
    }
    case 'array':
      return [
        ...valuesToTry(field.items, 'x').map((item) => ['x', item]),
        ...[field.maxItems, field.maxItems + 1].map((length) => Array(length).fill('x')),
        [1],
        'x',
      ];
    case 'object':
      return [...variantsOf(field, valid)].map(({ variant }) => variant);
  }
  throw new Error(`No values for ${inspect(field)}.`);
}

/** The valid object with one field at a time changed or left out, and with an unknown one. */
function* variantsOf({ properties }, valid) {
  yield { what: 'role', variant: { ...valid, role: 'admin' } };
  for (const [name, field] of Object.entries(properties)) {
    const { [name]: usual, ...others } = valid;
    yield { what: `role for ${name}`, variant: { ...others, role: usual } };
    for (const value of [null, ...valuesToTry(field, usual)]) {
      const what = `${name}: ${inspect(value, { maxStringLength: 8 })}`;
      yield { what, variant: { ...others, [name]: value } };
    }
  }
}

describe.each(KINDS)('the rules for %s', (kind) => {
  test("take exactly the values that the record's schema takes", async () => {
    const { id: _id, updatedAt: _updatedAt, deleted: _deleted, ...content } = RECORDS[kind];
    const shape = z.toJSONSchema(
      RECORD_SCHEMAS[kind].omit({ id: true, updatedAt: true, deleted: true }),
    );
    const strict = z.fromJSONSchema(shape);

    const disagreements = [];
    for (const { what, variant } of variantsOf(shape, content)) {
      const id = randomUUID();
      const taken = await accepted(kind, id, markerDocument(id, { ...variant, deleted: false }));
      if (taken !== strict.safeParse(variant).success) disagreements.push({ what, taken });
    }
    expect(disagreements).toEqual([]);
  });

  test('take a marker only if it has no content', async () => {
    expect(await accepted(kind, 'gone', liveDocument(kind, 'gone', { deleted: true }))).toBe(false);
    expect(await accepted(kind, 'gone', markerDocument('gone', { name: 'Sample' }))).toBe(false);
    expect(await accepted(kind, 'gone', markerDocument('gone', { deleted: false }))).toBe(false);
    expect(await accepted(kind, 'gone', markerDocument('gone'))).toBe(true);
  });
});

test.each([
  { id: 'another' },
  { updatedAt: '2026-03-02' },
  { updatedAt: 1 },
  { deleted: null },
  { syncedAt: new Timestamp(1, 0) },
  { format: 0 },
  { revision: 0 },
  { revision: 1.5 },
  { moves: -1 },
  { sampleBytes: -1 },
  { sampleBytes: MOST_SAMPLE_BYTES + 1 },
])('a record stamped %j is refused', async (stamp) => {
  expect(await accepted('reps', 'one', liveDocument('reps', 'one', stamp))).toBe(false);
});

test('a repetition may have the most samples that sync sends', async () => {
  const longest = liveDocument('reps', 'long', { sampleBytes: MOST_SAMPLE_BYTES });
  const lastChunk = `long_${MOST_SAMPLE_BYTES / CHUNK_BYTES - 1}`;
  expect(await accepted('reps', 'long', longest)).toBe(true);
  expect(await accepted('samples', lastChunk, chunkDocument(CHUNK_BYTES))).toBe(true);
});

test('a chunk holds a limited number of bytes and nothing else', async () => {
  expect(await accepted('samples', 'one_0', chunkDocument(CHUNK_BYTES + 1))).toBe(false);
  expect(await accepted('samples', 'one_0', { bytes: 'text' })).toBe(false);
  expect(await accepted('samples', 'one_0', { ...chunkDocument(), role: 'admin' })).toBe(false);
  expect(await accepted('samples', 'unnumbered', chunkDocument())).toBe(false);
});

// The emulator answers a query whether or not it has an index. Real Firestore does not.
test.each(KINDS)('the index that pulls %s is declared', (collectionGroup) => {
  expect(indexes.fieldOverrides).toContainEqual({
    collectionGroup,
    fieldPath: 'syncedAt',
    indexes: [{ order: 'ASCENDING', queryScope: 'COLLECTION' }],
  });
});
