import type { Auth } from 'firebase/auth';
import { setLogLevel, type Firestore } from 'firebase/firestore/lite';
import type { Functions } from 'firebase/functions';
import { createAccountServer } from './accounts';
import { createCloud } from './cloud';
import type { Backend } from '@/ports/backend';

export interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export type Servers = Omit<Backend, 'network'>;

export function createServers({ auth, firestore, functions }: FirebaseClients): Servers {
  // Firestore would write each failed request to the phone's log, athletes' names included.
  setLogLevel('silent');
  return {
    accounts: createAccountServer(auth, firestore, functions),
    cloudOf: (userId) => createCloud(firestore, userId),
  };
}
