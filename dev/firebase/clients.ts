import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore/lite';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { EMULATORS, PROJECT_ID, emulatorUrl } from './project';
import type { FirebaseClients } from '@/services/firebase/servers';

/** One phone's Firebase SDK, pointed at the emulators. Each name has a sign-in of its own. */
export function connectToEmulators(name: string, persistence?: Persistence): FirebaseClients {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: PROJECT_ID }, name);
  const auth = initializeAuth(app, { persistence });
  const firestore = getFirestore(app);
  const functions = getFunctions(app);
  connectAuthEmulator(auth, emulatorUrl('auth'), { disableWarnings: true });
  connectFirestoreEmulator(firestore, EMULATORS.firestore.host, EMULATORS.firestore.port);
  connectFunctionsEmulator(functions, EMULATORS.functions.host, EMULATORS.functions.port);
  return { auth, firestore, functions };
}
