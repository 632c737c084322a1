import { initializeApp } from 'firebase-admin/app';
import { FirebaseAuthError, getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { HttpsError, onCall } from 'firebase-functions/https';
import { removeSome, type Removal } from './removeSome';

const RECENT_SIGN_IN_S = 5 * 60;

initializeApp();

/**
 * Removes the caller's cloud data and then their account. A call does a bounded share of the work,
 * so the app calls again until it is `done`. Any call may be repeated.
 */
export const deleteAccount = onCall(async ({ auth, data }): Promise<Removal> => {
  if (!auth) throw new HttpsError('unauthenticated', 'Sign in to delete an account.');
  // A phone may be signed in to another account by the time that it calls again.
  if (data?.uid !== auth.uid) throw new HttpsError('permission-denied', 'Name your own account.');
  const firestore = getFirestore();

  // Tokens outlive their account by up to an hour. The rules refuse their writes once this marker
  // exists, so it comes first. It also shows that the password was given, for the calls to follow.
  const marker = firestore.collection('closedAccounts').doc(auth.uid);
  if (!(await marker.get()).exists) {
    const recent = Date.now() / 1000 - auth.token.auth_time <= RECENT_SIGN_IN_S;
    if (!recent) throw new HttpsError('failed-precondition', 'Give the password again first.');
    await marker.set({});
  }

  const removal = await removeSome(firestore.collection('users').doc(auth.uid));
  if (removal.done) await removeUser(auth.uid);
  return removal;
});

async function removeUser(uid: string): Promise<void> {
  try {
    await getAuth().deleteUser(uid);
  } catch (error) {
    const goneAlready = error instanceof FirebaseAuthError && error.code === 'auth/user-not-found';
    if (!goneAlready) throw error;
  }
}
