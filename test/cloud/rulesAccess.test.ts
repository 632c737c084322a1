/** @jest-environment-options {"customExportConditions": ["node"]} */
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  Timestamp,
} from 'firebase/firestore';
import {
  allowed,
  chunkDocument,
  liveDocument,
  markerDocument,
  setUpCallers,
} from './support/rules';
import { RECORD_SCHEMAS } from '@/domain/records';

const callers = setUpCallers();
const home = `users/${callers.uid}`;
const closure = `closedAccounts/${callers.uid}`;

const put = (path, data) => callers.asServer((server) => setDoc(doc(server, path), data));
const remove = (path) => callers.asServer((server) => deleteDoc(doc(server, path)));
const ownerMaySet = (path, data) => allowed(setDoc(doc(callers.owner, path), data));

const SYNCED = [
  ...Object.keys(RECORD_SCHEMAS).map((kind) => ({
    name: kind,
    path: `${home}/${kind}/one`,
    version: (revision) => liveDocument(kind, 'one', { revision }),
    ownerMay: ['create', 'get', 'list', 'update'],
  })),
  {
    name: 'samples',
    path: `${home}/samples/one_0`,
    version: chunkDocument,
    ownerMay: ['create', 'get', 'list', 'update', 'delete'],
  },
  {
    name: 'the sync clock',
    path: `${home}/sync/clock`,
    version: () => ({ syncedAt: serverTimestamp() }),
    stored: { syncedAt: new Timestamp(1, 0) },
    ownerMay: ['create', 'update'],
  },
];

const grant = () => ({ role: 'admin', plan: 'paid' });
const OTHERS = [
  { name: 'the closure marker', path: closure, version: () => ({}), ownerMay: ['get'] },
  { name: "the user's own document", path: home, version: grant, ownerMay: [] },
  { name: 'an unknown top collection', path: `roles/${callers.uid}`, version: grant, ownerMay: [] },
  ...['plans', 'sync', 'athletes/one/plans'].map((folder) => ({
    name: `an unknown document in ${folder}`,
    path: `${home}/${folder}/one`,
    version: (revision) => markerDocument('one', { revision }),
    ownerMay: [],
  })),
];

/** Tries each operation with a valid document, and names those that went through. */
async function operationsOf(firestore, { path, version, stored = version(1) }) {
  const target = doc(firestore, path);
  await remove(path);
  const create = await allowed(setDoc(target, version(1)));
  await put(path, stored);
  const outcomes = {
    create,
    get: await allowed(getDoc(target)),
    list: await allowed(getDocs(collection(firestore, target.parent.path))),
    listAcrossAccounts: await allowed(getDocs(collectionGroup(firestore, target.parent.id))),
    update: await allowed(setDoc(target, version(2))),
    delete: await allowed(deleteDoc(target)),
  };
  await remove(path);
  return Object.keys(outcomes).filter((operation) => outcomes[operation]);
}

describe.each([...SYNCED, ...OTHERS])('$name', (place) => {
  test(`the owner may ${place.ownerMay.join(', ') || 'do nothing'}`, async () => {
    expect(await operationsOf(callers.owner, place)).toEqual(place.ownerMay);
  });

  test('a stranger may do nothing', async () => {
    expect(await operationsOf(callers.stranger, place)).toEqual([]);
  });

  test('someone signed out may do nothing', async () => {
    expect(await operationsOf(callers.signedOut, place)).toEqual([]);
  });
});

describe('once an account is closed', () => {
  beforeAll(() => put(closure, {}));
  afterAll(() => remove(closure));

  test.each(SYNCED)('its token cannot write $name', async (place) => {
    const reads = place.ownerMay.filter((operation) => ['get', 'list'].includes(operation));
    expect(await operationsOf(callers.owner, place)).toEqual(reads);
  });
});

describe.each(Object.keys(RECORD_SCHEMAS))('an update of %s', (kind) => {
  const path = `${home}/${kind}/edited`;
  const stored = { revision: 5, format: 2, updatedAt: '2026-03-02T10:00:00.000Z' };
  const next = (change) => liveDocument(kind, 'edited', { ...stored, revision: 6, ...change });
  beforeEach(() => put(path, next(stored)));

  test('is refused with an older time or format, or any revision but the next', async () => {
    expect(await ownerMaySet(path, next({ updatedAt: '2026-03-02T09:59:59.999Z' }))).toBe(false);
    expect(await ownerMaySet(path, next({ format: 1 }))).toBe(false);
    expect(await ownerMaySet(path, next({ revision: 5 }))).toBe(false);
    expect(await ownerMaySet(path, next({ revision: 7 }))).toBe(false);
    expect(await ownerMaySet(path, next({}))).toBe(true);
  });

  test('may turn the record into a marker, and the marker into a record', async () => {
    expect(await ownerMaySet(path, markerDocument('edited', { ...stored, revision: 6 }))).toBe(
      true,
    );
    expect(await ownerMaySet(path, next({ revision: 7 }))).toBe(true);
  });
});

test("the sync clock takes only the server's time, and never goes back", async () => {
  const path = `${home}/sync/clock`;
  const later = Timestamp.fromMillis(Date.now() + 3_600_000);
  expect(await ownerMaySet(path, { syncedAt: later })).toBe(false);
  expect(await ownerMaySet(path, { syncedAt: serverTimestamp(), role: 'admin' })).toBe(false);

  await put(path, { syncedAt: later });
  expect(await ownerMaySet(path, { syncedAt: serverTimestamp() })).toBe(false);
});
