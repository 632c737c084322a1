import type { FirebaseClients } from '@/services/firebase/servers';
import { initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  initializeAuth,
  inMemoryPersistence,
  type Persistence,
} from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore/lite';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { EMULATORS, PROJECT_ID } from './project';

interface Options {
  persistence?: Persistence;
  at?: Pick<typeof EMULATORS, keyof FirebaseClients>;
}

/** One phone's Firebase SDK, pointed at the emulators. Each name has a sign-in of its own. */
export function connectToEmulators(
  name: string,
  { persistence = inMemoryPersistence, at = EMULATORS }: Options = {},
): FirebaseClients {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: PROJECT_ID }, name);
  const auth = initializeAuth(app, { persistence });
  const firestore = getFirestore(app);
  const functions = getFunctions(app);
  connectAuthEmulator(auth, `http://${at.auth.host}:${at.auth.port}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, at.firestore.host, at.firestore.port);
  connectFunctionsEmulator(functions, at.functions.host, at.functions.port);
  return { auth, firestore, functions };
}
