import { PROJECT_ID, emulatorUrl } from './project';

const DOCUMENTS = `projects/${PROJECT_ID}/databases/(default)/documents`;

/** The emulators give the token "owner" a server's rights, past the rules. */
async function asServer<T>(url: string, body?: object): Promise<T> {
  const response = await fetch(url, {
    method: body ? 'POST' : 'GET',
    headers: { Authorization: 'Bearer owner' },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${url} answered ${await response.text()}`);
  return response.json();
}

/** Every document under an account, as the server has it. */
export async function storedFor(uid: string): Promise<{ path: string; fields: string[] }[]> {
  const home = `${DOCUMENTS}/users/${uid}`;
  const rows = await asServer<{ document?: { name: string; fields?: object } }[]>(
    `${emulatorUrl('firestore')}/v1/${home}:runQuery`,
    { structuredQuery: { from: [{ allDescendants: true }] } },
  );
  return rows
    .flatMap(({ document }) => document ?? [])
    .map(({ name, fields = {} }) => ({
      path: name.slice(home.length + 1),
      fields: Object.keys(fields).sort(),
    }));
}

/** Writes a document at each path. Fields are in the form of Firestore's REST API. */
export async function plantDocuments(paths: readonly string[], fields: object = {}): Promise<void> {
  const writes = paths.map((path) => ({ update: { name: `${DOCUMENTS}/${path}`, fields } }));
  await asServer(`${emulatorUrl('firestore')}/v1/${DOCUMENTS}:commit`, { writes });
}

/** The codes that the Auth emulator would have mailed to this address. */
export async function codesMailedTo(address: string): Promise<string[]> {
  const { oobCodes } = await asServer<{ oobCodes: { email: string; oobCode: string }[] }>(
    `${emulatorUrl('auth')}/emulator/v1/projects/${PROJECT_ID}/oobCodes`,
  );
  return oobCodes.filter(({ email }) => email === address).map(({ oobCode }) => oobCode);
}
