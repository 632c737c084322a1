import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, signInWithEmailAndPassword } from 'firebase/auth';
import { emulatorUrl, PROJECT_ID, TEST_LOGIN } from '../../dev/firebase/project';
import { createMemoryStorage } from '../../dev/storage/memoryStorage';
import { persistenceIn } from '@/services/firebase/persistence';

test('a phone stays signed in across a restart, and keeps nothing of it after signing out', async () => {
  const storage = createMemoryStorage();
  async function launch() {
    const app = initializeApp({ apiKey: PROJECT_ID });
    const auth = initializeAuth(app, { persistence: persistenceIn(storage) });
    connectAuthEmulator(auth, emulatorUrl('auth'), { disableWarnings: true });
    await auth.authStateReady();
    return auth;
  }

  const before = await launch();
  await signInWithEmailAndPassword(before, TEST_LOGIN.email, TEST_LOGIN.password);
  await deleteApp(before.app);

  const after = await launch();
  expect(after.currentUser?.email).toBe(TEST_LOGIN.email);
  await after.signOut();
  expect(storage.open('sign-in').keys()).toEqual([]);
});
