import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';
import { createNetwork } from '../network';
import { persistenceIn } from './persistence';
import { createServers } from './servers';
import type { Backend } from '@/ports/backend';
import type { Storage } from '@/ports/storage';

/** Null in a build with no Firebase configuration. */
export function createFirebaseBackend(storage: Storage): Backend | null {
  const apiKey = process.env.EXPO_PUBLIC_FIREBASE_API_KEY;
  const projectId = process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
  if (!apiKey || !projectId) return null;

  const app = initializeApp({ apiKey, projectId });
  const servers = createServers({
    auth: initializeAuth(app, { persistence: persistenceIn(storage) }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  });
  return { ...servers, network: createNetwork() };
}
