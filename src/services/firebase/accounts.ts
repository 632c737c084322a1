import {
  beforeAuthStateChanged,
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
  type Auth,
} from 'firebase/auth';
import { doc, getDoc, type Firestore } from 'firebase/firestore/lite';
import { httpsCallable, type Functions } from 'firebase/functions';
import { z } from 'zod';
import { answerWithin, codeOf } from './request';
import type { AccountServer } from '@/ports/account';

const PATIENCE_MS = 15_000;
/** Longer than the callable may run. */
const DELETION_PATIENCE_MS = 65_000;

const removalSchema = z.object({ removed: z.number(), done: z.boolean() });

export function createAccountServer(
  auth: Auth,
  firestore: Firestore,
  functions: Functions,
): AccountServer {
  // A request cannot be cancelled, so its late answer must not sign in someone who was told no.
  const givenUp = new Set<string>();
  beforeAuthStateChanged(auth, (user) => {
    if (user?.email && givenUp.has(user.email)) throw new Error('This sign-in has timed out.');
  });

  const enterBy =
    (request: typeof signInWithEmailAndPassword) =>
    async (email: string, password: string): Promise<void> => {
      const address = email.toLowerCase();
      givenUp.delete(address);
      try {
        await answerWithin(PATIENCE_MS, request(auth, address, password));
      } catch (error) {
        givenUp.add(address);
        throw error;
      }
    };

  return {
    onUser: (listener) =>
      onAuthStateChanged(auth, (user) =>
        listener(user && { id: user.uid, email: user.email ?? '' }),
      ),
    create: enterBy(createUserWithEmailAndPassword),
    signIn: enterBy(signInWithEmailAndPassword),
    signOut: () => signOut(auth),

    async resetPassword(email) {
      const request = sendPasswordResetEmail(auth, email).catch((error: unknown) => {
        if (codeOf(error) !== 'auth/user-not-found') throw error;
      });
      await answerWithin(PATIENCE_MS, request);
    },

    async confirmPassword(password) {
      const user = auth.currentUser;
      if (!user?.email) throw new Error('Nobody is signed in.');
      const credential = EmailAuthProvider.credential(user.email, password);
      await answerWithin(PATIENCE_MS, reauthenticateWithCredential(user, credential));
    },

    async deleteSome(uid) {
      const call = httpsCallable(functions, 'deleteAccount');
      return removalSchema.parse((await answerWithin(DELETION_PATIENCE_MS, call({ uid }))).data);
    },

    async isClosed(userId) {
      const marker = doc(firestore, 'closedAccounts', userId);
      return (await answerWithin(PATIENCE_MS, getDoc(marker))).exists();
    },
  };
}
