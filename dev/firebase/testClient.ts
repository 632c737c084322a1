import { randomUUID } from 'node:crypto';
import type { Cloud } from '@/ports/cloud';
import { createServers, type FirebaseClients, type Servers } from '@/services/firebase/servers';
import { connectToEmulators } from './clients';
import { TEST_LOGIN } from './project';

type Client = FirebaseClients & Servers;

/** The real adapters of one more phone, signed out. */
export function newClient(): Client {
  const clients = connectToEmulators(randomUUID());
  return { ...clients, ...createServers(clients) };
}

/** One more phone, signed in to the given account or else to a new one. */
export async function signedInClient(
  existing?: string,
): Promise<Client & { email: string; cloud: Cloud }> {
  const client = newClient();
  const email = existing ?? `${randomUUID()}@example.com`;
  await client.accounts[existing ? 'signIn' : 'create'](email, TEST_LOGIN.password);
  return { ...client, email, cloud: client.cloudOf(client.auth.currentUser!.uid) };
}
